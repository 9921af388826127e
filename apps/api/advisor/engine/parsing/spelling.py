"""Corrects typing errors. A dictionary word is never changed, so it never becomes a plant name."""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator, Set
from functools import lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from advisor.engine.parsing.dictionary import SWAHILI_VERB, load_dictionary
from advisor.engine.parsing.lexicon import Label
from advisor.engine.parsing.phrase_index import TOKEN_CACHE_SIZE, PhraseIndex

# Shorter words differ from each other by one letter too often: mpira (ball), mpera (guava).
MIN_CORRECTED_LENGTH = 6
MIN_LENGTH_FOR_TWO_EDITS = 10
# SMS spelling drops vowels and double letters: "brthng", "swalowd".
MAX_SMS_VOWEL_SHARE = 0.3
MAX_SMS_EDIT_COUNT = 3
MIN_SKELETON_LENGTH = 4
VOWEL = re.compile(r"[aeiou]")
VOWEL_OR_REPEATED_LETTER = re.compile(r"(?<=.)[aeiou]|(.)(?=\1)")
MISSING_APOSTROPHE = re.compile(r"([cdjlmns]|qu)([aeiouh].{2,})")


class SpellingCorrector:
    def __init__(self, index: PhraseIndex[Label], name_words: Set[str]) -> None:
        """`name_words` are the words of the plant and medicine names that a typo may become."""
        self._index = index
        self._dictionary = load_dictionary()
        self._name_words = name_words
        self._names_by_initial = _group_by_initial(name_words)
        self._words_by_initial = _group_by_initial(self._dictionary.wordfreq_words)
        self._words_by_skeleton = _group_by_skeleton(self._dictionary.wordfreq_words - name_words)
        self.correct_token = lru_cache(maxsize=TOKEN_CACHE_SIZE)(self._correct_token)

    def is_known_word(self, token: str) -> bool:
        return token in self._dictionary.words or self._index.has_word(token)

    def _correct_token(self, token: str) -> tuple[str, ...]:
        if token in self._dictionary.words or self._index.has_exact_word(token):
            return (token,)
        if self._index.has_word(token):
            # A Swahili stem can match a long misspelt name by chance: ashwaganda, -ganda.
            is_long = len(token) >= MIN_LENGTH_FOR_TWO_EDITS
            names = _list_near_words(token, self._names_by_initial[token[0]], 1) if is_long else []
            return (next(iter(names), token),)
        elision = MISSING_APOSTROPHE.fullmatch(token)
        if elision and self._is_elision(elision[1], elision[2]):
            return elision.groups()
        return (next(self._list_corrections(token), token),)

    def _is_elision(self, prefix: str, word: str) -> bool:
        """True for French written without its apostrophe: "doignon", "setouffe"."""
        is_name = prefix in ("l", "d") and word in self._name_words
        is_french = word in self._dictionary.words_by_language["fr"]
        return is_name or (is_french and self._index.has_word(word))

    def _list_corrections(self, token: str) -> Iterator[str]:
        """Yield the nearest words that some pattern matches, names first."""
        if len(VOWEL.findall(token)) <= len(token) * MAX_SMS_VOWEL_SHARE:
            words = self._words_by_skeleton.get(_get_skeleton(token), [])
            yield from filter(
                self._index.has_word, _list_near_words(token, words, MAX_SMS_EDIT_COUNT)
            )
        if len(token) < MIN_CORRECTED_LENGTH:
            return
        is_long = len(token) >= MIN_LENGTH_FOR_TWO_EDITS
        if is_long or not SWAHILI_VERB.fullmatch(token):
            yield from _list_near_words(
                token, self._names_by_initial[token[0]], 2 if is_long else 1
            )
        for word in _list_near_words(token, self._words_by_initial[token[0]], max_distance=1):
            if self._index.has_word(word):
                yield word


def _list_near_words(token: str, words: list[str], max_distance: int) -> list[str]:
    matches = process.extract(token, words, scorer=OSA.distance, score_cutoff=max_distance)
    return [word for word, _, _ in matches]


def _get_skeleton(word: str) -> str:
    return VOWEL_OR_REPEATED_LETTER.sub("", word)


def _group_by_skeleton(words: Iterable[str]) -> dict[str, list[str]]:
    groups = defaultdict(list)
    for word in sorted(words):
        if len(skeleton := _get_skeleton(word)) >= MIN_SKELETON_LENGTH:
            groups[skeleton].append(word)
    return groups


def _group_by_initial(words: Iterable[str]) -> defaultdict[str, list[str]]:
    groups = defaultdict(list)
    for word in sorted(words):
        if len(word) >= MIN_CORRECTED_LENGTH - 1:
            groups[word[0]].append(word)
    return groups
