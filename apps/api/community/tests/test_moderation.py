import pytest

from community.models import ModerationDecision
from dev.testing import (
    build_entry_content,
    create_client,
    create_profile,
    post_decision,
    post_entry,
    upload_photo,
)


@pytest.fixture
def pending_entry(paid_client):
    return post_entry(paid_client, photoKeys=[upload_photo(paid_client)]).json()


def post_report(entry, client=None):
    client = client or create_client(create_profile())
    return client.post(f"/community/{entry['id']}/report", {"reason": "dangerous"})


def get_queue(moderator_client):
    return moderator_client.get("/moderation").json()["results"]


def get_photo_status(client, entry):
    return client.get(f"/media/{entry['photoKeys'][0]}").status_code


def test_approval_publishes_the_entry(moderator_client, api_client, pending_entry):
    approved_entry = post_decision(moderator_client, pending_entry, "approve").json()

    assert api_client.get("/community").json()["results"] == [approved_entry]


def test_pending_photo_is_for_moderators_only(moderator_client, api_client, pending_entry):
    assert get_photo_status(moderator_client, pending_entry) == 200
    assert get_photo_status(api_client, pending_entry) == 404


def test_photo_is_public_only_while_the_entry_is(moderator_client, api_client, pending_entry):
    entry = post_decision(moderator_client, pending_entry, "approve").json()
    assert get_photo_status(api_client, entry) == 200

    post_decision(moderator_client, entry, "remove", reason="Unsafe.")

    assert get_photo_status(api_client, entry) == 404


def test_rejection_needs_a_reason(moderator_client, pending_entry):
    response = post_decision(moderator_client, pending_entry, "reject", reason=" ")

    assert response.json()["fieldErrors"] == {"reason": ["blank"]}


def test_author_reads_the_rejection_reason(moderator_client, paid_client, pending_entry):
    post_decision(moderator_client, pending_entry, "reject", reason="Name the part.")

    (entry,) = paid_client.get("/community/mine").json()["results"]

    assert (entry["status"], entry["rejectReason"]) == ("rejected", "Name the part.")


def test_moderator_cannot_approve_their_own_entry(moderator_client):
    entry = post_entry(moderator_client).json()

    assert post_decision(moderator_client, entry, "approve").status_code == 403


def test_decision_on_an_edited_entry_is_a_conflict(moderator_client, paid_client, pending_entry):
    paid_client.put(f"/community/{pending_entry['id']}", build_entry_content(title="Changed"))

    assert post_decision(moderator_client, pending_entry, "approve").status_code == 409


def test_second_decision_is_a_conflict(moderator_client, publish_entry):
    response = post_decision(moderator_client, publish_entry(), "reject", reason="Late.")

    assert response.status_code == 409


def test_decision_is_recorded(moderator_client, pending_entry):
    post_decision(moderator_client, pending_entry, "reject", reason="Name the part.")

    decision = ModerationDecision.objects.get()

    assert (decision.status, decision.moderator.role) == ("rejected", "moderator")


@pytest.mark.parametrize(("report_count", "expected_queue_length"), [(2, 0), (3, 1)])
def test_third_report_returns_the_entry_to_the_queue(
    moderator_client, publish_entry, report_count, expected_queue_length
):
    entry = publish_entry()

    for _ in range(report_count):
        post_report(entry)

    assert len(get_queue(moderator_client)) == expected_queue_length


def test_repeated_reports_of_one_member_count_once(api_client, publish_entry):
    entry = publish_entry()

    for _ in range(3):
        post_report(entry, api_client)

    detail = api_client.get(f"/community/{entry['id']}").json()
    assert (detail["reportCount"], detail["isReported"]) == (1, True)


@pytest.mark.django_db(transaction=True)
def test_report_of_a_deleted_account_no_longer_counts(api_client, paid_client, publish_entry):
    entry = publish_entry()
    post_report(entry)
    post_report(entry, api_client)

    api_client.delete("/me")

    assert paid_client.get(f"/community/{entry['id']}").json()["reportCount"] == 1


def test_decision_clears_the_reports(moderator_client, publish_entry):
    entry = publish_entry()
    for _ in range(3):
        post_report(entry)
    (queued_entry,) = get_queue(moderator_client)
    assert len(queued_entry["reports"]) == 3

    post_decision(moderator_client, queued_entry, "approve")
    post_report(entry)

    assert moderator_client.get(f"/community/{entry['id']}").json()["reportCount"] == 1


def test_operator_appoints_a_moderator_in_the_admin(admin_client, profile, api_client):
    fields = {"display_name": profile.display_name, "role": "moderator"}

    admin_client.post(f"/admin/users/profile/{profile.id}/change/", fields)

    assert api_client.get("/moderation").status_code == 200
