import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import Image

from scans.identification.photo_views import VIEW_EDGE_PIXELS, create_views

edge_lengths = st.integers(1, 700)


@given(edge_lengths, edge_lengths, st.sampled_from(["RGB", "RGBA", "L", "P", "CMYK"]))
def test_any_image_gives_views_of_the_input_size(width, height, mode):
    views = create_views(Image.new(mode, (width, height)))

    assert {view.shape for view in views} == {(VIEW_EDGE_PIXELS, VIEW_EDGE_PIXELS, 3)}


@pytest.mark.parametrize("size", [(400, 300), (300, 400), (300, 300)])
@pytest.mark.parametrize("angle", [90, 180, 270])
def test_rotated_image_gives_the_same_set_of_views(size, angle):
    noise = np.random.default_rng(0).integers(50, 200, (12, 12, 3), dtype=np.uint8)
    image = Image.fromarray(noise).resize(size)

    rotated_views = create_views(image.rotate(angle, expand=True))

    for view in create_views(image):
        # Resampling rounds after each axis, so the order of the axes changes the last bit.
        assert any(np.allclose(view, rotated, rtol=0, atol=2) for rotated in rotated_views)
