from pathlib import Path

from scans.training.photos import INDEPENDENT_COLLECTION, Photo


def create_photo(
    class_name, *, collection=INDEPENDENT_COLLECTION, licence="CC0", is_poisonous=False
):
    return Photo(Path("photo.jpg"), class_name, class_name, is_poisonous, collection, licence)
