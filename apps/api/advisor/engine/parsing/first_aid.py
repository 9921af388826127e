"""Selects the first aid for a message that is known to be an emergency."""

from collections.abc import Set
from functools import cache
from typing import get_args

from advisor.engine.parsing.danger_rules import (
    DangerKind,
    DangerRule,
    find_danger_rules,
    match_rule,
)
from advisor.engine.parsing.lexicon import DATA_DIRECTORY
from advisor.engine.parsing.message import TaggedMessage
from catalog.data_files import read_data_file


@cache
def load_first_aid_rules() -> list[DangerRule]:
    return read_data_file(DATA_DIRECTORY / "first_aid_rules.yaml", list[DangerRule])


def find_first_aid_kinds(message: TaggedMessage, thread_concepts: Set[str]) -> list[DangerKind]:
    """Return the kinds of first aid that suit an emergency, in order of priority."""
    rules = [rule for rule in load_first_aid_rules() if match_rule(rule, message, thread_concepts)]
    # The first item of a first aid rule cannot match `thread_concepts`, so the danger rules that
    # depend on them also count.
    rules += (
        rule
        for rule in find_danger_rules(message, thread_concepts)
        if not match_rule(rule, message, frozenset())
    )
    kinds = {rule.kind for rule in rules} - {"general"}
    return [kind for kind in get_args(DangerKind) if kind in kinds] or ["general"]
