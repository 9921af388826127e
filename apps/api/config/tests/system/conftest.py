"""One deployment with production settings and the real model, shared by the tests here."""

import os
from types import SimpleNamespace

import pytest
from django.conf import settings

from dev.stack.api_calls import send_scan
from dev.stack.deployment import create_deployment
from dev.stack.processes import wait_until


@pytest.fixture(scope="session")
def jpeg():
    path = settings.ASSET_DIRECTORY / "reference-photos" / "moringa-oleifera-1.jpg"
    if not (os.environ.get("CI") or (path.exists() and settings.BACKBONE_PATH.exists())):
        pytest.skip(f"The assets are missing from {settings.ASSET_DIRECTORY}.")
    return path.read_bytes()


@pytest.fixture(scope="session")
def stack(jpeg):
    with create_deployment() as deployment:
        yield deployment


@pytest.fixture(scope="session")
def processes(stack, jpeg):
    processes = SimpleNamespace(
        model_worker=stack.start_worker("scans,advisor"),
        background_worker=stack.start_worker("email,maintenance", pool="threads"),
        api=stack.start_api(),
    )
    client = stack.sign_in()
    wait_until(lambda: send_scan(client, jpeg).is_success, "the worker has loaded the model")
    return processes


@pytest.fixture
def member(stack, processes):
    return stack.sign_in()
