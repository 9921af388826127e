import numpy as np
import pytest

from scans.identification.arrays import compute_softmax
from scans.training.calibration import compute_scan_weights, fit_fusion_weights
from scans.training.tests.builders import create_photo


def test_fit_recovers_the_weights_that_generated_the_classes():
    generator = np.random.default_rng(0)
    expected_weights = np.array([1.0, -0.5])
    features = generator.normal(size=(3000, 4, 2))
    probabilities = compute_softmax(features @ expected_weights)
    classes = np.array([generator.choice(4, p=row) for row in probabilities])

    weights = fit_fusion_weights(features, classes, np.ones(3000))

    assert weights == pytest.approx(expected_weights, abs=0.1)


def test_large_collection_does_not_outweigh_the_independent_photos():
    photos = [create_photo("Mentha")] + [create_photo("Mentha", collection="studio")] * 100

    weights = compute_scan_weights(photos)

    assert weights[1:].sum() < weights[0]
