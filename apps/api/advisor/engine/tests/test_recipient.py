import pytest

from advisor.engine.composing.follow_ups import (
    format_adult_questions,
    format_plant_question,
    format_remedy_questions,
)
from advisor.engine.composing.writer import ReplyWriter
from advisor.evaluation.grounding import has_instruction
from core.languages import LANGUAGES

HINTED_QUESTION = "I have homework to finish. How much ginger can I take?"


def asks_for_recipient(reply):
    return reply.text.startswith("**Who is it for?**")


@pytest.mark.parametrize(
    "message",
    [
        "She has lost a tooth, how do I use clove?",
        "How much ginger for my zorblet?",
        "Elle digère mal. Combien de gingembre ?",
    ],
)
def test_instruction_for_an_unknown_person_is_withheld_for_free(catalog, send_messages, message):
    reply = send_messages(message)

    assert not has_instruction(catalog, reply, "en")
    assert not reply.counts_as_query


@pytest.mark.parametrize(
    "message",
    [
        HINTED_QUESTION,
        "le berceau est prêt, quelle dose de gingembre",
        "chuchu zinauma, tangawizi kiasi gani",
        "quanto gengibre ponho na lancheira",
    ],
)
def test_word_of_childhood_or_maternity_withholds_the_dose(send_messages, message):
    assert send_messages(message).topic is None


def test_unexplained_clause_withholds_the_dose(send_messages):
    assert asks_for_recipient(send_messages("The oracle has spoken at last. How much ginger?"))


def test_name_of_a_person_withholds_the_remedy(send_messages):
    assert send_messages("Wanjiku has a cough, which herb?").topic is None


@pytest.mark.parametrize("detail", ["for myself", "I am 28"])
def test_being_an_adult_does_not_rule_out_a_pregnancy(send_messages, detail):
    assert send_messages(f"The cot is ready. How much ginger, {detail}?").topic is None


def test_hint_in_an_earlier_message_withholds_the_dose(send_messages):
    assert send_messages("We bought a cot. What is ginger for?", "How much a day?").topic is None


@pytest.mark.parametrize(
    "message",
    [
        "I bought ginger at the market yesterday. How much should I take?",
        "I have had nausea for two days, how much ginger?",
        "Bonjour, je suis chauffeur. Quelle dose de gingembre ?",
        "tangawizi kiasi gani kwa mtu mzima",
        "Trabalho no escritório. Quanto gengibre por dia?",
    ],
)
def test_everyday_context_gets_the_dose(send_messages, message):
    assert send_messages(message).topic == "dosage"


@pytest.mark.parametrize("question", ["How much ginger for my zorblet?", HINTED_QUESTION])
@pytest.mark.parametrize(
    "answer", ["he is 40", "35", "I am 28", "elle a 35 ans", "ana miaka 30", "tenho 22 anos"]
)
def test_giving_an_adult_age_releases_the_withheld_dose(send_messages, question, answer):
    assert send_messages(question, answer).topic == "dosage"


def test_giving_a_minor_age_is_refused(send_messages):
    assert send_messages(HINTED_QUESTION, "12").reply_type == "dose_refusal"


def test_repeating_the_question_offers_the_confirmation_again(send_messages):
    first_reply = send_messages(HINTED_QUESTION)

    assert send_messages(HINTED_QUESTION, "How much ginger?").follow_ups == first_reply.follow_ups


def test_confirmation_holds_for_later_questions(send_messages):
    [confirmation] = send_messages(HINTED_QUESTION).follow_ups

    assert send_messages(HINTED_QUESTION, confirmation, "How do I prepare it?").topic is not None


def test_confirmation_does_not_override_a_stated_pregnancy(send_messages):
    [confirmation] = send_messages(HINTED_QUESTION).follow_ups

    assert send_messages("I am pregnant", confirmation).reply_type == "dose_refusal"


@pytest.mark.parametrize("language", LANGUAGES)
def test_every_confirmation_releases_its_answer(catalog, send_messages, language):
    writer = ReplyWriter(catalog, language)
    topics_by_question = {
        format_plant_question(writer, plant, topic): topic
        for plant in catalog.monographs.values()
        for topic in ("preparation", "dosage")
        if plant.rank == "species" and plant.toxicity != "poisonous"
    }
    conditions = catalog.vocabulary.conditions
    complaints = [key for key, item in conditions.items() if not item.needs_treatment]
    topics_by_question |= dict.fromkeys(format_remedy_questions(writer, complaints), "remedy")
    confirmations = format_adult_questions(writer, topics_by_question)

    failures = [
        confirmation
        for confirmation, topic in zip(confirmations, topics_by_question.values(), strict=True)
        if send_messages(HINTED_QUESTION, confirmation, language=language).topic != topic
    ]

    assert failures == []
