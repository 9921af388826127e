"""Scores an embedding by its similarity to the embeddings of the training photos."""

from dataclasses import dataclass

import numpy as np

from scans.identification.arrays import normalize_rows
from scans.identification.types import FloatArray, IndexArray, Mask

KERNEL_GAMMA = 2


@dataclass(frozen=True)
class ClassScores:
    """Each array has a row for each photo and a column for each class."""

    # The prediction of the kernel ridge regression: about 1 for a match and 0 otherwise.
    regression_scores: FloatArray
    # The cosine similarity to the nearest training photo of the class, at least 0.
    nearest_similarities: FloatArray
    # The same among the independent photos, which share no specimen or background.
    independent_similarities: FloatArray
    # The sum of the weights of the class's training photos.
    class_weights: FloatArray


@dataclass(frozen=True)
class KernelModel:
    embedding_mean: FloatArray
    projection: FloatArray
    # These four arrays have a row for each training photo.
    support_vectors: FloatArray
    support_classes: IndexArray
    independent_mask: Mask
    dual_coefficients: FloatArray
    class_weights: FloatArray

    def score_embeddings(self, embeddings: FloatArray) -> ClassScores:
        vectors = project_embeddings(embeddings, self.embedding_mean, self.projection)
        similarities = vectors @ self.support_vectors.T
        return ClassScores(
            regression_scores=compute_kernel(similarities) @ self.dual_coefficients,
            nearest_similarities=self.find_class_maxima(similarities),
            independent_similarities=self.find_class_maxima(similarities * self.independent_mask),
            class_weights=np.tile(self.class_weights, (len(embeddings), 1)),
        )

    def find_class_maxima(self, similarities: FloatArray) -> FloatArray:
        """Return each row's maximum, at least 0, over the training photos of each class."""
        order = np.argsort(self.support_classes, kind="stable")
        _, class_starts = np.unique(self.support_classes[order], return_index=True)
        maxima: FloatArray = np.maximum.reduceat(similarities[:, order], class_starts, axis=1)
        return maxima.clip(min=0)


def compress_embeddings(embeddings: FloatArray) -> FloatArray:
    """Apply a square root, which stops a few strong channels from dominating a similarity."""
    return normalize_rows(np.sqrt(embeddings))


def project_embeddings(
    embeddings: FloatArray, embedding_mean: FloatArray, projection: FloatArray
) -> FloatArray:
    return normalize_rows((compress_embeddings(embeddings) - embedding_mean) @ projection)


def compute_kernel(similarities: FloatArray) -> FloatArray:
    """Return the Gaussian kernel of unit vectors with the given cosine similarities."""
    return np.exp(KERNEL_GAMMA * (similarities - 1))
