"""Finds the catalog taxon that an entry's free-text plant name refers to."""

import re
from collections.abc import Container
from functools import cache, lru_cache

from catalog.loader import get_catalog
from catalog.schema import Monograph
from core.text import normalize_text

MAX_NAME_WORDS = 5


@lru_cache(maxsize=4096)
def find_entry_monograph(plant_name: str) -> Monograph | None:
    """Return the first poisonous taxon that `plant_name` names, or else the first taxon.

    A scientific name matches anywhere; a genus also matches its unlisted species, such as "Datura
    innoxia". A local name must stand between punctuation, because "wild ginger" is not ginger,
    unless it names a poisonous taxon.
    """
    local_names, scientific_names = build_name_indexes()
    words = normalize_text(plant_name).split()
    segments = {normalize_text(text) for text in (plant_name, *re.split(r"[(),;/+&]", plant_name))}
    matches = [scientific_names[name] for name in find_names(words, scientific_names)]
    # A scientific name settles which taxon is meant by a local name that several share.
    resolved_names = {normalize_text(name) for match in matches for name in list_local_names(match)}
    matches += [
        local_names[name]
        for name in find_names(words, local_names)
        if name not in resolved_names
        and (name in segments or local_names[name].toxicity == "poisonous")
    ]
    return min(matches, key=lambda monograph: monograph.toxicity != "poisonous", default=None)


def find_names(words: list[str], known_names: Container[str]) -> list[str]:
    """Return the longest of `known_names` that starts at each of `words`."""
    matches = []
    for start in range(len(words)):
        names = (" ".join(words[start:end]) for end in range(start + MAX_NAME_WORDS, start, -1))
        matches += [name for name in names if name in known_names][:1]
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
