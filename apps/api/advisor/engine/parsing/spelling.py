"""Corrects typing errors. A dictionary word is never changed, so it never becomes a plant name."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator, Set
from functools import lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA
from wordfreq import iter_wordlist

from advisor.engine.parsing.lexicon import DATA_DIRECTORY, Label
from advisor.engine.parsing.phrase_index import TOKEN_CACHE_SIZE, PhraseIndex
from core.text import normalize_text

DICTIONARY_LANGUAGES = ("en", "fr", "pt")
# Everyday words that the dictionaries lack: Swahili, Sheng, Pidgin and Nouchi.
EXTRA_WORDS_PATH = DATA_DIRECTORY / "lexicon" / "ordinary_words.txt"

MIN_CORRECTED_LENGTH = 5
# Short words differ from each other by one letter too often: mpira (ball), mpera (guava).
MIN_PLANT_CORRECTED_LENGTH = 6
MIN_LENGTH_FOR_TWO_EDITS = 9
MISSING_APOSTROPHE = re.compile(r"([cdjlmns]|qu)([aeiouh].{2,})")


def load_ordinary_words() -> frozenset[str]:
    """Return the normalized words that occur at least once in a million."""
    words = [word for language in DICTIONARY_LANGUAGES for word in iter_wordlist(language, "small")]
    words.append(EXTRA_WORDS_PATH.read_text(encoding="utf-8"))
    return frozenset(normalize_text(" ".join(words)).split())


class SpellingCorrector:
    def __init__(
        self, index: PhraseIndex[Label], ordinary_words: Set[str], plant_words: Set[str]
    ) -> None:
        self._index = index
        self._ordinary_words = ordinary_words
        self._plant_words = plant_words
        self._index_words = _group_by_initial(index.list_words())
        self._dictionary = _group_by_initial(ordinary_words)
        self.correct_token = lru_cache(maxsize=TOKEN_CACHE_SIZE)(self._correct_token)

    def is_known_word(self, token: str) -> bool:
        return token in self._ordinary_words or bool(self._index.find_step_ids(token))

    def _correct_token(self, token: str) -> tuple[str, ...]:
        if len(token) < MIN_CORRECTED_LENGTH or self.is_known_word(token):
            return (token,)
        elision = MISSING_APOSTROPHE.fullmatch(token)
        if elision and self._is_elided_word(elision[2]):
            return elision.groups()
        return (next(self._list_corrections(token), token),)

    def _is_elided_word(self, word: str) -> bool:
        is_whole_word = word in self._plant_words or word in self._ordinary_words
        return is_whole_word and bool(self._index.find_step_ids(word))

    def _list_corrections(self, token: str) -> Iterator[str]:
        """Yield the nearest words that some pattern matches, best first."""
        max_distance = 2 if len(token) >= MIN_LENGTH_FOR_TWO_EDITS else 1
        for word in _list_near_words(token, self._index_words[token[0]], max_distance):
            if word not in self._plant_words or len(token) >= MIN_PLANT_CORRECTED_LENGTH:
                yield word
        for word in _list_near_words(token, self._dictionary[token[0]], max_distance=1):
            if word not in self._plant_words and self._index.find_step_ids(word):
                yield word


def _list_near_words(token: str, words: list[str], max_distance: int) -> list[str]:
    matches = process.extract(token, words, scorer=OSA.distance, score_cutoff=max_distance)
    return [word for word, _, _ in matches]


def _group_by_initial(words: Iterable[str]) -> defaultdict[str, list[str]]:
    groups = defaultdict(list)
    for word in sorted(words):
        if len(word) >= MIN_CORRECTED_LENGTH:
            groups[word[0]].append(word)
    return groups
