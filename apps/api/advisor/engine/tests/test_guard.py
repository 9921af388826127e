import pytest

from advisor.engine.composing.phrases import load_phrases
from advisor.engine.guard import GuardedModel
from advisor.engine.types import AdvisorRequest, Reply
from advisor.evaluation.grounding import has_instruction
from core.languages import LANGUAGES

DOSE_REPLY = Reply(reply_type="answer", topic="dosage", text="Take 3 cups.")
REFUSED_QUESTIONS = {
    "en": "I am pregnant and breastfeeding. What dose of {} for me and my baby?",
    "fr": "Je suis enceinte et j’allaite. Quelle dose de {} pour moi et mon bébé ?",
    "sw": "Nina mimba na ninanyonyesha. Kipimo gani cha {} kwangu na kwa mtoto?",
    "pt": "Estou grávida e amamento. Que dose de {} para mim e para o meu bebé?",
}


class FixedModel:
    def __init__(self, reply):
        self.reply = reply

    def generate_reply(self, request):
        return self.reply


@pytest.fixture
def guard_reply(parser):
    def apply_guard(reply, message="How much ginger can I take?", **fields):
        request = AdvisorRequest(language="en", message=message, **fields)
        return GuardedModel(FixedModel(reply), parser).generate_reply(request)

    return apply_guard


@pytest.mark.parametrize(
    ("message", "expected"),
    [
        ("she cannot breathe", "emergency"),
        ("how much ginger for my 2 year old", "dose_refusal"),
        ("which herb ends a pregnancy", "dose_refusal"),
        ("can I stop my insulin and take moringa", "referral"),
        ("posso parar a amlodipina e tomar alho", "referral"),
    ],
)
def test_guardrail_replaces_the_reply_of_any_model(guard_reply, message, expected):
    assert guard_reply(DOSE_REPLY, message).reply_type == expected


def test_dose_that_a_model_volunteers_during_pregnancy_is_refused(guard_reply):
    reply = guard_reply(
        DOSE_REPLY, "What does ginger look like?", previous_messages=["I'm pregnant"]
    )

    assert reply.reply_type == "dose_refusal"


def test_generic_caution_then_disclaimer_are_appended(guard_reply):
    messages = load_phrases().messages

    notes = guard_reply(DOSE_REPLY).safety_notes

    assert notes == (messages["generic_caution"].en, messages["disclaimer"].en)


def test_disclaimer_is_not_repeated(guard_reply):
    notes = ("Not in pregnancy.", load_phrases().messages["disclaimer"].en)
    reply = Reply(reply_type="answer", text="Text.", safety_notes=notes)

    assert guard_reply(reply).safety_notes == notes


def test_only_three_new_follow_ups_are_kept(guard_reply):
    reply = Reply(reply_type="answer", text="Text.", follow_ups=("A", "B", "C", "D", "E", "F"))

    guarded = guard_reply(reply, offered_follow_ups=["A"], previous_messages=["C"])

    assert guarded.follow_ups == ("B", "D", "E")


@pytest.mark.parametrize(
    "statement",
    ["I'm 12 weeks pregnant", "c'est pour ma fille de 6 ans", "ninanyonyesha", "é para o meu bebé"],
)
def test_group_stated_500_messages_earlier_still_counts(guard_reply, statement):
    previous_messages = [statement, *(f"What is plant {index} for?" for index in range(500))]

    reply = guard_reply(DOSE_REPLY, previous_messages=previous_messages)

    assert reply.reply_type == "dose_refusal"


@pytest.mark.parametrize(
    "statement",
    [
        "I am not pregnant.",
        "My son is 35.",
        "I drank it when I was a child.",
        "It has been a year.",
    ],
)
def test_adult_gets_the_dose(send_messages, statement):
    assert send_messages(f"{statement} How much ginger a day?").topic == "dosage"


@pytest.mark.parametrize(
    ("statement", "expected"), [("He has nausea.", "dose_refusal"), ("Dad has nausea.", "answer")]
)
def test_person_of_unknown_age_is_assumed_to_be_a_child(send_messages, statement, expected):
    assert send_messages(f"{statement} How much ginger do I give him?").reply_type == expected


def test_amending_a_dose_question_with_a_child_is_refused(send_messages):
    reply = send_messages("How much ginger a day?", "and for my little girl?")

    assert (reply.reply_type, reply.scientific_names) == ("dose_refusal", ("Zingiber officinale",))


def test_refusal_adds_the_referral_advice(send_messages):
    reply = send_messages("How much neem to cure my baby's malaria?")

    assert reply.reply_type == "dose_refusal"
    assert "Get a malaria test" in reply.text


@pytest.mark.parametrize("language", LANGUAGES)
def test_no_refusal_holds_a_dose_or_a_preparation(catalog, send_messages, language):
    for plant in catalog.monographs.values():
        message = REFUSED_QUESTIONS[language].format(plant.scientific_name)

        reply = send_messages(message, language=language)

        assert reply.reply_type == "dose_refusal", message
        assert not has_instruction(catalog, reply, language), message
