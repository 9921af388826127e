"""Lists the labelled photos of a manifest or a directory."""

import csv
from dataclasses import dataclass
from pathlib import Path

from catalog.loader import Catalog
from scans.identification.taxa import NOT_PLANT, REJECTION_CLASSES
from scans.training.labels import find_class_name, is_poisonous_plant

# The collection of photos that share no photographer, specimen or background with each other.
INDEPENDENT_COLLECTION = "independent"
UNKNOWN_LICENCE = "unknown"
MANIFEST_COLUMNS = ("path", "scientific_name", "category", "source_group", "licence")
PHOTO_SUFFIXES = (".jpg", ".jpeg", ".png", ".webp")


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

    @property
    def is_independent(self) -> bool:
        return self.collection == INDEPENDENT_COLLECTION

    @property
    def is_catalog_taxon(self) -> bool:
        return self.class_name not in REJECTION_CLASSES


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
        column_names = reader.fieldnames or []
        if missing_columns := ", ".join(
            name for name in MANIFEST_COLUMNS if name not in column_names
        ):
            raise TrainingInputError(f"{manifest_path} lacks the columns {missing_columns}.")
        return [_parse_row(row, manifest_path, reader.line_num, catalog) for row in reader]


def _parse_row(
    row: dict[str, str], manifest_path: Path, line_number: int, catalog: Catalog
) -> Photo:
    values = {name: (row[name] or "").strip() for name in MANIFEST_COLUMNS}
    if empty_columns := ", ".join(name for name, value in values.items() if not value):
        raise TrainingInputError(f"{manifest_path}:{line_number} has no {empty_columns}.")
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
        is_poisonous = is_poisonous_plant(name, catalog)
        photos += [
            Photo(path, name, class_name, is_poisonous, INDEPENDENT_COLLECTION, licence)
            for path in _list_photo_paths(subdirectory)
        ]
    return photos


def _list_photo_paths(subdirectory: Path) -> list[Path]:
    paths = [path for path in subdirectory.rglob("[!.]*") if path.suffix.lower() in PHOTO_SUFFIXES]
    # Otherwise a species whose photos are all in another format, such as HEIC, would be omitted.
    if not paths:
        raise TrainingInputError(f"{subdirectory} has no {', '.join(PHOTO_SUFFIXES)} file.")
    return sorted(paths)


def _get_directory_label(subdirectory: Path, catalog: Catalog) -> str:
    if subdirectory.name in REJECTION_CLASSES:
        return subdirectory.name
    # A misspelt name would otherwise label the photos `other_plant`.
    monograph = catalog.find_monograph(subdirectory.name.replace("_", " "))
    if monograph is None:
        raise TrainingInputError(
            f"{subdirectory} is not named after a monograph or {' or '.join(REJECTION_CLASSES)}."
        )
    return monograph.scientific_name
