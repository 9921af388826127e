"""The copies of a photo that the backbone reads, in training and in inference alike."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image

VIEW_EDGE_PIXELS = 256

# RGB pixels with the shape (VIEW_EDGE_PIXELS, VIEW_EDGE_PIXELS, 3).
View = NDArray[np.uint8]


def create_views(image: Image.Image) -> list[View]:
    """Return the whole frame in its four rotations, the unrotated one first.

    A rotated photo gives the same set of views, and therefore the same embedding.
    """
    size = (VIEW_EDGE_PIXELS, VIEW_EDGE_PIXELS)
    frame = np.asarray(image.convert("RGB").resize(size, Image.Resampling.BICUBIC))
    return [np.rot90(frame, quarter_turn_count) for quarter_turn_count in range(4)]
