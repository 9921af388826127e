"""Writes, reads and deletes the images of the media store."""

from collections.abc import Iterable
from typing import get_args

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db.models import QuerySet

from media.images import ImageFiles, ImageSize
from media.models import Audience, StoredImage
from users.models import Profile


def store_image(
    files: ImageFiles, *, owner: Profile | None, audience: Audience = Audience.OWNER
) -> StoredImage:
    """Store the `files` of one image. It is purged unless `attach_images` follows."""
    # The row comes first, so the purge also finds the files of an interrupted write.
    stored_image = StoredImage.objects.create(owner=owner, audience=audience)
    for size, content in files.items():
        default_storage.save(stored_image.get_file_name(size), ContentFile(content))
    return stored_image


def attach_images(images: QuerySet[StoredImage], audience: Audience) -> None:
    images.update(is_attached=True, audience=audience)


def detach_images(images: QuerySet[StoredImage]) -> None:
    """Hide `images` from everyone but their owner, and leave them to the purge."""
    images.update(is_attached=False, audience=Audience.OWNER)


def read_image_file(stored_image: StoredImage, size: ImageSize) -> bytes:
    with default_storage.open(stored_image.get_file_name(size)) as file:
        content: bytes = file.read()
    return content


def delete_images(stored_images: Iterable[StoredImage]) -> None:
    for stored_image in stored_images:
        # The files go first, so a failure leaves a row from which the deletion can be repeated.
        for size in get_args(ImageSize):
            default_storage.delete(stored_image.get_file_name(size))
        stored_image.delete()
