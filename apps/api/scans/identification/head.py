"""The trained part of the classifier, and its files."""

from dataclasses import dataclass
from pathlib import Path
from zipfile import BadZipFile

import numpy as np

from scans.identification.fusion import build_features, compute_class_probabilities
from scans.identification.kernel_model import KernelModel
from scans.identification.taxa import Taxonomy
from scans.identification.types import FloatArray

TAXA_FILE_NAME = "taxa.json"
WEIGHTS_FILE_NAME = "weights.npz"
# These arrays make up most of the file, and lose no accuracy in half precision.
HALF_PRECISION_ARRAY_NAMES = ("projection", "support_vectors", "dual_coefficients")


class HeadError(Exception):
    """The head is unreadable, or does not match the backbone or the catalog."""


@dataclass(frozen=True)
class Head:
    taxonomy: Taxonomy
    kernel_model: KernelModel
    fusion_weights: FloatArray

    def compute_probabilities(
        self, embeddings: FloatArray, label_probabilities: FloatArray
    ) -> FloatArray:
        """Return a row for each embedding and a column for each of `taxonomy.class_names`."""
        scores = self.kernel_model.score_embeddings(embeddings)
        features = build_features(scores, label_probabilities, self.taxonomy.taxa)
        return compute_class_probabilities(features, self.fusion_weights)


def save_head(head: Head, head_directory: Path) -> None:
    arrays = {
        name: array.astype(np.float16) if name in HALF_PRECISION_ARRAY_NAMES else array
        for name, array in vars(head.kernel_model).items()
    }
    head_directory.mkdir(parents=True, exist_ok=True)
    np.savez_compressed(
        head_directory / WEIGHTS_FILE_NAME,
        class_names=head.taxonomy.class_names,
        fusion_weights=head.fusion_weights,
        **arrays,
    )
    (head_directory / TAXA_FILE_NAME).write_text(head.taxonomy.model_dump_json(indent=2) + "\n")


def load_head(head_directory: Path) -> Head:
    try:
        taxonomy = Taxonomy.model_validate_json((head_directory / TAXA_FILE_NAME).read_bytes())
        with (head_directory / WEIGHTS_FILE_NAME).open("rb") as weights_file:
            arrays = dict(np.load(weights_file))
    except (BadZipFile, EOFError, OSError, ValueError) as error:
        raise HeadError(f"The head in {head_directory} is unreadable: {error}") from error

    if arrays.pop("class_names").tolist() != taxonomy.class_names:
        raise HeadError(
            f"{WEIGHTS_FILE_NAME} and {TAXA_FILE_NAME} in {head_directory} list different taxa."
        )
    for name in HALF_PRECISION_ARRAY_NAMES:
        arrays[name] = arrays[name].astype(np.float32)
    fusion_weights = arrays.pop("fusion_weights")
    return Head(taxonomy, KernelModel(**arrays), fusion_weights)
