"""The schema of the shared vocabularies in `data/vocabulary`."""

from catalog.schema import NonEmptyString, Statement, StrictModel, Text
from core.languages import Language


class WordLists(StrictModel):
    """One list of words or phrases for every supported language."""

    en: list[NonEmptyString]
    fr: list[NonEmptyString]
    sw: list[NonEmptyString]
    pt: list[NonEmptyString]

    def get_words(self, language: Language) -> list[str]:
        words: list[str] = getattr(self, language)
        return words


class Term(StrictModel):
    label: Text


class SearchableTerm(Term):
    """A term that users name in their own words. Pidgin is listed under `en`, Sheng under `sw`."""

    synonyms: WordLists

    def list_names(self, language: Language) -> list[str]:
        return [self.label.get_translation(language), *self.synonyms.get_words(language)]


class Condition(SearchableTerm):
    # True for a condition whose uses are recorded but for which no plant is ever offered.
    needs_treatment: bool = False
    # Shown with every use for this condition. It cites the shared sources.
    notice: Statement | None = None


class DrugClass(SearchableTerm):
    generic_names: WordLists
    brand_names: list[NonEmptyString] = []

    def list_medicines(self, language: Language) -> list[str]:
        return [*self.generic_names.get_words(language), *self.brand_names]

    def list_names(self, language: Language) -> list[str]:
        return [*super().list_names(language), *self.list_medicines(language)]


class Vocabulary(StrictModel):
    """Each field is read from `data/vocabulary/<field>.yaml` and maps a key to its term."""

    conditions: dict[str, Condition]
    drug_classes: dict[str, DrugClass]
    parts: dict[str, Term]
    methods: dict[str, Term]
    contraindication_topics: dict[str, Term]
