import pytest
from PIL import Image

from advisor.engine.types import AdvisorRequest
from advisor.replies import generate_reply
from media.models import ReferencePhoto
from media.reference_photos import store_reference_image

pytestmark = pytest.mark.django_db

GINGER, GARLIC = "Zingiber officinale", "Allium sativum"


def test_three_photos_are_shared_between_the_plants_of_a_reply():
    for scientific_name in [GINGER, GARLIC] * 3:
        image = store_reference_image(Image.new("RGB", (32, 32)))
        ReferencePhoto.objects.create(image=image, scientific_name=scientific_name)

    result = generate_reply(AdvisorRequest(language="en", message="Show me ginger and garlic"))

    names = [photo["scientificName"] for photo in result.reference_photos]
    assert names == [GINGER, GARLIC, GINGER]
