"""Decodes untrusted photos and encodes the copies that the media store keeps."""

import struct
from io import BytesIO
from typing import IO, Literal

from PIL import ExifTags, Image

from core.errors import ApiError, ErrorCode

ImageSize = Literal["full", "thumbnail"]
ImageFiles = dict[ImageSize, bytes]

MAX_UPLOAD_BYTES = 1536 * 1024
MAX_UPLOAD_PIXEL_COUNT = 25_000_000
MAX_EDGE_PIXELS = 1280
THUMBNAIL_EDGE_PIXELS = 256

# Pillow's JPEG reader also opens MPO, which many phone cameras write.
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")

TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def decode_upload(content: bytes) -> Image.Image:
    """Decode a photo from the app, after checking the upload limits."""
    if len(content) > MAX_UPLOAD_BYTES:
        detail = f"The image has {len(content)} bytes; the limit is {MAX_UPLOAD_BYTES}."
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, detail)
    return decode_image(BytesIO(content), max_pixel_count=MAX_UPLOAD_PIXEL_COUNT)


def decode_image(file: IO[bytes], *, max_pixel_count: int | None = None) -> Image.Image:
    """Return the photo in `file` upright, in RGB, within `MAX_EDGE_PIXELS` and without metadata."""
    try:
        image = Image.open(file, formats=ACCEPTED_FORMATS)
        if max_pixel_count is not None and image.width * image.height > max_pixel_count:
            detail = f"The image is {image.width} x {image.height}; the limit is {max_pixel_count}."
            raise ApiError(ErrorCode.IMAGE_TOO_LARGE, detail)
        image.draft(None, (MAX_EDGE_PIXELS, MAX_EDGE_PIXELS))
        pixels = reduce_image(convert_to_rgb(image), MAX_EDGE_PIXELS, reducing_gap=2)
    except Image.DecompressionBombError as error:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, str(error)) from error
    except (OSError, SyntaxError, ValueError) as error:
        detail = "The file is not a complete JPEG, PNG or WebP image."
        raise ApiError(ErrorCode.INVALID_IMAGE, detail) from error

    # Pillow writes `info` back on save; it holds the JPEG comment among other metadata.
    pixels.info.clear()
    transposition = TRANSPOSITIONS_BY_ORIENTATION.get(read_orientation(image))
    return pixels if transposition is None else pixels.transpose(transposition)


def convert_to_rgb(image: Image.Image) -> Image.Image:
    """Return `image` on white. It makes few copies, since each can take 100 MB."""
    if not image.has_transparency_data:
        return image if image.mode == "RGB" else image.convert("RGB")
    overlay = image if image.mode == "RGBA" else image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(overlay, mask=overlay)
    return background


def reduce_image(image: Image.Image, max_edge_pixels: int, *, reducing_gap: int) -> Image.Image:
    """Return a copy within `max_edge_pixels`. Unlike `Image.thumbnail`, no edge rounds to 0."""
    scale = min(max_edge_pixels / max(image.size), 1)
    width, height = (max(round(edge * scale), 1) for edge in image.size)
    return image.resize((width, height), reducing_gap=reducing_gap)


def read_orientation(image: Image.Image) -> int:
    # `ImageOps.exif_transpose` also rewrites the EXIF block, which fails on some phones' tags.
    try:
        return int(image.getexif().get(ExifTags.Base.Orientation, 1))
    except (SyntaxError, TypeError, ValueError, struct.error):
        return 1


def encode_jpeg(image: Image.Image) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=80)
    return output.getvalue()


def encode_image_files(image: Image.Image) -> ImageFiles:
    thumbnail = reduce_image(image, THUMBNAIL_EDGE_PIXELS, reducing_gap=1)
    return {"full": encode_jpeg(image), "thumbnail": encode_jpeg(thumbnail)}
