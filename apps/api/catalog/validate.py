"""Validates monograph files without a database: `python -m catalog.validate [FILE...]`."""

import argparse
import sys
from collections.abc import Sequence
from pathlib import Path

from catalog.data_files import CatalogError
from catalog.loader import (
    list_monograph_paths,
    load_catalog,
    load_monograph,
    load_sources,
    load_vocabulary,
)


def collect_errors(paths: Sequence[Path]) -> list[CatalogError]:
    """Validate each file in `paths` by itself, so that one invalid file hides no other."""
    vocabulary, sources = load_vocabulary(), load_sources()
    errors = []
    for path in paths:
        try:
            load_monograph(path, vocabulary, sources)
        except CatalogError as error:
            errors.append(error)
    return errors


def run_validation(arguments: Sequence[str]) -> int:
    """Print every violation and return the exit status."""
    parser = argparse.ArgumentParser(prog="python -m catalog.validate")
    parser.add_argument("files", nargs="*", type=Path, help="default: the whole catalog")
    selected_paths = parser.parse_args(arguments).files
    paths = selected_paths or list_monograph_paths()
    try:
        errors = collect_errors(paths)
        if not errors and not selected_paths:
            load_catalog()
    except CatalogError as error:
        errors = [error]

    if errors:
        print(*errors, sep="\n", file=sys.stderr)
        return 1
    print(f"Valid monographs: {len(paths)}")
    return 0


if __name__ == "__main__":
    sys.exit(run_validation(sys.argv[1:]))
