from io import BytesIO

import pytest
from hypothesis import given
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageChops, ImageStat

from core.errors import ApiError, ErrorCode
from dev.testing import encode_image
from media.images import MAX_UPLOAD_BYTES, decode_upload, encode_image_files, encode_jpeg

# The transposition that a camera applies to the upright scene for each EXIF orientation.
SENSOR_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def create_scene():
    scene = Image.new("RGB", (96, 64), "darkgreen")
    scene.paste("yellow", (0, 0, 32, 32))
    return scene


def assert_same_picture(actual, expected):
    assert actual.size == expected.size
    assert max(ImageStat.Stat(ImageChops.difference(actual, expected)).mean) < 4


def get_refusal_code(content):
    with pytest.raises(ApiError) as refusal:
        decode_upload(content)
    return refusal.value.code


@pytest.mark.parametrize(("orientation", "transposition"), SENSOR_TRANSPOSITIONS.items())
def test_orientation_is_applied(orientation, transposition):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    content = encode_image(create_scene().transpose(transposition), exif=exif)

    assert_same_picture(decode_upload(content), create_scene())


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(encode_image(create_scene(), progressive=True), id="progressive"),
        pytest.param(encode_image(create_scene().convert("CMYK")), id="cmyk"),
        pytest.param(encode_image(create_scene(), exif=b"Exif\0\0II*\0\xff\xff"), id="broken-exif"),
        pytest.param(encode_image(create_scene(), exif=b"Exif\0\0garbage!"), id="non-tiff-exif"),
        pytest.param(encode_image(create_scene(), "PNG"), id="png"),
        pytest.param(encode_image(create_scene(), "WEBP", lossless=True), id="webp"),
        pytest.param(
            encode_image(
                create_scene(), "MPO", save_all=True, append_images=[Image.new("RGB", (96, 64))]
            ),
            id="mpo",
        ),
    ],
)
def test_phone_encodings_decode_to_the_same_picture(content):
    assert_same_picture(decode_upload(content), create_scene())


def test_greyscale_photo_becomes_rgb():
    greyscale = create_scene().convert("L")

    assert_same_picture(decode_upload(encode_image(greyscale)), greyscale.convert("RGB"))


def test_transparency_becomes_white():
    content = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert decode_upload(content).getpixel((0, 0)) == (255, 255, 255)


def test_large_photo_is_reduced_to_1280_pixels():
    assert decode_upload(encode_image(Image.new("RGB", (3000, 4000)))).size == (960, 1280)


@pytest.mark.parametrize("size", [(1, 1), (1280, 2), (2, 20_000)])
def test_thin_image_has_a_thumbnail(size):
    files = encode_image_files(decode_upload(encode_image(Image.new("RGB", size))))

    assert min(Image.open(BytesIO(files["thumbnail"])).size) == 1


def test_encoded_copy_has_no_metadata():
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "SECRET"
    content = encode_image(create_scene(), exif=exif, xmp=b"<x>SECRET</x>", comment="SECRET")

    stored_content = encode_jpeg(decode_upload(content))

    assert b"SECRET" not in stored_content
    assert not Image.open(BytesIO(stored_content)).getexif()


def test_truncated_jpeg_is_refused():
    content = encode_image(Image.effect_noise((200, 200), 50))

    assert get_refusal_code(content[: len(content) // 2]) == ErrorCode.INVALID_IMAGE


def test_heic_is_refused():
    assert get_refusal_code(b"\0\0\0\x18ftypheic" + bytes(100)) == ErrorCode.INVALID_IMAGE


def test_excess_bytes_are_refused():
    assert get_refusal_code(bytes(MAX_UPLOAD_BYTES + 1)) == ErrorCode.IMAGE_TOO_LARGE


def test_excess_pixels_are_refused():
    content = encode_image(Image.new("1", (6000, 5000)), "PNG")

    assert get_refusal_code(content) == ErrorCode.IMAGE_TOO_LARGE


@pytest.mark.filterwarnings("ignore::PIL.Image.DecompressionBombWarning")
@given(st.data())
def test_corrupted_jpeg_is_decoded_or_refused(data):
    content = bytearray(encode_image(create_scene()))
    indexes = data.draw(st.lists(st.integers(0, len(content) - 1), min_size=1, max_size=8))
    for index in indexes:
        content[index] = data.draw(st.integers(0, 255))

    try:
        outcome = decode_upload(bytes(content)).mode
    except ApiError as error:
        outcome = error.code

    assert outcome in ("RGB", ErrorCode.INVALID_IMAGE, ErrorCode.IMAGE_TOO_LARGE)
