"""Assembles the JSON shape of a plant from the section renderers."""

from collections.abc import Iterable
from typing import Any

from catalog.loader import Catalog
from catalog.rendering.context import RenderContext, capitalize_first_letter
from catalog.rendering.instructions import render_dosage, render_preparation
from catalog.rendering.safety import (
    compute_safety_version,
    render_contraindications,
    render_exposure_advice,
    render_interaction_detail,
    render_safety,
)
from catalog.rendering.uses import cite_use, list_offered_conditions, render_use_detail, render_uses
from catalog.schema import UNVERIFIED, Contraindication, Monograph, SimilarSpecies, Statement
from core.languages import Language


def render_plant(catalog: Catalog, monograph: Monograph, language: Language) -> dict[str, Any]:
    """Return a `Plant` without `referencePhotos` and `isIdentifiable`."""
    context = RenderContext(catalog, monograph, language)
    # Sections are rendered in reading order, which numbers the sources in that order.
    return {
        **render_plant_link(monograph, language),
        "rank": monograph.rank,
        "family": monograph.family,
        "synonyms": list(monograph.synonyms),
        "localNames": {tag: list(names) for tag, names in monograph.local_names.items()},
        "unverifiedNames": _list_unverified_names(monograph),
        "summary": context.translate_text(monograph.summary),
        "features": context.translate_text(monograph.features),
        "similarSpecies": [
            render_similar_species(context, species) for species in monograph.similar_species
        ],
        "species": [
            render_plant_link(species, language) for species in catalog.list_species(monograph)
        ],
        "safety": render_safety(context),
        "contraindications": render_contraindications(context),
        "interactions": [
            render_interaction_detail(context, item) for item in monograph.interactions
        ],
        "exposureAdvice": render_exposure_advice(context),
        "uses": render_uses(context),
        "useDetails": [render_use_detail(context, use) for use in monograph.uses],
        "preparation": render_preparation(context),
        "dosage": render_dosage(context),
        "conditionIds": list_offered_conditions(catalog, monograph),
        "sectionSourceNumbers": _cite_sections(context),
        "sources": context.bibliography.list_sources(),
        "safetyVersion": compute_safety_version(monograph),
        "reviewStatus": monograph.review.status,
    }


def render_plant_link(monograph: Monograph, language: Language) -> dict[str, Any]:
    return {
        "plantId": monograph.plant_id,
        "scientificName": monograph.scientific_name,
        "commonName": capitalize_first_letter(monograph.get_common_name(language)),
        "toxicity": monograph.toxicity,
    }


def render_similar_species(context: RenderContext, species: SimilarSpecies) -> dict[str, Any]:
    difference = context.translate_text(species.difference)
    if monograph := context.catalog.find_monograph(species.scientific_name):
        return {**render_plant_link(monograph, context.language), "difference": difference}
    return {
        "plantId": None,
        "scientificName": species.scientific_name,
        "commonName": None,
        "toxicity": None,
        "difference": difference,
    }


def _list_unverified_names(monograph: Monograph) -> list[str]:
    """Return the names that no source confirms in any language."""
    entries = [entry for names in monograph.local_names.values() for entry in names.items()]
    verified_names = {name for name, source_id in entries if source_id != UNVERIFIED}
    return list(dict.fromkeys(name for name, _ in entries if name not in verified_names))


def _cite_sections(context: RenderContext) -> dict[str, list[int]]:
    def cite_statements(statements: Iterable[Statement | Contraindication]) -> list[int]:
        return context.cite_sources(key for statement in statements for key in statement.sources)

    monograph = context.monograph
    assessments = [monograph.safety_assessment] if monograph.safety_assessment else []
    return {
        "safety": cite_statements(
            [
                *assessments,
                *monograph.hazards,
                *monograph.contraindications,
                *monograph.interactions,
            ]
        ),
        "uses": sorted({number for use in monograph.uses for number in cite_use(context, use)}),
        "preparation": cite_statements(monograph.preparations),
        "dosage": cite_statements(monograph.doses),
    }
