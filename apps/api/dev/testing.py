"""Builders of test data."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from threading import Barrier
from typing import Any, TypeVar
from uuid import UUID, uuid4

from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection
from PIL import Image
from rest_framework.test import APIClient

from users.models import Profile, User
from users.sessions import create_session_token

Result = TypeVar("Result")

# The colours for which the fake classifier gives each status.
IDENTIFIED_COLOUR = "green"
UNCERTAIN_COLOUR = "red"
NO_PLANT_COLOUR = "white"


def create_profile(*, email: str | None = None, **fields: Any) -> Profile:
    user = User.objects.create(email=email or f"{uuid4()}@example.test")
    return Profile.objects.create(user=user, **{"display_name": "Test member", **fields})


def create_client(profile: Profile) -> APIClient:
    return APIClient(headers={"Authorization": f"Bearer {create_session_token(profile)}"})


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: Any) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_jpeg(colour: str = IDENTIFIED_COLOUR) -> bytes:
    return encode_image(Image.new("RGB", (64, 48), colour))


def post_image(client: APIClient, path: str, content: bytes, **options: Any) -> Any:
    upload = SimpleUploadedFile("photo.jpg", content, "image/jpeg")
    return client.post(path, {"image": upload}, format="multipart", **options)


def post_scan(client: APIClient, content: bytes | None = None, key: UUID | None = None) -> Any:
    """Post a scan. The calling test needs `django_db(transaction=True)`."""
    headers = {"Idempotency-Key": str(key or uuid4())}
    return post_image(client, "/scans", content or create_jpeg(), headers=headers)


def run_concurrently(action: Callable[[], Result], thread_count: int) -> list[Result]:
    """Start `action` in `thread_count` threads simultaneously, and return the results."""
    barrier = Barrier(thread_count)

    def run_action(thread_index: int) -> Result:
        barrier.wait()
        try:
            return action()
        finally:
            connection.close()

    with ThreadPoolExecutor(thread_count) as executor:
        return list(executor.map(run_action, range(thread_count)))


def build_entry_content(**fields: Any) -> dict[str, Any]:
    return {
        "type": "remedy",
        "plantName": "Azadirachta indica",
        "title": "Test entry",
        "cautions": "Written by a test.",
        "language": "en",
        **fields,
    }


def post_entry(client: APIClient, key: UUID | None = None, **fields: Any) -> Any:
    headers = {"Idempotency-Key": str(key or uuid4())}
    return client.post("/community", build_entry_content(**fields), headers=headers)


def post_decision(client: APIClient, entry: dict[str, Any], action: str, **fields: Any) -> Any:
    body = {"revision": entry["revision"], **fields}
    return client.post(f"/moderation/{entry['id']}/{action}", body)


def upload_photo(client: APIClient) -> str:
    return str(post_image(client, "/media", create_jpeg()).json()["imageKey"])
