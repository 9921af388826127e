from datetime import datetime
from uuid import uuid4

import pytest

from dev.app_store import AppStore, build_transaction, convert_to_milliseconds, get_timestamp
from dev.testing import create_client, create_profile
from plans.models import AppleNotification, RevokedTransaction, Subscription
from plans.tasks import purge_store_records

URL = "/subscriptions/apple/notifications"
EXPIRED, BILLING_RETRY, GRACE, REVOKED = 2, 3, 4, 5


@pytest.fixture
def transaction(profile, send_transaction):
    """A purchase that the app has reported."""
    fields = build_transaction(appAccountToken=str(profile.id), purchaseDate=get_timestamp(-5))
    send_transaction(fields)
    return fields


@pytest.fixture
def send_notification(app_store, client):
    def sign_and_post(*arguments, store=app_store, **fields):
        body = {"signedPayload": store.sign_notification(*arguments, **fields)}
        return client.post(URL, body, content_type="application/json")

    return sign_and_post


@pytest.fixture
def refund(transaction, send_notification):
    revoked_transaction = {**transaction, "revocationDate": get_timestamp()}
    send_notification("REFUND", revoked_transaction, status=REVOKED, signedDate=get_timestamp(-1))


def test_renewal_extends_the_subscription(transaction, send_notification, api_client):
    renewal = build_transaction(expiresDate=get_timestamp(60))
    assert send_notification("DID_RENEW", renewal).status_code == 200
    expires_at = datetime.fromisoformat(api_client.get("/me").json()["subscription"]["expiresAt"])
    assert convert_to_milliseconds(expires_at) == pytest.approx(renewal["expiresDate"], abs=1)


def test_purchase_that_the_app_never_reported_applies(profile, send_notification, get_plan_state):
    send_notification("SUBSCRIBED", build_transaction(appAccountToken=str(profile.id)))
    assert get_plan_state()["plan"] == "practitioner"


def test_purchase_of_no_account_is_acknowledged_and_not_stored(db, send_notification):
    response = send_notification("DID_RENEW", build_transaction(appAccountToken=str(uuid4())))
    assert (response.status_code, Subscription.objects.count()) == (200, 0)


def test_cancellation_keeps_the_plan_and_survives_a_restore(
    transaction, send_notification, send_transaction
):
    send_notification("DID_CHANGE_RENEWAL_STATUS", transaction, renewal={"autoRenewStatus": 0})
    profile = send_transaction(transaction).json()
    assert profile["planState"]["plan"] == "practitioner"
    assert profile["subscription"]["willRenew"] is False


@pytest.mark.parametrize("is_receipt_first", [True, False])
def test_cancellation_before_the_purchase_date_of_an_early_renewal_applies(
    transaction, send_notification, send_transaction, is_receipt_first
):
    renewal = build_transaction(purchaseDate=get_timestamp(0.5), expiresDate=get_timestamp(30.5))
    if is_receipt_first:
        send_transaction(renewal)
    send_notification("DID_CHANGE_RENEWAL_STATUS", renewal, renewal={"autoRenewStatus": 0})
    assert send_transaction(renewal).json()["subscription"]["willRenew"] is False


def test_grace_counts_as_paid(transaction, send_notification, send_transaction, time_machine):
    time_machine.move_to(get_timestamp(31) / 1000)
    renewal = {"gracePeriodExpiresDate": get_timestamp(10)}
    send_notification("DID_FAIL_TO_RENEW", transaction, status=GRACE, renewal=renewal)
    profile = send_transaction(transaction).json()
    assert profile["planState"]["plan"] == "practitioner"
    assert profile["subscription"]["status"] == "grace"


@pytest.mark.parametrize("status", [EXPIRED, BILLING_RETRY])
def test_end_of_access_returns_to_trial(transaction, send_notification, get_plan_state, status):
    send_notification("EXPIRED", transaction, status=status)
    assert get_plan_state()["plan"] == "trial"


def test_refund_returns_to_trial(refund, get_plan_state):
    assert get_plan_state()["plan"] == "trial"


def test_refunded_receipt_cannot_be_replayed(refund, transaction, send_transaction):
    assert send_transaction(transaction).json()["code"] == "invalid_receipt"


def test_refund_holds_after_account_deletion(refund, transaction, send_transaction, api_client):
    api_client.delete("/me")
    response = send_transaction(transaction, create_client(create_profile()))
    assert response.json()["code"] == "invalid_receipt"


def test_reversed_refund_restores_the_plan(
    refund, transaction, send_notification, send_transaction
):
    send_notification("REFUND_REVERSED", transaction)
    assert send_transaction(transaction).json()["planState"]["plan"] == "practitioner"


def test_refund_of_an_earlier_period_keeps_the_plan(transaction, send_notification, get_plan_state):
    earlier = build_transaction(purchaseDate=get_timestamp(-35), revocationDate=get_timestamp())
    send_notification("REFUND", earlier)
    assert get_plan_state()["plan"] == "practitioner"


def test_late_notification_is_ignored(refund, transaction, send_notification, get_plan_state):
    send_notification("SUBSCRIBED", transaction, signedDate=get_timestamp(-4))
    assert get_plan_state()["plan"] == "trial"


def test_notification_uuid_is_processed_once(transaction, send_notification, get_plan_state):
    uuid = str(uuid4())
    send_notification(
        "SUBSCRIBED", transaction, notificationUUID=uuid, signedDate=get_timestamp(-1)
    )
    send_notification("EXPIRED", transaction, status=EXPIRED, notificationUUID=uuid)
    assert get_plan_state()["plan"] == "practitioner"


def test_forged_notification_changes_nothing(transaction, send_notification, get_plan_state):
    response = send_notification("EXPIRED", transaction, status=EXPIRED, store=AppStore())
    assert (response.status_code, get_plan_state()["plan"]) == (400, "practitioner")


@pytest.mark.parametrize("fields", [{"bundleId": "another.app"}, {"environment": "Sandbox"}])
def test_notification_for_another_app_or_environment_changes_nothing(
    transaction, send_notification, get_plan_state, fields
):
    send_notification("EXPIRED", {**transaction, **fields}, status=EXPIRED)
    assert get_plan_state()["plan"] == "practitioner"


def test_test_notification_is_acknowledged(db, send_notification):
    assert send_notification("TEST", build_transaction(), data={}).status_code == 200


@pytest.mark.parametrize(("days", "expected_count"), [(1, 1), (31, 0)])
def test_store_records_are_purged_after_their_retention_period(
    refund, time_machine, days, expected_count
):
    time_machine.move_to(get_timestamp(days) / 1000)
    purge_store_records()
    assert AppleNotification.objects.count() == RevokedTransaction.objects.count() == expected_count
