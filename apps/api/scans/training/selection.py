"""Selects the photos to train on, and refuses a set from which no valid head can be trained."""

from collections import Counter
from collections.abc import Collection, Sequence
from itertools import compress

import numpy as np

from scans.identification.taxa import NOT_PLANT, OTHER_PLANT
from scans.identification.types import Mask
from scans.training.calibration import FUSION_FOLD_COUNT
from scans.training.photos import Photo, TrainingInputError


def select_training_photos(photos: Sequence[Photo], licences: Collection[str]) -> Mask:
    """Return the mask of photos with one of `licences`, or of all photos when it is empty."""
    allowed_licences = {licence.casefold() for licence in licences}
    if unused_licences := allowed_licences - {photo.licence.casefold() for photo in photos}:
        raise TrainingInputError(f"No photo has the licence {', '.join(sorted(unused_licences))}.")
    mask = [not licences or photo.licence.casefold() in allowed_licences for photo in photos]
    _check_photo_counts(list(compress(photos, mask)))
    return np.array(mask)


def check_unique_paths(photos: Sequence[Photo]) -> None:
    """A repeated photo would stay in the training set while it is held out, and inflate scores."""
    for path, occurrence_count in Counter(photo.path.resolve() for photo in photos).items():
        if occurrence_count > 1:
            raise TrainingInputError(f"{path} is listed {occurrence_count} times.")


def _check_photo_counts(photos: Sequence[Photo]) -> None:
    """Require `FUSION_FOLD_COUNT` photos of each of the three kinds that calibration needs."""
    independent_photos = [photo for photo in photos if photo.is_independent]
    photo_counts = {
        "independent photos of catalog taxa": sum(
            photo.is_catalog_taxon for photo in independent_photos
        ),
        f"independent {OTHER_PLANT} photos": sum(
            photo.class_name == OTHER_PLANT for photo in independent_photos
        ),
        f"{NOT_PLANT} photos": sum(photo.class_name == NOT_PLANT for photo in photos),
    }
    for description, photo_count in photo_counts.items():
        if photo_count < FUSION_FOLD_COUNT:
            raise TrainingInputError(
                f"Training needs at least {FUSION_FOLD_COUNT} {description}; found {photo_count}."
            )
