"""Builds the real classifier from the settings, after checking its head."""

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from catalog.loader import Catalog, get_catalog
from scans.identification.classifier import TrainedClassifier
from scans.identification.head import HeadError, load_head
from scans.identification.taxa import Taxonomy


def create_classifier() -> TrainedClassifier:
    if not settings.BACKBONE_PATH.is_file():
        raise ImproperlyConfigured(
            f"The backbone {settings.BACKBONE_PATH} is missing. Run `manage.py import_assets`."
        )
    try:
        head = load_head(settings.CLASSIFIER_TAXA_PATH.parent)
        check_taxonomy(head.taxonomy, get_catalog())
        return TrainedClassifier(settings.BACKBONE_PATH, head)
    except HeadError as error:
        raise ImproperlyConfigured(f"{error} Run `manage.py train_classifier`.") from error


def check_taxonomy(taxonomy: Taxonomy, catalog: Catalog) -> None:
    """Raise `HeadError` unless each taxon has a monograph that agrees on whether it is a poison."""
    for taxon in taxonomy.taxa:
        monograph = catalog.find_monograph(taxon.scientific_name)
        if monograph is None:
            raise HeadError(f"The head names {taxon.scientific_name}, which has no monograph.")
        if taxon.is_poisonous != (monograph.toxicity == "poisonous"):
            raise HeadError(
                f"The head has isPoisonous={taxon.is_poisonous} for {taxon.scientific_name}, "
                f"but its monograph has toxicity={monograph.toxicity}."
            )
