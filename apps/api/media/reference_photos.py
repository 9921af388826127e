"""The credited photos that results, guide pages and replies show."""

from typing import TypedDict

from PIL import Image

from media.models import Audience, ReferencePhoto, StoredImage
from media.store import attach_images, store_image


class ReferencePhotoData(TypedDict):
    imageKey: str
    url: str
    author: str
    licence: str
    sourcePage: str


def get_reference_photos() -> dict[str, list[ReferencePhotoData]]:
    """Return every reference photo in its JSON shape, grouped by scientific name."""
    rows = ReferencePhoto.objects.values_list(
        "scientific_name", "image_id", "author", "licence", "source_page"
    )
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
    stored_image = store_image(image, owner=None)
    attach_images(StoredImage.objects.filter(key=stored_image.key), Audience.MEMBERS)
    return stored_image
