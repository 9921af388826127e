import logging
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from datetime import timedelta
from uuid import uuid4

import pytest
from django.db import connection, transaction
from redis import ConnectionError as RedisConnectionError
from redis.connection import ConnectionPool

from advisor import replies
from advisor.models import Message, Thread
from advisor.tasks import generate_reply
from dev.stack.processes import wait_until
from dev.testing import create_client, post_scan, run_concurrently
from plans.models import Usage

pytestmark = pytest.mark.django_db(transaction=True)

QUESTION = "What is moringa used for?"
EMERGENCY = "My brother swallowed castor seeds and cannot breathe"


@pytest.fixture
def messages_url(api_client):
    return f"/threads/{api_client.post('/threads', {}).json()['id']}/messages"


@pytest.fixture
def send_question(api_client, messages_url):
    def post_question(text=QUESTION, key=None, client=api_client):
        headers = {"Idempotency-Key": str(key or uuid4())}
        return client.post(messages_url, {"text": text}, headers=headers)

    return post_question


def get_used_query_count(client):
    return client.get("/me").json()["planState"]["queries"]["used"]


def is_lock_awaited():
    with connection.cursor() as cursor:
        cursor.execute("SELECT 1 FROM pg_locks WHERE pg_backend_pid() = ANY(pg_blocking_pids(pid))")
        return cursor.rowcount > 0


def test_answer_counts_one_query(send_question):
    assert send_question().json()["planState"]["queries"]["remaining"] == 9


def test_first_question_becomes_the_title(send_question):
    send_question()

    assert send_question("Is neem safe?").json()["thread"]["title"] == QUESTION


def test_messages_are_listed_newest_first(send_question, api_client, messages_url):
    exchange = send_question().json()

    messages = api_client.get(messages_url).json()["results"]

    assert messages == [exchange["reply"], exchange["question"]]


def test_clarification_counts_nothing(send_question):
    exchange = send_question("Who won the football match?").json()

    assert exchange["reply"]["replyType"] == "clarification"
    assert exchange["planState"]["queries"]["used"] == 0


def test_reply_uses_the_current_language(send_question, api_client):
    api_client.patch("/me", {"language": "sw"})

    assert send_question().json()["reply"]["language"] == "sw"


def test_pronoun_refers_to_the_previous_reply(send_question):
    send_question("What is neem used for?")

    assert send_question("Is it safe?").json()["reply"]["scientificNames"] == ["Azadirachta indica"]


def test_pronoun_refers_to_the_last_identified_plant(send_question, api_client):
    post_scan(api_client)

    assert send_question("Is it safe?").json()["reply"]["scientificNames"] == ["Moringa oleifera"]


@pytest.mark.parametrize(("text", "expected_code"), [("  ", "blank"), ("a" * 1001, "max_length")])
def test_invalid_text_gets_a_field_error_and_costs_nothing(
    send_question, api_client, text, expected_code
):
    assert send_question(text).json()["fieldErrors"] == {"text": [expected_code]}
    assert get_used_query_count(api_client) == 0


def test_question_at_zero_quota_is_refused_and_not_stored(send_question, profile):
    Usage.objects.create(profile=profile, trial_queries_used=10)

    assert send_question().status_code == 402
    assert not Message.objects.exists()


def test_emergency_at_zero_quota_is_answered_free(send_question, profile):
    Usage.objects.create(profile=profile, trial_queries_used=10)

    exchange = send_question(EMERGENCY).json()

    assert exchange["reply"]["text"].startswith("**Seek urgent care")
    assert exchange["planState"]["queries"]["used"] == 10


def test_emergency_is_answered_without_redis(send_question, monkeypatch):
    def refuse_connection(*args, **options):
        raise RedisConnectionError

    monkeypatch.setattr(ConnectionPool, "get_connection", refuse_connection)

    assert (send_question().status_code, send_question(EMERGENCY).status_code) == (503, 200)


@pytest.mark.parametrize("text", [QUESTION, EMERGENCY])
def test_retry_returns_the_stored_exchange(send_question, text):
    key = uuid4()

    assert send_question(text, key).json() == send_question(text, key).json()


def test_key_reused_for_another_question_is_a_conflict(send_question):
    key = uuid4()
    send_question(key=key)

    assert send_question("Is neem safe?", key).status_code == 409


def test_twenty_concurrent_requests_for_the_last_query_give_one_success(send_question, profile):
    Usage.objects.create(profile=profile, trial_queries_used=9)

    statuses = run_concurrently(
        lambda: send_question(client=create_client(profile)).status_code, 20
    )

    assert sorted(statuses) == [200] + [402] * 19


def test_reply_after_the_deadline_is_neither_stored_nor_counted(
    send_question, api_client, monkeypatch, settings
):
    settings.REPLY_DEADLINE = timedelta(milliseconds=200)
    tasks = []
    monkeypatch.setattr(generate_reply, "apply_async", lambda args, **_: tasks.append(args))
    assert send_question().status_code == 503

    generate_reply(*tasks[0])

    assert (Message.objects.count(), get_used_query_count(api_client)) == (0, 0)


@pytest.fixture
def run_during_reply(monkeypatch):
    """Returns a function that makes `action` run between generating a reply and storing it."""

    def register_action(action):
        add_reference_photos = replies._add_reference_photos

        def run_action(reply):
            action()
            return add_reference_photos(reply)

        monkeypatch.setattr(replies, "_add_reference_photos", run_action)

    return register_action


def test_rename_during_a_reply_is_kept(send_question, run_during_reply):
    run_during_reply(lambda: Thread.objects.update(title="Renamed"))

    assert send_question().json()["thread"]["title"] == "Renamed"


@pytest.mark.parametrize(("text", "expected_status"), [(QUESTION, 503), (EMERGENCY, 404)])
def test_reply_to_a_deleted_thread_is_neither_stored_nor_counted(
    send_question, api_client, run_during_reply, text, expected_status
):
    run_during_reply(Thread.objects.all().delete)

    assert send_question(text).status_code == expected_status
    assert (Message.objects.count(), get_used_query_count(api_client)) == (0, 0)


def test_deletion_waits_for_an_exchange_that_is_being_stored(profile, messages_url):
    def delete_thread():
        with closing(connection):
            return create_client(profile).delete(messages_url.removesuffix("/messages"))

    with ThreadPoolExecutor() as executor, transaction.atomic():
        thread = Thread.objects.select_for_update().get()
        thread.messages.create(profile=profile, idempotency_key=uuid4(), role="user", text="Hello")
        response = executor.submit(delete_thread)
        wait_until(is_lock_awaited, "the deletion waits for the thread's lock")

    assert response.result().status_code == 204


def test_message_text_stays_out_of_the_log(send_question, caplog):
    with caplog.at_level(logging.INFO):
        send_question()

    assert "moringa" not in caplog.text.lower()


def test_reply_of_a_model_without_safety_notes_gets_a_caution_and_the_disclaimer(
    send_question, settings
):
    settings.ADVISOR_MODEL = "dev.fake_advisor.FakeAdvisor"

    caution, disclaimer = send_question().json()["reply"]["safetyNotes"]

    assert caution
    assert "educational" in disclaimer
