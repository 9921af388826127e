from datetime import timedelta

import pytest
from django.utils import timezone

from dev.app_store import build_transaction, get_timestamp
from events import publishing
from plans.models import PlanGrant, Usage
from plans.tasks import refresh_expired_plans

GRANTS_URL = "/admin/plans/plangrant"


@pytest.fixture
def grant_plan(admin_client, profile):
    def post_grant(plan="institution", days=10, email=profile.user.email):
        last_day = timezone.now().date() + timedelta(days=days)
        form = {"email": email, "plan": plan, "last_day": last_day.isoformat()}
        return admin_client.post(f"{GRANTS_URL}/add/", form)

    return post_grant


@pytest.fixture
def published_events(monkeypatch):
    events = []
    monkeypatch.setattr(
        publishing, "send_after_commit", lambda _, message: events.append(message["event_type"])
    )
    return events


def test_operator_grants_a_plan_through_its_last_day(grant_plan, get_plan_state):
    grant_plan(days=0)
    plan_state = get_plan_state()
    assert plan_state["plan"] == "institution"
    assert plan_state["planExpiresAt"] == f"{timezone.now().date()}T23:59:59Z"


def test_grant_to_an_unknown_address_is_refused(grant_plan):
    assert b"No account has the address" in grant_plan(email="nobody@example.test").content


def test_operator_changes_a_grant(grant_plan, admin_client, get_plan_state):
    grant_plan()
    form = {"plan": "practitioner", "last_day": "2099-01-01"}
    admin_client.post(f"{GRANTS_URL}/{PlanGrant.objects.get().id}/change/", form)
    assert get_plan_state()["plan"] == "practitioner"


def test_operator_deletes_a_grant(grant_plan, admin_client, get_plan_state):
    grant_plan()
    selection = {"action": "delete_selected", "_selected_action": PlanGrant.objects.get().id}
    admin_client.post(f"{GRANTS_URL}/", {**selection, "post": "yes"})
    assert get_plan_state()["plan"] == "trial"


@pytest.mark.parametrize("model_name", ["plangrant", "subscription"])
def test_operator_finds_rows_by_address(
    profile, grant_plan, send_transaction, admin_client, model_name
):
    grant_plan()
    send_transaction(build_transaction())
    response = admin_client.get(f"/admin/plans/{model_name}/", {"q": profile.user.email})
    assert response.context["cl"].result_count == 1


def test_largest_plan_applies(grant_plan, send_transaction):
    grant_plan("institution")
    assert send_transaction(build_transaction()).json()["planState"]["plan"] == "institution"


def test_subscription_continues_after_a_grant_ends(
    grant_plan, send_transaction, get_plan_state, time_machine
):
    grant_plan("institution", days=10)
    send_transaction(build_transaction())
    time_machine.move_to(timezone.now() + timedelta(days=11))
    refresh_expired_plans()
    assert get_plan_state()["plan"] == "practitioner"


def test_expiry_returns_to_what_was_left_of_the_trial(
    profile, send_transaction, get_plan_state, time_machine
):
    Usage.objects.create(profile=profile, trial_scans_used=5)
    send_transaction(build_transaction())
    time_machine.move_to(timezone.now() + timedelta(days=31))
    assert get_plan_state()["scans"] == {"used": 5, "limit": 5, "remaining": 0}


def test_renewing_plan_stays_active_during_the_renewal_leeway(
    send_transaction, get_plan_state, time_machine
):
    send_transaction(build_transaction())
    time_machine.move_to(timezone.now() + timedelta(days=30, minutes=20))
    assert get_plan_state()["plan"] == "practitioner"


def test_period_rolls_over_30_days_after_the_purchase(
    send_transaction, get_plan_state, time_machine
):
    send_transaction(build_transaction(expiresDate=get_timestamp(31)))
    Usage.objects.update(scans_used=300)
    time_machine.move_to(timezone.now() + timedelta(days=30))
    assert get_plan_state()["scans"]["remaining"] == 300


def test_purchase_and_expiry_each_publish_one_event(
    send_transaction, published_events, time_machine
):
    send_transaction(build_transaction())
    time_machine.move_to(timezone.now() + timedelta(days=31))
    refresh_expired_plans()
    refresh_expired_plans()
    assert published_events == ["planChanged", "planChanged"]
