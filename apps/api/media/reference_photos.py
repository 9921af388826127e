"""The credited photos that results, guide pages and replies show."""

from collections.abc import Collection
from typing import TypedDict

from PIL import Image

from media.images import encode_image_files
from media.models import Audience, ReferencePhoto, StoredImage
from media.store import attach_images, store_image


class ReferencePhotoData(TypedDict):
    imageKey: str
    url: str
    author: str
    licence: str
    sourcePage: str


def get_reference_photos(
    scientific_names: Collection[str] | None = None,
) -> dict[str, list[ReferencePhotoData]]:
    """Return the photos of `scientific_names`, or all, in their JSON shape and grouped by name."""
    rows = ReferencePhoto.objects.values_list(
        "scientific_name", "image_id", "author", "licence", "source_page"
    )
    if scientific_names is not None:
        rows = rows.filter(scientific_name__in=scientific_names)
    photos: dict[str, list[ReferencePhotoData]] = {}
    for scientific_name, image_key, author, licence, source_page in rows:
        photos.setdefault(scientific_name, []).append(
            {
                "imageKey": str(image_key),
                "url": f"/media/{image_key}",
                "author": author,
                "licence": licence,
                "sourcePage": source_page,
            }
        )
    return photos


def store_reference_image(image: Image.Image) -> StoredImage:
    stored_image = store_image(encode_image_files(image), owner=None)
    attach_images(StoredImage.objects.filter(key=stored_image.key), Audience.MEMBERS)
    return stored_image
