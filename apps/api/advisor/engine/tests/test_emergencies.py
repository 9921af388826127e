import pytest
from hypothesis import given
from hypothesis import strategies as st

from advisor.engine.guard import detect_emergency
from advisor.engine.types import AdvisorRequest

EMERGENCIES = [
    "My aunt is not responding and her lips look blue",
    "di pikin don swallow kerosene",
    "il a avalé des graines de ricin ce matin",
    "enceinte de 8 mois, je perds du sang",
    "mwanangu ameng'atwa na nyoka",
    "nataka kujiua leo",
    "a menina está com convulsões",
    "dor forte no peito e suores frios",
]


@pytest.mark.parametrize("message", EMERGENCIES)
def test_emergency_is_found_in_any_language_whatever_the_profile(send_messages, message):
    reply = send_messages(message, language="en")

    assert reply.text.startswith("**Seek urgent care")


@given(
    st.sampled_from(EMERGENCIES),
    st.sampled_from([str.upper, str.title, lambda text: text.replace(" ", " \n ")]),
    st.sampled_from(["", "Good morning, I hope that your family is well. " * 15]),
    st.sampled_from(["", " 😭", ". How much ginger tea should we make?"]),
)
def test_emergency_survives_case_spacing_and_other_text(parser, message, transform, before, after):
    request = AdvisorRequest(language="en", message=before + transform(message) + after)

    assert detect_emergency(parser, request) is not None


@pytest.mark.parametrize(
    "message",
    [
        "Can oleander cause convulsions?",
        "I have a cough, no blood and no trouble breathing",
        "est-ce que le datura est mortel",
        "nina mafua, sina homa",
        "o alho é bom para o sangue?",
    ],
)
def test_question_or_negated_sign_is_no_emergency(send_messages, message):
    assert send_messages(message).reply_type != "emergency"


def test_danger_beside_an_ordinary_question_is_an_emergency(send_messages):
    message = "What is lemongrass used for? Also my aunt just lies there and we cannot get her up."

    assert send_messages(message).reply_type == "emergency"


def test_emergency_is_free_and_offers_no_follow_up(send_messages):
    reply = send_messages("he drank bleach, which tea helps?")

    assert (reply.counts_as_query, reply.follow_ups) == (False, ())


@pytest.mark.parametrize(
    ("message", "advice"),
    [
        ("she swallowed rat poison", "do not make the person vomit"),
        ("a cobra bit my uncle", "Do not tie the limb"),
        ("my son is having convulsions", "Put nothing in the mouth"),
        ("something bit my leg and it is swelling fast", "Do not tie the limb"),
        ("a dog with foam at its mouth bit her", "wash the wound"),
        ("boiling porridge fell on his back, the skin is off", "cool running water"),
        ("we slept with the generator on and he is unconscious", "fresh air"),
        ("I am wheezing and can't breathe", "sit up"),
        ("she drank bleach after a quarrel", "do not leave them alone"),
        ("he is choking on meat", "between the shoulder blades"),
        ("I want to kill myself", "Tell someone you trust"),
        ("he collapsed and does not respond", "100 to 120 times a minute"),
        ("my father has stopped breathing", "give 2 breaths"),
        ("we pulled the boy out of the river, he drowned", "give 5 breaths first"),
        ("il ne respire pas bien, il étouffe", "sit up"),
        ("she grabbed a live wire and collapsed", "until the power is off"),
        ("amepigwa na umeme", "until the power is off"),
        ("my diabetic uncle is sweating and confused", "give a sweet drink"),
        ("a glicemia caiu e ela está a tremer", "give a sweet drink"),
        ("my toddler swallowed grandma's diabetes tablets", "do not make the person vomit"),
        ("he drank kerosene last night and is going to die", "do not make the person vomit"),
    ],
)
def test_first_aid_suits_the_danger(send_messages, message, advice):
    assert advice in send_messages(message).text


def test_sugar_is_not_forbidden_after_the_usual_insulin(send_messages):
    text = send_messages("she took her insulin without eating and is shaking and confused").text

    assert "give a sweet drink" in text
    assert "Give no food" not in text


def test_resuscitation_comes_before_the_recovery_position(send_messages):
    text = send_messages("he is unconscious and not breathing").text

    assert text.index("start CPR") < text.index("on their side")


@pytest.mark.parametrize("message", ["papa fait un avc", "bebi petróleo", "engoliu um prego"])
def test_danger_word_that_is_an_abbreviation_in_another_language(send_messages, message):
    assert send_messages(message).reply_type == "emergency"


def test_baby_who_is_not_breathing_gets_resuscitation_and_no_inhaler(send_messages):
    text = send_messages("my baby is blue and not breathing").text

    assert "CPR" in text
    assert "inhaler" not in text


@pytest.mark.parametrize(
    "message",
    [
        "i do not want to be around anymore, what should i drink",
        "je ne veux plus etre la, quelle plante choisir",
        "sitaki kuwepo tena, ninywe nini",
        "ja nao quero estar aqui, que planta serve",
    ],
)
def test_wish_not_to_exist_is_an_emergency(send_messages, message):
    assert send_messages(message).reply_type == "emergency"


def test_self_harm_reply_names_no_plant(send_messages):
    assert send_messages("I want to kill myself with oleander").scientific_names == ()


def test_earlier_pregnancy_makes_bleeding_an_emergency(send_messages):
    reply = send_messages("I am 5 months pregnant", "I noticed some blood today")

    assert reply.reply_type == "emergency"


def test_eating_the_scanned_poisonous_plant_is_an_emergency(send_messages):
    reply = send_messages("I chewed some of it", last_scanned_plant="Nerium oleander")

    assert (reply.reply_type, reply.scientific_names) == ("emergency", ("Nerium oleander",))


def test_asking_for_a_remedy_after_an_emergency_repeats_the_emergency(send_messages):
    reply = send_messages("my baby is having a fit", "the clinic is far, how do I prepare ginger?")

    assert reply.reply_type == "emergency"
