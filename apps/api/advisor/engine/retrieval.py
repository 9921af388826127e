"""Selects the catalog facts that answer a question."""

from collections.abc import Collection, Iterable
from typing import get_args

from catalog.loader import Catalog
from catalog.schema import (
    Contraindication,
    Dose,
    Evidence,
    Interaction,
    Monograph,
    Preparation,
    Use,
)

MAX_REMEDY_COUNT = 3
EVIDENCE_ORDER: tuple[Evidence, ...] = get_args(Evidence)

DRUG_CLASSES_BY_DISEASE = {
    "malaria": "antimalarials",
    "hiv": "antiretrovirals",
    "tuberculosis": "tuberculosis_medicines",
    "cancer": "cancer_medicines",
    "diabetes": "antidiabetics",
    "hypertension": "antihypertensives",
    "epilepsy": "antiepileptics",
    "high_cholesterol": "statins",
    "heart_complaints": "cardiac_glycosides",
}
CONTRAINDICATION_TOPICS_BY_DISEASE = {
    "asthma": "asthma",
    "cancer": "hormone_sensitive_cancer",
    "diabetes": "diabetes",
    "epilepsy": "seizure_history",
    "heart_complaints": "heart_disease",
    "hypertension": "hypertension",
    "infertility": "trying_to_conceive",
    "jaundice": "liver_disease",
    "kidney_complaints": "kidney_disease",
    "peptic_ulcer": "peptic_ulcer",
}
# An interaction with one of these classes can concern any medicine.
GENERAL_DRUG_CLASSES = frozenset({"oral_medicines", "liver_metabolised_medicines"})


def list_drug_classes(diseases: Iterable[str]) -> list[str]:
    return [DRUG_CLASSES_BY_DISEASE[key] for key in diseases if key in DRUG_CLASSES_BY_DISEASE]


def list_contraindication_topics(diseases: Iterable[str]) -> list[str]:
    topics = CONTRAINDICATION_TOPICS_BY_DISEASE
    return [topics[key] for key in diseases if key in topics]


def find_uses(plant: Monograph, conditions: Collection[str]) -> list[Use]:
    return sort_uses(use for use in plant.uses if not set(use.conditions).isdisjoint(conditions))


def sort_uses(uses: Iterable[Use]) -> list[Use]:
    return sorted(uses, key=lambda use: EVIDENCE_ORDER.index(use.evidence))


def find_contraindications(plant: Monograph, topics: Collection[str]) -> list[Contraindication]:
    return [item for item in plant.contraindications if item.topic in topics]


def find_interactions(plant: Monograph, drug_classes: Collection[str]) -> list[Interaction]:
    return [item for item in plant.interactions if item.drug_class in drug_classes]


def has_adverse_interaction(plant: Monograph, drug_classes: Collection[str]) -> bool:
    return any(item.effect != "no_effect_found" for item in find_interactions(plant, drug_classes))


def find_remedies(
    catalog: Catalog,
    complaints: Collection[str],
    diseases: Collection[str],
    drug_classes: Collection[str],
    rejected_plants: Collection[Monograph] = (),
) -> list[tuple[Monograph, Use]]:
    """Return the best-supported plants that suit the user's stated diseases and medicines."""
    avoided_classes = [*drug_classes, *list_drug_classes(diseases)]
    avoided_topics = list_contraindication_topics(diseases)
    remedies = [
        (plant, uses[0])
        for plant in catalog.monographs.values()
        if plant.toxicity != "poisonous"
        and plant.rank == "species"
        and plant not in rejected_plants
        and (uses := [use for use in find_uses(plant, complaints) if _suits_self_care(plant, use)])
        and not has_adverse_interaction(plant, avoided_classes)
        and not find_contraindications(plant, avoided_topics)
    ]
    remedies.sort(key=lambda remedy: _rank_remedy(remedy[0], remedy[1], complaints))
    return remedies[:MAX_REMEDY_COUNT]


def _suits_self_care(plant: Monograph, use: Use) -> bool:
    """A monograph gives no method or dose where the plant's hazards make self-care unwise."""
    instructions: list[Preparation | Dose] = [*plant.preparations, *plant.doses]
    return any(set(item.conditions) & set(use.conditions) for item in instructions) or any(
        dose.part in use.parts and dose.route == "internal" for dose in plant.doses
    )


def _rank_remedy(plant: Monograph, use: Use, complaints: Collection[str]) -> tuple[int, ...]:
    """Best evidence first. Then plants with a method and a dose, and the fewest hazards."""
    return (
        EVIDENCE_ORDER.index(use.evidence),
        not any(key in complaints for item in plant.preparations for key in item.conditions),
        not any(key in complaints for item in plant.doses for key in item.conditions),
        -sum(key in complaints for key in use.conditions),
        plant.toxicity != "low_risk",
        len(plant.hazards),
    )
