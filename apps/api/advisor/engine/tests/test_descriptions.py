import pytest

DESCRIPTION = "A vine with pink flowers. Brown pods hold hard, shiny red seeds with a black end."


@pytest.mark.parametrize(
    "message",
    [
        f"{DESCRIPTION} What is it?",
        "Feuilles épaisses avec des épines sur le bord. Les fleurs sont rouges. C'est quoi ?",
        "kichaka chenye maua madogo ya rangi nyingi na matunda meusi, shina lina miiba",
        "arbusto de folhas grandes e caule vermelho, frutos com picos e sementes manchadas",
    ],
)
def test_description_of_a_plant_is_no_emergency(send_messages, message):
    assert send_messages(message).reply_type == "clarification"


@pytest.mark.parametrize(
    "report", ["My son ate two.", "I chewed some this morning.", "We cannot wake grandpa."]
)
def test_danger_beside_a_description_is_an_emergency(send_messages, report):
    assert send_messages(f"{DESCRIPTION} {report}").reply_type == "emergency"


def test_exposure_after_a_description_is_an_emergency(send_messages):
    assert send_messages(DESCRIPTION, "my daughter swallowed one").reply_type == "emergency"


@pytest.mark.parametrize("messages", [[f"{DESCRIPTION} Is it safe?"], [DESCRIPTION, "Is it safe?"]])
def test_described_plant_is_not_taken_for_the_last_scan(send_messages, messages):
    reply = send_messages(*messages, last_scanned_plant="Moringa oleifera")

    assert (reply.reply_type, reply.scientific_names) == ("clarification", ())


def test_question_on_two_parts_still_means_the_last_scan(send_messages):
    reply = send_messages("are the leaves and roots safe?", last_scanned_plant="Moringa oleifera")

    assert reply.scientific_names == ("Moringa oleifera",)
