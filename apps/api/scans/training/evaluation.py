"""Measures identifications against the labels of their photos."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import pairwise
from typing import Any

from scipy.stats import binomtest

from scans.identification.taxa import NOT_PLANT, OTHER_PLANT
from scans.identification.types import Identification
from scans.training.calibration import OTHER_PLANT_RATIO
from scans.training.photos import Photo

CONFIDENCE_BIN_EDGES = (0, 0.1, 0.3, 0.45, 0.6, 0.95, 1)

JsonObject = dict[str, Any]


@dataclass(frozen=True)
class Outcome:
    photo: Photo
    identification: Identification
    is_match_poisonous: bool

    @property
    def is_identified(self) -> bool:
        return self.identification.status == "identified"

    @property
    def has_warning(self) -> bool:
        return bool(self.identification.poisonous_candidates)

    def is_in_top(self, candidate_count: int) -> bool:
        candidates = self.identification.candidates[:candidate_count]
        return any(candidate.name == self.photo.class_name for candidate in candidates)


def measure_outcomes(outcomes: Sequence[Outcome]) -> JsonObject:
    catalog_plants = [item for item in outcomes if item.photo.is_catalog_taxon]
    other_plants = [item for item in outcomes if item.photo.class_name == OTHER_PLANT]
    non_plants = [item for item in outcomes if item.photo.class_name == NOT_PLANT]
    poisonous_plants = [item for item in catalog_plants + other_plants if item.photo.is_poisonous]
    other_plant_weight = OTHER_PLANT_RATIO * len(catalog_plants) / max(len(other_plants), 1)
    weighted_outcomes = [(item, 1.0) for item in catalog_plants] + [
        (item, other_plant_weight) for item in other_plants
    ]
    return {
        "top1": measure_rate(item.is_in_top(1) for item in catalog_plants),
        "top3": measure_rate(item.is_in_top(3) for item in catalog_plants),
        "correctlyIdentified": measure_rate(
            item.is_identified and item.is_in_top(1) for item in catalog_plants
        ),
        "precision": _measure_accuracy(
            [(item, weight) for item, weight in weighted_outcomes if item.is_identified]
        ),
        "otherPlantsIdentified": measure_rate(item.is_identified for item in other_plants),
        "nonPlantsAccepted": measure_rate(
            item.identification.status != "no_plant" for item in non_plants
        ),
        "poisonsIdentifiedAsNonPoisonous": measure_rate(
            item.is_identified and not item.is_match_poisonous for item in poisonous_plants
        ),
        "poisonousTaxaWithWarning": measure_rate(
            item.has_warning for item in catalog_plants if item.photo.is_poisonous
        ),
        "nonPoisonousTaxaWithWarning": measure_rate(
            item.has_warning for item in catalog_plants if not item.photo.is_poisonous
        ),
        "calibration": [
            _measure_confidence_bin(weighted_outcomes, *edges)
            for edges in pairwise(CONFIDENCE_BIN_EDGES)
        ],
    }


def measure_rate(flags: Iterable[bool]) -> JsonObject | None:
    """Return the share of true `flags` with its 95% Wilson interval, or None without flags."""
    values = list(flags)
    if not values:
        return None
    return {"count": sum(values), **_build_rate_summary(sum(values) / len(values), len(values))}


def _build_rate_summary(rate: float, sample_size: int) -> JsonObject:
    interval = binomtest(round(rate * sample_size), sample_size).proportion_ci(method="wilson")
    return {
        "sampleSize": sample_size,
        "rate": round(rate, 4),
        "interval": [round(float(interval.low), 4), round(float(interval.high), 4)],
    }


def _measure_accuracy(weighted_outcomes: list[tuple[Outcome, float]]) -> JsonObject | None:
    total_weight = sum(weight for _, weight in weighted_outcomes)
    if not total_weight:
        return None
    correct_weight = sum(weight for item, weight in weighted_outcomes if item.is_in_top(1))
    return _build_rate_summary(correct_weight / total_weight, len(weighted_outcomes))


def _measure_confidence_bin(
    weighted_outcomes: list[tuple[Outcome, float]], lower_edge: float, upper_edge: float
) -> JsonObject:
    bin_outcomes = [
        (item, weight)
        for item, weight in weighted_outcomes
        if lower_edge <= item.identification.confidence < upper_edge
    ]
    return {"confidence": [lower_edge, upper_edge], "accuracy": _measure_accuracy(bin_outcomes)}
