"""A message with the concepts that it mentions."""

from dataclasses import dataclass, replace
from functools import cached_property
from itertools import pairwise


@dataclass(frozen=True, order=True)
class Mention:
    # Token indexes; `end` is exclusive.
    start: int
    end: int
    concept: str
    # The catalog keys of a plant, condition or drug class. A shared name has several.
    keys: tuple[str, ...] = ()
    is_negated: bool = False


@dataclass(frozen=True)
class TaggedMessage:
    tokens: tuple[str, ...]
    # In reading order.
    mentions: tuple[Mention, ...]
    unknown_words: tuple[str, ...]

    @cached_property
    def concepts(self) -> frozenset[str]:
        """The concepts that the message states without negating them."""
        return frozenset(mention.concept for mention in self.mentions if not mention.is_negated)

    def has_concept(self, *concepts: str) -> bool:
        return not self.concepts.isdisjoint(concepts)

    def list_mentions(self, *concepts: str) -> list[Mention]:
        return [
            mention
            for mention in self.mentions
            if mention.concept in concepts and not mention.is_negated
        ]

    def has_negated_concept(self, *concepts: str) -> bool:
        return any(item.is_negated and item.concept in concepts for item in self.mentions)

    def find_other_words(self, *concepts: str) -> dict[int, str]:
        """Return, by token index, the words that no mention of `concepts` covers."""
        mentions = self.list_mentions(*concepts)
        covered = {index for item in mentions for index in range(item.start, item.end)}
        return {
            index: token
            for index, token in enumerate(self.tokens)
            if token.isalnum() and index not in covered
        }

    def count_other_words(self, *concepts: str) -> int:
        return len(self.find_other_words(*concepts))

    def split_clauses(self) -> list["TaggedMessage"]:
        """Split at punctuation and at words such as "but"."""
        breaks = {index for index, token in enumerate(self.tokens) if not token.isalnum()}
        breaks.update(mention.start for mention in self.list_mentions("clause_start"))
        return [
            self._slice_tokens(*span) for span in pairwise(sorted({0, *breaks, len(self.tokens)}))
        ]

    def _slice_tokens(self, start: int, end: int) -> "TaggedMessage":
        mentions = (
            replace(item, start=item.start - start, end=item.end - start)
            for item in self.mentions
            if start <= item.start and item.end <= end
        )
        return TaggedMessage(self.tokens[start:end], tuple(mentions), unknown_words=())

    def list_keys(self, concept: str) -> list[str]:
        keys = (key for mention in self.list_mentions(concept) for key in mention.keys)
        return list(dict.fromkeys(keys))
