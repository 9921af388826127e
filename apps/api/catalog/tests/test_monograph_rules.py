import pytest
from hypothesis import given
from hypothesis import strategies as st

from catalog.data_files import CatalogError
from catalog.loader import get_catalog, load_monograph
from catalog.tests.factories import (
    create_contraindication,
    create_document,
    create_dose,
    create_interaction,
    create_poisonous_document,
    create_preparation,
    create_statement,
    create_text,
    create_use,
    write_monograph,
)
from core.languages import LANGUAGES

CATALOG = get_catalog()
CONDITIONS = CATALOG.vocabulary.conditions
STATEMENT_FACTORIES = {
    "hazards": create_statement,
    "uses": create_use,
    "preparations": create_preparation,
    "doses": create_dose,
    "interactions": create_interaction,
}

statement_fields = st.sampled_from(list(STATEMENT_FACTORIES))
instruction_fields = st.sampled_from(["preparations", "doses"])
unknown_keys = st.from_regex(r"unknown_[a-z0-9_]{1,12}", fullmatch=True)
self_care_keys = st.sampled_from([k for k, term in CONDITIONS.items() if not term.needs_treatment])
treatment_keys = st.sampled_from([k for k, term in CONDITIONS.items() if term.needs_treatment])


@pytest.fixture(scope="module")
def list_invalid_fields(tmp_path_factory):
    directory = tmp_path_factory.mktemp("monographs")

    def load_document(document):
        try:
            path = write_monograph(directory, document)
            load_monograph(path, CATALOG.vocabulary, CATALOG.sources)
        except CatalogError as error:
            return [violation.field for violation in error.violations]
        return []

    return load_document


def create_document_with(field, **statement_fields):
    statement = STATEMENT_FACTORIES[field](**statement_fields)
    return create_document(toxicity="caution", **{field: [statement]})


@given(field=statement_fields, source_id=st.sampled_from(list(CATALOG.sources)))
def test_any_shared_source_is_accepted(list_invalid_fields, field, source_id):
    assert list_invalid_fields(create_document_with(field, source_id=source_id)) == []


@given(field=statement_fields, source_id=unknown_keys)
def test_unknown_source_is_rejected(list_invalid_fields, field, source_id):
    document = create_document_with(field, source_id=source_id)
    assert list_invalid_fields(document) == [f"{field}.0.sources"]


@given(field=statement_fields)
def test_statement_without_a_source_is_rejected(list_invalid_fields, field):
    assert list_invalid_fields(create_document_with(field, sources={})) == [f"{field}.0.sources"]


@given(field=statement_fields, language=st.sampled_from(LANGUAGES))
def test_missing_translation_is_rejected(list_invalid_fields, field, language):
    text = {key: value for key, value in create_text().items() if key != language}
    document = create_document_with(field, text=text)
    assert list_invalid_fields(document) == [f"{field}.0.text.{language}"]


@given(language=st.sampled_from(LANGUAGES), whitespace=st.text(" \t\n", max_size=3))
def test_blank_translation_is_rejected(list_invalid_fields, language, whitespace):
    document = create_document(summary={**create_text(), language: whitespace})
    assert list_invalid_fields(document) == [f"summary.{language}"]


@pytest.mark.parametrize(
    ("field", "term_field", "value"),
    [
        ("uses", "conditions", ["unknown"]),
        ("uses", "parts", ["unknown"]),
        ("preparations", "conditions", ["unknown"]),
        ("preparations", "part", "unknown"),
        ("preparations", "method", "unknown"),
        ("doses", "conditions", ["unknown"]),
        ("doses", "part", "unknown"),
        ("interactions", "drug_class", "unknown"),
    ],
)
def test_unknown_vocabulary_term_is_rejected(list_invalid_fields, field, term_field, value):
    document = create_document_with(field, **{term_field: value})
    assert list_invalid_fields(document) == [f"{field}.0.{term_field}"]


@given(field=instruction_fields, keys=st.lists(self_care_keys, max_size=3))
def test_instruction_for_self_care_is_accepted(list_invalid_fields, field, keys):
    assert list_invalid_fields(create_document_with(field, conditions=keys)) == []


@given(field=instruction_fields, keys=st.lists(self_care_keys, max_size=3), key=treatment_keys)
def test_instruction_for_a_serious_condition_is_rejected(list_invalid_fields, field, keys, key):
    document = create_document_with(field, conditions=[*keys, key])
    assert list_invalid_fields(document) == [f"{field}.0.conditions"]


@given(field=instruction_fields, route=st.sampled_from(["internal", "external", "inhaled"]))
def test_instruction_for_a_poisonous_plant_is_rejected(list_invalid_fields, field, route):
    document = create_poisonous_document(**{field: [STATEMENT_FACTORIES[field](route=route)]})
    assert list_invalid_fields(document) == [field]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"scientific_name": "Planta", "rank": "genus", "doses": [create_dose()]}, "doses"),
        ({"scientific_name": "Planta"}, "rank"),
        ({"toxicity": "low_risk"}, "safety_assessment"),
        ({"toxicity": "not_documented", "hazards": [create_statement()]}, "toxicity"),
        ({"toxicity": "poisonous"}, "hazards"),
        ({"local_names": {"sw": {}}}, "local_names.sw"),
        ({"local_names": {"sw": {"mmea": "unknown"}}}, "local_names.sw"),
        ({"literature": {"pfaf": {"short_name": "A", "citation": "B"}}}, "literature.pfaf"),
        ({"contraindications": [create_contraindication(topic="x")]}, "contraindications.0.topic"),
        ({"review": {"status": "clinically_reviewed"}}, "review"),
        ({"dose": []}, "dose"),
    ],
)
def test_inconsistent_monograph_is_rejected(list_invalid_fields, fields, expected_field):
    assert list_invalid_fields(create_document(**fields)) == [expected_field]
