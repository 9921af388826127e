"""Sends generated valid and invalid input to every operation of `openapi.yaml`."""

import pytest
import schemathesis
from django.conf import settings as django_settings
from hypothesis import HealthCheck, settings
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.stack.api_calls import create_thread, send_question, send_scan
from dev.testing import build_entry_content

schema = schemathesis.openapi.from_path(django_settings.BASE_DIR / "openapi.yaml")

CHECKS = [status_code_conformance, content_type_conformance, response_schema_conformance]


@pytest.fixture
def privileged_member(stack, member):
    query = "UPDATE users_profile SET plan = 'institution', role = 'moderator' WHERE id = %s"
    stack.postgres.run_query(query, member.get("/me").json()["id"])
    return member


@pytest.fixture
def path_parameters(privileged_member, jpeg):
    """Maps a path's first segment to an existing resource, so input gets past the lookup."""
    scan = send_scan(privileged_member, jpeg).json()["scan"]
    thread_id = create_thread(privileged_member)
    send_question(privileged_member, thread_id, "What is moringa used for?")
    entry = privileged_member.post(
        "/community", json=build_entry_content(), headers={"Idempotency-Key": thread_id}
    ).json()
    return {
        "scans": {"id": scan["id"]},
        "media": {"key": scan["imageKey"]},
        "threads": {"id": thread_id},
        "community": {"id": entry["id"]},
        "moderation": {"id": entry["id"]},
    }


@schema.parametrize()
@settings(max_examples=15, suppress_health_check=list(HealthCheck))
def test_operation_answers_within_the_schema(case, stack, privileged_member, path_parameters):
    if case.path_parameters:
        case.path_parameters.update(path_parameters.get(case.path.split("/")[1], {}))
    headers = {
        name: privileged_member.headers[name] for name in ("Authorization", "X-Forwarded-Proto")
    }

    response = case.call(stack.api_urls[0], headers=headers)

    # The stack has no store credentials, and refusing a receipt is then the documented answer.
    assert response.status_code < 500 or response.json()["code"] == "store_not_configured"
    case.validate_response(response, checks=CHECKS)
