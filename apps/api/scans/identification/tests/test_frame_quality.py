import numpy as np
import pytest
from PIL import Image, ImageDraw, ImageEnhance, ImageFilter

from scans.identification.frame_quality import find_frame_defect
from scans.identification.photo_views import create_views

SIZE = (1280, 960)


def draw_leaves(leaf_count, background):
    generator = np.random.default_rng(0)
    image = Image.new("RGB", SIZE, background)
    for left, top, green in generator.integers((0, 0, 90), (1100, 850, 220), (leaf_count, 3)):
        box = (left, top, left + 180, top + 70)
        ImageDraw.Draw(image).ellipse(box, fill=(40, int(green), 30), outline="black", width=4)
    return image


def find_defect(image):
    return find_frame_defect(create_views(image)[0])


@pytest.mark.parametrize(("leaf_count", "background"), [(200, "brown"), (1, "white"), (2, "black")])
def test_sharp_subject_has_no_defect(leaf_count, background):
    assert find_defect(draw_leaves(leaf_count, background)) is None


@pytest.mark.parametrize("colour", ["white", "grey", "green", "blue"])
def test_uniform_frame_is_blank(colour):
    assert find_defect(Image.new("RGB", SIZE, colour)) == "blank"


def test_unevenly_lit_wall_with_sensor_noise_is_blank():
    noise = np.random.default_rng(0).normal(0, 8, SIZE[::-1])
    wall = Image.fromarray((np.linspace(120, 210, SIZE[0]) + noise).astype(np.uint8))

    assert find_defect(wall) == "blank"


@pytest.mark.parametrize("brightness", [0, 0.15])
def test_underexposed_frame_is_dark(brightness):
    image = ImageEnhance.Brightness(draw_leaves(200, "brown")).enhance(brightness)

    assert find_defect(image) == "dark"


def test_unfocused_frame_is_blurred():
    assert find_defect(draw_leaves(200, "white").filter(ImageFilter.GaussianBlur(12))) == "blurred"


def test_focused_subject_on_an_unfocused_background_has_no_defect():
    sharp_image = draw_leaves(200, "brown")
    image = sharp_image.filter(ImageFilter.GaussianBlur(20))
    image.paste(sharp_image.crop((440, 330, 840, 630)), (440, 330))

    assert find_defect(image) is None
