import json
import shutil

import pytest
from django.conf import settings as django_settings
from django.core.exceptions import ImproperlyConfigured

from catalog.loader import get_catalog
from scans.classifier_factory import check_taxonomy, create_classifier
from scans.identification.head import HeadError, load_head

SHIPPED_HEAD_DIRECTORY = django_settings.CLASSIFIER_TAXA_PATH.parent


@pytest.fixture
def head_directory(settings, tmp_path):
    """A copy of the shipped head, which the settings name together with a different backbone."""
    directory = shutil.copytree(SHIPPED_HEAD_DIRECTORY, tmp_path / "head")
    settings.CLASSIFIER_TAXA_PATH = directory / "taxa.json"
    settings.BACKBONE_PATH = tmp_path / "backbone.tar.gz"
    settings.BACKBONE_PATH.write_bytes(b"another model")
    return directory


def edit_taxa_file(head_directory, edit_content):
    path = head_directory / "taxa.json"
    content = json.loads(path.read_text())
    edit_content(content)
    path.write_text(json.dumps(content))


def replace_first_taxon(**fields):
    taxonomy = load_head(SHIPPED_HEAD_DIRECTORY).taxonomy
    return taxonomy.model_copy(update={"taxa": [taxonomy.taxa[0].model_copy(update=fields)]})


def test_shipped_head_matches_the_catalog_and_covers_enough_taxa():
    taxonomy = load_head(SHIPPED_HEAD_DIRECTORY).taxonomy

    check_taxonomy(taxonomy, get_catalog())

    assert len(taxonomy.taxa) >= 70
    assert sum(taxon.can_be_identified for taxon in taxonomy.taxa) >= 45


def test_taxon_without_a_monograph_is_refused():
    with pytest.raises(HeadError, match="Bellis perennis, which has no monograph"):
        check_taxonomy(replace_first_taxon(scientific_name="Bellis perennis"), get_catalog())


def test_taxon_whose_toxicity_changed_is_refused():
    taxonomy = replace_first_taxon(scientific_name="Ricinus communis", is_poisonous=False)

    with pytest.raises(HeadError, match="toxicity=poisonous"):
        check_taxonomy(taxonomy, get_catalog())


def test_head_of_another_backbone_is_refused(head_directory):
    with pytest.raises(ImproperlyConfigured, match="trained on the backbone with SHA-256"):
        create_classifier()


def test_missing_backbone_names_the_fix(head_directory, settings):
    settings.BACKBONE_PATH.unlink()

    with pytest.raises(ImproperlyConfigured, match="import_assets"):
        create_classifier()


def test_unknown_format_version_is_refused(head_directory):
    edit_taxa_file(head_directory, lambda content: content.update(formatVersion=2))

    with pytest.raises(ImproperlyConfigured, match="formatVersion"):
        create_classifier()


def test_weights_of_other_taxa_are_refused(head_directory):
    edit_taxa_file(head_directory, lambda content: content["taxa"].pop())

    with pytest.raises(ImproperlyConfigured, match="list different taxa"):
        create_classifier()


def test_truncated_weights_are_refused(head_directory):
    path = head_directory / "weights.npz"
    path.write_bytes(path.read_bytes()[:1000])

    with pytest.raises(ImproperlyConfigured, match="unreadable"):
        create_classifier()
