from dataclasses import replace

import pytest

from catalog.loader import get_catalog
from catalog.rendering import Bibliography, RenderContext, render_plant
from catalog.rendering.safety import render_interaction
from catalog.schema import Monograph
from catalog.tests.factories import (
    create_contraindication,
    create_document,
    create_dose,
    create_interaction,
    create_poisonous_document,
    create_statement,
    create_text,
    create_use,
)


def render_document(document, language="en"):
    return render_plant(get_catalog(), Monograph(**document), language)


def render_fields(**fields):
    return render_document(create_document(**fields))


@pytest.mark.parametrize(
    ("section", "expected_text"),
    [
        ("safety", "Safety not documented"),
        ("safety", "**Pregnancy, breastfeeding, children:** not documented"),
        ("safety", "interactions are not documented"),
        ("uses", "not documented"),
        ("preparation", "no method of preparation"),
        ("dosage", "No reliable dose is known"),
    ],
)
def test_missing_data_is_stated(section, expected_text):
    assert expected_text in render_fields()[section]


def test_documented_topic_is_not_listed_as_missing():
    plant = render_fields(contraindications=[create_contraindication(topic="pregnancy")])
    assert "**Breastfeeding, children:** not documented" in plant["safety"]


def test_dose_names_its_part_route_and_source():
    dosage = render_fields(doses=[create_dose(content="2 g")])["dosage"]
    assert dosage.startswith("- **Leaf, by mouth:** 2 g (en) [1]\n")


def test_contraindication_states_the_age_and_note():
    item = create_contraindication(topic="children", under_age_years=12, note=create_text("Oil"))
    plant = render_fields(contraindications=[item])
    assert plant["contraindications"] == ["Children under 12: do not use. Oil (en) [1]"]


def test_prohibitions_precede_cautions():
    items = [create_contraindication(topic="asthma", level="caution"), create_contraindication()]
    assert render_fields(contraindications=items)["contraindications"][0].startswith("Pregnancy")


def test_safety_names_the_drug_classes_that_interact():
    interactions = [
        create_interaction(drug_class="statins"),
        create_interaction(drug_class="antibiotics", effect="no_effect_found"),
    ]
    safety = render_fields(interactions=interactions)["safety"]
    assert "may interact with cholesterol medicines." in safety


def test_use_for_a_serious_condition_carries_the_need_for_treatment():
    plant = render_fields(uses=[create_use(conditions=["malaria"])])
    assert "needs testing and treatment" in plant["useDetails"][0]["treatmentNotice"]
    assert "needs testing and treatment" in plant["uses"]


def test_use_for_fever_advises_a_malaria_test():
    assert "can be malaria" in render_fields(uses=[create_use(conditions=["fever"])])["uses"]


def test_condition_notice_cites_its_own_source():
    plant = render_fields(uses=[create_use(conditions=["diarrhoea"])])
    assert plant["uses"].endswith("Drink oral rehydration solution (ORS).** [2]")
    assert plant["useDetails"][0]["sourceNumbers"] == [1, 2]
    assert plant["sources"][1]["shortName"] == "UNESCO, after WHO and UNICEF"


def test_only_self_care_conditions_are_offered():
    plant = render_fields(uses=[create_use(conditions=["cough", "tuberculosis"])])
    assert plant["conditionIds"] == ["cough"]


def test_uses_of_a_poisonous_plant_are_marked_as_records():
    assert "not advice" in render_document(create_poisonous_document(uses=[create_use()]))["uses"]


def test_exposure_advice_cites_a_poison_centre():
    plant = render_document(create_poisonous_document())
    assert "Do not make the person vomit" in plant["exposureAdvice"]
    assert "New Zealand Poisons Centre" in [source["shortName"] for source in plant["sources"]]


def test_sources_are_numbered_once_in_reading_order():
    plant = render_fields(
        toxicity="caution",
        hazards=[create_statement(source_id="duke")],
        uses=[create_use(source_id="pfaf"), create_use(source_id="duke")],
    )
    assert [source["shortName"] for source in plant["sources"]] == ["Duke", "PFAF"]
    assert [use["sourceNumbers"] for use in plant["useDetails"]] == [[2], [1]]


def test_plants_that_share_a_bibliography_continue_its_numbers():
    bibliography = Bibliography()
    lines = []
    for source_id in ("duke", "pfaf"):
        document = create_document(interactions=[create_interaction(source_id=source_id)])
        context = RenderContext(get_catalog(), Monograph(**document), "en", bibliography)
        lines.append(render_interaction(context, context.monograph.interactions[0]))
    assert [line[-3:] for line in lines] == ["[1]", "[2]"]


def test_common_name_falls_back_to_the_scientific_name():
    assert render_document(create_document(), "sw")["commonName"] == "Planta prima"


def test_name_is_unverified_only_when_no_language_has_a_source_for_it():
    names = {"en": {"alpha": "pfaf"}, "fr": {"alpha": "unverified", "beta": "unverified"}}
    assert render_fields(local_names=names)["unverifiedNames"] == ["beta"]


def test_genus_links_to_its_species_only():
    genus = Monograph(**create_document(scientific_name="Planta", rank="genus"))
    names = ("Planta prima", "Plantago major")
    species = [Monograph(**create_document(scientific_name=name)) for name in names]
    catalog = replace(get_catalog(), monographs={item.plant_id: item for item in (genus, *species)})
    links = render_plant(catalog, genus, "en")["species"]
    assert [link["plantId"] for link in links] == ["planta-prima"]


@pytest.mark.parametrize(
    ("name", "expected_toxicity"), [("Melia azedarach", "poisonous"), ("Herba ignota", None)]
)
def test_similar_species_has_the_toxicity_of_its_monograph(name, expected_toxicity):
    plant = render_fields(similar_species=[{"scientific_name": name, "difference": create_text()}])
    assert plant["similarSpecies"][0]["toxicity"] == expected_toxicity


def test_safety_version_changes_with_a_contraindication():
    changed_plant = render_fields(contraindications=[create_contraindication()])
    assert changed_plant["safetyVersion"] != render_fields()["safetyVersion"]


def test_safety_version_ignores_language_and_description():
    changed_plant = render_document(create_document(summary=create_text("other")), "fr")
    assert changed_plant["safetyVersion"] == render_fields()["safetyVersion"]
