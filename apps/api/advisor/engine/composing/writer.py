"""The state of one reply under composition: its language and its numbered sources."""

from collections.abc import Iterable, Sequence

from advisor.engine.composing.phrases import load_guidance, load_phrases
from advisor.engine.types import Reply, ReplySource, ReplyType, Topic
from catalog.loader import Catalog
from catalog.rendering import Bibliography, RenderContext
from catalog.rendering.context import capitalize_first_letter, join_paragraphs
from catalog.schema import Monograph, Statement, Text
from catalog.vocabulary import Term
from core.languages import Language


class ReplyWriter:
    def __init__(self, catalog: Catalog, language: Language) -> None:
        self.catalog = catalog
        self.language = language
        self._bibliography = Bibliography()

    def create_context(self, plant: Monograph) -> RenderContext:
        return RenderContext(self.catalog, plant, self.language, self._bibliography)

    def translate_text(self, text: Text) -> str:
        return text.get_translation(self.language)

    def format_phrase(self, key: str, **values: str) -> str:
        return self.translate_text(load_phrases().messages[key]).format(**values)

    def format_common_name(self, plant: Monograph) -> str:
        return capitalize_first_letter(plant.get_common_name(self.language))

    def format_plant(self, plant: Monograph) -> str:
        """Return both names, so that the reader sees which species was understood."""
        name = self.format_common_name(plant)
        if name == plant.scientific_name:
            return f"***{name}***"
        return f"**{name}** (*{plant.scientific_name}*)"

    def join_terms(self, terms: Iterable[Term]) -> str:
        return ", ".join(dict.fromkeys(self.translate_text(term.label) for term in terms))

    def join_conditions(self, keys: Iterable[str]) -> str:
        return self.join_terms(self.catalog.vocabulary.conditions[key] for key in keys)

    def join_drug_classes(self, keys: Iterable[str]) -> str:
        return self.join_terms(self.catalog.vocabulary.drug_classes[key] for key in keys)

    def render_guidance(self, statement: Statement) -> str:
        sources = self.catalog.sources | load_guidance().sources
        numbers = {self._bibliography.add_source(sources[key]) for key in statement.sources}
        markers = "".join(f"[{number}]" for number in sorted(numbers))
        return f"{self.translate_text(statement.text)} {markers}"

    def build_reply(
        self,
        reply_type: ReplyType,
        paragraphs: Sequence[str],
        *,
        topic: Topic | None = None,
        plants: Sequence[Monograph] = (),
        safety_notes: Sequence[str] = (),
        follow_ups: Sequence[str] = (),
    ) -> Reply:
        text = join_paragraphs(*paragraphs)
        notes = [note for note in safety_notes if note]
        # A warning that the text gives is repeated only where the panel would be empty.
        new_notes = [note for note in notes if note not in text] or notes
        plain_notes = (note.replace("**", "") for note in new_notes)
        return Reply(
            reply_type=reply_type,
            topic=topic,
            text=text,
            scientific_names=tuple(plant.scientific_name for plant in plants),
            safety_notes=tuple(dict.fromkeys(plain_notes)),
            follow_ups=tuple(follow_ups),
            sources=tuple(
                ReplySource(item["number"], item["shortName"], item["citation"], item["url"])
                for item in self._bibliography.list_sources()
            ),
        )
