"""Loads the clinical lexicon: for each language, the patterns that express each concept."""

from dataclasses import dataclass
from pathlib import Path

from catalog.data_files import read_data_file
from catalog.schema import StrictModel
from core.languages import LANGUAGES, Language

DATA_DIRECTORY = Path(__file__).parents[1] / "data"

ADULT_AGE_YEARS = 18
# From this age, context that the parser cannot explain is not taken for a pregnancy.
OLDER_AGE_YEARS = 45
NUMBER_CLASSES = {
    "minor": range(ADULT_AGE_YEARS),
    "adult": range(ADULT_AGE_YEARS, 100),
    "older": range(OLDER_AGE_YEARS, 100),
    "number": range(100),
}


class LexiconFile(StrictModel):
    """Every value is a comma-separated list of normalized words or patterns."""

    # Standard spelling -> the abbreviations and misspellings that it replaces.
    spellings: dict[str, str]
    # Name -> the words that `{name}` stands for in a pattern.
    word_classes: dict[str, str]
    # Concept -> patterns. `complaint/cough` adds patterns to the catalog's names for a key.
    concepts: dict[str, str]


@dataclass(frozen=True)
class Label:
    concept: str
    # None for a name that belongs to no single language.
    language: Language | None = None
    # The catalog key of a plant, condition or drug class.
    key: str | None = None


@dataclass(frozen=True)
class Lexicon:
    patterns: list[tuple[str, Label]]
    # Abbreviation or misspelling -> standard spelling.
    spellings: dict[str, str]


def load_lexicon() -> Lexicon:
    lexicon = Lexicon(patterns=[], spellings={})
    for language in LANGUAGES:
        file = read_data_file(DATA_DIRECTORY / "lexicon" / f"{language}.yaml", LexiconFile)
        word_classes = {
            **{name: "|".join(map(str, numbers)) for name, numbers in NUMBER_CLASSES.items()},
            **{name: "|".join(_split_list(words)) for name, words in file.word_classes.items()},
        }
        for spelling, variants in file.spellings.items():
            lexicon.spellings.update(dict.fromkeys(_split_list(variants), spelling))
        for name, patterns in file.concepts.items():
            concept, _, key = name.partition("/")
            label = Label(concept, language, key or None)
            lexicon.patterns.extend(
                (pattern.format_map(word_classes), label) for pattern in _split_list(patterns)
            )
    return lexicon


def _split_list(text: str) -> list[str]:
    return [item.strip() for item in text.split(",")]
