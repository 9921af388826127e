"""Array operations that numpy lacks. Each applies to the last axis."""

import numpy as np

from scans.identification.types import FloatArray


def compute_softmax(logits: FloatArray) -> FloatArray:
    exponentials = np.exp(logits - logits.max(axis=-1, keepdims=True))
    probabilities: FloatArray = exponentials / exponentials.sum(axis=-1, keepdims=True)
    return probabilities


def normalize_rows(rows: FloatArray) -> FloatArray:
    """Scale each row to unit length. A row of zeros stays unchanged."""
    unit_rows: FloatArray = rows / np.linalg.norm(rows, axis=-1, keepdims=True).clip(min=1e-12)
    return unit_rows
