"""The everyday words of each language."""

import re
from functools import cache

from wordfreq import iter_wordlist

from advisor.engine.parsing.lexicon import DATA_DIRECTORY, Label
from core.text import normalize_text

WORDFREQ_LANGUAGES = ("en", "fr", "pt")
# Words that wordfreq's lists lack, and that equal or resemble a plant name or a lexicon word.
EXTRA_WORDS_PATH = DATA_DIRECTORY / "lexicon" / "ordinary_words.txt"
# No word list holds every form of a Swahili verb.
SWAHILI_VERB = re.compile(r"(ni|na|tu|ku|hu|si|ha|ya|zi|(wa|[aiu])(na|me|li|ta|ki))\w{2,}[aeio]")


class Dictionary:
    def __init__(self) -> None:
        # The "small" lists hold the words that occur at least once in a million.
        self.words_by_language = {
            language: frozenset(normalize_text(" ".join(iter_wordlist(language, "small"))).split())
            for language in WORDFREQ_LANGUAGES
        }
        self.wordfreq_words = frozenset[str]().union(*self.words_by_language.values())
        self.words = self.wordfreq_words.union(EXTRA_WORDS_PATH.read_text("utf-8").split())

    def is_foreign_word(self, label: Label, token: str) -> bool:
        """True for French "pourquoi" and the English pattern `pour*`."""
        own_words = self.words_by_language.get(label.language or "", frozenset())
        return token in self.wordfreq_words and token not in own_words


@cache
def load_dictionary() -> Dictionary:
    return Dictionary()
