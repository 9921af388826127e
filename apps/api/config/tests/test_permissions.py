"""The status code that each kind of caller gets from each operation of the API."""

import re
from typing import NamedTuple
from uuid import uuid4

import pytest
from django.db import connection, transaction
from drf_spectacular.generators import SchemaGenerator
from rest_framework.test import APIClient

from dev.testing import (
    build_entry_content,
    create_client,
    create_jpeg,
    create_profile,
    post_decision,
    post_entry,
    post_image,
    post_scan,
    upload_photo,
)
from users.models import Profile

OPERATIONS = {
    operation["operationId"]: (method, path)
    for path, path_item in SchemaGenerator().get_schema(public=True)["paths"].items()
    for method, operation in path_item.items()
}


class Statuses(NamedTuple):
    """`trial` and `paid` own the resource in the path. `other_user` has a paid plan."""

    anonymous: int
    revoked: int
    trial: int
    paid: int
    other_user: int
    moderator: int


def allow_everyone(status):
    return Statuses(status, status, status, status, status, status)


def allow_members(status):
    return Statuses(401, 401, status, status, status, status)


def allow_owner(status):
    return Statuses(401, 401, status, status, 404, 404)


def allow_owner_and_moderator(status):
    return Statuses(401, 401, status, status, 404, status)


def allow_all_but_owner(status):
    return Statuses(401, 401, 403, 403, status, status)


def allow_paid_plans(status):
    return Statuses(401, 401, 402, status, status, status)


def allow_moderator(status):
    return Statuses(401, 401, 403, 403, 403, status)


# Operation, the fixture that gives its path parameter, and the expected statuses. A 400 is the
# refusal of an empty body, by an operation that the caller was allowed to reach.
PERMISSIONS = [
    ("checkLiveness", None, allow_everyone(204)),
    ("checkReadiness", None, allow_everyone(204)),
    ("requestCode", None, allow_everyone(400)),
    ("verifyCode", None, allow_everyone(400)),
    ("createPasskeyLoginOptions", None, allow_everyone(200)),
    ("logInWithPasskey", None, allow_everyone(400)),
    ("signOut", None, allow_members(204)),
    ("getProfile", None, allow_members(200)),
    ("updateProfile", None, allow_members(200)),
    ("deleteAccount", None, allow_members(204)),
    ("createPasskeyRegistrationOptions", None, allow_members(200)),
    ("registerPasskey", None, allow_members(400)),
    ("listPasskeys", None, allow_members(200)),
    ("deletePasskey", "passkey_id", allow_owner(204)),
    ("listPlans", None, allow_members(200)),
    ("verifyReceipt", None, allow_members(400)),
    ("getCatalog", None, allow_members(200)),
    ("uploadImage", None, allow_members(201)),
    ("getImage", "unattached_photo_key", allow_owner(200)),
    ("getImage", "scan_photo_key", allow_owner(200)),
    ("getImage", "pending_photo_key", allow_owner_and_moderator(200)),
    ("getImage", "published_photo_key", allow_members(200)),
    ("createScan", None, allow_members(200)),
    ("listScans", None, allow_members(200)),
    ("listScanDeletions", None, allow_members(200)),
    ("getScan", "scan_id", allow_owner(200)),
    ("deleteScan", "scan_id", allow_owner(204)),
    ("createThread", None, allow_members(201)),
    ("listThreads", None, allow_members(200)),
    ("getThread", "thread_id", allow_owner(200)),
    ("updateThread", "thread_id", allow_owner(200)),
    ("deleteThread", "thread_id", allow_owner(204)),
    ("listMessages", "thread_id", allow_owner(200)),
    ("askQuestion", "thread_id", allow_owner(200)),
    ("listEntries", None, allow_members(200)),
    ("listOwnEntries", None, allow_members(200)),
    ("submitEntry", None, allow_paid_plans(201)),
    ("getEntry", "pending_entry_id", allow_owner_and_moderator(200)),
    ("getEntry", "published_entry_id", allow_members(200)),
    ("editEntry", "pending_entry_id", allow_owner(200)),
    ("deleteEntry", "published_entry_id", allow_owner(204)),
    ("reportEntry", "published_entry_id", allow_all_but_owner(204)),
    ("reportEntry", "pending_entry_id", allow_members(404)),
    ("hideAuthor", "published_entry_id", allow_all_but_owner(204)),
    ("listHiddenAuthors", None, allow_members(200)),
    ("unhideAuthor", "owner_id", allow_members(204)),
    ("listModerationQueue", None, allow_moderator(200)),
    ("approveEntry", "pending_entry_id", allow_moderator(200)),
    ("rejectEntry", "pending_entry_id", allow_moderator(200)),
    ("removeEntry", "published_entry_id", allow_moderator(200)),
]

