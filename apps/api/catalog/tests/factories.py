"""Builds monograph documents and data directories for tests."""

import shutil

import yaml

from catalog.loader import DEFAULT_DATA_DIRECTORY
from core.languages import LANGUAGES


def create_text(content="text"):
    return {language: f"{content} ({language})" for language in LANGUAGES}


def create_statement(content="statement", source_id="pfaf", **fields):
    return {"text": create_text(content), "sources": {source_id: "p. 1"}, **fields}


def create_use(**fields):
    return create_statement(**{"conditions": ["cough"], "evidence": "traditional", **fields})


def create_dose(**fields):
    return create_statement(**{"part": "leaf", "route": "internal", **fields})


def create_preparation(**fields):
    return create_dose(**{"method": "infusion", **fields})


def create_interaction(**fields):
    return create_statement(**{"drug_class": "statins", "effect": "interaction", **fields})


def create_contraindication(**fields):
    return {"topic": "pregnancy", "level": "contraindicated", "sources": {"pfaf": "p. 1"}, **fields}


def create_document(**fields):
    return {
        "scientific_name": "Planta prima",
        "family": "Plantaceae",
        "local_names": {"en": {"first plant": "pfaf"}},
        "summary": create_text("summary"),
        "features": create_text("features"),
        "toxicity": "not_documented",
        "review": {"status": "model_written"},
        **fields,
    }


def create_poisonous_document(**fields):
    return create_document(toxicity="poisonous", hazards=[create_statement("hazard")], **fields)


def write_monograph(directory, document):
    path = directory / f"{document['scientific_name'].lower().replace(' ', '-')}.yaml"
    path.write_text(yaml.safe_dump(document, sort_keys=False), encoding="utf-8")
    return path


def create_data_directory(parent_directory, *documents):
    """Copy the shared data files and add `documents` as the only monographs."""
    data_directory = parent_directory / "data"
    ignore_monographs = shutil.ignore_patterns("monographs")
    shutil.copytree(DEFAULT_DATA_DIRECTORY, data_directory, ignore=ignore_monographs)
    (data_directory / "monographs").mkdir()
    for document in documents:
        write_monograph(data_directory / "monographs", document)
    return data_directory
