"""Trains a head on embedded photos, and predicts every photo without training on it."""

from dataclasses import dataclass
from itertools import compress

import numpy as np

from scans.identification.fusion import build_features
from scans.identification.head import Head
from scans.identification.taxa import Taxonomy
from scans.identification.types import FloatArray, Mask
from scans.training.calibration import (
    compute_scan_weights,
    cross_validate_fusion,
    fit_fusion_weights,
)
from scans.training.embeddings import EmbeddedPhotos
from scans.training.kernel_regression import fit_kernel_model


@dataclass(frozen=True)
class TrainingResult:
    head: Head
    # A row for each photo, including those that the licence filter excluded from training.
    held_out_probabilities: FloatArray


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
    probabilities[training_mask] = cross_validate_fusion(features, classes, scan_weights, seed)
    probabilities[~training_mask] = head.compute_probabilities(
        embedded.embeddings[~training_mask], label_probabilities[~training_mask]
    )
    return TrainingResult(head, probabilities)
