import os

import pytest
from django.conf import settings


def require_asset(relative_path):
    """Return a path in ASSET_DIRECTORY. Skip the test when it is missing, or fail it in CI."""
    path = settings.ASSET_DIRECTORY / relative_path
    if not path.exists():
        reason = f"{path} is missing; run `manage.py import_assets`."
        if os.environ.get("CI"):
            pytest.fail(reason)
        pytest.skip(reason)
    return path
