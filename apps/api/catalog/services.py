"""Joins the rendered catalog with the reference photos and the classifier's taxa."""

import gzip
import hashlib
import json
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache, lru_cache
from pathlib import Path
from typing import Any

from django.conf import settings

from catalog.loader import Catalog, get_catalog
from catalog.rendering import render_plant
from catalog.rendering.terms import render_conditions, render_drug_classes
from catalog.schema import Monograph
from core.languages import LANGUAGES, Language
from media.reference_photos import ReferencePhotoData, get_reference_photos

PhotosByName = dict[str, list[ReferencePhotoData]]

GENUS_PHOTO_COUNT = 3


@dataclass(frozen=True)
class EncodedCatalog:
    content: bytes
    gzip_content: bytes
    etag: str


def get_plant(plant_id: str, language: Language) -> dict[str, Any]:
    """Return a `Plant`. Raises `KeyError` for an unknown `plant_id`."""
    return get_plants([get_catalog().monographs[plant_id]], language)[0]


def get_plants(monographs: list[Monograph], language: Language) -> list[dict[str, Any]]:
    """Return a `Plant` for each of `monographs`, with one query for all their photos."""
    catalog, photos_by_name = get_catalog(), fetch_reference_photos(monographs)
    return [_build_plant(catalog, monograph, language, photos_by_name) for monograph in monographs]


def fetch_reference_photos(monographs: Iterable[Monograph]) -> PhotosByName:
    """Return the photos that `select_reference_photos` needs for `monographs`."""
    names = {
        taxon.scientific_name
        for monograph in monographs
        for taxon in (monograph, *get_catalog().list_species(monograph))
    }
    return get_reference_photos(names)


def get_encoded_catalog(language: Language) -> EncodedCatalog:
    """Return the cached body. It is encoded again when an operator changes a reference photo."""
    return _encode_catalog(language, json.dumps(get_reference_photos()))


def select_reference_photos(
    catalog: Catalog, monograph: Monograph, photos_by_name: PhotosByName
) -> list[ReferencePhotoData]:
    """Return the taxon's photos. A genus without any takes the first photo of each species."""
    species_photos = [
        photo
        for species in catalog.list_species(monograph)
        for photo in photos_by_name.get(species.scientific_name, [])[:1]
    ]
    return photos_by_name.get(monograph.scientific_name) or species_photos[:GENUS_PHOTO_COUNT]


@lru_cache(maxsize=len(LANGUAGES))
def _encode_catalog(language: Language, photos_json: str) -> EncodedCatalog:
    body = _build_body(language, json.loads(photos_json))
    content = json.dumps(body, ensure_ascii=False, separators=(",", ":")).encode()
    # Weak, because the plain and gzip representations share it.
    etag = f'W/"{hashlib.sha256(content).hexdigest()}"'
    return EncodedCatalog(content, gzip.compress(content), etag)


def _build_body(language: Language, photos_by_name: PhotosByName) -> dict[str, Any]:
    catalog = get_catalog()
    return {
        "version": catalog.version,
        "language": language,
        "plants": [
            _build_plant(catalog, monograph, language, photos_by_name)
            for monograph in catalog.monographs.values()
        ],
        "conditions": render_conditions(catalog, language),
        "drugClasses": render_drug_classes(catalog, language),
    }


def _build_plant(
    catalog: Catalog, monograph: Monograph, language: Language, photos_by_name: PhotosByName
) -> dict[str, Any]:
    identifiable_names = _load_identifiable_names(settings.CLASSIFIER_TAXA_PATH)
    return {
        **render_plant(catalog, monograph, language),
        "referencePhotos": select_reference_photos(catalog, monograph, photos_by_name),
        "isIdentifiable": monograph.scientific_name in identifiable_names,
    }


@cache
def _load_identifiable_names(taxa_path: Path) -> frozenset[str]:
    taxa = json.loads(taxa_path.read_bytes())["taxa"]
    return frozenset(taxon["scientificName"] for taxon in taxa if taxon["canBeIdentified"])
