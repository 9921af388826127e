"""The copies of a photo that the backbone reads, in training and in inference alike."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps

VIEW_EDGE_PIXELS = 256
# A fast box filter shrinks a large photo to no less than this, before the slower resampling.
MIN_REDUCED_EDGE_PIXELS = 360

# RGB pixels with the shape (VIEW_EDGE_PIXELS, VIEW_EDGE_PIXELS, 3).
View = NDArray[np.uint8]


def create_views(image: Image.Image) -> list[View]:
    """Return two rotations of the whole frame, then the two other rotations of its centre.

    The rotations are relative to the long edge, so a rotated photo gives the same set of views.
    """
    reduction_factor = max(min(image.size) // MIN_REDUCED_EDGE_PIXELS, 1)
    rgb_image = image.convert("RGB").reduce(reduction_factor)
    size = (VIEW_EDGE_PIXELS, VIEW_EDGE_PIXELS)
    frame = np.asarray(rgb_image.resize(size, Image.Resampling.BICUBIC))
    centre = np.asarray(ImageOps.fit(rgb_image, size, Image.Resampling.BICUBIC))
    frame_turns, centre_turns = (0, 2), (1, 3)
    if image.height > image.width:
        frame_turns, centre_turns = centre_turns, frame_turns
    return [
        *(np.rot90(frame, turn_count) for turn_count in frame_turns),
        *(np.rot90(centre, turn_count) for turn_count in centre_turns),
    ]
