"""Fits the fusion weights by maximum likelihood, which calibrates the probabilities."""

from collections.abc import Sequence

import numpy as np
from scipy.optimize import minimize
from scipy.special import log_softmax

from scans.identification.taxa import NOT_PLANT, OTHER_PLANT, REJECTION_CLASSES
from scans.identification.types import FloatArray, IndexArray
from scans.training.photos import INDEPENDENT, Photo

WEIGHT_PENALTY = 3e-3
# The weight of each kind of photo, relative to the independent photos of catalog taxa.
OTHER_PLANT_RATIO = 1.4
NOT_PLANT_RATIO = 0.7
COLLECTION_RATIO = 0.5


def compute_scan_weights(photos: Sequence[Photo]) -> FloatArray:
    """Weight the photos to represent users' scans."""
    class_names = np.array([photo.class_name for photo in photos])
    is_independent = np.array([photo.collection == INDEPENDENT for photo in photos])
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
    shares = photo_weights / photo_weights.sum()
    targets = np.eye(features.shape[1])[classes]
    scales = features.std(axis=(0, 1), dtype=np.float64) + 1e-6
    scaled_features = features / scales

    def compute_loss(weights: FloatArray) -> tuple[float, FloatArray]:
        log_probabilities = log_softmax(scaled_features @ weights, axis=1)
        loss = -shares @ (log_probabilities * targets).sum(axis=1)
        errors = (np.exp(log_probabilities) - targets) * shares[:, np.newaxis]
        gradient = np.tensordot(errors, scaled_features, axes=2)
        return loss + WEIGHT_PENALTY * weights @ weights / 2, gradient + WEIGHT_PENALTY * weights

    result = minimize(compute_loss, np.zeros(len(scales)), jac=True, method="L-BFGS-B")
    fusion_weights: FloatArray = (result.x / scales).astype(np.float32)
    return fusion_weights
