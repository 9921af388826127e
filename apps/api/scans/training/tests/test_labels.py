import pytest

from catalog.loader import get_catalog
from scans.training.labels import build_taxonomy, find_class_name, is_poisonous_plant

LABELS = ["Ricinus communis", "Senna roemeriana", "Conium maculatum", "Bellis perennis", "None"]


def build_from_counts(photo_counts):
    class_names = [name for name, count in photo_counts.items() for _ in range(count)]
    return build_taxonomy(class_names, LABELS, "0", get_catalog())


@pytest.mark.parametrize(
    ("scientific_name", "expected_class_name"),
    [
        ("Moringa oleifera", "Moringa oleifera"),
        ("Rosmarinus officinalis", "Salvia rosmarinus"),
        ("Datura metel", "Datura"),
        ("Mentha sp.", "Mentha"),
        ("Calotropis gigantea", "Calotropis"),
        ("Senna siamea", "other_plant"),
    ],
)
def test_name_maps_to_its_class(scientific_name, expected_class_name):
    assert find_class_name(scientific_name, get_catalog()) == expected_class_name


@pytest.mark.parametrize(
    ("scientific_name", "expected"),
    [
        ("Ricinus communis", True),
        ("Conium maculatum", True),
        ("Solanum dulcamara", True),
        ("Solanum lycopersicum", False),
        ("Moringa oleifera", False),
    ],
)
def test_toxicity_comes_from_the_catalog_or_the_list(scientific_name, expected):
    assert is_poisonous_plant(scientific_name, get_catalog()) is expected


@pytest.mark.parametrize(
    ("name", "photo_count", "expected"),
    [("Senna alata", 19, False), ("Senna alata", 20, True), ("Ricinus communis", 1, True)],
)
def test_identifiable_taxon_has_enough_photos_or_a_backbone_label(name, photo_count, expected):
    assert build_from_counts({name: photo_count}).taxa[0].can_be_identified is expected


def test_rejection_classes_are_not_taxa():
    taxonomy = build_from_counts({"not_plant": 1, "other_plant": 1, "Senna alata": 1})

    assert taxonomy.class_names == ["Senna alata", "other_plant", "not_plant"]


@pytest.mark.parametrize(
    ("name", "expected_names"),
    [
        ("Ricinus communis", ["Conium maculatum"]),
        ("Senna alata", ["Ricinus communis", "Conium maculatum"]),
    ],
)
def test_poisonous_labels_are_those_that_the_head_lacks(name, expected_names):
    labels = build_from_counts({name: 1}).poisonous_labels

    assert [label.scientific_name for label in labels] == expected_names
