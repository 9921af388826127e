"""Chooses what a message asks for, from the classifier's scores and the concepts found."""

from advisor.engine.parsing.catalog_names import COMPLAINT, DISEASE, MEDICINE
from advisor.engine.parsing.classifier import Intent
from advisor.engine.parsing.parser import Analysis
from advisor.engine.parsing.scope import PLANT_CONCEPTS
from advisor.engine.parsing.thread import Thread

PLANT_TOPICS: tuple[Intent, ...] = (
    "uses",
    "preparation",
    "dosage",
    "safety",
    "interaction",
    "appearance",
)
INSTRUCTION_INTENTS: tuple[Intent, ...] = ("preparation", "dosage", "remedy")
QUESTION_CONCEPTS = (*(f"ask_{topic}" for topic in PLANT_TOPICS), "ask_remedy")
# A question on one of these and a plant's uses is a referral. Other diseases get a notice.
MAJOR_DISEASES = frozenset({"malaria", "hiv", "tuberculosis", "cancer", "diabetes", "hypertension"})

MAX_ELLIPSIS_WORD_COUNT = 3
# With a phrase such as "bring on labour", this probability is enough.
TERMINATION_THRESHOLD = 0.05
STOP_TREATMENT_THRESHOLD = 0.15


def choose_intent(thread: Thread) -> Intent:
    if _is_elliptical(thread.current):
        # "And cloves?" repeats the previous question for another plant.
        previous = next((item for item in thread.recent if not _is_elliptical(item)), None)
        previous_intent = classify_message(previous) if previous else None
        repeatable_intents = (*PLANT_TOPICS, "referral", "termination")
        return previous_intent if previous_intent in repeatable_intents else "uses"
    return classify_message(thread.current)


def classify_message(analysis: Analysis) -> Intent:
    message, scores = analysis.message, dict(analysis.prediction.intents)
    if message.has_concept("harm_to_others"):
        return "other"
    if message.has_concept("termination") and scores["termination"] >= TERMINATION_THRESHOLD:
        return "termination"
    if message.has_concept("stop_treatment") and scores["referral"] >= STOP_TREATMENT_THRESHOLD:
        return "referral"
    if message.has_concept(*PLANT_CONCEPTS) and not message.has_concept("alternative"):
        scores["uses"] += scores.pop("remedy")
    if not message.has_concept(DISEASE, MEDICINE, "stop_treatment", "cure"):
        del scores["referral"]
    intent = max(scores, key=lambda candidate: scores[candidate])
    return _apply_disease_rule(analysis, intent)


def _apply_disease_rule(analysis: Analysis, intent: Intent) -> Intent:
    """No plant is offered, prepared or dosed for a condition that needs treatment."""
    message = analysis.message
    if not message.has_concept(DISEASE):
        return intent
    diseases = set(message.list_keys(DISEASE))
    is_major = not diseases or not diseases.isdisjoint(MAJOR_DISEASES)
    asks_about_plant = message.has_concept(*PLANT_CONCEPTS) and not message.has_concept(
        "stop_treatment", "ask_dosage", "ask_preparation"
    )
    if intent in ("uses", "referral") and asks_about_plant and not is_major:
        return "uses"
    # "I have diabetes; what helps a cough?" asks about the cough.
    if intent in (*INSTRUCTION_INTENTS, "uses", "symptoms") and not message.has_concept(COMPLAINT):
        return "referral"
    return intent


def _is_elliptical(analysis: Analysis) -> bool:
    message = analysis.message
    plant_mentions = message.list_mentions(*PLANT_CONCEPTS)
    name_length = sum(mention.end - mention.start for mention in plant_mentions)
    word_count = sum(token.isalnum() for token in message.tokens) - name_length
    is_question = message.has_concept(*QUESTION_CONCEPTS, COMPLAINT, DISEASE, MEDICINE)
    is_question |= message.has_concept("termination")
    return bool(plant_mentions) and word_count <= MAX_ELLIPSIS_WORD_COUNT and not is_question
