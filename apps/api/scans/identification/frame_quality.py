"""Detects frames that are too dark, empty or blurred to identify."""

import numpy as np
from PIL import Image, ImageFilter

from scans.identification.photo_views import View
from scans.identification.types import FloatArray, PhotoTip

# Each measure is a high percentile, so that a small or partly focused subject is sufficient.
SUBJECT_PERCENTILE = 99.9
# In 8-bit levels.
MIN_BRIGHTNESS = 64
MIN_SHAPE_CONTRAST = 12
# Edges are sharp from this contrast, or from this share of the shapes' contrast.
SHARP_EDGE_CONTRAST = 26
SHARP_EDGE_RATIO = 0.28


def find_frame_defect(view: View) -> PhotoTip | None:
    red, green, blue = np.moveaxis(view.astype(np.float32), 2, 0)
    if _compute_subject_level(np.maximum.reduce([red, green, blue])) < MIN_BRIGHTNESS:
        return "dark"

    luminance = Image.fromarray(view).convert("L")
    original, denoised, background = (_blur_image(luminance, radius) for radius in (0, 1.5, 12))
    shape_contrast = _compute_subject_level(np.abs(denoised - background))
    if shape_contrast < MIN_SHAPE_CONTRAST:
        return "blank"
    edge_contrast = _compute_subject_level(np.abs(original - denoised))
    if edge_contrast < min(SHARP_EDGE_CONTRAST, SHARP_EDGE_RATIO * shape_contrast):
        return "blurred"
    return None


def _blur_image(image: Image.Image, radius: float) -> FloatArray:
    return np.asarray(image.filter(ImageFilter.GaussianBlur(radius)), dtype=np.float32)


def _compute_subject_level(values: FloatArray) -> float:
    return float(np.percentile(values, SUBJECT_PERCENTILE))
