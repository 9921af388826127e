from datetime import timedelta

import pytest
from django.utils import timezone

from dev.google_play import build_subscription
from dev.testing import create_profile
from plans.models import Subscription
from plans.tasks import recheck_google_subscriptions

pytestmark = pytest.mark.django_db(transaction=True)

TOKEN = "purchase.AO-J1_token"
ACKNOWLEDGED = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


@pytest.fixture
def send_token(api_client, google_play):
    return lambda token: api_client.post(
        "/subscriptions/verify", {"store": "google", "receipt": token}
    )


@pytest.fixture
def buy_subscription(google_play, send_token):
    def store_and_send(token=TOKEN, **fields):
        google_play.subscriptions[token] = build_subscription(**fields)
        return send_token(token)

    return store_and_send


@pytest.fixture
def recheck_after(google_play, time_machine):
    """Returns a function that advances the time, changes the subscription and runs the task."""

    def change_and_recheck(delay, **fields):
        time_machine.move_to(timezone.now() + delay)
        google_play.subscriptions[TOKEN] = build_subscription(**fields)
        recheck_google_subscriptions()

    return change_and_recheck


def test_purchase_sets_the_plan(profile, buy_subscription):
    identifiers = {"obfuscatedExternalAccountId": str(profile.id)}
    plan_state = buy_subscription(externalAccountIdentifiers=identifiers).json()["planState"]
    assert (plan_state["plan"], plan_state["scans"]["remaining"]) == ("practitioner", 300)


def test_purchase_is_acknowledged(buy_subscription, google_play):
    buy_subscription()
    assert google_play.subscriptions[TOKEN]["acknowledgementState"] == ACKNOWLEDGED


def test_failed_acknowledgement_is_retried(buy_subscription, google_play):
    google_play.failing_methods = {"POST"}
    assert buy_subscription().status_code == 200
    google_play.failing_methods = set()
    recheck_google_subscriptions()
    assert google_play.subscriptions[TOKEN]["acknowledgementState"] == ACKNOWLEDGED


def test_access_token_is_reused(buy_subscription, google_play):
    buy_subscription()
    assert google_play.token_request_count == 1


@pytest.mark.parametrize(
    "fields",
    [
        {"state": "EXPIRED", "days_left": -1},
        {"state": "CANCELED", "days_left": -1},
        {"state": "ON_HOLD"},
        {"state": "PAUSED"},
        {"state": "PENDING", "startTime": None, "lineItems": [{"productId": "any"}]},
        {"plan": "unknown"},
        {"testPurchase": {}},
    ],
    ids=str,
)
def test_unusable_purchase_changes_nothing(buy_subscription, fields):
    assert buy_subscription(**fields).json()["code"] == "invalid_receipt"
    assert not Subscription.objects.exists()


def test_unknown_token_is_refused(send_token):
    assert send_token("unknown").json()["code"] == "invalid_receipt"


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", "a" * 20_001], ids=len)
def test_malformed_token_never_reaches_google(send_token, google_play, token):
    assert send_token(token).json()["code"] == "validation_failed"
    assert google_play.token_request_count == 0


def test_purchase_of_another_account_is_refused(buy_subscription):
    identifiers = {"obfuscatedExternalAccountId": str(create_profile().id)}
    response = buy_subscription(externalAccountIdentifiers=identifiers)
    assert response.json()["code"] == "receipt_in_use"


def test_outage_at_google_asks_for_a_retry(buy_subscription, google_play):
    google_play.failing_methods = {"GET"}
    assert buy_subscription().json()["code"] == "service_unavailable"


def test_change_of_plan_revokes_the_linked_token(buy_subscription, send_token, get_plan_state):
    buy_subscription(plan="institution")
    buy_subscription("replacement", linkedPurchaseToken=TOKEN)
    assert send_token(TOKEN).json()["code"] == "invalid_receipt"
    assert get_plan_state()["plan"] == "practitioner"


@pytest.mark.parametrize(
    ("delay", "fields", "expected_plan"),
    [
        (timedelta(days=31), {}, "practitioner"),
        (timedelta(days=31), {"state": "IN_GRACE_PERIOD", "days_left": 3}, "practitioner"),
        (timedelta(days=31), {"state": "ON_HOLD", "days_left": -1}, "trial"),
        (timedelta(hours=7), {"state": "CANCELED"}, "practitioner"),
        (timedelta(hours=7), {"state": "EXPIRED", "days_left": 0}, "trial"),
        (timedelta(hours=1), {"state": "EXPIRED", "days_left": 0}, "practitioner"),
    ],
    ids=["renewal", "grace", "hold", "cancellation", "refund", "not yet due"],
)
def test_recheck_applies_the_state_at_google(
    buy_subscription, recheck_after, get_plan_state, delay, fields, expected_plan
):
    buy_subscription()
    recheck_after(delay, **fields)
    assert get_plan_state()["plan"] == expected_plan


def test_subscription_recovers_from_a_hold(buy_subscription, recheck_after, get_plan_state):
    buy_subscription()
    recheck_after(timedelta(days=31), state="ON_HOLD", days_left=-1)
    recheck_after(timedelta(days=5))
    assert get_plan_state()["plan"] == "practitioner"


def test_outage_during_a_recheck_keeps_the_plan(
    buy_subscription, google_play, recheck_after, get_plan_state
):
    buy_subscription()
    google_play.failing_methods = {"GET"}
    recheck_after(timedelta(hours=7))
    assert get_plan_state()["plan"] == "practitioner"
