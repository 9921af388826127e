"""The shipped head on the real backbone. These tests check behaviour, not accuracy."""

from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageEnhance, ImageFilter, ImageOps

from dev.testing import encode_image

PHOTOS = [
    ("moringa-oleifera-1.jpg", "Moringa oleifera"),
    ("carica-papaya-1.jpg", "Carica papaya"),
    ("ricinus-communis-1.jpg", "Ricinus communis"),
]
TRANSFORMATIONS = {
    "unchanged": lambda image: image,
    "rotated by 90": lambda image: image.rotate(90, expand=True),
    "rotated by 180": lambda image: image.rotate(180),
    "rotated by 270": lambda image: image.rotate(270, expand=True),
    "portrait crop": lambda image: ImageOps.fit(image, (600, 800)),
    "landscape crop": lambda image: ImageOps.fit(image, (800, 600)),
    "recompressed": lambda image: Image.open(BytesIO(encode_image(image, quality=35))),
}


def draw_text_page():
    page = Image.new("RGB", (960, 1280), "white")
    ImageDraw.Draw(page).multiline_text((40, 40), "A page of text\n" * 14, "black", font_size=80)
    return page


def draw_colour_blocks():
    colours = np.random.default_rng(0).integers(0, 256, (9, 12, 3), dtype=np.uint8)
    return Image.fromarray(colours).resize((1280, 960), Image.Resampling.NEAREST)


@pytest.mark.parametrize(("file_name", "expected_name"), PHOTOS)
@pytest.mark.parametrize("transformation", TRANSFORMATIONS)
def test_copies_of_a_photo_give_the_same_plant(
    classifier, open_reference_photo, file_name, expected_name, transformation
):
    image = TRANSFORMATIONS[transformation](open_reference_photo(file_name))

    identification = classifier.identify_photo(image)

    assert identification.status == "identified"
    assert identification.candidates[0].name == expected_name


def test_castor_has_a_poison_warning(classifier, open_reference_photo):
    identification = classifier.identify_photo(open_reference_photo("ricinus-communis-1.jpg"))

    assert identification.poisonous_candidates[0].name == "Ricinus communis"


@pytest.mark.parametrize(
    ("degrade_image", "expected_tip"),
    [
        (lambda image: Image.new("RGB", image.size, "beige"), "blank"),
        (lambda image: ImageEnhance.Brightness(image).enhance(0.1), "dark"),
        (lambda image: image.filter(ImageFilter.GaussianBlur(image.width / 80)), "blurred"),
    ],
)
def test_unusable_frame_gives_no_plant_with_its_tip(
    classifier, open_reference_photo, degrade_image, expected_tip
):
    image = degrade_image(open_reference_photo("moringa-oleifera-1.jpg"))

    identification = classifier.identify_photo(image)

    assert (identification.status, identification.photo_tip) == ("no_plant", expected_tip)


@pytest.mark.parametrize("draw_image", [draw_text_page, draw_colour_blocks])
def test_non_plant_gives_no_plant(classifier, draw_image):
    identification = classifier.identify_photo(draw_image())

    assert (identification.status, identification.photo_tip) == ("no_plant", "not_plant")


def test_concurrent_calls_give_the_sequential_results(classifier, open_reference_photo):
    images = [open_reference_photo(file_name) for file_name, _ in PHOTOS]
    expected = [classifier.identify_photo(image) for image in images]

    with ThreadPoolExecutor(len(images)) as executor:
        assert list(executor.map(classifier.identify_photo, images)) == expected
