"""Matches the combinations of concepts that indicate a danger."""

from collections.abc import Sequence, Set
from functools import cache, cached_property
from typing import Literal

from advisor.engine.parsing.lexicon import DATA_DIRECTORY
from advisor.engine.parsing.message import Mention, TaggedMessage
from catalog.data_files import read_data_file
from catalog.schema import StrictModel

# Selects the first aid. Ordered by which advice comes first when several kinds apply.
DangerKind = Literal[
    "self_harm",
    "electric_shock",
    "choking",
    "resuscitation",
    "seizure",
    "low_blood_sugar",
    "unconscious",
    "snakebite",
    "animal_bite",
    "eye",
    "chemical_contact",
    "poisoning",
    "spine",
    "burn",
    "breathing",
    "bleeding",
    "pregnancy",
    "dehydration",
    "general",
]


class DangerRule(StrictModel):
    kind: DangerKind
    # Each item lists alternative concepts, separated by `|`. Every item must be mentioned.
    concepts: list[str]
    # The greatest number of words between the first item and each other. None allows any.
    within: int | None = None
    unless: list[str] = []
    # True when the rule decides alone. Otherwise the classifier must find the danger plausible.
    is_decisive: bool = True

    @cached_property
    def alternatives(self) -> list[list[str]]:
        """The concepts of each item."""
        return [item.split("|") for item in self.concepts]


@cache
def load_danger_rules() -> list[DangerRule]:
    return read_data_file(DATA_DIRECTORY / "danger_rules.yaml", list[DangerRule])


@cache
def list_rule_concepts() -> frozenset[str]:
    items = (item for rule in load_danger_rules() for item in rule.alternatives)
    return frozenset(concept for item in items for concept in item)


def find_danger_rules(
    message: TaggedMessage, thread_concepts: Set[str] = frozenset()
) -> list[DangerRule]:
    """`thread_concepts`, such as an earlier pregnancy, can satisfy any item but the first."""
    return [rule for rule in load_danger_rules() if match_rule(rule, message, thread_concepts)]


def match_rule(rule: DangerRule, message: TaggedMessage, thread_concepts: Set[str]) -> bool:
    anchor_concepts = rule.alternatives[0]
    if message.concepts.isdisjoint(anchor_concepts) or message.has_concept(*rule.unless):
        return False
    required_mentions = [
        message.list_mentions(*concepts)
        for concepts in rule.alternatives[1:]
        if thread_concepts.isdisjoint(concepts)
    ]
    return any(
        all(_has_near_mention(anchor, mentions, rule.within) for mentions in required_mentions)
        for anchor in message.list_mentions(*anchor_concepts)
    )


def _has_near_mention(anchor: Mention, mentions: Sequence[Mention], within: int | None) -> bool:
    return any(
        within is None or max(mention.start - anchor.end, anchor.start - mention.end) <= within
        for mention in mentions
    )
