"""Finds the catalog taxon that an entry's free-text plant name refers to."""

from functools import cache

from catalog.loader import get_catalog
from catalog.schema import Monograph
from core.text import normalize_text


def find_entry_monograph(plant_name: str) -> Monograph | None:
    """Match the whole of `plant_name`, else its longest leading words that name a taxon.

    Leading words cover a botanical author ("Ricinus communis L.") and an unlisted species of a
    listed genus ("Datura innoxia").
    """
    normalized_name = normalize_text(plant_name)
    local_names, scientific_names = build_name_indexes()
    words = normalized_name.split()
    leading_names = (" ".join(words[:word_count]) for word_count in range(len(words), 0, -1))
    scientific_matches = (scientific_names.get(name) for name in leading_names)
    return next(filter(None, scientific_matches), None) or local_names.get(normalized_name)


@cache
def build_name_indexes() -> tuple[dict[str, Monograph], dict[str, Monograph]]:
    """Return the monographs by normalized local name and by normalized scientific name."""
    # Poisonous taxa come last, so that a name which several taxa share selects a poisonous one.
    monographs = sorted(
        get_catalog().monographs.values(), key=lambda monograph: monograph.toxicity == "poisonous"
    )
    local_names = {
        normalize_text(name): monograph
        for monograph in monographs
        for name in list_local_names(monograph)
    }
    scientific_names = {
        normalize_text(name): monograph
        for monograph in monographs
        for name in (monograph.scientific_name, *monograph.synonyms)
    }
    return local_names, scientific_names


def list_local_names(monograph: Monograph) -> list[str]:
    return [name for names in monograph.local_names.values() for name in names]
