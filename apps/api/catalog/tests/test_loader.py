import pytest
import yaml

from catalog.data_files import CatalogError
from catalog.loader import load_catalog
from catalog.tests.factories import (
    create_data_directory,
    create_document,
    create_statement,
    create_use,
    write_monograph,
)
from catalog.validate import run_validation


@pytest.fixture
def data_directory(tmp_path):
    return create_data_directory(tmp_path, create_document(synonyms=["Herba vetus"]))


@pytest.fixture
def monograph_path(data_directory):
    return data_directory / "monographs" / "planta-prima.yaml"


@pytest.mark.parametrize("name", ["Planta prima", "  planta  PRIMA ", "Herba vetus"])
def test_monograph_is_found_by_name_or_synonym(data_directory, name):
    assert load_catalog(data_directory).find_monograph(name).plant_id == "planta-prima"


def test_version_changes_with_the_content(data_directory, monograph_path):
    previous_version = load_catalog(data_directory).version
    write_monograph(monograph_path.parent, create_document(family="Herbaceae"))
    assert load_catalog(data_directory).version != previous_version


def test_error_names_the_file_the_field_and_the_value(data_directory, monograph_path):
    write_monograph(monograph_path.parent, create_document(uses=[create_use(source_id="rumour")]))
    with pytest.raises(CatalogError) as raised:
        load_catalog(data_directory)
    assert str(raised.value) == f"{monograph_path}: uses.0.sources: unknown source 'rumour'"


def test_file_name_must_equal_the_plant_id(data_directory, monograph_path):
    monograph_path.rename(monograph_path.with_name("other.yaml"))
    with pytest.raises(CatalogError, match=r"must be named planta-prima\.yaml"):
        load_catalog(data_directory)


def test_synonym_of_two_monographs_is_rejected(data_directory, monograph_path):
    document = create_document(scientific_name="Planta secunda", synonyms=["Herba vetus"])
    write_monograph(monograph_path.parent, document)
    with pytest.raises(CatalogError, match="already names planta-prima"):
        load_catalog(data_directory)


@pytest.mark.parametrize(
    ("file_name", "edit_document", "expected_field"),
    [
        (
            "vocabulary/conditions.yaml",
            lambda document, statement: document["fever"].update(notice=statement),
            "fever.notice.sources",
        ),
        (
            "phrases.yaml",
            lambda document, statement: document.update(first_aid=[statement]),
            "first_aid.0.sources",
        ),
    ],
)
def test_shared_statement_with_an_unknown_source_is_rejected(
    data_directory, file_name, edit_document, expected_field
):
    path = data_directory / file_name
    document = yaml.safe_load(path.read_bytes())
    edit_document(document, create_statement(source_id="rumour"))
    path.write_text(yaml.safe_dump(document))
    with pytest.raises(CatalogError) as raised:
        load_catalog(data_directory)
    assert str(raised.value) == f"{path}: {expected_field}: unknown source 'rumour'"


def test_duplicate_key_is_rejected(data_directory, monograph_path):
    monograph_path.write_text(monograph_path.read_text() + "toxicity: caution\n")
    with pytest.raises(CatalogError, match=r"duplicate keys \['toxicity'\]"):
        load_catalog(data_directory)


@pytest.mark.parametrize("content", [b"", b"summary: [", b"- item", b"\xff\xfe\x00"])
def test_malformed_file_is_reported_with_its_path(data_directory, monograph_path, content):
    monograph_path.write_bytes(content)
    with pytest.raises(CatalogError) as raised:
        load_catalog(data_directory)
    assert raised.value.path == monograph_path


def test_validation_ignores_files_that_are_not_given(monograph_path):
    monograph_path.with_name("unfinished.yaml").write_text("summary: [")
    assert run_validation([str(monograph_path)]) == 0


def test_validation_reports_every_invalid_file(tmp_path, capsys):
    paths = [str(tmp_path / "first.yaml"), str(tmp_path / "second.yaml")]
    assert run_validation(paths) == 1
    assert [line.split(": ")[0] for line in capsys.readouterr().err.splitlines()] == paths
