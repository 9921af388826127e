"""Maps scientific names, of photos and of the backbone, to the catalog."""

from collections import Counter
from collections.abc import Iterable, Sequence
from functools import cache
from pathlib import Path

from catalog.loader import Catalog
from catalog.schema import Monograph
from scans.identification.taxa import (
    OTHER_PLANT,
    REJECTION_CLASSES,
    PoisonousLabel,
    Taxon,
    Taxonomy,
)

POISONOUS_PLANTS_PATH = Path(__file__).with_name("poisonous_plants.txt")
# A taxon with fewer photos can be `identified` only when the backbone has a label for it.
MIN_IDENTIFIABLE_PHOTO_COUNT = 20


def find_class_name(scientific_name: str, catalog: Catalog) -> str:
    monograph = _find_class_monograph(scientific_name, catalog)
    return OTHER_PLANT if monograph is None else monograph.scientific_name


def is_poisonous_plant(scientific_name: str, catalog: Catalog) -> bool:
    if monograph := _find_class_monograph(scientific_name, catalog):
        return monograph.toxicity == "poisonous"
    return not _read_poisonous_names().isdisjoint({scientific_name, _get_genus(scientific_name)})


def build_taxonomy(
    class_names: Iterable[str], labels: Sequence[str], backbone_sha256: str, catalog: Catalog
) -> Taxonomy:
    """Describe the taxa among `class_names`, which has an entry for each training photo."""
    photo_counts = Counter(name for name in class_names if name not in REJECTION_CLASSES)
    label_classes = [find_class_name(label, catalog) for label in labels]
    taxa = []
    for name, photo_count in sorted(photo_counts.items()):
        label_indices = [
            index for index, class_name in enumerate(label_classes) if class_name == name
        ]
        genus_label_indices = [
            index
            for index, label in enumerate(labels)
            if index in label_indices or _get_genus(label) == _get_genus(name)
        ]
        taxon = Taxon(
            scientific_name=name,
            is_poisonous=is_poisonous_plant(name, catalog),
            can_be_identified=photo_count >= MIN_IDENTIFIABLE_PHOTO_COUNT or bool(label_indices),
            photo_count=photo_count,
            label_indices=label_indices,
            genus_label_indices=genus_label_indices,
        )
        taxa.append(taxon)
    poisonous_labels = [
        PoisonousLabel(scientific_name=label, label_index=index)
        for index, label in enumerate(labels)
        if label_classes[index] not in photo_counts and is_poisonous_plant(label, catalog)
    ]
    return Taxonomy(backbone_sha256=backbone_sha256, taxa=taxa, poisonous_labels=poisonous_labels)


def _find_class_monograph(scientific_name: str, catalog: Catalog) -> Monograph | None:
    """Prefer the genus: it has a monograph only when photos cannot separate its species."""
    species = catalog.find_monograph(scientific_name)
    accepted_name = species.scientific_name if species else scientific_name
    genus = catalog.find_monograph(_get_genus(accepted_name))
    return genus if genus and genus.rank == "genus" else species


def _get_genus(scientific_name: str) -> str:
    return scientific_name.partition(" ")[0]


@cache
def _read_poisonous_names() -> frozenset[str]:
    lines = POISONOUS_PLANTS_PATH.read_text().splitlines()
    return frozenset(line for line in lines if line and not line.startswith("#"))
