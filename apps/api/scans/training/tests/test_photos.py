import pytest

from catalog.loader import get_catalog
from scans.training.photos import TrainingInputError, list_photos

HEADER = "path,scientific_name,category,source_group,licence"


def create_files(directory, *relative_paths):
    for relative_path in relative_paths:
        (directory / relative_path).parent.mkdir(exist_ok=True)
        (directory / relative_path).touch()


def write_manifest(directory, *lines):
    create_files(directory, "a.jpg")
    path = directory / "manifest.csv"
    path.write_text("\n".join(lines))
    return path


def list_class_names(source_path):
    return [photo.class_name for photo in list_photos(source_path, get_catalog(), "CC0")]


@pytest.mark.parametrize("name", ["Moringa oleifera", "moringa-oleifera", "Moringa_oleifera"])
def test_subdirectory_names_its_species(tmp_path, name):
    create_files(tmp_path, f"{name}/a.JPG", f"{name}/notes.txt", f"{name}/._a.JPG")

    assert list_class_names(tmp_path) == ["Moringa oleifera"]


def test_subdirectory_without_a_monograph_is_refused(tmp_path):
    create_files(tmp_path, "Moringa olifera/a.jpg")

    with pytest.raises(TrainingInputError, match="Moringa olifera is not named after a monograph"):
        list_class_names(tmp_path)


def test_subdirectory_with_only_unsupported_formats_is_refused(tmp_path):
    create_files(tmp_path, "Mentha/a.jpg", "Moringa oleifera/a.heic")

    with pytest.raises(TrainingInputError, match=r"Moringa oleifera has no \.jpg"):
        list_class_names(tmp_path)


def test_directory_without_photos_is_refused(tmp_path):
    with pytest.raises(TrainingInputError, match="lists no photo"):
        list_class_names(tmp_path)


def test_manifest_rows_map_to_classes(tmp_path):
    path = write_manifest(
        tmp_path,
        HEADER,
        "a.jpg,Datura metel,poisonous,independent,CC0",
        "a.jpg,Bellis perennis,other_plant,independent,CC0",
        "a.jpg,room,not_plant,rooms,CC0",
    )

    assert list_class_names(path) == ["Datura", "other_plant", "not_plant"]


@pytest.mark.parametrize(
    ("lines", "expected_message"),
    [
        (["path,scientific_name,category"], "lacks the columns source_group, licence"),
        ([HEADER, "a.jpg,Mentha,medicinal"], "manifest.csv:2 has no source_group, licence"),
        ([HEADER, "b.jpg,Mentha,medicinal,web,CC0"], "manifest.csv:2 names the missing file"),
    ],
)
def test_invalid_manifest_is_refused(tmp_path, lines, expected_message):
    with pytest.raises(TrainingInputError, match=expected_message):
        list_class_names(write_manifest(tmp_path, *lines))
