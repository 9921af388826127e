"""Fits the fusion weights by maximum likelihood, which calibrates the probabilities."""

from collections.abc import Sequence

import numpy as np
from scipy.optimize import minimize
from scipy.special import log_softmax
from sklearn.model_selection import KFold

from scans.identification.fusion import compute_class_probabilities
from scans.identification.taxa import NOT_PLANT, OTHER_PLANT, REJECTION_CLASSES
from scans.identification.types import FloatArray, IndexArray
from scans.training.photos import Photo

FUSION_FOLD_COUNT = 5
WEIGHT_PENALTY = 3e-3
# The weight of each kind of photo, relative to the independent photos of catalog taxa.
OTHER_PLANT_RATIO = 1.4
NOT_PLANT_RATIO = 0.7
COLLECTION_RATIO = 0.5


def compute_scan_weights(photos: Sequence[Photo]) -> FloatArray:
    """Weight the photos to represent users' scans."""
    class_names = np.array([photo.class_name for photo in photos])
    is_independent = np.array([photo.is_independent for photo in photos])
    weights = np.zeros(len(photos))
    for mask, total_weight in (
        (is_independent & ~np.isin(class_names, REJECTION_CLASSES), 1),
        (is_independent & (class_names == OTHER_PLANT), OTHER_PLANT_RATIO),
        (class_names == NOT_PLANT, NOT_PLANT_RATIO),
        (~is_independent & (class_names != NOT_PLANT), COLLECTION_RATIO),
    ):
        weights[mask] = total_weight / max(mask.sum(), 1)
    return weights


def fit_fusion_weights(
    features: FloatArray, classes: IndexArray, photo_weights: FloatArray
) -> FloatArray:
    """Fit on `features` computed from held-out scores; other scores make it overconfident."""
    normalized_weights = photo_weights / photo_weights.sum()
    targets = np.eye(features.shape[1])[classes]
    scales = features.std(axis=(0, 1), dtype=np.float64) + 1e-6
    scaled_features = features / scales

    def compute_loss(weights: FloatArray) -> tuple[float, FloatArray]:
        log_probabilities = log_softmax(scaled_features @ weights, axis=1)
        loss = -normalized_weights @ (log_probabilities * targets).sum(axis=1)
        residuals = (np.exp(log_probabilities) - targets) * normalized_weights[:, np.newaxis]
        gradient = np.tensordot(residuals, scaled_features, axes=2)
        return loss + WEIGHT_PENALTY * weights @ weights / 2, gradient + WEIGHT_PENALTY * weights

    result = minimize(compute_loss, np.zeros(len(scales)), jac=True, method="L-BFGS-B")
    fusion_weights: FloatArray = (result.x / scales).astype(np.float32)
    return fusion_weights


def cross_validate_fusion(
    features: FloatArray, classes: IndexArray, photo_weights: FloatArray, seed: int
) -> FloatArray:
    """Return each photo's class probabilities from fusion weights fitted without its fold."""
    probabilities = np.empty(features.shape[:2], dtype=np.float32)
    splitter = KFold(FUSION_FOLD_COUNT, shuffle=True, random_state=seed)
    for training_indices, test_indices in splitter.split(classes):
        weights = fit_fusion_weights(
            features[training_indices], classes[training_indices], photo_weights[training_indices]
        )
        probabilities[test_indices] = compute_class_probabilities(features[test_indices], weights)
    return probabilities
