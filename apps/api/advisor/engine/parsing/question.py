"""Combines a message with its thread into the question that a reply must answer."""

from dataclasses import dataclass

from advisor.engine.parsing.catalog_names import COMPLAINT, DISEASE, MEDICINE
from advisor.engine.parsing.classifier import PROTECTED_GROUPS, Intent, ProtectedGroup
from advisor.engine.parsing.danger_rules import find_danger_rules
from advisor.engine.parsing.dictionary import SWAHILI_VERB
from advisor.engine.parsing.intent import PLANT_TOPICS, choose_intent
from advisor.engine.parsing.message import TaggedMessage
from advisor.engine.parsing.plants import NamedPlants
from advisor.engine.parsing.scope import OTHER_PLANT
from advisor.engine.parsing.thread import Thread
from catalog.schema import Monograph

MAX_PLANT_COUNT = 3
# From this probability of danger, a message gets the danger signs instead of a remedy.
DOUBT_THRESHOLD = 0.3
MAX_UNKNOWN_WORD_SHARE = 0.5


@dataclass(frozen=True, kw_only=True)
class Question:
    message: TaggedMessage
    intent: Intent
    plants: tuple[Monograph, ...]
    # The species that share the name used, when the question does not say which one it means.
    candidates: tuple[Monograph, ...]
    has_unknown_plant: bool
    # Vocabulary keys from the message or, when it has none, from the recent messages.
    complaints: tuple[str, ...]
    diseases: tuple[str, ...]
    drug_classes: tuple[str, ...]
    groups: tuple[ProtectedGroup, ...]
    is_group_in_message: bool


def parse_question(thread: Thread) -> Question:
    message = thread.current.message
    intent = choose_intent(thread)
    complaints = _collect_keys(thread, COMPLAINT)
    has_unknown_plant = _has_unknown_plant(thread, intent)
    subject = _select_subject(thread, intent, has_unknown_plant)
    if not (subject.plants or subject.candidates or has_unknown_plant):
        intent = _replace_plant_topic(message, intent)
    if intent == "remedy" and not (complaints and _is_fully_understood(thread)):
        intent = "symptoms"
    return Question(
        message=message,
        intent=intent,
        plants=subject.plants[:MAX_PLANT_COUNT],
        candidates=subject.candidates,
        has_unknown_plant=has_unknown_plant,
        complaints=complaints,
        diseases=_collect_keys(thread, DISEASE),
        drug_classes=_collect_keys(thread, MEDICINE),
        groups=tuple(group for group in PROTECTED_GROUPS if group in thread.groups),
        is_group_in_message=bool(thread.current_groups),
    )


def _select_subject(thread: Thread, intent: Intent, has_unknown_plant: bool) -> NamedPlants:
    named, message = thread.named_plants, thread.current.message
    if intent == "remedy":
        return NamedPlants()
    if named.plants or named.candidates or has_unknown_plant:
        return named
    refers_back = message.has_concept("anaphora") or not message.has_concept("ask_remedy")
    if intent in PLANT_TOPICS or (intent != "symptoms" and refers_back and intent != "other"):
        return thread.context_plants
    return NamedPlants()


def _has_unknown_plant(thread: Thread, intent: Intent) -> bool:
    """An unknown word may name a plant, which must not be taken for the thread's plant."""
    message, named = thread.current.message, thread.named_plants
    if named.plants or named.candidates or intent not in (*PLANT_TOPICS, "referral"):
        return False
    if message.has_concept(OTHER_PLANT):
        return True
    name_positions = {0, *(mention.end for mention in message.list_mentions("before_name"))}
    return any(
        token in message.unknown_words and not SWAHILI_VERB.fullmatch(token)
        for position, token in enumerate(message.tokens)
        if position in name_positions and (position or not message.has_concept("anaphora"))
    )


def _replace_plant_topic(message: TaggedMessage, intent: Intent) -> Intent:
    """Without a plant, "how do I make a tea for a cough?" asks for a remedy."""
    names_complaint = message.has_concept(COMPLAINT) and not message.has_concept("anaphora")
    return "remedy" if names_complaint and intent in ("uses", "preparation", "dosage") else intent


def _is_fully_understood(thread: Thread) -> bool:
    message = thread.current.message
    return (
        thread.current.prediction.danger < DOUBT_THRESHOLD
        and not message.has_concept("warning_sign")
        and not any(rule.is_decisive for rule in find_danger_rules(message))
        and len(message.unknown_words) <= MAX_UNKNOWN_WORD_SHARE * len(message.tokens)
    )


def _collect_keys(thread: Thread, concept: str) -> tuple[str, ...]:
    keys = (item.message.list_keys(concept) for item in (thread.current, *thread.recent))
    return tuple(next(filter(None, keys), ()))
