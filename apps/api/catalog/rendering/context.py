"""The state and helpers that every section renderer uses."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, field
from typing import Any

from catalog.loader import Catalog
from catalog.phrases import Phrases
from catalog.schema import Monograph, Source, Statement, Text
from catalog.vocabulary import Term
from core.languages import Language


class Bibliography:
    """Numbers sources from 1, in the order of their first citation."""

    def __init__(self) -> None:
        self._numbers: dict[Source, int] = {}

    def add_source(self, source: Source) -> int:
        return self._numbers.setdefault(source, len(self._numbers) + 1)

    def list_sources(self) -> list[dict[str, Any]]:
        return [
            {
                "number": number,
                "shortName": source.short_name,
                "citation": source.citation,
                "url": source.url,
            }
            for source, number in self._numbers.items()
        ]


@dataclass(frozen=True)
class RenderContext:
    """One monograph in one language. Contexts that share a `bibliography` share its numbers."""

    catalog: Catalog
    monograph: Monograph
    language: Language
    bibliography: Bibliography = field(default_factory=Bibliography)

    @property
    def phrases(self) -> Phrases:
        return self.catalog.phrases

    def translate_text(self, text: Text) -> str:
        return text.get_translation(self.language)

    def format_phrase(self, phrase: Text, **values: object) -> str:
        return self.translate_text(phrase).format(**values)

    def format_labelled_text(self, label: str, text: str) -> str:
        label = capitalize_first_letter(label)
        return self.format_phrase(self.phrases.labelled_text, label=label, text=text)

    def join_labels(self, terms: Mapping[str, Term], keys: Iterable[str]) -> str:
        return ", ".join(self.translate_text(terms[key].label) for key in dict.fromkeys(keys))

    def cite_sources(self, source_ids: Iterable[str]) -> list[int]:
        """Add the sources to the bibliography and return their numbers in ascending order."""
        sources = (self.catalog.get_source(self.monograph, source_id) for source_id in source_ids)
        return sorted({self.bibliography.add_source(source) for source in sources})

    def append_citations(self, text: str, source_ids: Iterable[str]) -> str:
        markers = "".join(f"[{number}]" for number in self.cite_sources(source_ids))
        return f"{text} {markers}"

    def render_statement(self, statement: Statement) -> str:
        return self.append_citations(self.translate_text(statement.text), statement.sources)


def capitalize_first_letter(text: str) -> str:
    """Unlike `str.capitalize`, keeps the case of the other letters, as in "HIV"."""
    return text[:1].upper() + text[1:]


def format_bullets(lines: Iterable[str]) -> str:
    return "\n".join(f"- {line}" for line in lines)


def join_paragraphs(*paragraphs: str) -> str:
    return "\n\n".join(paragraph for paragraph in paragraphs if paragraph)
