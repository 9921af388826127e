"""Trains on drawn shapes, which stand in for the photos of four classes."""

import json

import numpy as np
import pytest
from django.conf import settings
from django.core.management import CommandError, call_command
from PIL import Image, ImageDraw

from scans.identification.classifier import TrainedClassifier
from scans.identification.head import load_head
from scans.identification.tests.assets import require_asset

SHAPES = {
    "Carica papaya": (3, "green"),
    "Ricinus communis": (30, "red"),
    "other_plant": (5, "yellow"),
    "not_plant": (4, "blue"),
}


def draw_photo(class_name, seed):
    side_count, colour = SHAPES[class_name]
    image = Image.new("RGB", (256, 256), "white")
    for x, y in np.random.default_rng(seed).integers(0, 256, (12, 2)).tolist():
        ImageDraw.Draw(image).regular_polygon((x, y, 24), side_count, fill=colour, outline="black")
    return image


@pytest.fixture(scope="module")
def photo_directory(tmp_path_factory):
    require_asset("models")
    directory = tmp_path_factory.mktemp("photos")
    for class_name in SHAPES:
        (directory / class_name).mkdir()
        for seed in range(6):
            draw_photo(class_name, seed).save(directory / class_name / f"{seed}.png")
    return directory


@pytest.fixture(scope="module")
def head_directory(photo_directory, tmp_path_factory):
    directory = tmp_path_factory.mktemp("head")
    call_command("train_classifier", photo_directory, output_directory=directory)
    return directory


def test_trained_head_names_a_new_photo(head_directory):
    classifier = TrainedClassifier(settings.BACKBONE_PATH, load_head(head_directory))

    identification = classifier.identify_photo(draw_photo("Ricinus communis", seed=100))

    assert identification.candidates[0].name == "Ricinus communis"


def test_report_measures_the_held_out_photos(head_directory):
    top1 = json.loads((head_directory / "report.json").read_text())["independentPhotos"]["top1"]

    assert (top1["count"], top1["sampleSize"]) == (12, 12)


def test_training_is_reproducible(photo_directory, head_directory, tmp_path):
    call_command("train_classifier", photo_directory, output_directory=tmp_path)

    for path in head_directory.iterdir():
        assert (tmp_path / path.name).read_bytes() == path.read_bytes()


def test_unreadable_photo_is_named_and_nothing_is_written(photo_directory, tmp_path):
    broken_path = tmp_path / "photos" / "Mentha" / "broken.jpg"
    broken_path.parent.mkdir(parents=True)
    broken_path.write_text("not an image")
    output_directory = tmp_path / "head"

    with pytest.raises(CommandError, match=r"broken\.jpg is unreadable"):
        call_command(
            "train_classifier",
            tmp_path / "photos",
            photo_directory,
            output_directory=output_directory,
        )

    assert not output_directory.exists()


def test_photo_in_two_sources_is_refused(photo_directory, tmp_path):
    with pytest.raises(CommandError, match=r"0\.png is listed 2 times"):
        call_command(
            "train_classifier", photo_directory, photo_directory, output_directory=tmp_path
        )


@pytest.mark.parametrize("option", ["--seed=-1", "--thread-count=0"])
def test_option_out_of_range_is_refused_before_training(option, tmp_path):
    with pytest.raises(CommandError, match=f"{option.partition('=')[0]} must be"):
        call_command("train_classifier", tmp_path, option, output_directory=tmp_path)
