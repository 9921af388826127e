"""Invariants of the data files that the server ships."""

import json
import re
from string import Formatter

import pytest
from django.conf import settings
from pydantic import BaseModel

from catalog.loader import get_catalog
from catalog.rendering import render_plant
from catalog.schema import Text
from core.languages import LANGUAGES

CATALOG = get_catalog()
MONOGRAPHS = list(CATALOG.monographs.values())
NEVER_OFFERED = {
    "malaria",
    "hiv",
    "tuberculosis",
    "cancer",
    "diabetes",
    "hypertension",
    "snakebite",
}


@pytest.fixture(scope="module", params=LANGUAGES)
def language(request):
    return request.param


@pytest.fixture(scope="module")
def plants(language):
    return [render_plant(CATALOG, monograph, language) for monograph in MONOGRAPHS]


def find_texts(value):
    if isinstance(value, Text):
        yield value
    elif isinstance(value, BaseModel | dict):
        yield from find_texts(list(dict(value).values()))
    elif isinstance(value, list):
        for item in value:
            yield from find_texts(item)


def collect_matches(text, find_matches):
    """Return the distinct results of `find_matches` over the translations of `text`."""
    return {frozenset(find_matches(text.get_translation(language))) for language in LANGUAGES}


def test_catalog_has_at_least_120_species():
    assert sum(monograph.rank == "species" for monograph in MONOGRAPHS) >= 120


def test_every_identifiable_taxon_has_a_monograph():
    taxa = json.loads(settings.CLASSIFIER_TAXA_PATH.read_bytes())["taxa"]
    names = {taxon["scientificName"] for taxon in taxa if taxon["canBeIdentified"]}
    assert names - {monograph.scientific_name for monograph in MONOGRAPHS} == set()


def test_genus_with_a_poisonous_species_is_poisonous():
    for genus in MONOGRAPHS:
        if any(species.toxicity == "poisonous" for species in CATALOG.list_species(genus)):
            assert genus.toxicity == "poisonous", genus.plant_id


def test_every_genus_links_to_a_species():
    for genus in MONOGRAPHS:
        assert bool(CATALOG.list_species(genus)) == (genus.rank == "genus"), genus.plant_id


def test_monograph_texts_contain_no_markup():
    texts = [text for text in find_texts(MONOGRAPHS) if re.search(r"[*_`\[\]<>#\\]", str(text))]
    assert texts == []


def test_doses_have_the_same_numbers_in_every_language():
    for text in find_texts([monograph.doses for monograph in MONOGRAPHS]):
        assert len(collect_matches(text, re.compile(r"\d+").findall)) == 1, text


def test_phrases_have_the_same_placeholders_in_every_language():
    def list_placeholders(phrase):
        return [name for _, name, _, _ in Formatter().parse(phrase) if name]

    for text in find_texts(CATALOG.phrases):
        assert len(collect_matches(text, list_placeholders)) == 1, text


def test_poisonous_plants_have_first_aid_and_no_instructions(plants):
    for plant in plants:
        is_poisonous = plant["toxicity"] == "poisonous"
        assert bool(plant["exposureAdvice"]) == is_poisonous, plant["plantId"]
        if is_poisonous:
            assert (plant["preparation"], plant["dosage"], plant["conditionIds"]) == ("", "", [])


def test_every_dosage_section_is_for_adults_only(plants, language):
    for plant in plants:
        if plant["toxicity"] != "poisonous":
            assert CATALOG.phrases.adults_only.get_translation(language) in plant["dosage"]


def test_every_plant_addresses_pregnancy(plants, language):
    label = CATALOG.vocabulary.contraindication_topics["pregnancy"].label.get_translation(language)
    for plant in plants:
        warnings = " ".join([plant["safety"], *plant["contraindications"]])
        assert label in warnings.lower(), plant["plantId"]


def test_no_plant_is_offered_for_a_serious_disease(plants):
    assert {key for plant in plants for key in plant["conditionIds"]} & NEVER_OFFERED == set()


def test_every_source_number_resolves_and_every_source_is_cited(plants):
    for plant in plants:
        sections = [plant[key] for key in ("safety", "uses", "preparation", "dosage")]
        text = " ".join([*sections, plant["exposureAdvice"], *plant["contraindications"]])
        cited_numbers = {int(number) for number in re.findall(r"\[(\d+)\]", text)}
        cited_numbers.update(*(item["sourceNumbers"] for item in plant["interactions"]))
        assert cited_numbers == {source["number"] for source in plant["sources"]}, plant["plantId"]


def test_uses_section_lists_every_source_that_it_cites(plants):
    for plant in plants:
        cited_numbers = {number for use in plant["useDetails"] for number in use["sourceNumbers"]}
        assert cited_numbers == set(plant["sectionSourceNumbers"]["uses"]), plant["plantId"]


def test_mwarobaini_is_neem_with_its_warning_for_children():
    plant = render_plant(CATALOG, CATALOG.monographs["azadirachta-indica"], "sw")
    assert plant["commonName"] == "Mwarobaini"
    assert plant["contraindications"][0].startswith("Watoto chini ya miaka 12: usitumie.")
