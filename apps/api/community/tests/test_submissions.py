from uuid import uuid4

import pytest

from community.models import CommunityEntry
from dev.testing import (
    build_entry_content,
    create_client,
    create_profile,
    post_decision,
    post_entry,
    run_concurrently,
    upload_photo,
)


def test_new_entry_is_pending_and_unlisted(paid_client):
    assert post_entry(paid_client).json()["status"] == "pending"
    assert paid_client.get("/community").json()["results"] == []


def test_own_list_shows_a_pending_entry(paid_client):
    entry = post_entry(paid_client).json()

    assert paid_client.get("/community/mine").json()["results"] == [entry]


def test_trial_submission_is_refused_with_the_plan_state(api_client):
    error = post_entry(api_client).json()

    assert (error["code"], error["planState"]["plan"]) == ("paid_plan_required", "trial")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("cautions", "", "blank"),
        ("cautions", "Too short", "min_length"),
        ("title", "Tea", "min_length"),
        ("uses", "a" * 2001, "max_length"),
        ("photoKeys", [str(uuid4()) for _ in range(4)], "max_length"),
    ],
)
def test_limits_give_field_errors(paid_client, field, value, expected_code):
    response = post_entry(paid_client, **{field: value})

    assert response.json()["fieldErrors"] == {field: [expected_code]}


def test_retry_returns_the_same_entry(paid_client):
    key, photo_keys = uuid4(), [upload_photo(paid_client)]

    first, second = (post_entry(paid_client, key, photoKeys=photo_keys).json() for _ in range(2))

    assert first == second


def test_retry_with_changed_text_keeps_the_change(paid_client):
    key = uuid4()
    post_entry(paid_client, key)

    post_entry(paid_client, key, title="Corrected title")

    assert CommunityEntry.objects.get().title == "Corrected title"


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_create_one_entry():
    author, key = create_profile(plan="practitioner"), uuid4()

    responses = run_concurrently(lambda: post_entry(create_client(author), key), thread_count=5)

    assert len({response.json()["id"] for response in responses}) == 1


def test_photo_of_another_member_cannot_be_attached(paid_client, api_client):
    response = post_entry(paid_client, photoKeys=[upload_photo(api_client)])

    assert response.json()["fieldErrors"] == {"photoKeys": ["invalid"]}


def test_edited_rejected_entry_returns_to_pending(paid_client, moderator_client):
    entry = post_entry(paid_client).json()
    post_decision(moderator_client, entry, "reject", reason="Name the part.")

    edited_entry = paid_client.put(f"/community/{entry['id']}", build_entry_content()).json()

    assert (edited_entry["status"], edited_entry["rejectReason"]) == ("pending", None)


def test_approved_entry_cannot_be_edited(paid_client, publish_entry):
    url = f"/community/{publish_entry()['id']}"

    assert paid_client.put(url, build_entry_content(title="Changed")).status_code == 409


def test_photo_dropped_by_an_edit_is_hidden_from_moderators(paid_client, moderator_client):
    photo_key = upload_photo(paid_client)
    entry = post_entry(paid_client, photoKeys=[photo_key]).json()

    paid_client.put(f"/community/{entry['id']}", build_entry_content())

    assert moderator_client.get(f"/media/{photo_key}").status_code == 404


def test_withdrawal_removes_the_entry_and_its_photos(paid_client, publish_entry, settings):
    entry = publish_entry(photoKeys=[upload_photo(paid_client)])

    paid_client.delete(f"/community/{entry['id']}")

    assert not CommunityEntry.objects.exists()
    assert not list(settings.MEDIA_ROOT.rglob("*.jpg"))
