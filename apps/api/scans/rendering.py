"""Turns an identification into the text that a scan keeps."""

from dataclasses import dataclass
from typing import Any

from catalog.loader import get_catalog
from catalog.services import get_plants
from core.languages import Language
from scans.identification.types import Candidate, Identification

JsonObject = dict[str, Any]

CANDIDATE_PLANT_FIELDS = ("plantId", "commonName", "toxicity", "features", "referencePhotos")


@dataclass(frozen=True)
class RenderedIdentification:
    candidates: list[JsonObject]
    poison_warnings: list[JsonObject]
    # Uses, preparation and dose exist only here, and only for the status `identified`.
    plant: JsonObject | None


def render_identification(
    identification: Identification, language: Language
) -> RenderedIdentification:
    names = {
        candidate.name
        for candidate in identification.candidates + identification.poisonous_candidates
    }
    plants = find_plants(names, language)

    def render_candidates(candidates: list[Candidate]) -> list[JsonObject]:
        return [render_candidate(candidate, plants.get(candidate.name)) for candidate in candidates]

    status = identification.status
    return RenderedIdentification(
        candidates=[] if status == "no_plant" else render_candidates(identification.candidates),
        poison_warnings=render_candidates(identification.poisonous_candidates),
        plant=plants.get(identification.candidates[0].name) if status == "identified" else None,
    )


def find_plants(scientific_names: set[str], language: Language) -> dict[str, JsonObject]:
    """Return the page of each of `scientific_names` that the catalog has."""
    monographs = {
        name: monograph
        for name in scientific_names
        if (monograph := get_catalog().find_monograph(name))
    }
    return dict(zip(monographs, get_plants(list(monographs.values()), language), strict=True))


def render_candidate(candidate: Candidate, plant: JsonObject | None) -> JsonObject:
    # The classifier names a species outside the catalog only to warn that it is poisonous.
    plant = plant or {
        "plantId": None,
        "commonName": candidate.name,
        "toxicity": "poisonous",
        "features": "",
        "referencePhotos": [],
    }
    return {
        "name": candidate.name,
        "confidence": candidate.confidence,
        **{field: plant[field] for field in CANDIDATE_PLANT_FIELDS},
    }
