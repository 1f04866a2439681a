"""Conversion of an upload to the files that are stored. It runs in the conversion process, and imports no Django."""

from dataclasses import dataclass
from datetime import datetime

from ai.images import decode_photo
from listings.services.image_encoding import ImageFiles, build_image_files, encode_jpeg

# Re-encoding at this quality keeps the small print of labels legible.
ORIGINAL_JPEG_QUALITY = 92


@dataclass(frozen=True)
class ConvertedPhoto:
    files: ImageFiles
    size: tuple[int, int]
    captured_at: datetime | None


def convert_photo(content: bytes) -> ConvertedPhoto:
    """Return an upright sRGB JPEG without metadata and its thumbnail, or raise PhotoError."""
    decoded = decode_photo(content)
    files = build_image_files(encode_jpeg(decoded.image, ORIGINAL_JPEG_QUALITY))
    return ConvertedPhoto(files, decoded.image.size, decoded.captured_at)
