"""The JPEG files of a stored image. The conversion process imports this module, so it imports no Django."""

from dataclasses import dataclass
from io import BytesIO

from PIL import Image

# Half the width of a phone's screen at three pixels a point.
THUMBNAIL_SIDE_PIXELS = 560
THUMBNAIL_JPEG_QUALITY = 80


@dataclass(frozen=True)
class ImageFiles:
    jpeg: bytes
    thumbnail_jpeg: bytes


def encode_jpeg(image: Image.Image, quality: int) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality)
    return output.getvalue()


def build_image_files(jpeg: bytes) -> ImageFiles:
    thumbnail = Image.open(BytesIO(jpeg))
    # A reducing gap of 1 lets the JPEG decoder do most of the downscaling.
    thumbnail.thumbnail((THUMBNAIL_SIDE_PIXELS, THUMBNAIL_SIDE_PIXELS), reducing_gap=1)
    return ImageFiles(jpeg, encode_jpeg(thumbnail, THUMBNAIL_JPEG_QUALITY))
