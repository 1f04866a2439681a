from datetime import UTC, datetime
from io import BytesIO

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageCms

from ai.images import MAX_FILE_BYTES, SUPPORTED_FORMATS, PhotoError, PhotoErrorCode, decode_photo

RED = (200, 30, 30)
BLUE = (30, 30, 200)


def create_image():
    """Return a portrait image, red above blue."""
    image = Image.new("RGB", (64, 96), BLUE)
    image.paste(RED, (0, 0, 64, 48))
    return image


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def get_error_code(content):
    with pytest.raises(PhotoError) as error_info:
        decode_photo(content)
    return error_info.value.code


@pytest.mark.parametrize("image_format", SUPPORTED_FORMATS)
def test_rotated_photo_is_decoded_upright(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    content = encode_image(create_image().rotate(90, expand=True), image_format, exif=exif.tobytes())

    image = decode_photo(content).image

    assert (image.mode, image.size) == ("RGB", (64, 96))
    assert image.getpixel((32, 10)) == pytest.approx(RED, abs=6)


def test_large_photo_is_reduced_to_2048_pixels():
    assert decode_photo(encode_image(Image.new("RGB", (3000, 300)))).image.size == (2048, 205)


def test_embedded_colour_profile_is_applied():
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = srgb_profile.replace(b"rXYZ", b"____").replace(b"bXYZ", b"rXYZ").replace(b"____", b"bXYZ")

    image = decode_photo(encode_image(create_image(), "PNG", icc_profile=swapped_profile)).image

    assert image.getpixel((32, 10)) == pytest.approx(BLUE, abs=2)


def test_corrupt_colour_profile_is_ignored():
    image = decode_photo(encode_image(create_image(), "PNG", icc_profile=b"corrupt")).image

    assert image.getpixel((32, 10)) == RED


@pytest.mark.parametrize(
    ("image", "image_format", "expected_colour"),
    [
        (Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG", (255, 255, 255)),
        (Image.new("I;16", (8, 8), 32896), "PNG", (128, 128, 128)),
        (Image.new("RGB", (8, 8), RED).quantize(), "PNG", RED),
        (Image.new("CMYK", (8, 8), (0, 255, 255, 0)), "JPEG", (255, 0, 0)),
    ],
    ids=["transparent", "16-bit", "palette", "CMYK"],
)
def test_other_pixel_modes_keep_their_appearance(image, image_format, expected_colour):
    decoded = decode_photo(encode_image(image, image_format))

    assert decoded.image.getpixel((0, 0)) == pytest.approx(expected_colour, abs=2)


@pytest.mark.parametrize(
    ("text", "expected_time"),
    [("2026:03:01 10:20:30", datetime(2026, 3, 1, 10, 20, 30, tzinfo=UTC)), ("0000:00:00 00:00:00", None)],
)
def test_capture_time_is_read_when_valid(text, expected_time):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.Exif)[ExifTags.Base.DateTimeOriginal] = text

    assert decode_photo(encode_image(create_image(), exif=exif)).captured_at == expected_time


def test_empty_file_is_refused():
    assert get_error_code(b"") == PhotoErrorCode.EMPTY


def test_oversized_file_is_refused():
    assert get_error_code(bytes(MAX_FILE_BYTES + 1)) == PhotoErrorCode.TOO_LARGE


@pytest.mark.parametrize("side", [8100, 14000])
def test_image_over_65_megapixels_is_refused(side):
    assert get_error_code(encode_image(Image.new("1", (side, side)), "PNG")) == PhotoErrorCode.TOO_MANY_PIXELS


def test_unsupported_format_is_refused():
    assert get_error_code(encode_image(create_image(), "GIF")) == PhotoErrorCode.UNREADABLE


@pytest.mark.parametrize("image_format", SUPPORTED_FORMATS)
def test_truncated_file_is_refused(image_format):
    noise = np.random.default_rng(0).integers(256, size=(96, 96, 3), dtype=np.uint8)
    content = encode_image(Image.fromarray(noise), image_format)

    assert get_error_code(content[: len(content) * 3 // 4]) == PhotoErrorCode.UNREADABLE


@pytest.mark.filterwarnings("ignore::UserWarning")
@pytest.mark.parametrize("image_format", SUPPORTED_FORMATS)
def test_corrupt_byte_gives_an_image_or_a_photo_error(image_format):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif.get_ifd(ExifTags.IFD.Exif)[ExifTags.Base.DateTimeOriginal] = "2026:03:01 10:20:30"
    content = encode_image(create_image(), image_format, exif=exif.tobytes())

    @settings(derandomize=True, deadline=None, max_examples=150)
    @given(index=st.integers(0, len(content) - 1), byte=st.binary(min_size=1, max_size=1))
    def check_corruption(index, byte):
        try:
            decoded = decode_photo(content[:index] + byte + content[index + 1 :])
        except PhotoError:
            return
        assert len(decoded.image.getpixel((0, 0))) == 3

    check_corruption()
