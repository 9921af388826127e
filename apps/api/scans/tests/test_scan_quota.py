from datetime import timedelta
from uuid import uuid4

import pytest

from dev.fake_classifier import FakeClassifier
from dev.testing import (
    IDENTIFIED_COLOUR,
    NO_PLANT_COLOUR,
    UNCERTAIN_COLOUR,
    create_client,
    create_jpeg,
    create_profile,
    post_image,
    post_scan,
    run_concurrently,
)
from plans.models import Reservation, Usage
from scans.models import Scan
from scans.services import FREE_SCAN_RATE_LIMIT
from scans.tasks import identify_scan

pytestmark = pytest.mark.django_db(transaction=True)


def get_used_scan_count(client):
    return client.get("/me").json()["planState"]["scans"]["used"]


@pytest.fixture
def undelivered_tasks(monkeypatch, settings):
    """Holds the arguments of each task instead of running it, so the deadline passes."""
    settings.SCAN_DEADLINE = timedelta(milliseconds=200)
    tasks = []
    monkeypatch.setattr(identify_scan, "apply_async", lambda args, **_: tasks.append(args))
    return tasks


@pytest.mark.parametrize(
    ("colour", "expected_remaining"),
    [(IDENTIFIED_COLOUR, 4), (UNCERTAIN_COLOUR, 4), (NO_PLANT_COLOUR, 5)],
)
def test_only_identified_and_uncertain_scans_count(api_client, colour, expected_remaining):
    body = post_scan(api_client, create_jpeg(colour)).json()

    assert body["planState"]["scans"]["remaining"] == expected_remaining


def test_refusal_at_zero_quota_carries_the_plan_state(api_client, profile):
    Usage.objects.create(profile=profile, trial_scans_used=5)

    response = post_scan(api_client)

    assert (response.status_code, response.json()["planState"]["scans"]["remaining"]) == (402, 0)


def test_invalid_image_costs_nothing(api_client):
    assert post_scan(api_client, b"not an image").json()["code"] == "invalid_image"
    assert get_used_scan_count(api_client) == 0


def test_missing_idempotency_key_is_refused(api_client):
    response = post_image(api_client, "/scans", create_jpeg())

    assert response.json()["fieldErrors"] == {"Idempotency-Key": ["invalid"]}


def test_retry_of_the_last_scan_returns_the_stored_result(api_client, profile):
    Usage.objects.create(profile=profile, trial_scans_used=4)
    key = uuid4()

    assert post_scan(api_client, key=key).json() == post_scan(api_client, key=key).json()


def test_concurrent_retries_count_once(api_client, profile):
    key = uuid4()

    responses = run_concurrently(lambda: post_scan(create_client(profile), key=key), 5)

    assert len({response.json()["scan"]["id"] for response in responses}) == 1
    assert get_used_scan_count(api_client) == 1


def test_key_is_scoped_to_the_profile(api_client):
    key = uuid4()
    other_client = create_client(create_profile())

    post_scan(api_client, key=key)
    post_scan(other_client, key=key)

    assert Scan.objects.count() == 2


def test_key_reused_for_another_photo_is_a_conflict(api_client):
    key = uuid4()
    post_scan(api_client, key=key)

    assert post_scan(api_client, create_jpeg(UNCERTAIN_COLOUR), key).status_code == 409


def test_twenty_concurrent_requests_for_the_last_scan_give_one_success(profile):
    Usage.objects.create(profile=profile, trial_scans_used=4)

    statuses = run_concurrently(lambda: post_scan(create_client(profile)).status_code, 20)

    assert sorted(statuses) == [200] + [402] * 19


def test_missed_deadline_fails_the_scan_and_releases_its_quota(api_client, undelivered_tasks):
    assert post_scan(api_client).status_code == 503
    assert Scan.objects.get().status == "failed"
    assert not Reservation.objects.exists()


def test_task_that_runs_after_the_deadline_counts_nothing(api_client, undelivered_tasks):
    post_scan(api_client)

    identify_scan(*undelivered_tasks[0])

    assert get_used_scan_count(api_client) == 0


def test_task_delivered_twice_counts_once(api_client, monkeypatch):
    def deliver_twice(args, **options):
        identify_scan(*args)
        identify_scan(*args)

    monkeypatch.setattr(identify_scan, "apply_async", deliver_twice)

    assert post_scan(api_client).json()["planState"]["scans"]["used"] == 1


def test_failed_key_runs_again(api_client, monkeypatch):
    key = uuid4()
    with monkeypatch.context() as patch:
        patch.setattr(FakeClassifier, "identify_photo", lambda *_: 1 / 0)
        assert post_scan(api_client, key=key).status_code == 503

    assert post_scan(api_client, key=key).json()["planState"]["scans"]["used"] == 1


def test_retry_returns_its_scan_past_the_limit_on_free_scans(api_client, profile):
    key = uuid4()
    post_scan(api_client, key=key)
    for _ in range(FREE_SCAN_RATE_LIMIT.request_count):
        FREE_SCAN_RATE_LIMIT.record_request(profile.id)

    assert post_scan(api_client, key=key).status_code == 200


def test_scans_that_cost_nothing_are_rate_limited(api_client, profile):
    for _ in range(FREE_SCAN_RATE_LIMIT.request_count - 1):
        FREE_SCAN_RATE_LIMIT.record_request(profile.id)
    post_scan(api_client, create_jpeg(NO_PLANT_COLOUR))

    assert post_scan(api_client).status_code == 429
