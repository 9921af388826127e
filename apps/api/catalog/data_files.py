"""Reads a YAML data file into a validated model, or reports each invalid field."""

from collections.abc import Hashable
from dataclasses import dataclass
from pathlib import Path
from typing import Any, TypeVar

import yaml
from pydantic import TypeAdapter, ValidationError

ModelT = TypeVar("ModelT")


@dataclass(frozen=True)
class Violation:
    field: str
    message: str


class CatalogError(Exception):
    """An invalid data file. The message has one `path: field: reason` line per violation."""

    def __init__(self, path: Path, violations: list[Violation]) -> None:
        lines = (f"{path}: {violation.field}: {violation.message}" for violation in violations)
        super().__init__("\n".join(lines))
        self.path = path
        self.violations = violations


class UniqueKeyLoader(yaml.CSafeLoader):
    """Rejects a duplicate key, which PyYAML would resolve by discarding the earlier value."""

    def construct_mapping(self, node: yaml.MappingNode, deep: bool = False) -> dict[Hashable, Any]:
        mapping = super().construct_mapping(node, deep)
        if len(mapping) < len(node.value):
            keys = [key_node.value for key_node, _ in node.value]
            duplicate_keys = sorted({key for key in keys if keys.count(key) > 1})
            raise yaml.MarkedYAMLError(
                problem=f"duplicate keys {duplicate_keys}", problem_mark=node.start_mark
            )
        return mapping


def read_data_file(path: Path, model_type: type[ModelT]) -> ModelT:
    try:
        document = yaml.load(path.read_bytes(), Loader=UniqueKeyLoader)
        return TypeAdapter(model_type).validate_python(document)
    except (OSError, yaml.YAMLError) as error:
        raise CatalogError(path, [Violation("(file)", " ".join(str(error).split()))]) from error
    except ValidationError as error:
        violations = [
            Violation(".".join(map(str, detail["loc"])) or "(file)", detail["msg"])
            for detail in error.errors()
        ]
        raise CatalogError(path, violations) from error
