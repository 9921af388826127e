"""The classifier that the server ships: a frame check, the backbone and the trained head."""

from pathlib import Path

import numpy as np
from PIL import Image

from scans.identification.backbone import Backbone, hash_backbone
from scans.identification.decision import decide_identification
from scans.identification.frame_quality import find_frame_defect
from scans.identification.head import Head, HeadError
from scans.identification.photo_views import create_views
from scans.identification.types import Identification


class TrainedClassifier:
    def __init__(self, backbone_path: Path, head: Head) -> None:
        backbone_sha256 = hash_backbone(backbone_path)
        if backbone_sha256 != head.taxonomy.backbone_sha256:
            raise HeadError(
                f"The head was trained on the backbone with SHA-256 "
                f"{head.taxonomy.backbone_sha256}, but {backbone_path} has {backbone_sha256}."
            )
        self._backbone = Backbone(backbone_path)
        self._head = head

    def identify_photo(self, image: Image.Image) -> Identification:
        views = create_views(image)
        if frame_defect := find_frame_defect(views[0]):
            return Identification(confidence=0, photo_tip=frame_defect)

        embeddings = self._backbone.compute_embedding(views)[np.newaxis]
        label_probabilities = self._backbone.compute_label_probabilities(embeddings)
        class_probabilities = self._head.compute_probabilities(embeddings, label_probabilities)
        return decide_identification(
            class_probabilities[0], label_probabilities[0], self._head.taxonomy
        )
