"""Runs the backbone over the training photos."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from pathlib import Path
from queue import SimpleQueue

import numpy as np
from tqdm import tqdm

from core.errors import ApiError
from media.images import decode_image
from scans.identification.backbone import Backbone
from scans.identification.frame_quality import find_frame_defect
from scans.identification.photo_views import create_views
from scans.identification.types import FloatArray, PhotoTip
from scans.training.photos import Photo, TrainingInputError


@dataclass(frozen=True)
class EmbeddedPhotos:
    """Every field has an entry for each photo."""

    photos: Sequence[Photo]
    embeddings: FloatArray
    frame_defects: Sequence[PhotoTip | None]


def embed_photos(photos: Sequence[Photo], backbone_path: Path, thread_count: int) -> EmbeddedPhotos:
    # Inference releases the GIL, so threads run in parallel when each has its own backbone.
    idle_backbones: SimpleQueue[Backbone] = SimpleQueue()
    for _ in range(thread_count):
        idle_backbones.put(Backbone(backbone_path))

    def embed_with_idle_backbone(photo: Photo) -> tuple[FloatArray, PhotoTip | None]:
        backbone = idle_backbones.get()
        try:
            return _embed_photo(photo.path, backbone)
        finally:
            idle_backbones.put(backbone)

    with ThreadPoolExecutor(thread_count) as executor:
        results = executor.map(embed_with_idle_backbone, photos)
        progress = tqdm(results, desc="Embedding", total=len(photos), unit="photo", mininterval=1)
        embeddings, frame_defects = zip(*progress, strict=True)
    return EmbeddedPhotos(photos, np.stack(embeddings), frame_defects)


def _embed_photo(path: Path, backbone: Backbone) -> tuple[FloatArray, PhotoTip | None]:
    try:
        with path.open("rb") as file:
            views = create_views(decode_image(file))
    except (ApiError, OSError) as error:
        raise TrainingInputError(f"{path} is unreadable: {error}") from error
    return backbone.compute_embedding(views), find_frame_defect(views[0])
