"""Finds the catalog taxon that an entry's free-text plant name refers to."""

import re
from functools import cache

from catalog.loader import get_catalog
from catalog.schema import Monograph
from core.text import normalize_text

MAX_NAME_WORDS = 5


def find_entry_monograph(plant_name: str) -> Monograph | None:
    """Match a scientific name anywhere in `plant_name`, else a local name between punctuation.

    When `plant_name` names several taxa, the first poisonous one is returned, or else the first.
    """
    local_names, _ = build_name_indexes()
    segments = (normalize_text(text) for text in (plant_name, *re.split(r"[(),;/+&]", plant_name)))
    matches = find_scientific_matches(normalize_text(plant_name).split()) or [
        local_names[segment] for segment in segments if segment in local_names
    ]
    return min(matches, key=lambda monograph: monograph.toxicity != "poisonous", default=None)


def find_scientific_matches(words: list[str]) -> list[Monograph]:
    """Return the taxon of the longest scientific name that starts at each of `words`.

    A genus alone matches an unlisted species of a listed genus, such as "Datura innoxia".
    """
    _, scientific_names = build_name_indexes()
    matches = []
    for start in range(len(words)):
        names = (" ".join(words[start:end]) for end in range(start + MAX_NAME_WORDS, start, -1))
        matches += [scientific_names[name] for name in names if name in scientific_names][:1]
    return matches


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
