"""The classifier of this process."""

from functools import cache
from io import BytesIO

from django.conf import settings
from django.utils.module_loading import import_string
from PIL import Image

from scans.identification.types import Identification, PlantClassifier


def create_configured_classifier() -> PlantClassifier:
    classifier: PlantClassifier = import_string(settings.PLANT_CLASSIFIER)()
    return classifier


@cache
def get_classifier() -> PlantClassifier:
    return create_configured_classifier()


def identify_stored_jpeg(content: bytes) -> Identification:
    """Identify `content`, a JPEG that `media.images` has already validated and encoded."""
    return get_classifier().identify_photo(Image.open(BytesIO(content)))
