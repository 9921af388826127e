"""Trains a head on embedded photos, and predicts every photo without training on it."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from itertools import compress

import numpy as np
from sklearn.model_selection import KFold

from scans.identification.fusion import build_features, compute_class_probabilities
from scans.identification.head import Head
from scans.identification.taxa import NOT_PLANT, OTHER_PLANT, REJECTION_CLASSES, Taxonomy
from scans.identification.types import FloatArray, IndexArray, Mask
from scans.training.calibration import compute_scan_weights, fit_fusion_weights
from scans.training.embeddings import EmbeddedPhotos
from scans.training.kernel_regression import fit_kernel_model
from scans.training.photos import INDEPENDENT, Photo, TrainingInputError

FUSION_FOLD_COUNT = 5


@dataclass(frozen=True)
class TrainingResult:
    head: Head
    # A row for each photo, including those that the licence filter excluded from training.
    held_out_probabilities: FloatArray


def select_training_photos(photos: Sequence[Photo], licences: Collection[str]) -> Mask:
    """Return the mask of photos with one of `licences`, or of all photos when it is empty."""
    allowed = {licence.casefold() for licence in licences}
    if unused := allowed - {photo.licence.casefold() for photo in photos}:
        raise TrainingInputError(f"No photo has the licence {', '.join(sorted(unused))}.")
    mask = [not allowed or photo.licence.casefold() in allowed for photo in photos]
    _check_classes(list(compress(photos, mask)))
    return np.array(mask)


def train_head(
    embedded: EmbeddedPhotos,
    label_probabilities: FloatArray,
    training_mask: Mask,
    taxonomy: Taxonomy,
    seed: int,
) -> TrainingResult:
    photos = list(compress(embedded.photos, training_mask))
    classes = np.array([taxonomy.class_names.index(photo.class_name) for photo in photos])
    kernel_model, held_out_scores = fit_kernel_model(
        photos, embedded.embeddings[training_mask], classes
    )
    features = build_features(held_out_scores, label_probabilities[training_mask], taxonomy.taxa)
    scan_weights = compute_scan_weights(photos)
    head = Head(taxonomy, kernel_model, fit_fusion_weights(features, classes, scan_weights))

    probabilities = np.empty((len(embedded.photos), len(taxonomy.class_names)), dtype=np.float32)
    probabilities[training_mask] = _cross_validate_fusion(features, classes, scan_weights, seed)
    probabilities[~training_mask] = head.compute_probabilities(
        embedded.embeddings[~training_mask], label_probabilities[~training_mask]
    )
    return TrainingResult(head, probabilities)


def _cross_validate_fusion(
    features: FloatArray, classes: IndexArray, scan_weights: FloatArray, seed: int
) -> FloatArray:
    probabilities = np.empty(features.shape[:2], dtype=np.float32)
    splitter = KFold(FUSION_FOLD_COUNT, shuffle=True, random_state=seed)
    for training, testing in splitter.split(classes):
        weights = fit_fusion_weights(features[training], classes[training], scan_weights[training])
        probabilities[testing] = compute_class_probabilities(features[testing], weights)
    return probabilities


def _check_classes(photos: Sequence[Photo]) -> None:
    """Require the three kinds of photo that calibration needs, in every fusion fold."""
    independent_names = [photo.class_name for photo in photos if photo.collection == INDEPENDENT]
    photo_counts = {
        "independent photos of catalog taxa": sum(
            name not in REJECTION_CLASSES for name in independent_names
        ),
        f"independent {OTHER_PLANT} photos": independent_names.count(OTHER_PLANT),
        f"{NOT_PLANT} photos": sum(photo.class_name == NOT_PLANT for photo in photos),
    }
    for description, photo_count in photo_counts.items():
        if photo_count < FUSION_FOLD_COUNT:
            raise TrainingInputError(
                f"Training needs at least {FUSION_FOLD_COUNT} {description}; found {photo_count}."
            )
