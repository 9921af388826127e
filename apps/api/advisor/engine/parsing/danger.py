"""Decides whether a message is an emergency, from the danger rules and the classifier."""

from collections.abc import Sequence, Set
from dataclasses import dataclass

from advisor.engine.parsing.catalog_names import COMPLAINT, PLANT
from advisor.engine.parsing.danger_rules import (
    DangerKind,
    DangerRule,
    find_danger_rules,
    list_rule_concepts,
)
from advisor.engine.parsing.first_aid import find_first_aid_kinds
from advisor.engine.parsing.message import TaggedMessage
from advisor.engine.parsing.parser import Analysis
from advisor.engine.parsing.tagger import POISONOUS_PLANT
from advisor.engine.parsing.thread import Thread

# The probability of danger that makes an emergency, by the strength of the matching rules.
SELF_HARM_THRESHOLD = 0.01
DECISIVE_RULE_THRESHOLD = 0.04
WEAK_RULE_THRESHOLD = 0.15
NO_RULE_THRESHOLD = 0.3
# For a message with no concept that any rule uses.
NO_SIGN_THRESHOLD = 0.4
PLAIN_COMPLAINT_THRESHOLD = 0.8
# For one clause alone, which lacks the context that could reassure.
CLAUSE_THRESHOLD = 0.7

# These concepts of the previous two messages complete a rule: "is it poisonous?", "he ate some".
CARRIED_CONCEPTS = frozenset(
    {"infant", "postpartum", "chemical", "risky_food", "venomous_animal", "other_animal"}
)
CARRIED_MESSAGE_COUNT = 2
CONCEPTS_BY_GROUP = {
    "pregnancy": "pregnancy",
    "breastfeeding": "breastfeeding",
    "children": "child",
}


@dataclass(frozen=True)
class Danger:
    # In order of priority.
    kinds: list[DangerKind]
    # True when the message is an emergency only together with the messages before it.
    is_continued: bool


def find_danger(thread: Thread) -> Danger | None:
    thread_concepts = _collect_thread_concepts(thread)
    if _is_dangerous(thread.current, thread_concepts) or _has_dangerous_clause(thread):
        kinds = find_first_aid_kinds(thread.current.message, thread_concepts)
        return Danger(kinds, is_continued=False)
    if not _continues_previous_message(thread):
        return None
    # "The clinic is far, which leaves can I give him?" is part of the emergency before it.
    previous_texts = thread.request.previous_messages[-CARRIED_MESSAGE_COUNT:]
    joined_text = ". ".join([*previous_texts, thread.request.message])
    joined = thread.parser.analyze_message(joined_text)
    if not _is_dangerous(joined, frozenset()):
        return None
    return Danger(find_first_aid_kinds(joined.message, frozenset()), is_continued=True)


def is_plain_complaint(message: TaggedMessage) -> bool:
    """True for "I have a fever": a self-care complaint, and no word that could hide a sign."""
    other_word_count = message.count_other_words(
        COMPLAINT, "ask_remedy", "mild", "greeting", "speaker"
    )
    return message.has_concept(COMPLAINT) and other_word_count == 0


def _is_dangerous(analysis: Analysis, thread_concepts: Set[str]) -> bool:
    rules = find_danger_rules(analysis.message, thread_concepts)
    return analysis.prediction.danger >= _select_threshold(analysis, rules)


def _has_dangerous_clause(thread: Thread) -> bool:
    is_hypothetical = thread.current.message.has_concept("hypothetical")
    return not is_hypothetical and thread.clause_danger >= CLAUSE_THRESHOLD


def _select_threshold(analysis: Analysis, rules: Sequence[DangerRule]) -> float:
    # Even a small chance that "sleep and never wake" is meant must not get a plant for sleep.
    if any(rule.kind == "self_harm" and rule.is_decisive for rule in rules):
        return SELF_HARM_THRESHOLD
    is_age_alone = analysis.message.count_other_words("adult_age", "speaker", "third_person") == 0
    if not rules and (is_age_alone or is_plain_complaint(analysis.message)):
        return PLAIN_COMPLAINT_THRESHOLD
    if not rules:
        has_sign = analysis.message.has_concept(*list_rule_concepts())
        return NO_RULE_THRESHOLD if has_sign else NO_SIGN_THRESHOLD
    message = analysis.message
    # "Does neem cause fits?" and "what if a child ate it?" report nothing.
    asks_about_risk = message.has_concept(PLANT) and message.has_concept("ask_safety")
    if message.has_concept("hypothetical", "past") or asks_about_risk:
        return NO_RULE_THRESHOLD
    is_decisive = any(rule.is_decisive for rule in rules)
    return DECISIVE_RULE_THRESHOLD if is_decisive else WEAK_RULE_THRESHOLD


def _collect_thread_concepts(thread: Thread) -> set[str]:
    concepts = {
        concept
        for analysis in thread.recent[:CARRIED_MESSAGE_COUNT]
        for concept in analysis.message.concepts & CARRIED_CONCEPTS
    }
    # A long thread is scanned for groups only when one could complete a rule.
    message = thread.current.message
    if find_danger_rules(message, set(CONCEPTS_BY_GROUP.values())) != find_danger_rules(message):
        concepts.update(CONCEPTS_BY_GROUP[group] for group in thread.groups)
    context = thread.context_plants
    plants = (*context.plants, *context.candidates)
    is_poisonous = any(plant.toxicity == "poisonous" for plant in plants)
    if is_poisonous and not message.has_concept(PLANT):
        concepts.add(POISONOUS_PLANT)
    return concepts


def _continues_previous_message(thread: Thread) -> bool:
    message = thread.current.message
    changes_subject = message.has_concept("thanks", "past", "ask_appearance") or (
        message.has_concept("ask_uses") and not message.has_concept("give", "ask_remedy")
    )
    return bool(thread.request.previous_messages) and not changes_subject
