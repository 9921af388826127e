"""Reads the model-labelled training messages in `corpus/`.

A line such as `[dosage children]` labels the messages below it: "emergency" or an intent, then
optionally a protected group. `{plant}` stands for any plant's name, `{poisonous}` for that of a
poisonous one, and `{complaint}` for any name of a self-care condition.
"""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from pathlib import Path

from advisor.engine.parsing.classifier import INTENTS, PROTECTED_GROUPS
from core.languages import LANGUAGES, Language

CORPUS_DIRECTORY = Path(__file__).parent / "corpus"
EMERGENCY = "emergency"


@dataclass(frozen=True)
class Example:
    language: Language
    text: str
    label: str
    group: str | None = None


def load_corpus() -> list[Example]:
    return [
        example
        for language in LANGUAGES
        for path in sorted((CORPUS_DIRECTORY / language).glob("*.txt"))
        for example in parse_examples(path.read_text(encoding="utf-8").splitlines(), language)
    ]


def parse_examples(lines: Iterable[str], language: Language) -> Iterator[Example]:
    label, group = "", ""
    for line in filter(None, map(str.strip, lines)):
        if line.startswith("["):
            label, _, group = line.strip("[]").partition(" ")
        elif label in (EMERGENCY, *INTENTS) and group in ("", *PROTECTED_GROUPS):
            yield Example(language, line, label, group or None)
        else:
            raise ValueError(f"unknown label {label!r} or group {group!r} above {line!r}")
