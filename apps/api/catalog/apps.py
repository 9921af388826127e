from django.apps import AppConfig

from catalog.loader import get_catalog


class CatalogConfig(AppConfig):
    name = "catalog"

    def ready(self) -> None:
        # An invalid data file stops the process at start, not at the first request.
        get_catalog()
