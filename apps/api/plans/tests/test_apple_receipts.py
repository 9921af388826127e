import pytest

from dev.app_store import build_transaction, get_timestamp
from dev.testing import create_client, create_profile, run_concurrently
from plans.models import Subscription, Usage

INSTITUTION = "mizizi.institution.monthly"


def test_purchase_from_trial_shows_300_scans(profile, send_transaction):
    Usage.objects.create(profile=profile, trial_scans_used=5)
    response = send_transaction(build_transaction(appAccountToken=str(profile.id)))
    plan_state = response.json()["planState"]
    assert (plan_state["plan"], plan_state["scans"]["remaining"]) == ("practitioner", 300)


@pytest.mark.parametrize(
    "fields",
    [
        {"bundleId": "another.app"},
        {"environment": "Sandbox"},
        {"environment": "Xcode"},
        {"productId": "unknown.product"},
        {"expiresDate": get_timestamp(-1)},
        {"expiresDate": None},
        {"revocationDate": get_timestamp()},
        {"isUpgraded": True},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_unusable_transaction_changes_nothing(send_transaction, fields):
    assert send_transaction(build_transaction(**fields)).json()["code"] == "invalid_receipt"
    assert not Subscription.objects.exists()


def test_setting_accepts_the_sandbox(send_transaction, settings):
    settings.ACCEPT_TEST_PURCHASES = True
    assert send_transaction(build_transaction(environment="Sandbox")).status_code == 200


@pytest.mark.parametrize("store", ["apple", "google"])
def test_unconfigured_store_refuses(api_client, store):
    response = api_client.post("/subscriptions/verify", {"store": store, "receipt": "receipt"})
    assert response.json()["code"] == "store_not_configured"


def test_receipt_bought_by_another_account_changes_nothing(send_transaction):
    response = send_transaction(build_transaction(appAccountToken=str(create_profile().id)))
    assert response.json()["code"] == "receipt_in_use"
    assert not Subscription.objects.exists()


def test_receipt_without_an_account_token_serves_one_account(send_transaction):
    transaction = build_transaction()
    send_transaction(transaction)
    response = send_transaction(transaction, create_client(create_profile()))
    assert response.json()["code"] == "receipt_in_use"


@pytest.mark.django_db(transaction=True)
def test_concurrent_claims_give_one_success(send_transaction):
    transaction = build_transaction()
    clients = [create_client(create_profile()) for _ in range(6)]
    responses = run_concurrently(lambda: send_transaction(transaction, clients.pop()), 6)
    assert sorted(response.status_code for response in responses) == [200, *[409] * 5]


def test_receipt_of_a_deleted_account_can_be_restored(profile, api_client, send_transaction):
    transaction = build_transaction(appAccountToken=str(profile.id))
    send_transaction(transaction)
    api_client.delete("/me")
    response = send_transaction(transaction, create_client(create_profile()))
    assert response.json()["planState"]["plan"] == "practitioner"


def test_new_payment_moves_the_subscription_to_the_paying_account(send_transaction, get_plan_state):
    send_transaction(build_transaction(purchaseDate=get_timestamp(-5)))
    buyer = create_profile()
    buyer_client = create_client(buyer)
    upgrade = build_transaction(productId=INSTITUTION, appAccountToken=str(buyer.id))
    send_transaction(upgrade, buyer_client)
    plans = get_plan_state()["plan"], get_plan_state(buyer_client)["plan"]
    assert plans == ("trial", "institution")


def test_replayed_receipt_gives_no_new_quota(send_transaction):
    transaction = build_transaction()
    send_transaction(transaction)
    Usage.objects.update(scans_used=120)
    assert send_transaction(transaction).json()["planState"]["scans"]["remaining"] == 180


def test_change_of_plan_keeps_the_counters(send_transaction):
    send_transaction(build_transaction(purchaseDate=get_timestamp(-5)))
    Usage.objects.update(scans_used=120)
    plan_state = send_transaction(build_transaction(productId=INSTITUTION)).json()["planState"]
    assert (plan_state["plan"], plan_state["scans"]["used"]) == ("institution", 120)


def test_earlier_transaction_does_not_undo_a_change_of_plan(send_transaction):
    earlier_transaction = build_transaction(productId=INSTITUTION, purchaseDate=get_timestamp(-5))
    send_transaction(build_transaction())
    assert send_transaction(earlier_transaction).json()["planState"]["plan"] == "practitioner"


def test_purchase_after_an_expiry_starts_a_full_period(send_transaction, time_machine):
    send_transaction(build_transaction(expiresDate=get_timestamp(1)))
    Usage.objects.update(scans_used=120)
    time_machine.move_to(get_timestamp(2) / 1000)
    assert send_transaction(build_transaction()).json()["planState"]["scans"]["remaining"] == 300
