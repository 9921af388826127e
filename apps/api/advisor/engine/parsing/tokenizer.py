"""Splits text into normalized words and clause boundaries."""

import re
from collections.abc import Mapping
from functools import lru_cache

from advisor.engine.parsing.phrase_index import CLAUSE_BOUNDARY, TOKEN_CACHE_SIZE
from core.text import normalize_text

# Longer runs of letters are not words, and matching costs the square of a token's length.
MAX_TOKEN_LENGTH = 30

CLAUSE_PUNCTUATION = re.compile(r"[;:!?]|(?<!\d)[.,]|[.,](?!\d)")
# English contractions and the Swahili letter ng' stay one word; French elisions are split.
INNER_APOSTROPHE = re.compile(r"(?<=[a-z])['’`´](?=(?:t|s|m|d|ve|ll|re)\b(?!['’]))|(?<=ng)['’`´]")
INVISIBLE_CHARACTER = re.compile("[\u00ad\u200b-\u200f\u2060\ufeff]")
REPEATED_LETTER = re.compile(r"([a-z])\1{2,}")
DIGITS_OR_LETTERS = re.compile(r"\d+|[^\d\s]+")


class Tokenizer:
    def __init__(self, spellings: Mapping[str, str]) -> None:
        self._spellings = spellings
        self._split_word = lru_cache(maxsize=TOKEN_CACHE_SIZE)(self._split_uncached_word)

    def split_text(self, text: str) -> list[str]:
        return [token for word in text.split() for token in self._split_word(word)]

    def split_name(self, name: str) -> list[str]:
        return [token for token in self.split_text(name) if token != CLAUSE_BOUNDARY]

    def _split_uncached_word(self, word: str) -> tuple[str, ...]:
        word = INVISIBLE_CHARACTER.sub("", word.casefold())
        tokens: list[str] = []
        for clause in CLAUSE_PUNCTUATION.split(INNER_APOSTROPHE.sub("", word)):
            normalized = REPEATED_LETTER.sub(r"\1", normalize_text(clause))
            for token in DIGITS_OR_LETTERS.findall(normalized):
                tokens.extend(self._spellings.get(token, token[:MAX_TOKEN_LENGTH]).split())
            tokens.append(CLAUSE_BOUNDARY)
        return tuple(tokens[:-1])
