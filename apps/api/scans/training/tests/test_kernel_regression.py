import numpy as np
import pytest

from scans.identification.kernel_model import compute_kernel
from scans.training.kernel_regression import (
    RIDGE_PENALTY,
    compute_photo_weights,
    fit_kernel_model,
    list_folds,
)
from scans.training.tests.builders import create_photo

GENERATOR = np.random.default_rng(0)
CLASSES = np.arange(30) % 3
EMBEDDINGS = GENERATOR.random((3, 20))[CLASSES] + 0.5 * GENERATOR.random((30, 20))
PHOTOS = [create_photo("Mentha", collection="studio")] * 10 + [create_photo("Mentha")] * 20
WEIGHTS = compute_photo_weights(PHOTOS)


@pytest.mark.parametrize("fold", [list(range(10)), [10]])
def test_held_out_scores_equal_those_of_a_refit_without_the_fold(fold):
    model, held_out = fit_kernel_model(PHOTOS, EMBEDDINGS, CLASSES)

    training_indices = np.setdiff1d(np.arange(30), fold)
    kernel = compute_kernel(model.support_vectors @ model.support_vectors.T)
    regularized_kernel = kernel[np.ix_(training_indices, training_indices)] + np.diag(
        RIDGE_PENALTY / WEIGHTS[training_indices]
    )
    coefficients = np.linalg.solve(regularized_kernel, np.eye(3)[CLASSES[training_indices]])
    expected = kernel[np.ix_(fold, training_indices)] @ coefficients
    assert held_out.regression_scores[fold] == pytest.approx(expected, abs=1e-5)


def test_held_out_photo_is_not_its_own_nearest_neighbour():
    _, held_out = fit_kernel_model(PHOTOS, EMBEDDINGS, CLASSES)

    assert held_out.nearest_similarities.max() < 0.99


def test_collection_is_one_fold_and_each_independent_photo_another():
    collections = ["studio", "independent", "studio", "independent"]

    folds = list_folds([create_photo("Mentha", collection=name) for name in collections])

    assert folds == [[0, 2], [1], [3]]


def test_repetitive_photos_weigh_less_than_independent_ones():
    photos = [create_photo("Mentha")] + [create_photo("Mentha", collection="studio")] * 30

    independent_weight, studio_weight = compute_photo_weights(photos)[:2]

    assert studio_weight < independent_weight / 5
