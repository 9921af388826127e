"""Finds the catalog taxon that an entry's free-text plant name refers to."""

import re
from collections import defaultdict
from collections.abc import Container
from functools import cache, lru_cache

from catalog.loader import get_catalog
from catalog.schema import Monograph
from core.text import normalize_text

MAX_NAME_WORDS = 5
# The catalog has only a poisonous species of each. Watermelon and quinoa must not match it.
GENERA_WITH_FOOD_PLANTS = {"Chenopodium", "Citrullus"}


@lru_cache(maxsize=4096)
def find_entry_monograph(plant_name: str) -> Monograph | None:
    """Return the first poisonous taxon that `plant_name` names, or else the first taxon.

    A scientific name matches anywhere; a genus also matches its unlisted species, such as "Datura
    innoxia". A local name must stand between punctuation, because "wild ginger" is not ginger,
    unless it names a poisonous taxon. A local name that unrelated taxa share matches the poisonous
    one, or else none.
    """
    local_names, scientific_names = index_local_names(), index_scientific_names()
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
    return find_poisonous(matches) or next(iter(matches), None)


def find_names(words: list[str], known_names: Container[str]) -> list[str]:
    """Return the longest of `known_names` that starts at each of `words`."""
    matches = []
    for start in range(len(words)):
        names = (" ".join(words[start:end]) for end in range(start + MAX_NAME_WORDS, start, -1))
        matches += [name for name in names if name in known_names][:1]
    return matches


@cache
def index_local_names() -> dict[str, Monograph]:
    monographs_by_name: defaultdict[str, list[Monograph]] = defaultdict(list)
    for monograph in get_catalog().monographs.values():
        for name in map(normalize_text, list_local_names(monograph)):
            monographs_by_name[name].append(monograph)
            if monograph.toxicity == "poisonous":
                monographs_by_name[f"{name}s"].append(monograph)
    return {
        name: match
        for name, monographs in monographs_by_name.items()
        if (match := find_poisonous(monographs) or find_in_single_genus(monographs))
    }


@cache
def index_scientific_names() -> dict[str, Monograph]:
    """Index accepted names and synonyms, and the genus names of poisonous taxa."""
    monographs = get_catalog().monographs.values()
    names = [(name, item) for item in monographs for name in (item.scientific_name, *item.synonyms)]
    other_genera = {get_genus(name) for name, item in names if item.toxicity != "poisonous"}
    genera = [
        (get_genus(name), item)
        for name, item in names
        if get_genus(name) not in other_genera | GENERA_WITH_FOOD_PLANTS
    ]
    return {normalize_text(name): monograph for name, monograph in [*genera, *names]}


def find_poisonous(monographs: list[Monograph]) -> Monograph | None:
    return next((item for item in monographs if item.toxicity == "poisonous"), None)


def find_in_single_genus(monographs: list[Monograph]) -> Monograph | None:
    """Return the first of `monographs`, unless they belong to several genera."""
    genera = {get_genus(monograph.scientific_name) for monograph in monographs}
    return monographs[0] if len(genera) == 1 else None


def get_genus(scientific_name: str) -> str:
    return scientific_name.split()[0]


def list_local_names(monograph: Monograph) -> list[str]:
    return [name for names in monograph.local_names.values() for name in names]
