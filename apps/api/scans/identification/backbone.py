"""The third-party network that turns a photo into an embedding."""

import hashlib
import tarfile
import threading
import zipfile
from collections.abc import Sequence
from io import BytesIO
from pathlib import Path
from typing import Any, cast

import numpy as np
from ai_edge_litert.interpreter import Interpreter

from scans.identification.arrays import compute_softmax
from scans.identification.model_conversion import convert_model
from scans.identification.photo_views import VIEW_EDGE_PIXELS, View
from scans.identification.types import FloatArray

MODEL_MEMBER_NAME = "3.tflite"
LABELS_MEMBER_NAME = "probability-labels-en.txt"


def hash_backbone(archive_path: Path) -> str:
    return hashlib.sha256(archive_path.read_bytes()).hexdigest()


class Backbone:
    """Google AIY Vision plants V1, a MobileNetV2, running on one thread."""

    def __init__(self, archive_path: Path) -> None:
        tflite_content = read_tflite_model(archive_path)
        # The TFLite file is also a zip archive. The last label stands for the background.
        with zipfile.ZipFile(BytesIO(tflite_content)) as archive:
            self.labels = archive.read(LABELS_MEMBER_NAME).decode().splitlines()
        self._model = convert_model(tflite_content)
        self._interpreter = _create_interpreter(self._model.feature_extractor)
        self._input_index = self._interpreter.get_input_details()[0]["index"]
        self._output_index = self._interpreter.get_output_details()[0]["index"]
        # An interpreter is not thread-safe.
        self._interpreter_lock = threading.Lock()

    def compute_embedding(self, views: Sequence[View]) -> FloatArray:
        """Return the last feature map, averaged over its positions and over `views`."""
        feature_maps = np.concatenate([self._compute_feature_map(view) for view in views])
        embedding: FloatArray = feature_maps.mean(axis=(0, 1, 2))
        return embedding

    def compute_label_probabilities(self, embeddings: FloatArray) -> FloatArray:
        """Return the backbone's own prediction, with a row for each row of `embeddings`."""
        return compute_softmax(embeddings @ self._model.logit_weights.T + self._model.logit_biases)

    def _compute_feature_map(self, view: View) -> FloatArray:
        network_input = view[np.newaxis].astype(np.float32) / 128 - 1
        with self._interpreter_lock:
            self._interpreter.set_tensor(self._input_index, network_input)
            self._interpreter.invoke()
            feature_map: FloatArray = self._interpreter.get_tensor(self._output_index)
        return feature_map


def read_tflite_model(archive_path: Path) -> bytes:
    with tarfile.open(archive_path) as archive:
        member = archive.extractfile(MODEL_MEMBER_NAME)
        if member is None:
            raise ValueError(f"{MODEL_MEMBER_NAME} in {archive_path} is not a regular file.")
        return member.read()


def _create_interpreter(tflite_content: bytes) -> Any:
    interpreter = cast(Any, Interpreter)(model_content=tflite_content, num_threads=1)
    input_index = interpreter.get_input_details()[0]["index"]
    interpreter.resize_tensor_input(input_index, [1, VIEW_EDGE_PIXELS, VIEW_EDGE_PIXELS, 3])
    interpreter.allocate_tensors()
    return interpreter
