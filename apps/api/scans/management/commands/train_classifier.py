import json
from itertools import compress
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.management.base import BaseCommand, CommandError, CommandParser

from catalog.loader import get_catalog
from scans.identification.backbone import Backbone, hash_backbone
from scans.identification.head import save_head
from scans.training.embeddings import embed_photos
from scans.training.labels import build_taxonomy
from scans.training.photos import UNKNOWN_LICENCE, TrainingInputError, list_photos
from scans.training.pipeline import train_head
from scans.training.report import REPORT_FILE_NAME, build_report
from scans.training.selection import check_unique_paths, select_training_photos

# The range that scikit-learn accepts.
SEED_RANGE = range(2**32)


class Command(BaseCommand):
    help = "Train the classifier's head, and write it with its cross-validated report."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "source_paths",
            nargs="+",
            type=Path,
            metavar="SOURCE",
            help="A manifest CSV, or a directory with a subdirectory for each species.",
        )
        parser.add_argument(
            "--licence",
            action="append",
            default=[],
            dest="licences",
            help="Train only on photos with this licence. Repeat it for several licences.",
        )
        parser.add_argument(
            "--directory-licence",
            default=UNKNOWN_LICENCE,
            help="The licence of the photos in directories (default: %(default)s).",
        )
        parser.add_argument(
            "--output-directory",
            type=Path,
            default=settings.CLASSIFIER_TAXA_PATH.parent,
            help="Where to write the head (default: the head that the server loads).",
        )
        parser.add_argument("--seed", type=int, default=0, help="Seeds the cross-validation.")
        parser.add_argument("--thread-count", type=int, default=2, help="Default: %(default)s.")

    def handle(self, *args: Any, **options: Any) -> None:
        if options["thread_count"] < 1:
            raise CommandError(f"--thread-count must be at least 1, not {options['thread_count']}.")
        if options["seed"] not in SEED_RANGE:
            raise CommandError(f"--seed must be from 0 to {SEED_RANGE[-1]}, not {options['seed']}.")
        if not settings.BACKBONE_PATH.is_file():
            raise CommandError(f"{settings.BACKBONE_PATH} is missing. Run import_assets.")
        try:
            self.train_classifier(**options)
        except TrainingInputError as error:
            raise CommandError(str(error)) from error

    def train_classifier(
        self,
        *,
        source_paths: list[Path],
        licences: list[str],
        directory_licence: str,
        output_directory: Path,
        seed: int,
        thread_count: int,
        **options: Any,
    ) -> None:
        catalog = get_catalog()
        photos = [
            photo
            for path in source_paths
            for photo in list_photos(path, catalog, directory_licence)
        ]
        check_unique_paths(photos)
        training_mask = select_training_photos(photos, licences)
        training_photos = list(compress(photos, training_mask))
        embedded = embed_photos(photos, settings.BACKBONE_PATH, thread_count)

        self.stdout.write(f"Fitting and cross-validating on {len(training_photos)} photos.")
        backbone = Backbone(settings.BACKBONE_PATH)
        label_probabilities = backbone.compute_label_probabilities(embedded.embeddings)
        class_names = [photo.class_name for photo in training_photos]
        backbone_sha256 = hash_backbone(settings.BACKBONE_PATH)
        taxonomy = build_taxonomy(class_names, backbone.labels, backbone_sha256, catalog)
        result = train_head(embedded, label_probabilities, training_mask, taxonomy, seed)
        report = build_report(embedded, label_probabilities, training_photos, result)

        save_head(result.head, output_directory)
        report_text = json.dumps({"seed": seed, **report}, indent=2)
        (output_directory / REPORT_FILE_NAME).write_text(report_text + "\n")
        self.stdout.write(f"Wrote a head with {len(taxonomy.taxa)} taxa to {output_directory}.")
