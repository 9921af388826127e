"""Lists the labelled photos of a manifest or a directory."""

import csv
from dataclasses import dataclass
from pathlib import Path

from catalog.loader import Catalog
from scans.identification.taxa import NOT_PLANT, REJECTION_CLASSES
from scans.training.labels import find_class_name, is_poisonous_plant

# The collection of photos that share no photographer, specimen or background with each other.
INDEPENDENT = "independent"
UNKNOWN_LICENCE = "unknown"
MANIFEST_COLUMNS = ("path", "scientific_name", "category", "source_group", "licence")
PHOTO_SUFFIXES = {".jpg", ".jpeg", ".png", ".webp"}


class TrainingInputError(Exception):
    """The photos or their labels cannot be used for training."""


@dataclass(frozen=True)
class Photo:
    path: Path
    # The species as labelled, which can be narrower than `class_name`.
    scientific_name: str
    # A taxon of the catalog or a rejection class.
    class_name: str
    is_poisonous: bool
    collection: str
    licence: str


def list_photos(source_path: Path, catalog: Catalog, directory_licence: str) -> list[Photo]:
    """List the photos of a manifest CSV, or of a directory with a subdirectory for each class."""
    if source_path.is_dir():
        photos = _list_directory(source_path, catalog, directory_licence)
    elif source_path.is_file():
        photos = _read_manifest(source_path, catalog)
    else:
        raise TrainingInputError(f"{source_path} does not exist.")
    if not photos:
        raise TrainingInputError(f"{source_path} lists no photo.")
    return photos


def _read_manifest(manifest_path: Path, catalog: Catalog) -> list[Photo]:
    with manifest_path.open(newline="", encoding="utf-8-sig", errors="replace") as file:
        reader = csv.DictReader(file)
        if missing := [name for name in MANIFEST_COLUMNS if name not in (reader.fieldnames or [])]:
            raise TrainingInputError(f"{manifest_path} lacks the columns {', '.join(missing)}.")
        return [_parse_row(row, manifest_path, reader.line_num, catalog) for row in reader]


def _parse_row(
    row: dict[str, str], manifest_path: Path, line_number: int, catalog: Catalog
) -> Photo:
    values = {name: (row[name] or "").strip() for name in MANIFEST_COLUMNS}
    if empty := [name for name, value in values.items() if not value]:
        raise TrainingInputError(f"{manifest_path}:{line_number} has no {', '.join(empty)}.")
    path = manifest_path.parent / values["path"]
    if not path.is_file():
        raise TrainingInputError(f"{manifest_path}:{line_number} names the missing file {path}.")
    name = values["scientific_name"]
    return Photo(
        path=path,
        scientific_name=name,
        class_name=NOT_PLANT if values["category"] == NOT_PLANT else find_class_name(name, catalog),
        is_poisonous=is_poisonous_plant(name, catalog),
        collection=values["source_group"],
        licence=values["licence"],
    )


def _list_directory(directory: Path, catalog: Catalog, licence: str) -> list[Photo]:
    photos = []
    for subdirectory in sorted(directory.glob("[!.]*/")):
        name = _get_directory_label(subdirectory, catalog)
        class_name = name if name in REJECTION_CLASSES else find_class_name(name, catalog)
        photos += [
            Photo(path, name, class_name, is_poisonous_plant(name, catalog), INDEPENDENT, licence)
            for path in sorted(subdirectory.rglob("[!.]*"))
            if path.suffix.lower() in PHOTO_SUFFIXES
        ]
    return photos


def _get_directory_label(subdirectory: Path, catalog: Catalog) -> str:
    if subdirectory.name in REJECTION_CLASSES:
        return subdirectory.name
    # A misspelt name must not silently teach the head that the species is unknown.
    monograph = catalog.find_monograph(subdirectory.name.replace("_", " "))
    if monograph is None:
        raise TrainingInputError(
            f"{subdirectory} is not named after a monograph or {' or '.join(REJECTION_CLASSES)}."
        )
    return monograph.scientific_name
