"""Finds every occurrence of thousands of word patterns in one pass over a message.

A pattern is a sequence of steps separated by spaces:

    vomit*          `*` matches any letters, as in `*tapik*` for every form of a Swahili verb
    lips|tongue     either word
    ..              up to `MAX_GAP_LENGTH` other words of the same clause
    $               the end of a clause
"""

from collections import defaultdict
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass, field
from functools import lru_cache
from typing import Generic, TypeVar

LabelT = TypeVar("LabelT")

CLAUSE_BOUNDARY = "."
CLAUSE_END = "$"
GAP = ".."
MAX_GAP_LENGTH = 3
MIN_DISTINCTIVE_STEM_LENGTH = 4
TOKEN_CACHE_SIZE = 50_000


@dataclass(slots=True)
class TrieNode(Generic[LabelT]):
    # Both are keyed by step identifier.
    children: dict[int, "TrieNode[LabelT]"] = field(default_factory=dict)
    children_after_gap: dict[int, "TrieNode[LabelT]"] = field(default_factory=dict)
    labels: list[LabelT] = field(default_factory=list)
    labels_at_clause_end: list[LabelT] = field(default_factory=list)


class PhraseIndex(Generic[LabelT]):
    def __init__(
        self,
        patterns: Sequence[tuple[str, LabelT]],
        blocks_wildcard: Callable[[LabelT, str], bool] = lambda label, token: False,
    ) -> None:
        """`blocks_wildcard(label, token)` stops a `*` of that label from extending to `token`."""
        self._blocks_wildcard = blocks_wildcard
        self._root: TrieNode[LabelT] = TrieNode()
        self._step_ids: dict[tuple[str, LabelT | None], int] = {}
        self._step_ids_by_word: dict[str, set[int]] = defaultdict(set)
        # Keyed by the longest run of letters of each wildcard word.
        self._wildcards_by_stem: dict[str, list[tuple[str, int, LabelT]]] = defaultdict(list)
        for pattern, label in patterns:
            self._add_pattern(pattern, label)
        self.find_step_ids = lru_cache(maxsize=TOKEN_CACHE_SIZE)(self._find_step_ids)

    def has_exact_word(self, token: str) -> bool:
        return token in self._step_ids_by_word

    def has_word(self, token: str) -> bool:
        """True when a pattern spells out `token`, or a stem too long to match it by chance."""
        return bool(self._find_step_ids(token, MIN_DISTINCTIVE_STEM_LENGTH))

    def find_matches(self, tokens: list[str]) -> list[tuple[LabelT, int, int]]:
        """Return `(label, start, end)` for every match, including those that overlap."""
        step_ids = [self.find_step_ids(token) for token in tokens]
        first_steps = self._root.children
        return [
            (label, start, end)
            for start, token_step_ids in enumerate(step_ids)
            for step_id in token_step_ids
            if step_id in first_steps
            for label, end in self._walk_trie(first_steps[step_id], tokens, step_ids, start + 1)
        ]

    def _walk_trie(
        self,
        node: TrieNode[LabelT],
        tokens: list[str],
        step_ids: Sequence[tuple[int, ...]],
        next_index: int,
    ) -> Iterator[tuple[LabelT, int]]:
        for label in node.labels:
            yield label, next_index
        if next_index == len(tokens) or tokens[next_index] == CLAUSE_BOUNDARY:
            for label in node.labels_at_clause_end:
                yield label, next_index
        gap_length = MAX_GAP_LENGTH if node.children_after_gap else 0
        for index in range(next_index, min(next_index + gap_length + 1, len(tokens))):
            if tokens[index] == CLAUSE_BOUNDARY:
                break
            for step_id in step_ids[index]:
                if index == next_index and step_id in node.children:
                    yield from self._walk_trie(node.children[step_id], tokens, step_ids, index + 1)
                if child := node.children_after_gap.get(step_id):
                    yield from self._walk_trie(child, tokens, step_ids, index + 1)

    def _add_pattern(self, pattern: str, label: LabelT) -> None:
        node, follows_gap = self._root, False
        for step in pattern.removesuffix(CLAUSE_END).split():
            if step != GAP:
                children = node.children_after_gap if follows_gap else node.children
                node = children.setdefault(self._register_step(step, label), TrieNode())
            follows_gap = step == GAP
        labels = node.labels_at_clause_end if pattern.endswith(CLAUSE_END) else node.labels
        if label not in labels:
            labels.append(label)

    def _register_step(self, step: str, label: LabelT) -> int:
        key = (step, label if "*" in step else None)
        if key not in self._step_ids:
            step_id = self._step_ids[key] = len(self._step_ids)
            for word in step.split("|"):
                if "*" in word:
                    stem = max(word.split("*"), key=len)
                    self._wildcards_by_stem[stem].append((word, step_id, label))
                else:
                    self._step_ids_by_word[word].add(step_id)
        return self._step_ids[key]

    def _find_step_ids(self, token: str, min_stem_length: int = 1) -> tuple[int, ...]:
        step_ids = set(self._step_ids_by_word.get(token, ()))
        for start in range(len(token)):
            for end in range(start + min_stem_length, len(token) + 1):
                stem = token[start:end]
                for word, step_id, label in self._wildcards_by_stem.get(stem, ()):
                    is_blocked = stem != token and self._blocks_wildcard(label, token)
                    if not is_blocked and _match_wildcard_word(word, token):
                        step_ids.add(step_id)
        return tuple(sorted(step_ids))


def _match_wildcard_word(word: str, token: str) -> bool:
    prefix, *infixes, suffix = word.split("*")
    if not (token.startswith(prefix) and token.endswith(suffix)):
        return False
    remainder = token[len(prefix) : len(token) - len(suffix)]
    has_room = len(token) >= len(prefix) + len(suffix)
    return has_room and all(infix in remainder for infix in infixes)
