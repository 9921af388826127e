import gzip
import json
from io import StringIO

import pytest
from django.core.management import call_command
from PIL import Image

from catalog.serializers import CatalogSerializer
from catalog.services import get_plant
from core.languages import LANGUAGES
from media.models import ReferencePhoto
from media.reference_photos import store_reference_image

pytestmark = pytest.mark.django_db


def create_reference_photo(scientific_name):
    return ReferencePhoto.objects.create(
        image=store_reference_image(Image.new("RGB", (32, 32), "green")),
        scientific_name=scientific_name,
        author="Photographer",
        licence="CC0",
    )


def test_catalog_requires_a_session(client):
    assert client.get("/catalog").status_code == 401


def test_unknown_language_is_refused(api_client):
    response = api_client.get("/catalog?language=de")
    assert response.status_code == 400
    assert response.json()["fieldErrors"] == {"language": ["invalid_choice"]}


def test_body_matches_the_documented_schema(api_client):
    create_reference_photo("Azadirachta indica")
    body = api_client.get("/catalog?language=fr").json()
    serializer = CatalogSerializer(data=body)
    assert serializer.is_valid(), serializer.errors
    assert body["plants"][0].keys() == serializer.fields["plants"].child.fields.keys()


@pytest.mark.parametrize("language", LANGUAGES)
def test_download_is_at_most_200_kilobytes(api_client, language):
    response = api_client.get(f"/catalog?language={language}", headers={"Accept-Encoding": "gzip"})
    assert json.loads(gzip.decompress(response.content))["language"] == language
    assert len(response.content) <= 200_000


def test_unchanged_catalog_is_not_sent_again(api_client):
    etag = api_client.get("/catalog").headers["ETag"]
    response = api_client.get("/catalog", headers={"If-None-Match": etag})
    assert (response.status_code, response.content) == (304, b"")


def test_etag_of_another_language_does_not_match(api_client):
    etag = api_client.get("/catalog?language=en").headers["ETag"]
    response = api_client.get("/catalog?language=sw", headers={"If-None-Match": etag})
    assert response.status_code == 200


def test_new_reference_photo_invalidates_the_cached_catalog(api_client):
    etag = api_client.get("/catalog").headers["ETag"]
    photo = create_reference_photo("Azadirachta indica")
    response = api_client.get("/catalog", headers={"If-None-Match": etag})
    assert f"/media/{photo.image_id}" in response.content.decode()


def test_genus_without_photos_shows_those_of_its_species():
    photo = create_reference_photo("Datura metel")
    photos = get_plant("datura", "en")["referencePhotos"]
    assert [item["imageKey"] for item in photos] == [str(photo.image_id)]


def test_plant_is_identifiable_when_the_classifier_can_name_it(settings, tmp_path):
    taxa = [
        {"scientificName": "Datura", "canBeIdentified": True},
        {"scientificName": "Melia azedarach", "canBeIdentified": False},
    ]
    settings.CLASSIFIER_TAXA_PATH = tmp_path / "taxa.json"
    settings.CLASSIFIER_TAXA_PATH.write_text(json.dumps({"taxa": taxa}))
    plant_ids = ["datura", "datura-metel", "melia-azedarach"]
    assert [get_plant(key, "en")["isIdentifiable"] for key in plant_ids] == [True, False, False]


def test_export_prints_the_body_of_the_route(api_client):
    output = StringIO()
    call_command("export_catalog", "--language", "sw", stdout=output)
    assert json.loads(output.getvalue()) == api_client.get("/catalog?language=sw").json()
