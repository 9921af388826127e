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
# The highest confidence that is reported with each status.
MAX_NO_PLANT_CONFIDENCE = 0.29
MAX_UNCERTAIN_CONFIDENCE = 0.59
MAX_IDENTIFIED_CONFIDENCE = 0.99
# A calibrated probability of 0.6 is wrong 4 times in 10, which is too often to show a dose.
MIN_IDENTIFIED_PROBABILITY = 0.95
# Sufficient when the backbone agrees. Also sufficient for a poisonous taxon that the backbone
# has no label for, because a wrong poisonous match shows no dose.
MIN_SUPPORTED_PROBABILITY = 0.8
MIN_AGREEING_LABEL_PROBABILITY = 0.2
# From these probabilities a poisonous species is likely: it adds a warning and caps the
# confidence of a non-poisonous match. The backbone's probabilities are not calibrated.
MIN_POISONOUS_TAXON_PROBABILITY = 0.03
MIN_POISONOUS_LABEL_PROBABILITY = 0.2
# From this probability of showing no plant, a photo gets no match.
MIN_NOT_PLANT_PROBABILITY = 0.1


def decide_identification(
    class_probabilities: FloatArray, label_probabilities: FloatArray, taxonomy: Taxonomy
) -> Identification:
    """Decide on one photo from the head's and the backbone's probabilities."""
    taxon_probabilities = class_probabilities[: len(taxonomy.taxa)]
    ranking = [
        (taxonomy.taxa[index], float(taxon_probabilities[index]))
        for index in np.argsort(-taxon_probabilities, kind="stable")
    ]
    poisons = _find_likely_poisons(ranking, label_probabilities, taxonomy)
    is_plant = class_probabilities[NOT_PLANT_INDEX] < MIN_NOT_PLANT_PROBABILITY
    if not is_plant:
        confidence_limit = MAX_NO_PLANT_CONFIDENCE
    elif _is_match_reliable(*ranking[0], label_probabilities, has_likely_poison=bool(poisons)):
        confidence_limit = MAX_IDENTIFIED_CONFIDENCE
    else:
        confidence_limit = MAX_UNCERTAIN_CONFIDENCE

    matches = [Candidate(taxon.scientific_name, probability) for taxon, probability in ranking]
    candidates = _limit_candidates(matches, confidence_limit)
    confidence = candidates[0].confidence
    photo_tip: PhotoTip = "unknown_plant" if is_plant else "not_plant"
    return Identification(
        confidence=confidence,
        candidates=candidates,
        poisonous_candidates=_limit_candidates(poisons, confidence_limit),
        photo_tip=photo_tip if confidence < UNCERTAIN_THRESHOLD else None,
    )


def _is_match_reliable(
    taxon: Taxon, probability: float, label_probabilities: FloatArray, *, has_likely_poison: bool
) -> bool:
    if not taxon.can_be_identified or (has_likely_poison and not taxon.is_poisonous):
        return False
    if taxon.label_indices:
        label_probability = label_probabilities[taxon.label_indices].sum()
        is_supported = label_probability >= MIN_AGREEING_LABEL_PROBABILITY
    else:
        is_supported = taxon.is_poisonous
    return probability >= (
        MIN_SUPPORTED_PROBABILITY if is_supported else MIN_IDENTIFIED_PROBABILITY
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
