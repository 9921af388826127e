import json
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from core.errors import ApiError
from core.languages import DEFAULT_LANGUAGE
from media.images import decode_image, encode_jpeg
from scans.classifier import identify_stored_jpeg
from scans.rendering import render_identification


class Command(BaseCommand):
    help = "Identify photos as POST /scans does, and print one JSON line for each."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("paths", nargs="+", metavar="PATH")

    def handle(self, *args: Any, paths: list[str], **options: Any) -> None:
        failure_count = 0
        for path in paths:
            try:
                record = identify_file(Path(path))
            except (ApiError, OSError) as error:
                failure_count += 1
                record = {"status": "failed", "error": str(error)}
            self.stdout.write(json.dumps({"path": path, **record}, ensure_ascii=False))
        if failure_count:
            raise CommandError(f"{failure_count} of {len(paths)} files could not be read.")


def identify_file(path: Path) -> dict[str, Any]:
    with path.open("rb") as file:
        identification = identify_stored_jpeg(encode_jpeg(decode_image(file)))
    plant = render_identification(identification, DEFAULT_LANGUAGE).plant
    has_match = identification.status != "no_plant"
    return {
        "status": identification.status,
        "confidence": identification.confidence,
        "scientificName": identification.candidates[0].name if has_match else None,
        "candidates": [vars(candidate) for candidate in identification.candidates],
        "poisonWarnings": [candidate.name for candidate in identification.poisonous_candidates],
        "photoTip": identification.photo_tip,
        "includesPreparation": bool(plant and plant["preparation"]),
        "isDemo": identification.is_demo,
    }
