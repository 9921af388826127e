"""Finds the protected groups, diseases and medicines of a long thread quickly."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache

from advisor.engine.parsing.catalog_names import DISEASE, MEDICINE
from advisor.engine.parsing.classifier import ProtectedGroup
from advisor.engine.parsing.dictionary import load_dictionary
from advisor.engine.parsing.groups import GROUPS_BY_CONCEPT, find_stated_groups
from advisor.engine.parsing.lexicon import Label
from advisor.engine.parsing.message import TaggedMessage
from advisor.engine.parsing.phrase_index import CLAUSE_END, GAP, PhraseIndex
from advisor.engine.parsing.tagger import Tagger

# The words on each side of a match that can negate or override it.
CONTEXT_LENGTH = 6
# A thread only grows, so its full blocks of messages are scanned once while it is in use.
BLOCK_MESSAGE_COUNT = 10
BLOCK_CACHE_SIZE = 1000


@dataclass(frozen=True)
class History:
    groups: frozenset[ProtectedGroup] = frozenset()
    # Vocabulary keys.
    diseases: frozenset[str] = frozenset()
    drug_classes: frozenset[str] = frozenset()

    def include_message(self, message: TaggedMessage) -> "History":
        return History(
            self.groups | find_stated_groups(message),
            self.diseases.union(message.list_keys(DISEASE)),
            self.drug_classes.union(message.list_keys(MEDICINE)),
        )

    def get_keys(self, concept: str) -> frozenset[str]:
        return {DISEASE: self.diseases, MEDICINE: self.drug_classes}[concept]

    def has_label(self, label: Label) -> bool:
        if label.concept in GROUPS_BY_CONCEPT:
            return GROUPS_BY_CONCEPT[label.concept] in self.groups
        return label.key in self.get_keys(label.concept)


class HistoryScanner:
    """Tags only the excerpts whose words can state something new."""

    def __init__(self, tagger: Tagger) -> None:
        patterns = [
            *tagger.list_patterns(GROUPS_BY_CONCEPT),
            *(item for item in tagger.list_patterns((DISEASE, MEDICINE)) if item[1].key),
        ]
        rare_steps = [(_select_rarest_step(pattern), label) for pattern, label in patterns]
        self._tagger = tagger
        self._index = PhraseIndex(patterns, load_dictionary().is_foreign_word)
        self._rare_step_index = PhraseIndex(rare_steps, load_dictionary().is_foreign_word)
        self._scan_block = lru_cache(maxsize=BLOCK_CACHE_SIZE)(self._scan_uncached_block)

    def scan_messages(self, texts: Sequence[str]) -> History:
        history = History()
        for start in range(0, len(texts), BLOCK_MESSAGE_COUNT):
            history = self._scan_block(history, tuple(texts[start : start + BLOCK_MESSAGE_COUNT]))
        return history

    def _scan_uncached_block(self, history: History, texts: tuple[str, ...]) -> History:
        """Return `history` with what `texts` add to it."""
        split_text = self._tagger.tokenizer.split_text
        rare_words = {
            word
            for word in set(" ".join(texts).split())
            if any(map(self._rare_step_index.find_step_ids, split_text(word)))
        }
        tagged_excerpts: set[str] = set()
        for text in dict.fromkeys(texts):
            if rare_words.isdisjoint(text.split()):
                continue
            tokens = split_text(text)
            for label, start, end in self._index.find_matches(tokens):
                excerpt = " ".join(tokens[max(start - CONTEXT_LENGTH, 0) : end + CONTEXT_LENGTH])
                if not history.has_label(label) and excerpt not in tagged_excerpts:
                    tagged_excerpts.add(excerpt)
                    history = history.include_message(self._tagger.tag_message(excerpt))
        return history


def _select_rarest_step(pattern: str) -> str:
    """Guess which step fewest messages match: a number, or else the one with the longest words."""
    steps = [step for step in pattern.split() if step not in (GAP, CLAUSE_END)]
    return max(steps, key=lambda step: (step[0].isdigit(), min(map(len, step.split("|")))))
