from uuid import uuid4

import pytest
from django.apps import apps
from django.core import serializers
from kombu.exceptions import OperationalError

from account.tasks import erase_deleted_account, erase_deleted_accounts
from dev.authenticator import SoftwareAuthenticator, register_passkey
from dev.fake_store import build_fake_receipt
from dev.testing import (
    create_client,
    create_profile,
    post_decision,
    post_entry,
    post_scan,
    upload_photo,
)
from users.models import Profile
from users.profiles import get_or_create_profile

pytestmark = pytest.mark.django_db(transaction=True)

EMAIL = "leaving@example.test"
DISPLAY_NAME = "Leaving member"
QUESTION = "What is moringa used for in my village?"


@pytest.fixture
def profile():
    return create_profile(email=EMAIL, display_name=DISPLAY_NAME, plan="practitioner")


@pytest.fixture
def undelivered_erasure(monkeypatch):
    def refuse_task(*args):
        raise OperationalError

    monkeypatch.setattr(erase_deleted_account, "delay", refuse_task)


def dump_database():
    rows = [row for model in apps.get_models() for row in model.objects.all()]
    return serializers.serialize("json", rows)


def test_nothing_of_the_member_remains(
    profile, api_client, moderator_client, admin_client, publish_entry, settings
):
    post_scan(api_client)
    thread = api_client.post("/threads", {}).json()
    headers = {"Idempotency-Key": str(uuid4())}
    api_client.post(f"/threads/{thread['id']}/messages", {"text": QUESTION}, headers=headers)
    entry = post_entry(api_client, photoKeys=[upload_photo(api_client)]).json()
    post_decision(moderator_client, entry, "approve")
    post_entry(api_client, title="Unpublished title", photoKeys=[upload_photo(api_client)])
    other_entry_url = f"/community/{publish_entry()['id']}"
    api_client.post(f"{other_entry_url}/report", {"reason": "other", "details": "Report details"})
    api_client.post(f"{other_entry_url}/hide-author")
    api_client.post("/auth/code/request", {"email": EMAIL})
    admin_client.post(f"/admin/users/user/{profile.user_id}/change/", {"is_active": "on"})
    authenticator = SoftwareAuthenticator()
    register_passkey(api_client, authenticator)
    receipt = build_fake_receipt(profile, purchase_id="store-purchase")
    api_client.post("/subscriptions/verify", {"store": "apple", "receipt": receipt})
    grant = {"email": EMAIL, "plan": "institution", "last_day": "2099-01-01", "note": "Invoice 7"}
    admin_client.post("/admin/plans/plangrant/add/", grant)
    traces = [EMAIL, DISPLAY_NAME, QUESTION, "Unpublished title", "Report details"]
    traces += [str(profile.id), str(profile.user_id), authenticator.credential_id]
    traces += ["store-purchase", "Invoice 7", "2099-01-01"]
    assert [trace for trace in traces if trace in dump_database()] == traces

    api_client.delete("/me")

    assert [trace for trace in traces if trace in dump_database()] == []
    assert not list(settings.MEDIA_ROOT.rglob("*.jpg"))


def test_request_ends_every_session(profile, api_client, undelivered_erasure):
    other_device = create_client(profile)

    assert api_client.delete("/me").status_code == 204

    assert other_device.get("/me").status_code == 401


def test_other_device_learns_of_the_deletion_before_and_after_the_erasure(
    profile, api_client, undelivered_erasure
):
    other_device = create_client(profile)

    api_client.delete("/me")
    assert other_device.get("/me").json()["isAccountDeleted"]

    erase_deleted_account(profile.id)
    assert other_device.get("/me").json()["isAccountDeleted"]


def test_request_releases_the_address(api_client, undelivered_erasure):
    api_client.delete("/me")

    _, is_new = get_or_create_profile(email=EMAIL, language="en")

    assert is_new


def test_request_anonymises_published_entries(api_client, moderator_client, undelivered_erasure):
    post_decision(moderator_client, post_entry(api_client).json(), "approve")

    api_client.delete("/me")

    (entry,) = moderator_client.get("/community").json()["results"]
    assert entry["author"] is None


def test_request_takes_pending_entries_off_the_queue(
    api_client, moderator_client, undelivered_erasure
):
    post_entry(api_client)

    api_client.delete("/me")

    assert moderator_client.get("/moderation").json()["results"] == []


def test_periodic_cleanup_retries_a_lost_erasure(api_client, undelivered_erasure, monkeypatch):
    api_client.delete("/me")
    remaining_profile = create_profile()
    monkeypatch.undo()

    erase_deleted_accounts()

    assert list(Profile.objects.all()) == [remaining_profile]
