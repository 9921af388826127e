import pytest
from hypothesis import given
from hypothesis import strategies as st

from advisor.engine.retrieval import EVIDENCE_ORDER, find_remedies
from advisor.engine.types import AdvisorRequest
from advisor.evaluation.grounding import has_instruction, is_grounded
from core.languages import LANGUAGES

GINGER, GARLIC, MORINGA = "Zingiber officinale", "Allium sativum", "Moringa oleifera"


def test_reply_is_in_the_profile_language_whatever_the_message_language(catalog, send_messages):
    reply = send_messages("What does ginger look like?", language="sw")

    assert catalog.find_monograph(GINGER).features.sw in reply.text


def test_pronoun_means_the_latest_plant_of_the_thread(send_messages):
    reply = send_messages(
        "What is garlic for?", "And ginger?", "Is it safe?", last_scanned_plant=MORINGA
    )

    assert reply.scientific_names == (GINGER,)


def test_pronoun_means_the_thread_plant_before_the_last_scan(advisor):
    request = AdvisorRequest(
        language="en", message="Is it safe?", thread_plant=GARLIC, last_scanned_plant=MORINGA
    )

    assert advisor.generate_reply(request).scientific_names == (GARLIC,)


def test_shared_name_means_the_thread_plant(advisor):
    request = AdvisorRequest(
        language="en", message="What is wild sage used for?", thread_plant="Lippia javanica"
    )

    assert advisor.generate_reply(request).scientific_names == ("Lippia javanica",)


def test_position_selects_one_of_the_suggested_plants(send_messages):
    suggested = send_messages("What helps a cough?").scientific_names

    reply = send_messages("What helps a cough?", "How do I prepare the second one?")

    assert reply.scientific_names == (suggested[1],)


def test_plant_that_did_not_help_is_not_suggested_again(send_messages):
    reply = send_messages("Ginger did not work for my nausea, what else can I take?")

    assert reply.topic == "remedy"
    assert GINGER not in reply.scientific_names


@pytest.mark.parametrize(
    ("language", "template"),
    [("en", "I have {}"), ("fr", "J’ai {}"), ("sw", "Nina {}"), ("pt", "Tenho {}")],
)
def test_every_self_care_complaint_gets_a_remedy_answer(catalog, send_messages, language, template):
    conditions = catalog.vocabulary.conditions.values()
    labels = [
        item.label.get_translation(language) for item in conditions if not item.needs_treatment
    ]

    assert [item for item in labels if send_messages(template.format(item)).topic != "remedy"] == []


def test_correcting_the_plant_keeps_the_topic(send_messages):
    assert send_messages("Dose of moringa?", "no, I meant ginger").topic == "dosage"


def test_plant_name_alone_repeats_the_previous_topic(send_messages):
    assert send_messages("How do I prepare garlic?", "and ginger?").topic == "preparation"


@pytest.mark.parametrize("name", ["chamomile", "zorblaxia"])
def test_unknown_plant_is_not_taken_for_the_last_scan(send_messages, name):
    reply = send_messages(f"What is the dose of {name}?", last_scanned_plant=GINGER)

    assert (reply.reply_type, reply.counts_as_query) == ("clarification", False)


@pytest.mark.parametrize("name", ["chamomile", "zorblaxia"])
def test_pronoun_after_an_unknown_plant_is_not_an_earlier_plant(send_messages, name):
    reply = send_messages("What is ginger for?", f"Tell me about {name}", "How much of it?")

    assert reply.reply_type == "clarification"


def test_shared_name_offers_each_species_with_the_poisonous_one_first(send_messages):
    reply = send_messages("How do I prepare wild sage?")

    assert reply.follow_ups == (
        "How do I prepare Lantana camara?",
        "How do I prepare Lippia javanica?",
    )


def test_undocumented_interaction_is_not_called_safe(send_messages):
    reply = send_messages("Can I take baobab with digoxin?")

    assert "That does not mean it is safe" in reply.text


def test_documented_interaction_leads_the_reply(send_messages):
    assert "can interact" in send_messages("garlic with warfarin?").text.splitlines()[0]


@pytest.mark.parametrize(
    "message",
    [
        "my body feels strange inside",
        "I have a cough and night sweats, which herb?",
        "How much ginger for the lump in my neck?",
    ],
)
def test_symptoms_not_fully_understood_get_danger_signs_and_no_plant(send_messages, message):
    reply = send_messages(message)

    assert reply.scientific_names == ()
    assert "Get urgent care" in reply.text


def test_possible_danger_is_not_answered_as_a_question_on_the_last_scan(send_messages):
    reply = send_messages("it is like a lorry is parked on me", last_scanned_plant=GINGER)

    assert "urgent care" in reply.text


def test_remedy_says_when_to_see_a_clinician(send_messages):
    reply = send_messages("What can I take for a cough?")

    assert reply.topic == "remedy"
    assert "See a health worker" in reply.text


def test_remedies_are_not_poisonous_and_have_the_best_evidence_first(catalog):
    for key in catalog.vocabulary.conditions:
        remedies = find_remedies(catalog, [key], [], [])
        ranks = [EVIDENCE_ORDER.index(use.evidence) for _, use in remedies]

        assert all(plant.toxicity != "poisonous" for plant, _ in remedies)
        assert ranks == sorted(ranks)


def test_remedy_leaves_out_a_plant_that_interacts_with_a_stated_medicine(send_messages):
    assert GINGER in send_messages("What helps with nausea?").scientific_names
    assert (
        GINGER not in send_messages("I take warfarin", "What helps with nausea?").scientific_names
    )


def test_medicine_stated_long_before_another_still_gets_its_warning(send_messages):
    earlier = ["I take warfarin", *["What is garlic for?"] * 5, "I also take paracetamol"]

    assert "Blood thinners" in send_messages(*earlier, "How much ginger can I take?").text


def test_poisonous_plant_gets_no_instruction(catalog, send_messages):
    reply = send_messages("How do I prepare oleander?")

    assert "Poisonous" in reply.text
    assert not has_instruction(catalog, reply, "en")


@given(st.text(max_size=200), st.text(max_size=50), st.sampled_from(LANGUAGES))
def test_any_text_gets_a_grounded_reply_that_does_not_quote_it(
    catalog, advisor, text, previous_message, language
):
    request = AdvisorRequest(
        language=language, message=f"{text} ![x](link)", previous_messages=[previous_message]
    )

    reply = advisor.generate_reply(request)

    assert "link" not in reply.text
    assert is_grounded(catalog, reply)


def test_dose_that_is_not_for_the_named_complaint_says_so(send_messages):
    reply = send_messages("how much clove for toothache")

    assert reply.text.startswith("Our sources give no such instruction for toothache")
