"""Loads and validates the catalog's data files."""

import hashlib
from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from catalog.data_files import CatalogError, Violation, read_data_file
from catalog.phrases import Phrases
from catalog.rules import find_citation_violations, find_violations
from catalog.schema import Monograph, Source
from catalog.vocabulary import Condition, DrugClass, Term, Vocabulary
from core.text import normalize_text

DEFAULT_DATA_DIRECTORY = Path(__file__).parent / "data"
VERSION_LENGTH = 16


@dataclass(frozen=True, eq=False)
class Catalog:
    # A hash of every data file.
    version: str
    # Keyed by plant identifier, in alphabetical order.
    monographs: dict[str, Monograph]
    vocabulary: Vocabulary
    phrases: Phrases
    # The shared sources. `get_source` also finds a monograph's own literature.
    sources: dict[str, Source]
    # Keyed by normalized accepted name and synonym.
    name_index: dict[str, Monograph]

    def find_monograph(self, scientific_name: str) -> Monograph | None:
        """Find a monograph by accepted name or synonym, ignoring case and punctuation."""
        return self.name_index.get(normalize_text(scientific_name))

    def get_source(self, monograph: Monograph, source_id: str) -> Source:
        return monograph.literature.get(source_id) or self.sources[source_id]

    def list_species(self, genus: Monograph) -> list[Monograph]:
        """Return the species of `genus`, or an empty list when its rank is not genus."""
        if genus.rank != "genus":
            return []
        prefix = f"{genus.plant_id}-"
        return [species for key, species in self.monographs.items() if key.startswith(prefix)]


@cache
def get_catalog() -> Catalog:
    return load_catalog()


def load_catalog(data_directory: Path = DEFAULT_DATA_DIRECTORY) -> Catalog:
    """Load every data file. Raises `CatalogError` for the first invalid file."""
    vocabulary = load_vocabulary(data_directory)
    sources = load_sources(data_directory)
    phrases = read_data_file(data_directory / "phrases.yaml", Phrases)
    _check_shared_citations(data_directory, vocabulary, phrases, sources)
    monographs_by_path = {
        path: load_monograph(path, vocabulary, sources)
        for path in list_monograph_paths(data_directory)
    }
    return Catalog(
        version=_hash_data_files(data_directory),
        monographs={monograph.plant_id: monograph for monograph in monographs_by_path.values()},
        vocabulary=vocabulary,
        phrases=phrases,
        sources=sources,
        name_index=_build_name_index(monographs_by_path),
    )


def list_monograph_paths(data_directory: Path = DEFAULT_DATA_DIRECTORY) -> list[Path]:
    return sorted((data_directory / "monographs").glob("*.yaml"), key=lambda path: path.stem)


def load_vocabulary(data_directory: Path = DEFAULT_DATA_DIRECTORY) -> Vocabulary:
    directory = data_directory / "vocabulary"
    return Vocabulary(
        conditions=read_data_file(directory / "conditions.yaml", dict[str, Condition]),
        drug_classes=read_data_file(directory / "drug_classes.yaml", dict[str, DrugClass]),
        parts=read_data_file(directory / "parts.yaml", dict[str, Term]),
        methods=read_data_file(directory / "methods.yaml", dict[str, Term]),
        contraindication_topics=read_data_file(
            directory / "contraindication_topics.yaml", dict[str, Term]
        ),
    )


def load_sources(data_directory: Path = DEFAULT_DATA_DIRECTORY) -> dict[str, Source]:
    return read_data_file(data_directory / "sources.yaml", dict[str, Source])


def load_monograph(path: Path, vocabulary: Vocabulary, sources: Mapping[str, Source]) -> Monograph:
    monograph = read_data_file(path, Monograph)
    violations = find_violations(monograph, vocabulary, sources)
    if path.stem != monograph.plant_id:
        message = f"the file must be named {monograph.plant_id}.yaml"
        violations.append(Violation("scientific_name", message))
    if violations:
        raise CatalogError(path, violations)
    return monograph


def _check_shared_citations(
    data_directory: Path, vocabulary: Vocabulary, phrases: Phrases, sources: Mapping[str, Source]
) -> None:
    notices = {
        f"{key}.notice": condition.notice
        for key, condition in vocabulary.conditions.items()
        if condition.notice
    }
    first_aid = {f"first_aid.{index}": step for index, step in enumerate(phrases.first_aid)}
    statements_by_file = {"vocabulary/conditions.yaml": notices, "phrases.yaml": first_aid}
    for file_name, statements in statements_by_file.items():
        if violations := find_citation_violations(statements, sources):
            raise CatalogError(data_directory / file_name, violations)


def _build_name_index(monographs_by_path: Mapping[Path, Monograph]) -> dict[str, Monograph]:
    name_index = {
        normalize_text(monograph.scientific_name): monograph
        for monograph in monographs_by_path.values()
    }
    for path, monograph in monographs_by_path.items():
        for synonym in monograph.synonyms:
            indexed_monograph = name_index.setdefault(normalize_text(synonym), monograph)
            if indexed_monograph is not monograph:
                message = f"{synonym!r} already names {indexed_monograph.plant_id}"
                raise CatalogError(path, [Violation("synonyms", message)])
    return name_index


def _hash_data_files(data_directory: Path) -> str:
    digest = hashlib.sha256()
    for path in sorted(data_directory.rglob("*.yaml")):
        digest.update(path.read_bytes())
    return digest.hexdigest()[:VERSION_LENGTH]