UPLOAD_OPERATIONS = {"uploadImage", "createScan"}

BODIES = {
    "updateProfile": {"language": "fr"},
    "updateThread": {"title": "Renamed"},
    "askQuestion": {"text": "Is neem safe?"},
    "submitEntry": build_entry_content(),
    "editEntry": build_entry_content(),
    "reportEntry": {"reason": "spam"},
    "approveEntry": {"revision": 1},
    "rejectEntry": {"revision": 1, "reason": "Test reason."},
    "removeEntry": {"revision": 2, "reason": "Test reason."},
}


@pytest.fixture
def owner(db):
    return create_profile(plan="practitioner")


@pytest.fixture
def owner_client(owner):
    return create_client(owner)


@pytest.fixture
def owner_id(owner):
    return owner.id


@pytest.fixture
def passkey_id(owner):
    return owner.passkeys.create(credential_id="test", public_key=b"test").id


@pytest.fixture
def thread_id(owner_client):
    return owner_client.post("/threads").json()["id"]


@pytest.fixture
def scan_id(owner_client):
    return post_scan(owner_client).json()["scan"]["id"]


@pytest.fixture
def scan_photo_key(owner_client):
    return post_scan(owner_client).json()["scan"]["imageKey"]


@pytest.fixture
def unattached_photo_key(owner_client):
    return upload_photo(owner_client)


@pytest.fixture
def pending_entry_id(owner_client, unattached_photo_key):
    return post_entry(owner_client, photoKeys=[unattached_photo_key]).json()["id"]


@pytest.fixture
def pending_photo_key(pending_entry_id, unattached_photo_key):
    return unattached_photo_key


@pytest.fixture
def published_entry_id(pending_entry_id, moderator_client):
    entry = {"id": pending_entry_id, "revision": 1}
    return post_decision(moderator_client, entry, "approve").json()["id"]


@pytest.fixture
def published_photo_key(published_entry_id, unattached_photo_key):
    return unattached_photo_key


@pytest.fixture(autouse=True)
def run_jobs_inside_transaction(monkeypatch):
    """Each request is rolled back, so its job cannot wait for a commit or close the connection."""
    monkeypatch.setattr(connection, "close", lambda: None)
    monkeypatch.setattr(transaction, "on_commit", lambda callback, **options: callback())


def create_caller_client(caller, owner):
    if caller == "anonymous":
        return APIClient()
    if caller in ("other_user", "moderator"):
        role = "moderator" if caller == "moderator" else "user"
        return create_client(create_profile(plan="practitioner", role=role))
    client = create_client(owner)
    if caller == "trial":
        Profile.objects.filter(id=owner.id).update(plan="trial")
    if caller == "revoked":
        client.post("/auth/signout")
    return client


def send_request(client, operation_id, path_parameter):
    method, path_template = OPERATIONS[operation_id]
    path = re.sub(r"\{\w+\}", str(path_parameter), path_template)
    headers = {"Idempotency-Key": str(uuid4())}
    if operation_id in UPLOAD_OPERATIONS:
        return post_image(client, path, create_jpeg(), headers=headers)
    return getattr(client, method)(path, BODIES.get(operation_id), headers=headers)


def test_every_operation_has_a_row():
    assert {operation_id for operation_id, _, _ in PERMISSIONS} == set(OPERATIONS)


@pytest.mark.parametrize(("operation_id", "fixture_name", "expected_statuses"), PERMISSIONS)
def test_status_of_each_caller(request, owner, operation_id, fixture_name, expected_statuses):
    path_parameter = fixture_name and request.getfixturevalue(fixture_name)
    statuses = {}

    for caller in Statuses._fields:
        with transaction.atomic():
            client = create_caller_client(caller, owner)
            statuses[caller] = send_request(client, operation_id, path_parameter).status_code
            transaction.set_rollback(True)

    assert statuses == expected_statuses._asdict()
