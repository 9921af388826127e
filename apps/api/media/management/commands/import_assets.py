from typing import Any

import requests
from django.conf import settings
from django.core.management.base import BaseCommand, CommandError

from media.assets import Asset, fetch_asset, find_unimported_photos, import_photo, load_manifest

# pooch raises ValueError for a checksum mismatch; requests' errors derive from OSError.
FETCH_ERRORS = (OSError, ValueError)
# Tells a missing backbone, without which nothing is identified, from missing photos (1).
MISSING_BACKBONE_EXIT_CODE = 3


class Command(BaseCommand):
    help = "Verify or download the backbone and the reference photos, and import the photos."

    def handle(self, *args: Any, **options: Any) -> None:
        manifest = load_manifest()
        failures = []
        exit_code = 1
        try:
            fetch_asset(manifest.backbone)
        except FETCH_ERRORS as error:
            failures.append(describe_failure(manifest.backbone, error))
            exit_code = MISSING_BACKBONE_EXIT_CODE

        imported_count = 0
        for photo in find_unimported_photos(manifest):
            try:
                import_photo(photo)
                imported_count += 1
            except FETCH_ERRORS as error:
                failures.append(describe_failure(photo, error))
                if isinstance(error, requests.ConnectionError | requests.Timeout):
                    failures.append("The remaining photos were skipped: there is no connection.")
                    break

        self.stdout.write(f"Imported {imported_count} new reference photos.")
        if failures:
            fix = (
                f"Retry with a connection, or put the files in {settings.ASSET_DIRECTORY} "
                "(ASSET_DIRECTORY)."
            )
            raise CommandError("\n".join([*failures, fix]), returncode=exit_code)


def describe_failure(asset: Asset, error: Exception) -> str:
    return f"Could not get {asset.path} from {asset.url}: {type(error).__name__}."
