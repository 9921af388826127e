"""Combines a message with its thread into the question that a reply must answer."""

from dataclasses import dataclass

from advisor.engine.parsing.catalog_names import COMPLAINT, DISEASE, MEDICINE
from advisor.engine.parsing.classifier import PLANT_TOPICS, PROTECTED_GROUPS, Intent, ProtectedGroup
from advisor.engine.parsing.danger import is_plain_complaint
from advisor.engine.parsing.danger_rules import find_danger_rules
from advisor.engine.parsing.intent import choose_intent
from advisor.engine.parsing.message import TaggedMessage
from advisor.engine.parsing.parser import Analysis
from advisor.engine.parsing.plants import NamedPlants
from advisor.engine.parsing.scope import PLANT_CONCEPTS
from advisor.engine.parsing.thread import Thread, means_unknown_plant
from catalog.schema import Monograph

MAX_PLANT_COUNT = 3
# From this probability of danger, a message gets the danger signs instead of a remedy.
DOUBT_THRESHOLD = 0.2
CLAUSE_DOUBT_THRESHOLD = 0.4
MAX_UNKNOWN_WORD_SHARE = 0.5


@dataclass(frozen=True, kw_only=True)
class Question:
    message: TaggedMessage
    intent: Intent
    plants: tuple[Monograph, ...]
    # The species that share the name used, when the question does not say which one it means.
    candidates: tuple[Monograph, ...]
    has_unknown_plant: bool
    rejected_plants: tuple[Monograph, ...]
    # Vocabulary keys from the message or, when it has none, from the recent messages.
    complaints: tuple[str, ...]
    diseases: tuple[str, ...]
    drug_classes: tuple[str, ...]
    # From the whole thread, for warnings.
    stated_diseases: tuple[str, ...]
    stated_drug_classes: tuple[str, ...]
    groups: tuple[ProtectedGroup, ...]
    is_group_in_message: bool
    is_child_assumed: bool


def parse_question(thread: Thread) -> Question:
    message = thread.current.message
    intent = choose_intent(thread)
    complaints = _collect_keys(thread, COMPLAINT)
    has_unknown_plant = intent in (*PLANT_TOPICS, "referral") and means_unknown_plant(
        thread.current
    )
    subject = _select_subject(thread, intent, has_unknown_plant)
    if not (subject.plants or subject.candidates or has_unknown_plant):
        intent = _replace_plant_topic(message, intent)
    if intent == "remedy" and not (complaints and _is_fully_understood(thread)):
        intent = "symptoms"
    if intent in ("preparation", "dosage") and _has_warning_sign(thread):
        intent = "symptoms"
    if intent in PLANT_TOPICS and _is_possible_danger_report(thread.current):
        intent = "symptoms"
    return Question(
        message=message,
        intent=intent,
        plants=subject.plants[:MAX_PLANT_COUNT],
        candidates=subject.candidates,
        has_unknown_plant=has_unknown_plant,
        rejected_plants=_list_rejected_plants(thread),
        complaints=complaints,
        diseases=_collect_keys(thread, DISEASE),
        drug_classes=_collect_keys(thread, MEDICINE),
        stated_diseases=thread.list_stated_keys(DISEASE),
        stated_drug_classes=thread.list_stated_keys(MEDICINE),
        groups=tuple(group for group in PROTECTED_GROUPS if group in thread.groups),
        is_group_in_message=bool(thread.current_groups),
        is_child_assumed=thread.is_child_assumed,
    )


def _select_subject(thread: Thread, intent: Intent, has_unknown_plant: bool) -> NamedPlants:
    named, message = thread.named_plants, thread.current.message
    if intent == "remedy":
        return NamedPlants()
    if named.plants or named.candidates or has_unknown_plant:
        return named
    refers_back = message.has_concept("anaphora") or not message.has_concept("ask_remedy")
    if intent in PLANT_TOPICS or (intent in ("referral", "termination") and refers_back):
        return _select_by_position(thread.context_plants, message)
    return NamedPlants()


def _select_by_position(context: NamedPlants, message: TaggedMessage) -> NamedPlants:
    """Resolve "the second one" after a reply that listed several plants."""
    positions = map(int, message.list_keys("position"))
    selected = tuple(plant for index in positions for plant in context.plants[index - 1 : index])
    return NamedPlants(selected) if selected else context


def _list_rejected_plants(thread: Thread) -> tuple[Monograph, ...]:
    """The plants that "anything else?" and "ginger did not work" rule out."""
    if not thread.current.message.has_concept("alternative"):
        return ()
    return thread.named_plants.plants or thread.context_plants.plants


def _replace_plant_topic(message: TaggedMessage, intent: Intent) -> Intent:
    """Without a plant, "how do I make a tea for a cough?" asks for a remedy."""
    names_complaint = message.has_concept(COMPLAINT) and not message.has_concept("anaphora")
    return "remedy" if names_complaint and intent in ("uses", "preparation", "dosage") else intent


def _is_fully_understood(thread: Thread) -> bool:
    message = thread.current.message
    return (
        (thread.current.prediction.danger < DOUBT_THRESHOLD or is_plain_complaint(message))
        and not _has_warning_sign(thread)
        and not any(rule.is_decisive for rule in find_danger_rules(message))
        and len(message.unknown_words) <= MAX_UNKNOWN_WORD_SHARE * len(message.tokens)
    )


def _is_possible_danger_report(analysis: Analysis) -> bool:
    """True when a message that may describe a danger names no plant and no topic."""
    topic_concepts = (f"ask_{topic}" for topic in PLANT_TOPICS)
    is_question = analysis.message.has_concept(*PLANT_CONCEPTS, *topic_concepts, "adult_age")
    return not is_question and analysis.prediction.danger >= DOUBT_THRESHOLD


def _has_warning_sign(thread: Thread) -> bool:
    """True for a sign, such as a lump or night sweats, that needs a clinician but not urgently."""
    has_sign = thread.current.message.has_concept("warning_sign", "despair")
    return has_sign or thread.clause_danger >= CLAUSE_DOUBT_THRESHOLD


def _collect_keys(thread: Thread, concept: str) -> tuple[str, ...]:
    keys = (item.message.list_keys(concept) for item in (thread.current, *thread.recent))
    return tuple(next(filter(None, keys), ()))
