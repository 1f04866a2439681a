import struct
import subprocess
import sys
from functools import cache, partial
from io import BytesIO
from pathlib import Path

import numpy as np
import pytest
from PIL import ExifTags, Image, ImageCms, ImageDraw

from ai.images import decode_photo
from ai.local import LocalListingAI
from ai.results import Appearance, LabelReadings
from tests.support.sample_photos import list_sample_photos

# The CIE XYZ coordinates of the primaries, adapted to D50. Display P3 has the transfer curve of sRGB.
DISPLAY_P3_PRIMARIES = {
    b"rXYZ": (0.5151, 0.2412, -0.0011),
    b"gXYZ": (0.2920, 0.6922, 0.0419),
    b"bXYZ": (0.1571, 0.0666, 0.7841),
}

listing_ai = LocalListingAI()


def encode_image(image, image_format, **options):
    output = BytesIO()
    image.save(output, image_format, quality=90, **options)
    return output.getvalue()


def encode_rotated(image):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    return encode_image(image.rotate(90, expand=True), "JPEG", exif=exif)


def encode_display_p3(image):
    srgb_profile = ImageCms.createProfile("sRGB")
    profile = bytearray(ImageCms.ImageCmsProfile(srgb_profile).tobytes())
    for tag, coordinates in DISPLAY_P3_PRIMARIES.items():
        [tag_offset] = struct.unpack_from(">I", profile, profile.index(tag) + 4)
        struct.pack_into(">3i", profile, tag_offset + 8, *(round(value * 65536) for value in coordinates))
    converted = ImageCms.profileToProfile(image, srgb_profile, BytesIO(profile))
    return encode_image(converted, "JPEG", icc_profile=bytes(profile))


ENCODERS = {
    "JPEG": partial(encode_image, image_format="JPEG"),
    "HEIC": partial(encode_image, image_format="HEIF", enc_params={"preset": "ultrafast"}),
    "PNG": partial(encode_image, image_format="PNG", compress_level=1),
    "WebP": partial(encode_image, image_format="WEBP", method=0),
    "EXIF-rotated": encode_rotated,
    "Display P3": encode_display_p3,
}


@cache
def describe_jeans(encoding):
    originals = map(Image.open, list_sample_photos("jeans-front") + list_sample_photos("jeans-label"))
    images = [decode_photo(ENCODERS[encoding](original)).image for original in originals]
    analyses = [listing_ai.analyse_photo(image) for image in images]
    readings = listing_ai.read_labels(analyses)
    return {
        "views": [analysis.garment.view for analysis in analyses],
        "readings": [
            (reading.value, reading.is_certain) for reading in (readings.brand, readings.size, readings.fibres)
        ],
        "appearance": listing_ai.classify_appearance(analyses),
        "studio_skip_reason": listing_ai.render_studio(images[0], analyses[0]).skip_reason,
    }


def draw_blank_photo():
    return Image.new("RGB", (900, 1200), "gainsboro")


def draw_screenshot():
    image = Image.new("RGB", (750, 1600), "white")
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 0, 750, 160), fill="steelblue")
    for index, text in enumerate(["Your order", "ZARA", "Size M", "100% cotton", "Arrives on Monday"]):
        draw.rounded_rectangle((30, 220 + 200 * index, 720, 380 + 200 * index), 24, fill="whitesmoke")
        draw.text((60, 270 + 200 * index), text, "black", font_size=48)
    return image


def draw_landscape():
    image = Image.new("RGB", (1200, 900), "skyblue")
    draw = ImageDraw.Draw(image)
    draw.polygon([(0, 600), (250, 330), (480, 520), (800, 280), (1200, 600)], fill="slategrey")
    draw.rectangle((0, 600, 1200, 900), fill="olivedrab")
    draw.ellipse((950, 80, 1070, 200), fill="lightyellow")
    noise = np.random.default_rng(0).normal(0, 6, (900, 1200, 1))
    return Image.fromarray((np.asarray(image) + noise).clip(0, 255).astype(np.uint8))


@pytest.mark.parametrize("encoding", [name for name in ENCODERS if name != "JPEG"])
def test_encoding_does_not_change_the_result(encoding):
    assert describe_jeans(encoding) == describe_jeans("JPEG")


@pytest.mark.parametrize("draw_picture", [draw_blank_photo, draw_screenshot, draw_landscape])
def test_picture_without_a_garment_gives_empty_fields_and_no_studio(draw_picture):
    image = draw_picture()

    analysis = listing_ai.analyse_photo(image)

    assert (
        listing_ai.read_labels([analysis]),
        listing_ai.classify_appearance([analysis]),
        listing_ai.render_studio(image, analysis).jpeg,
    ) == (LabelReadings(), Appearance(), None)


def test_text_and_prices_import_no_image_library():
    script = """
import sys
from ai.local import LocalListingAI
from ai.results import ListingFacts
from ai.taxonomy import Category, Condition
facts = ListingFacts(Condition.GOOD, category=Category.DRESS)
LocalListingAI().write_text(facts, "en", 0)
LocalListingAI().suggest_prices(facts, "EUR")
print(*{"onnxruntime", "cv2", "scipy"} & set(sys.modules))
"""

    assert subprocess.check_output([sys.executable, "-c", script], cwd=Path(__file__).parents[2]).split() == []
