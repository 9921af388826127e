import hashlib
from functools import partial
from http.server import HTTPServer, SimpleHTTPRequestHandler
from threading import Thread

import pytest
from django.core.management import CommandError, call_command

from dev.testing import create_jpeg
from media import assets
from media.models import ReferencePhoto
from media.reference_photos import get_reference_photos

pytestmark = pytest.mark.django_db

FILES = {"model.tar.gz": b"model", "neem.jpg": create_jpeg()}


@pytest.fixture(autouse=True)
def publisher_directory(tmp_path, settings, monkeypatch):
    """Serves `FILES` on loopback and makes them the manifest."""
    directory = tmp_path / "publisher"
    directory.mkdir()
    server = HTTPServer(("127.0.0.1", 0), partial(SimpleHTTPRequestHandler, directory=directory))
    Thread(target=server.serve_forever, args=(0.01,)).start()

    def publish_file(name):
        (directory / name).write_bytes(FILES[name])
        return {
            "path": name,
            "url": f"http://127.0.0.1:{server.server_port}/{name}",
            "sha256": hashlib.sha256(FILES[name]).hexdigest(),
            "author": "Test author",
            "licence": "CC0",
        }

    photo = {**publish_file("neem.jpg"), "scientific_name": "Azadirachta indica", "source_page": ""}
    manifest = assets.Manifest(backbone=publish_file("model.tar.gz"), reference_photos=[photo])
    (tmp_path / "manifest.json").write_text(manifest.model_dump_json())
    monkeypatch.setattr(assets, "MANIFEST_PATH", tmp_path / "manifest.json")
    settings.ASSET_DIRECTORY = tmp_path / "assets"
    yield directory
    server.shutdown()
    server.server_close()


def test_missing_files_are_downloaded_and_photos_are_credited(settings):
    call_command("import_assets")

    assert (settings.ASSET_DIRECTORY / "model.tar.gz").read_bytes() == b"model"
    assert get_reference_photos()["Azadirachta indica"][0]["author"] == "Test author"


def test_second_import_adds_nothing():
    call_command("import_assets")
    call_command("import_assets")

    assert ReferencePhoto.objects.count() == 1


def test_photo_that_an_operator_removed_stays_removed():
    call_command("import_assets")
    ReferencePhoto.objects.all().delete()

    call_command("import_assets")

    assert not ReferencePhoto.objects.exists()


def test_backbone_with_another_checksum_is_refused(publisher_directory, settings):
    (publisher_directory / "model.tar.gz").write_bytes(b"another model")

    with pytest.raises(CommandError, match=r"model\.tar\.gz") as failure:
        call_command("import_assets")

    assert failure.value.returncode == 3
    assert not (settings.ASSET_DIRECTORY / "model.tar.gz").exists()
