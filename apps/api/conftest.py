"""Fixtures shared by every test directory."""

from uuid import uuid4

import pytest
from hypothesis import settings as hypothesis_settings

from dev.testing import create_client, create_profile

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
