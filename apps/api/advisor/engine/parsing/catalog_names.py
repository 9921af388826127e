"""Builds patterns from the catalog's names of plants, conditions and medicines."""

from collections.abc import Container, Iterator

from advisor.engine.parsing.lexicon import Label
from advisor.engine.parsing.tokenizer import Tokenizer
from catalog.loader import Catalog
from catalog.schema import Monograph
from core.languages import LANGUAGES
from core.text import normalize_text

PLANT = "plant"
# A self-care condition.
COMPLAINT = "complaint"
# A condition that needs treatment.
DISEASE = "disease"
MEDICINE = "medicine"

MIN_FOREIGN_NAME_LENGTH = 3
MIN_PLURAL_LENGTH = 3
MIN_DISTINCTIVE_NAME_LENGTH = 7


def list_plant_patterns(
    catalog: Catalog, tokenizer: Tokenizer, ordinary_words: Container[str]
) -> Iterator[tuple[str, Label]]:
    local_names = {
        normalize_text(name)
        for monograph in catalog.monographs.values()
        for names in monograph.local_names.values()
        for name in names
    }
    for monograph in catalog.monographs.values():
        label = Label(PLANT, key=monograph.plant_id)
        for name, is_supported_language in _list_plant_names(monograph, local_names):
            words = tokenizer.split_name(name)
            # A Yoruba or Zulu name can be an everyday word of a supported language.
            compound = "".join(words)
            is_ordinary = len(compound) < MIN_FOREIGN_NAME_LENGTH or compound in ordinary_words
            if words and (is_supported_language or not is_ordinary):
                has_plural = len(compound) > MIN_PLURAL_LENGTH
                yield " ".join(map(_add_plural, words) if has_plural else words), label
                if (
                    len(words) > 1
                    and compound not in ordinary_words
                    and compound not in local_names
                ):
                    yield _add_plural(compound), label


def list_term_patterns(catalog: Catalog, tokenizer: Tokenizer) -> Iterator[tuple[str, Label]]:
    for language in LANGUAGES:
        for key, condition in catalog.vocabulary.conditions.items():
            label = Label(DISEASE if condition.needs_treatment else COMPLAINT, language, key)
            for name in condition.list_names(language):
                yield " ".join(tokenizer.split_name(name)), label
        for key, drug_class in catalog.vocabulary.drug_classes.items():
            for name in drug_class.list_names(language):
                yield " ".join(tokenizer.split_name(name)), Label(MEDICINE, language, key)


def collect_name_words(catalog: Catalog) -> set[str]:
    """Return the words of the names that are distinctive enough to recognize with a typo."""
    names = [
        name
        for monograph in catalog.monographs.values()
        for name, is_supported_language in _list_plant_names(monograph, ())
        if is_supported_language or len(name) >= MIN_DISTINCTIVE_NAME_LENGTH
    ]
    for drug_class in catalog.vocabulary.drug_classes.values():
        names += (name for language in LANGUAGES for name in drug_class.list_medicines(language))
    return set(normalize_text(" ".join(names)).split())


def _list_plant_names(
    monograph: Monograph, local_names: Container[str]
) -> Iterator[tuple[str, bool]]:
    """Yield each name, and whether it is scientific or in a supported language."""
    genus, *epithets = monograph.scientific_name.split()
    for name in (monograph.scientific_name, *monograph.synonyms):
        yield name, True
    # "Aloe" alone is a local name of Aloe vera, so it does not also name Aloe ferox.
    if normalize_text(genus) not in local_names:
        yield genus, False
    for epithet in epithets:
        yield f"{genus[0]} {epithet}", False
    for language_tag, names in monograph.local_names.items():
        for name in names:
            yield name, language_tag in LANGUAGES


def _add_plural(word: str) -> str:
    if word in ("leaf", "leaves"):
        return "leaf|leaves"
    if len(word) < MIN_PLURAL_LENGTH or word.endswith("s"):
        return word
    return f"{word}|{word}s|{word}es" if word.endswith("o") else f"{word}|{word}s"
