import pytest

from scans.training.photos import TrainingInputError
from scans.training.selection import select_training_photos
from scans.training.tests.builders import create_photo

MINIMAL_PHOTOS = [create_photo(name) for name in ("Mentha", "other_plant", "not_plant")] * 5


def test_licence_filter_ignores_case_and_excludes_other_licences():
    photos = [*MINIMAL_PHOTOS, create_photo("Mentha", licence="CC BY-NC 4.0")]

    assert select_training_photos(photos, ["cc0"]).tolist() == [True] * 15 + [False]


def test_licence_of_no_photo_is_refused():
    with pytest.raises(TrainingInputError, match="No photo has the licence cc-0"):
        select_training_photos(MINIMAL_PHOTOS, ["CC-0"])


def test_training_without_non_plants_is_refused():
    photos = [photo for photo in MINIMAL_PHOTOS if photo.class_name != "not_plant"]

    with pytest.raises(TrainingInputError, match="at least 5 not_plant photos; found 0"):
        select_training_photos(photos, [])
