"""Fits the kernel model, and cross-validates it in closed form."""

from collections import Counter, defaultdict
from collections.abc import Sequence

import numpy as np
from scipy import linalg

from scans.identification.kernel_model import (
    ClassScores,
    KernelModel,
    compress_embeddings,
    compute_kernel,
    project_embeddings,
)
from scans.identification.taxa import NOT_PLANT
from scans.identification.types import FloatArray, IndexArray
from scans.training.photos import Photo

COMPONENT_COUNT = 256
RIDGE_PENALTY = 0.1
# The n photos of one species in one collection have the weight n ** -0.7 each, because they
# repeat the same specimens and backgrounds. An independent photo has the weight 1.
REPETITION_EXPONENT = 0.7
NOT_PLANT_WEIGHT = 0.3


def compute_photo_weights(photos: Sequence[Photo]) -> FloatArray:
    counts = Counter((photo.scientific_name, photo.collection) for photo in photos)

    def compute_weight(photo: Photo) -> float:
        if photo.class_name == NOT_PLANT:
            return NOT_PLANT_WEIGHT
        if photo.is_independent:
            return 1
        return float(counts[photo.scientific_name, photo.collection] ** -REPETITION_EXPONENT)

    return np.array([compute_weight(photo) for photo in photos], dtype=np.float32)


def list_folds(photos: Sequence[Photo]) -> list[list[int]]:
    """Return the photo indices of each fold: one independent photo, or one whole collection."""
    folds = defaultdict(list)
    for index, photo in enumerate(photos):
        folds[index if photo.is_independent else photo.collection].append(index)
    return list(folds.values())


def fit_kernel_model(
    photos: Sequence[Photo], embeddings: FloatArray, classes: IndexArray
) -> tuple[KernelModel, ClassScores]:
    """Return the model, and each photo's scores from a model fitted without the photo's fold."""
    weights = compute_photo_weights(photos)
    embedding_mean, projection = _fit_projection(embeddings, weights)
    vectors = project_embeddings(embeddings, embedding_mean, projection)
    similarities = vectors @ vectors.T
    kernel = compute_kernel(similarities)
    kernel[np.diag_indices_from(kernel)] += RIDGE_PENALTY / weights
    inverse_kernel = linalg.inv(kernel, overwrite_a=True, assume_a="pos")

    targets = np.eye(classes.max() + 1, dtype=np.float32)[classes]
    dual_coefficients = inverse_kernel @ targets
    class_weights = weights @ targets

    held_out_scores = np.empty_like(targets)
    held_out_class_weights = np.empty_like(targets)
    for fold in list_folds(photos):
        block = np.ix_(fold, fold)
        # The block inversion identity gives the residuals of a refit without the fold.
        residuals = np.linalg.solve(inverse_kernel[block], dual_coefficients[fold])
        held_out_scores[fold] = targets[fold] - residuals
        held_out_class_weights[fold] = class_weights - weights[fold] @ targets[fold]
        similarities[block] = 0

    model = KernelModel(
        embedding_mean=embedding_mean,
        projection=projection,
        support_vectors=vectors,
        support_classes=classes,
        independent_mask=np.array([photo.is_independent for photo in photos]),
        dual_coefficients=dual_coefficients,
        class_weights=class_weights,
    )
    return model, ClassScores(
        regression_scores=held_out_scores,
        nearest_similarities=model.find_class_maxima(similarities),
        independent_similarities=model.find_class_maxima(similarities * model.independent_mask),
        class_weights=held_out_class_weights,
    )


def _fit_projection(embeddings: FloatArray, weights: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return the mean, and a matrix that partly standardizes and keeps the main components."""
    compressed = compress_embeddings(embeddings)
    mean = compressed.mean(axis=0)
    deviations = compressed.std(axis=0)
    scales = (deviations + 0.1 * deviations.mean()) ** -0.5
    standardized = (compressed - mean) * scales
    _, eigenvectors = np.linalg.eigh((standardized.T * weights) @ standardized)
    return mean, scales[:, np.newaxis] * eigenvectors[:, -COMPONENT_COUNT:]
