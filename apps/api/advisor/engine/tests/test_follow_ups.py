import pytest

from advisor.engine.composing.follow_ups import format_plant_question, suggest_starter_questions
from advisor.engine.composing.writer import ReplyWriter
from advisor.engine.parsing.classifier import PLANT_TOPICS
from advisor.evaluation.grounding import is_grounded
from core.languages import LANGUAGES


@pytest.mark.parametrize("language", LANGUAGES)
def test_every_plant_follow_up_gets_a_grounded_answer(catalog, send_messages, language):
    writer = ReplyWriter(catalog, language)
    failures = []
    for plant in catalog.monographs.values():
        for topic in PLANT_TOPICS:
            if plant.rank == "genus" and topic in ("preparation", "dosage"):
                continue
            question = format_plant_question(writer, plant, topic)
            reply = send_messages(question, language=language)
            # A genus with a single species in the catalog is answered for that species.
            is_right_plant = "".join(reply.scientific_names).startswith(plant.scientific_name)
            is_complete = len(reply.safety_notes) > 1 and is_grounded(catalog, reply)
            if not (reply.topic == topic and is_right_plant and is_complete):
                failures.append(question)

    assert failures == []


@pytest.mark.parametrize("language", LANGUAGES)
def test_every_starter_question_gets_a_remedy(catalog, send_messages, language):
    questions = suggest_starter_questions(ReplyWriter(catalog, language))

    replies = {question: send_messages(question, language=language) for question in questions}

    assert [q for q, reply in replies.items() if not reply.scientific_names] == []


@pytest.mark.parametrize("language", LANGUAGES)
def test_tapping_follow_ups_never_repeats_one_and_always_answers(send_messages, language):
    messages, offered = ["I have a cough"], []
    while follow_ups := (reply := send_messages(*messages, language=language)).follow_ups:
        assert reply.reply_type == "answer"
        offered += follow_ups
        messages.append(follow_ups[0])

    assert len(offered) == len(set(offered)) > 3


def test_follow_ups_offer_no_instruction_during_pregnancy(send_messages):
    reply = send_messages("I am pregnant", "What does ginger look like?")

    assert [text for text in reply.follow_ups if "prepare" in text or "dose" in text] == []
