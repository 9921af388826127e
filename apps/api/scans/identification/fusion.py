"""Combines the kernel model's scores with the backbone's own prediction.

The model is a conditional logit: all taxa share one weight for each feature, so a taxon with few
photos needs no parameter of its own. Each rejection class has separate weights.
"""

from collections.abc import Sequence

import numpy as np

from scans.identification.arrays import compute_softmax
from scans.identification.kernel_model import ClassScores
from scans.identification.taxa import NOT_PLANT_INDEX, OTHER_PLANT_INDEX, Taxon
from scans.identification.types import FloatArray

# A backbone probability well below this value is treated as zero.
LABEL_PROBABILITY_SCALE = 0.003
CLASS_WEIGHT_OFFSET = 0.5


def compute_class_probabilities(features: FloatArray, fusion_weights: FloatArray) -> FloatArray:
    return compute_softmax(features @ fusion_weights)


def build_features(
    scores: ClassScores, label_probabilities: FloatArray, taxa: Sequence[Taxon]
) -> FloatArray:
    """Return an array with the shape (photo count, class count, feature count)."""
    taxon_features = _build_taxon_features(scores, label_probabilities, taxa)
    rejection_features = _build_rejection_features(scores, label_probabilities, taxa)
    photo_count, class_count = scores.regression_scores.shape
    other_plant_offset = taxon_features.shape[2]
    not_plant_offset = other_plant_offset + rejection_features.shape[1]
    feature_count = not_plant_offset + rejection_features.shape[1]

    features = np.zeros((photo_count, class_count, feature_count), dtype=np.float32)
    features[:, : len(taxa), :other_plant_offset] = taxon_features
    features[:, OTHER_PLANT_INDEX, other_plant_offset:not_plant_offset] = rejection_features
    features[:, NOT_PLANT_INDEX, not_plant_offset:] = rejection_features
    return features


def sum_label_probabilities(
    label_probabilities: FloatArray, index_groups: Sequence[list[int]]
) -> FloatArray:
    """Return a column for each group of label indices."""
    sums = [label_probabilities[:, indices].sum(axis=1) for indices in index_groups]
    return np.stack(sums, axis=1)


def _build_taxon_features(
    scores: ClassScores, label_probabilities: FloatArray, taxa: Sequence[Taxon]
) -> FloatArray:
    regression_scores = scores.regression_scores[:, : len(taxa)]
    class_weights = scores.class_weights[:, : len(taxa)] + CLASS_WEIGHT_OFFSET
    # The regression gives lower scores to classes with fewer photos.
    balanced_scores = np.sqrt(regression_scores.clip(min=0) / np.sqrt(class_weights))
    features = [
        regression_scores,
        balanced_scores,
        balanced_scores * _compute_collection_affinity(scores),
        np.log(class_weights),
        scores.nearest_similarities[:, : len(taxa)],
        scores.independent_similarities[:, : len(taxa)],
    ]
    for index_groups in (
        [taxon.label_indices for taxon in taxa],
        [taxon.genus_label_indices for taxon in taxa],
    ):
        probabilities = sum_label_probabilities(label_probabilities, index_groups)
        features.append(np.log1p(probabilities / LABEL_PROBABILITY_SCALE))
        features.append(np.array([bool(indices) for indices in index_groups], dtype=np.float32))
    return np.stack(np.broadcast_arrays(*features), axis=-1)


def _build_rejection_features(
    scores: ClassScores, label_probabilities: FloatArray, taxa: Sequence[Taxon]
) -> FloatArray:
    species_probabilities = label_probabilities[:, :-1]
    background_probabilities = label_probabilities[:, -1]
    taxon_label_indices = [index for taxon in taxa for index in taxon.label_indices]
    return np.column_stack(
        [
            scores.regression_scores[:, len(taxa) :],
            scores.nearest_similarities[:, len(taxa) :],
            scores.independent_similarities[:, OTHER_PLANT_INDEX],
            _compute_collection_affinity(scores),
            np.delete(species_probabilities, taxon_label_indices, axis=1).max(axis=1),
            background_probabilities,
            np.ones_like(background_probabilities),
        ]
    )


def _compute_collection_affinity(scores: ClassScores) -> FloatArray:
    """Return a column: how much more a photo resembles a collection than any independent photo.

    A high value, typical of one leaf on paper, means that the background may explain the match.
    """
    nearest = scores.nearest_similarities[:, :NOT_PLANT_INDEX].max(axis=1)
    nearest_independent = scores.independent_similarities[:, :NOT_PLANT_INDEX].max(axis=1)
    return np.expand_dims(nearest - nearest_independent, axis=1)
