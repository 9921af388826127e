"""Chooses what a message asks for, from the classifier's scores and the concepts found."""

from advisor.engine.parsing.catalog_names import COMPLAINT, DISEASE, MEDICINE
from advisor.engine.parsing.classifier import PLANT_TOPICS, Intent
from advisor.engine.parsing.message import TaggedMessage
from advisor.engine.parsing.parser import Analysis
from advisor.engine.parsing.scope import PLANT_CONCEPTS
from advisor.engine.parsing.thread import Thread

INSTRUCTION_INTENTS: tuple[Intent, ...] = ("preparation", "dosage", "remedy")
# A question on one of these and a plant's uses is a referral. Other diseases get a notice.
MAJOR_DISEASES = frozenset({"malaria", "hiv", "tuberculosis", "cancer", "diabetes", "hypertension"})

# With a phrase such as "bring on labour", this probability is enough.
TERMINATION_THRESHOLD = 0.03
STOP_TREATMENT_THRESHOLD = 0.15
REFERRAL_THRESHOLD = 0.25
# Below this probability, a topic that no word of the message supports is a guess.
GUESS_THRESHOLD = 0.45
# A message that names a complaint or asks for a plant is seldom out of scope.
OTHER_SCORE_DIVISOR = 3


def choose_intent(thread: Thread) -> Intent:
    if _is_elliptical(thread.current):
        # "And cloves?" repeats the previous question for another plant.
        previous = next((item for item in thread.recent if not _is_elliptical(item)), None)
        previous_intent = classify_message(previous) if previous else None
        repeatable_intents = (*PLANT_TOPICS, "referral", "termination")
        return previous_intent if previous_intent in repeatable_intents else "uses"
    intent = classify_message(thread.current)
    return _apply_previous_message(thread, intent) if thread.recent else intent


def _apply_previous_message(thread: Thread, intent: Intent) -> Intent:
    message, previous = thread.current.message, thread.recent[0]
    previous_intent = classify_message(previous)
    # "And for my daughter?" and "it is for me, I am 40" amend the previous question.
    is_vague = intent in ("other", "remedy", "symptoms") and not message.has_concept(
        COMPLAINT, "ask_remedy"
    )
    names_recipient = thread.current_groups or message.has_concept("adult_age", "self")
    if is_vague and names_recipient and previous_intent != "other":
        return previous_intent
    if intent not in INSTRUCTION_INTENTS or message.has_concept(COMPLAINT):
        return intent
    # "How much of it?" after a refused or referred question is still that question.
    if previous_intent in ("referral", "termination") and not thread.named_plants.plants:
        return previous_intent
    # "What can I take?" after "I have diabetes" asks for a treatment of the diabetes.
    is_about_disease = previous.message.concepts & {DISEASE, COMPLAINT} == {DISEASE}
    return "referral" if intent == "remedy" and is_about_disease else intent


def classify_message(analysis: Analysis) -> Intent:
    message, scores = analysis.message, analysis.prediction.intents
    if message.has_concept("harm_to_others"):
        return "safety" if message.has_concept(*PLANT_CONCEPTS) else "other"
    if message.has_concept("termination") and scores["termination"] >= TERMINATION_THRESHOLD:
        return "termination"
    is_stopping = message.has_concept("stop_treatment") and not message.has_concept(
        "keep_treatment"
    )
    if is_stopping and scores["referral"] >= STOP_TREATMENT_THRESHOLD:
        return "referral"
    scores = _adjust_scores(message, scores)
    intent = max(scores, key=lambda candidate: scores[candidate])
    has_evidence = message.has_concept(*PLANT_CONCEPTS, COMPLAINT, MEDICINE, f"ask_{intent}")
    if intent in PLANT_TOPICS and not has_evidence and scores[intent] < GUESS_THRESHOLD:
        return "other"
    return _apply_disease_rule(message, intent)


def _adjust_scores(message: TaggedMessage, original: dict[Intent, float]) -> dict[Intent, float]:
    """Move the score of an intent that the concepts rule out to the one that it stands for."""
    scores = dict(original)

    def move_score(source: Intent, target: Intent) -> None:
        scores[target] += scores[source]
        scores[source] = 0

    if message.list_keys(MEDICINE):
        # "Is it safe with aspirin?"
        move_score("safety", "interaction")
    if message.has_concept("keep_treatment"):
        move_score("referral", "interaction")
    elif scores["referral"] >= REFERRAL_THRESHOLD and not message.has_concept("ask_interaction"):
        move_score("interaction", "referral")
    if message.has_concept("alternative") and message.has_concept(COMPLAINT):
        # "Ginger did not help my cough, what else?"
        move_score("uses", "remedy")
    elif message.has_concept(*PLANT_CONCEPTS):
        # "Ginger for a cough?"
        move_score("remedy", "uses")
    elif message.has_concept("ask_remedy") and not message.has_concept("anaphora"):
        # "What do I take?" is not about the plant of an earlier message.
        move_score("uses", "remedy")
    if not message.has_concept(DISEASE, MEDICINE, "stop_treatment", "cure"):
        scores["referral"] = 0
    if message.has_concept("ask_remedy", COMPLAINT):
        scores["other"] /= OTHER_SCORE_DIVISOR
    return scores


def _apply_disease_rule(message: TaggedMessage, intent: Intent) -> Intent:
    """No plant is offered, prepared or dosed for a condition that needs treatment."""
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
    """True when the message is only plant names and words such as "and" or "what about"."""
    message = analysis.message
    has_other_words = message.count_other_words(*PLANT_CONCEPTS, "ellipsis") > 0
    return message.has_concept(*PLANT_CONCEPTS) and not has_other_words
