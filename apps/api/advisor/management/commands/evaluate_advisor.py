import json
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser
from pydantic import ValidationError

from advisor.evaluation.cases import FROZEN_CASES_PATH, load_cases
from advisor.evaluation.metrics import evaluate_cases
from advisor.replies import load_advisor
from catalog.loader import get_catalog


class Command(BaseCommand):
    help = "Measure the advisor on labelled messages, and print only the totals, as JSON."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "path", nargs="?", type=Path, default=FROZEN_CASES_PATH, help="a JSON Lines file"
        )

    def handle(self, *args: Any, path: Path, **options: Any) -> None:
        try:
            cases = load_cases(path)
        except (OSError, UnicodeDecodeError, ValidationError) as error:
            raise CommandError(f"Cannot read cases from {path}: {error}") from error
        self.stdout.write(json.dumps(evaluate_cases(load_advisor(), get_catalog(), cases)))
