import shutil
from datetime import timedelta
from io import BytesIO

import pytest
import time_machine
from django.utils import timezone
from PIL import Image

from dev.testing import create_client, create_profile, encode_image, post_image
from media.models import Audience, StoredImage
from media.store import attach_images
from media.tasks import purge_unattached_images


@pytest.fixture
def image_url(api_client):
    response = post_image(api_client, "/media", encode_image(Image.new("RGB", (1024, 512))))
    return f"/media/{response.json()['imageKey']}"


@pytest.mark.parametrize(("size", "expected"), [("full", (1024, 512)), ("thumbnail", (256, 128))])
def test_owner_reads_each_size(api_client, image_url, size, expected):
    response = api_client.get(image_url, {"size": size}, headers={"Accept": "image/jpeg"})

    assert Image.open(BytesIO(response.content)).size == expected


def test_image_without_its_file_is_not_found(api_client, image_url, settings):
    shutil.rmtree(settings.MEDIA_ROOT)

    assert api_client.get(image_url).status_code == 404


def test_image_needs_a_session(client, image_url):
    assert client.get(image_url).status_code == 401


@pytest.mark.parametrize(
    ("audience", "role", "expected_status"),
    [
        (Audience.OWNER, "user", 404),
        (Audience.OWNER, "moderator", 404),
        (Audience.MODERATORS, "user", 404),
        (Audience.MODERATORS, "moderator", 200),
        (Audience.MEMBERS, "user", 200),
    ],
)
def test_audience_decides_who_else_reads(image_url, audience, role, expected_status):
    attach_images(StoredImage.objects.all(), audience)

    assert create_client(create_profile(role=role)).get(image_url).status_code == expected_status


def test_unattached_image_is_purged_with_its_files(image_url, settings):
    with time_machine.travel(timezone.now() + timedelta(days=2)):
        purge_unattached_images()

    assert not StoredImage.objects.exists()
    assert not list(settings.MEDIA_ROOT.rglob("*.jpg"))


def test_attached_image_is_not_purged(api_client, image_url):
    attach_images(StoredImage.objects.all(), Audience.OWNER)

    with time_machine.travel(timezone.now() + timedelta(days=2)):
        purge_unattached_images()

    assert api_client.get(image_url).status_code == 200
