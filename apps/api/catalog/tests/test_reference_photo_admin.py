import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from dev.testing import create_jpeg
from media.models import ReferencePhoto
from media.reference_photos import get_reference_photos

ADMIN_URL = "/admin/media/referencephoto"
CREDIT = {"scientific_name": "Azadirachta indica", "author": "A", "licence": "CC0", "position": 0}


def add_photo(admin_client, content):
    photo = SimpleUploadedFile("neem.jpg", content)
    return admin_client.post(f"{ADMIN_URL}/add/", {**CREDIT, "photo": photo})


@pytest.fixture
def photo(admin_client):
    add_photo(admin_client, create_jpeg())
    return ReferencePhoto.objects.get()


def test_members_can_read_an_added_photo(api_client, photo):
    (photo_data,) = get_reference_photos()["Azadirachta indica"]

    assert api_client.get(photo_data["url"]).status_code == 200


def test_credit_can_be_changed(admin_client, photo):
    admin_client.post(f"{ADMIN_URL}/{photo.pk}/change/", {**CREDIT, "author": "B"})

    assert get_reference_photos()["Azadirachta indica"][0]["author"] == "B"


def test_removal_deletes_the_files(admin_client, photo, settings):
    admin_client.post(f"{ADMIN_URL}/{photo.pk}/delete/", {"post": "yes"})

    assert get_reference_photos() == {}
    assert not list(settings.MEDIA_ROOT.rglob("*.jpg"))


def test_file_that_is_no_image_gets_a_form_error(admin_client):
    assert b"not a complete JPEG" in add_photo(admin_client, b"text").content
