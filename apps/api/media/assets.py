"""Third-party files. The repository holds their manifest; `ASSET_DIRECTORY` holds the files."""

from pathlib import Path

import pooch
from django.conf import settings
from django.db import transaction
from pydantic import BaseModel

from media.images import decode_image
from media.models import ImportedAsset, ReferencePhoto
from media.reference_photos import store_reference_image

MANIFEST_PATH = Path(__file__).with_name("asset_manifest.json")


class Asset(BaseModel):
    path: str
    url: str
    sha256: str
    author: str
    licence: str


class PhotoAsset(Asset):
    scientific_name: str
    source_page: str


class Manifest(BaseModel):
    backbone: Asset
    reference_photos: list[PhotoAsset]


def load_manifest() -> Manifest:
    return Manifest.model_validate_json(MANIFEST_PATH.read_bytes())


def fetch_asset(asset: Asset) -> Path:
    """Return the verified file of `asset`, downloading it if it is missing or differs."""
    path = settings.ASSET_DIRECTORY / asset.path
    downloader = pooch.HTTPDownloader(progressbar=True, timeout=15)
    pooch.retrieve(asset.url, asset.sha256, path.name, path.parent, downloader=downloader)
    return path


def find_unimported_photos(manifest: Manifest) -> list[PhotoAsset]:
    imported_hashes = set(ImportedAsset.objects.values_list("sha256", flat=True))
    return [photo for photo in manifest.reference_photos if photo.sha256 not in imported_hashes]


def import_photo(photo: PhotoAsset) -> None:
    with fetch_asset(photo).open("rb") as file:
        image = decode_image(file)
    with transaction.atomic():
        ImportedAsset.objects.create(sha256=photo.sha256)
        ReferencePhoto.objects.create(
            image=store_reference_image(image),
            scientific_name=photo.scientific_name,
            author=photo.author,
            licence=photo.licence,
            source_page=photo.source_page,
        )
