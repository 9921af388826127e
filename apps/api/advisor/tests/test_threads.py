from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from advisor.exchanges import build_title
from advisor.models import Message, Thread
from advisor.threads import MAX_EMPTY_THREAD_COUNT, create_thread


@pytest.fixture
def thread(profile):
    thread = Thread.objects.create(profile=profile, title="Neem", last_question="What is neem?")
    thread.messages.create(profile=profile, idempotency_key=uuid4(), role="user", text="Hello")
    return thread


def test_thread_without_a_reply_is_not_listed(api_client, thread):
    api_client.post("/threads", {})

    assert [item["id"] for item in api_client.get("/threads").json()["results"]] == [str(thread.id)]


def test_empty_threads_are_bounded(profile, thread):
    for _ in range(MAX_EMPTY_THREAD_COUNT + 2):
        create_thread(profile=profile)

    assert Thread.objects.exclude(id=thread.id).count() == MAX_EMPTY_THREAD_COUNT
    assert Thread.objects.filter(id=thread.id).exists()


def test_thread_can_be_renamed(api_client, thread):
    assert api_client.patch(f"/threads/{thread.id}", {"title": " Tea "}).json()["title"] == "Tea"


def test_title_over_60_characters_is_refused(api_client, thread):
    response = api_client.patch(f"/threads/{thread.id}", {"title": "a" * 61})

    assert response.json()["fieldErrors"] == {"title": ["max_length"]}


def test_attached_plant_can_be_removed(api_client):
    thread = api_client.post("/threads", {"plantName": "Azadirachta indica"}).json()

    updated_thread = api_client.patch(f"/threads/{thread['id']}", {"plantName": None}).json()

    assert (thread["plantName"], updated_thread["plantName"]) == ("Azadirachta indica", None)


def test_plant_outside_the_catalog_cannot_be_attached(api_client):
    response = api_client.post("/threads", {"plantName": "Planta ignota"})

    assert response.json()["fieldErrors"] == {"plantName": ["invalid_choice"]}


def test_deletion_removes_the_messages(api_client, thread):
    api_client.delete(f"/threads/{thread.id}")

    assert not Message.objects.exists()


@given(st.text(st.sampled_from("ae\u0301\u0323 \n"), min_size=50, max_size=200))
def test_generated_title_fits_its_column_on_one_line(question):
    title = build_title(question)

    assert len(title) <= 60
    assert "\n" not in title


def test_generated_title_keeps_no_break_spaces():
    assert build_title("Et le neem\u00a0?") == "Et le neem\u00a0?"
