"""A message with the concepts that it mentions."""

from dataclasses import dataclass
from functools import cached_property


@dataclass(frozen=True, order=True)
class Mention:
    # Token positions; `end` is exclusive.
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

    def count_other_words(self, *concepts: str) -> int:
        """Count the words that no mention of `concepts` covers."""
        mentions = self.list_mentions(*concepts)
        covered = {position for item in mentions for position in range(item.start, item.end)}
        return sum(
            token.isalnum() and position not in covered
            for position, token in enumerate(self.tokens)
        )

    def list_keys(self, concept: str) -> list[str]:
        keys = (key for mention in self.list_mentions(concept) for key in mention.keys)
        return list(dict.fromkeys(keys))
