"""Fixtures shared by every test directory."""

from uuid import uuid4

import pytest
from hypothesis import settings as hypothesis_settings

from dev.testing import create_client, create_profile, post_decision, post_entry

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=50)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def isolate_storage(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    settings.REDIS_KEY_PREFIX = f"mizizi-test:{uuid4()}:"


@pytest.fixture
def profile(db):
    return create_profile()


@pytest.fixture
def api_client(profile):
    """A client signed in as `profile`."""
    return create_client(profile)


@pytest.fixture
def paid_client(db):
    return create_client(create_profile(plan="practitioner", display_name="Paid member"))


@pytest.fixture
def moderator_client(db):
    return create_client(create_profile(plan="practitioner", role="moderator"))


@pytest.fixture
def publish_entry(paid_client, moderator_client):
    """Returns a function that submits an entry as `paid_client` and approves it."""

    def submit_and_approve(**fields):
        entry = post_entry(paid_client, **fields).json()
        return post_decision(moderator_client, entry, "approve").json()

    return submit_and_approve
