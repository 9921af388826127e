"""Detects frames that are too dark, empty or blurred to identify."""

import numpy as np
from PIL import Image, ImageFilter

from scans.identification.types import FloatArray, PhotoTip
from scans.identification.views import View

# Each measure is a high percentile, so that a small or partly focused subject is sufficient.
SUBJECT_PERCENTILE = 99.5
# In levels of 8-bit luminance.
MIN_BRIGHTNESS = 55
MIN_COARSE_CONTRAST = 10
# Fine contrast divided by coarse contrast.
MIN_SHARPNESS = 0.24


def find_frame_defect(view: View) -> PhotoTip | None:
    brightness, coarse_contrast, fine_contrast = measure_frame(view)
    if brightness < MIN_BRIGHTNESS:
        return "dark"
    if coarse_contrast < MIN_COARSE_CONTRAST:
        return "blank"
    if fine_contrast < MIN_SHARPNESS * coarse_contrast:
        return "blurred"
    return None


def measure_frame(view: View) -> tuple[float, float, float]:
    """Return the brightness, the contrast of shapes and the contrast of edges."""
    luminance = Image.fromarray(view).convert("L")
    original, denoised, background = (_blur_image(luminance, radius) for radius in (0, 1.5, 12))
    return (
        _get_peak(denoised),
        _get_peak(np.abs(denoised - background)),
        _get_peak(np.abs(original - denoised)),
    )


def _blur_image(image: Image.Image, radius: float) -> FloatArray:
    return np.asarray(image.filter(ImageFilter.GaussianBlur(radius)), dtype=np.float32)


def _get_peak(values: FloatArray) -> float:
    return float(np.percentile(values, SUBJECT_PERCENTILE))
