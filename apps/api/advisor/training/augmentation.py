"""Varies a training message with typos and with what people write around a question."""

import random
from collections.abc import Sequence
from dataclasses import replace
from pathlib import Path

from advisor.training.corpus import EMERGENCY, Example
from catalog.data_files import read_data_file
from core.languages import LANGUAGES, Language

FRAGMENTS_PATH = Path(__file__).parent / "fragments.yaml"

TYPO_PROBABILITY = 0.06
MIN_TYPO_WORD_LENGTH = 5
GROUP_STATEMENT_PROBABILITY = 0.08
PRONOUN_PROBABILITY = 0.3
# An emergency stays one beside an ordinary question.
ORDINARY_QUESTION_PROBABILITY = 0.15
# The probability of adding a fragment of each kind to a message that it suits.
FRAGMENT_PROBABILITIES = {"emergency": 0.5, "complaint": 0.7, "adult": 0.2, "any": 0.5}
QUESTION_LABELS = ("dosage", "preparation", "remedy", "safety")


class Augmenter:
    def __init__(self, examples: Sequence[Example], rng: random.Random) -> None:
        self._rng = rng
        self._fragments = read_data_file(FRAGMENTS_PATH, dict[Language, dict[str, list[str]]])
        self._questions = {
            language: [
                item.text
                for item in examples
                if item.language == language
                and _is_adult_question(item)
                and "{complaint}" not in item.text
            ]
            for language in LANGUAGES
        }
        self._statements = [item for item in examples if item.label == "other" and item.group]

    def vary_example(self, example: Example) -> Example:
        if _is_adult_question(example) and self._rng.random() < GROUP_STATEMENT_PROBABILITY:
            example = self._add_group_statement(example)
        text = example.text
        if example.label != EMERGENCY and self._rng.random() < PRONOUN_PROBABILITY:
            pronoun = self._rng.choice(self._fragments[example.language]["pronoun"])
            text = text.replace("{plant}", pronoun)
        if example.label == EMERGENCY and self._rng.random() < ORDINARY_QUESTION_PROBABILITY:
            text = self._join_texts(text, self._rng.choice(self._questions[example.language]))
        for kind in _list_fragment_kinds(example):
            if self._rng.random() < FRAGMENT_PROBABILITIES[kind]:
                text = self._join_texts(
                    text, self._rng.choice(self._fragments[example.language][kind])
                )
        return replace(example, text=" ".join(map(self._add_typo, text.split())))

    def _add_group_statement(self, example: Example) -> Example:
        statements = [item for item in self._statements if item.language == example.language]
        statement = self._rng.choice(statements)
        text = self._join_texts(example.text, statement.text)
        return replace(example, text=text, group=statement.group)

    def _join_texts(self, first: str, second: str) -> str:
        return self._rng.choice([", ", ". ", " "]).join(self._rng.sample([first, second], 2))

    def _add_typo(self, word: str) -> str:
        is_eligible = len(word) >= MIN_TYPO_WORD_LENGTH and word.isalpha()
        if not is_eligible or self._rng.random() > TYPO_PROBABILITY:
            return word
        index = self._rng.randrange(1, len(word) - 1)
        letter, following = word[index], word[index + 1]
        typo = self._rng.choice([following, letter * 2 + following, following + letter])
        return word[:index] + typo + word[index + 2 :]


def _is_adult_question(example: Example) -> bool:
    return example.label in QUESTION_LABELS and example.group is None


def _list_fragment_kinds(example: Example) -> list[str]:
    suitability = {
        "emergency": example.label == EMERGENCY,
        "complaint": example.label == "remedy",
        "adult": _is_adult_question(example),
        "any": True,
    }
    return [kind for kind, is_suitable in suitability.items() if is_suitable]
