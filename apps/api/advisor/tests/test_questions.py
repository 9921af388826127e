import logging
from datetime import timedelta
from uuid import uuid4

import pytest
from redis import ConnectionError as RedisConnectionError
from redis.connection import ConnectionPool

from advisor.models import Message
from advisor.tasks import generate_reply
from dev.testing import create_client, post_scan, run_concurrently
from plans.models import Usage

pytestmark = pytest.mark.django_db(transaction=True)

QUESTION = "What is moringa used for?"
EMERGENCY = "My brother swallowed castor seeds and cannot breathe"


@pytest.fixture
def messages_url(api_client):
    return f"/threads/{api_client.post('/threads', {}).json()['id']}/messages"


@pytest.fixture
def ask(api_client, messages_url):
    def post_question(text=QUESTION, key=None, client=api_client):
        headers = {"Idempotency-Key": str(key or uuid4())}
        return client.post(messages_url, {"text": text}, headers=headers)

    return post_question


def get_used_query_count(client):
    return client.get("/me").json()["planState"]["queries"]["used"]


def test_answer_counts_one_query(ask):
    assert ask().json()["planState"]["queries"]["remaining"] == 9


def test_first_question_becomes_the_title(ask):
    ask()

    assert ask("Is neem safe?").json()["thread"]["title"] == QUESTION


def test_messages_are_listed_newest_first(ask, api_client, messages_url):
    exchange = ask().json()

    messages = api_client.get(messages_url).json()["results"]

    assert messages == [exchange["reply"], exchange["question"]]


def test_clarification_counts_nothing(ask):
    exchange = ask("Who won the football match?").json()

    assert exchange["reply"]["replyType"] == "clarification"
    assert exchange["planState"]["queries"]["used"] == 0


def test_reply_uses_the_current_language(ask, api_client):
    api_client.patch("/me", {"language": "sw"})

    assert ask().json()["reply"]["language"] == "sw"


def test_pronoun_refers_to_the_previous_reply(ask):
    ask("What is neem used for?")

    assert ask("Is it safe?").json()["reply"]["scientificNames"] == ["Azadirachta indica"]


def test_pronoun_refers_to_the_last_identified_plant(ask, api_client):
    post_scan(api_client)

    assert ask("Is it safe?").json()["reply"]["scientificNames"] == ["Moringa oleifera"]


@pytest.mark.parametrize(("text", "expected_code"), [("  ", "blank"), ("a" * 1001, "max_length")])
def test_invalid_text_gets_a_field_error_and_costs_nothing(ask, api_client, text, expected_code):
    assert ask(text).json()["fieldErrors"] == {"text": [expected_code]}
    assert get_used_query_count(api_client) == 0


def test_question_at_zero_quota_is_refused_and_not_stored(ask, profile):
    Usage.objects.create(profile=profile, trial_queries_used=10)

    assert ask().status_code == 402
    assert not Message.objects.exists()


def test_emergency_at_zero_quota_is_answered_free(ask, profile):
    Usage.objects.create(profile=profile, trial_queries_used=10)

    exchange = ask(EMERGENCY).json()

    assert exchange["reply"]["text"].startswith("**Seek urgent care")
    assert exchange["planState"]["queries"]["used"] == 10


def test_emergency_is_answered_without_redis(ask, monkeypatch):
    def refuse_connection(*args, **options):
        raise RedisConnectionError

    monkeypatch.setattr(ConnectionPool, "get_connection", refuse_connection)

    assert (ask().status_code, ask(EMERGENCY).status_code) == (503, 200)


@pytest.mark.parametrize("text", [QUESTION, EMERGENCY])
def test_retry_returns_the_stored_exchange(ask, text):
    key = uuid4()

    assert ask(text, key).json() == ask(text, key).json()


def test_key_reused_for_another_question_is_a_conflict(ask):
    key = uuid4()
    ask(key=key)

    assert ask("Is neem safe?", key).status_code == 409


def test_twenty_concurrent_requests_for_the_last_query_give_one_success(ask, profile):
    Usage.objects.create(profile=profile, trial_queries_used=9)

    statuses = run_concurrently(lambda: ask(client=create_client(profile)).status_code, 20)

    assert sorted(statuses) == [200] + [402] * 19


def test_reply_after_the_deadline_is_neither_stored_nor_counted(
    ask, api_client, monkeypatch, settings
):
    settings.REPLY_DEADLINE = timedelta(milliseconds=200)
    tasks = []
    monkeypatch.setattr(generate_reply, "apply_async", lambda args, **_: tasks.append(args))
    assert ask().status_code == 503

    generate_reply(*tasks[0])

    assert (Message.objects.count(), get_used_query_count(api_client)) == (0, 0)


def test_message_text_stays_out_of_the_log(ask, caplog):
    with caplog.at_level(logging.INFO):
        ask()

    assert "moringa" not in caplog.text.lower()


def test_reply_of_a_model_without_safety_notes_gets_a_caution_and_the_disclaimer(ask, settings):
    settings.ADVISOR_MODEL = "dev.fake_advisor.FakeAdvisor"

    caution, disclaimer = ask().json()["reply"]["safetyNotes"]

    assert caution
    assert "educational" in disclaimer
