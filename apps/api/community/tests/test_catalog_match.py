import pytest

from catalog.loader import get_catalog
from community.catalog_match import find_entry_monograph, list_local_names
from core.text import normalize_text


@pytest.mark.parametrize(
    ("plant_name", "expected_name"),
    [
        (" ricinus  COMMUNIS L.", "Ricinus communis"),
        ("Thevetia peruviana", "Cascabela thevetia"),
        ("Datura innoxia", "Datura"),
        ("Mwarobaini", "Azadirachta indica"),
        ("Seeds of the castor plant (Ricinus communis)", "Ricinus communis"),
        ("Neem (mwarobaini)", "Azadirachta indica"),
        ("Aloe vera with Datura stramonium", "Datura stramonium"),
        ("Moringa oleifera + castor", "Ricinus communis"),
        ("Graines de ricin", "Ricinus communis"),
        ("Oleander leaves", "Nerium oleander"),
        ("oleanders", "Nerium oleander"),
        ("Ricinus leaves", "Ricinus communis"),
        ("Thevetia", "Cascabela thevetia"),
    ],
)
def test_plant_name_matches_the_catalog(plant_name, expected_name):
    assert find_entry_monograph(plant_name).scientific_name == expected_name


def test_every_accepted_name_matches_its_own_taxon():
    for monograph in get_catalog().monographs.values():
        assert find_entry_monograph(monograph.scientific_name).plant_id == monograph.plant_id


def test_local_name_is_poisonous_exactly_when_a_poisonous_taxon_has_it():
    monographs = get_catalog().monographs.values()
    names = {name for monograph in monographs for name in list_local_names(monograph)}
    poisonous_names = {
        normalize_text(name)
        for monograph in monographs
        for name in list_local_names(monograph)
        if monograph.toxicity == "poisonous"
    }

    for name in sorted(names):
        match = find_entry_monograph(name)
        is_poisonous = match is not None and match.toxicity == "poisonous"
        assert is_poisonous == (normalize_text(name) in poisonous_names), name


@pytest.mark.parametrize("plant_name", ["Planta ignota", "False neem", "Citrullus lanatus"])
def test_unknown_plant_name_matches_nothing(plant_name):
    assert find_entry_monograph(plant_name) is None


@pytest.mark.parametrize("plant_name", ["African ginger", "margose"])
def test_name_of_unrelated_plants_matches_nothing(plant_name):
    assert find_entry_monograph(plant_name) is None
