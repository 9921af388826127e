import pytest
from PIL import Image

from scans.classifier_factory import create_classifier
from scans.identification.tests.assets import require_asset


@pytest.fixture(scope="session")
def classifier():
    require_asset("models")
    return create_classifier()


@pytest.fixture(scope="session")
def open_reference_photo():
    directory = require_asset("reference-photos")
    return lambda file_name: Image.open(directory / file_name).convert("RGB")
