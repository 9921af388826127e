"""Turns probabilities into an identification, applying the safety rules."""

import numpy as np

from scans.identification.taxa import NOT_PLANT_INDEX, Taxon, Taxonomy
from scans.identification.types import (
    UNCERTAIN_THRESHOLD,
    Candidate,
    FloatArray,
    Identification,
    PhotoTip,
)

CANDIDATE_COUNT = 3
# The highest confidence with the status `uncertain`.
CAPPED_CONFIDENCE = 0.59
# The test photos are too few to support a claim of certainty.
MAX_CONFIDENCE = 0.99
# A calibrated probability of 0.6 is wrong 4 times in 10, which is too often to show a dose.
MIN_IDENTIFIED_PROBABILITY = 0.88
# From these probabilities a poisonous species is likely: it adds a warning and caps the
# confidence of a non-poisonous match. The backbone's probabilities are not calibrated.
MIN_POISONOUS_TAXON_PROBABILITY = 0.03
MIN_POISONOUS_LABEL_PROBABILITY = 0.15
# From this probability the photo shows no plant, so it gets no match and no warning.
MIN_NOT_PLANT_PROBABILITY = 0.5


def decide_identification(
    class_probabilities: FloatArray, label_probabilities: FloatArray, taxonomy: Taxonomy
) -> Identification:
    """Decide on one photo from the head's and the backbone's probabilities."""
    taxon_probabilities = class_probabilities[: len(taxonomy.taxa)]
    ranking = [
        (taxonomy.taxa[index], float(taxon_probabilities[index]))
        for index in np.argsort(-taxon_probabilities, kind="stable")
    ]
    is_plant = class_probabilities[NOT_PLANT_INDEX] < MIN_NOT_PLANT_PROBABILITY
    poisons = _find_likely_poisons(ranking, label_probabilities, taxonomy) if is_plant else []

    best_taxon, best_probability = ranking[0]
    is_identified = (
        best_probability >= MIN_IDENTIFIED_PROBABILITY
        and best_taxon.can_be_identified
        and (best_taxon.is_poisonous or not poisons)
    )
    confidence_limit = MAX_CONFIDENCE if is_identified else CAPPED_CONFIDENCE
    matches = [Candidate(taxon.scientific_name, probability) for taxon, probability in ranking]
    candidates = _limit_candidates(matches, confidence_limit)
    confidence = candidates[0].confidence

    photo_tip: PhotoTip | None = None
    if confidence < UNCERTAIN_THRESHOLD:
        photo_tip = "unknown_plant" if is_plant else "not_plant"
    return Identification(
        confidence=confidence,
        candidates=candidates,
        poisonous_candidates=_limit_candidates(poisons, confidence_limit),
        photo_tip=photo_tip,
    )


def _find_likely_poisons(
    ranking: list[tuple[Taxon, float]], label_probabilities: FloatArray, taxonomy: Taxonomy
) -> list[Candidate]:
    poisons = [
        Candidate(taxon.scientific_name, probability)
        for taxon, probability in ranking[:CANDIDATE_COUNT]
        if taxon.is_poisonous and probability >= MIN_POISONOUS_TAXON_PROBABILITY
    ]
    poisons += [
        Candidate(label.scientific_name, float(label_probabilities[label.label_index]))
        for label in taxonomy.poisonous_labels
        if label_probabilities[label.label_index] >= MIN_POISONOUS_LABEL_PROBABILITY
    ]
    return sorted(poisons, key=lambda candidate: -candidate.confidence)


def _limit_candidates(candidates: list[Candidate], confidence_limit: float) -> list[Candidate]:
    return [
        Candidate(candidate.name, round(min(candidate.confidence, confidence_limit), 4))
        for candidate in candidates[:CANDIDATE_COUNT]
    ]
