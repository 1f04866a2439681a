"""Decoding of the photo files that sellers send."""

import struct
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from enum import StrEnum
from io import BytesIO
from typing import Self

from PIL import ExifTags, Image, ImageCms, ImageOps
from pillow_heif import register_heif_opener

MAX_FILE_BYTES = 30 * 1024 * 1024
# Above the 48 and 50 megapixel modes of phone cameras, and below Pillow's decompression bomb warning.
MAX_PIXEL_COUNT = 65_000_000
MAX_SIDE_PIXELS = 2048
SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP", "HEIF")
SRGB_PROFILE = ImageCms.createProfile("sRGB")
# What Pillow raises for corrupt EXIF data, which is no reason to refuse intact pixels.
EXIF_ERRORS = (AttributeError, LookupError, SyntaxError, TypeError, ValueError, struct.error)

register_heif_opener(thumbnails=False, depth_images=False, aux_images=False)


class PhotoErrorCode(StrEnum):
    EMPTY = "photoEmpty"
    TOO_LARGE = "photoTooLarge"
    TOO_MANY_PIXELS = "photoTooManyPixels"
    UNREADABLE = "photoUnreadable"


class PhotoError(ValueError):
    def __init__(self, code: PhotoErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code

    def __reduce__(self) -> tuple[type[Self], tuple[PhotoErrorCode, str]]:
        """Pickle both arguments, so that the error can pass from one process to another."""
        return type(self), (self.code, str(self))


@dataclass(frozen=True)
class DecodedPhoto:
    image: Image.Image
    """Upright, in sRGB, at most MAX_SIDE_PIXELS on its longer side, and without metadata."""
    captured_at: datetime | None
    """The camera's local time, labelled UTC: grouping uses only the differences between photos."""


def decode_photo(content: bytes) -> DecodedPhoto:
    """Decode a JPEG, PNG, WebP or HEIC file, recognised by its content. Raise PhotoError for any other input."""
    if not content:
        raise PhotoError(PhotoErrorCode.EMPTY, "The file is empty.")
    if len(content) > MAX_FILE_BYTES:
        raise PhotoError(PhotoErrorCode.TOO_LARGE, f"The file has {len(content)} bytes; the limit is {MAX_FILE_BYTES}.")
    try:
        return _decode_image(content)
    except PhotoError:
        raise
    except Image.DecompressionBombError as error:
        raise PhotoError(PhotoErrorCode.TOO_MANY_PIXELS, str(error)) from error
    except Exception as error:  # Pillow's decoders raise exceptions of many types for corrupt data.
        raise PhotoError(PhotoErrorCode.UNREADABLE, "The file is no complete JPEG, PNG, WebP or HEIC image.") from error


def _decode_image(content: bytes) -> DecodedPhoto:
    with Image.open(BytesIO(content), formats=SUPPORTED_FORMATS) as source:
        if source.width * source.height > MAX_PIXEL_COUNT:
            message = f"The image has {source.width}x{source.height} pixels; the limit is {MAX_PIXEL_COUNT}."
            raise PhotoError(PhotoErrorCode.TOO_MANY_PIXELS, message)
        if source.format == "HEIF":
            _check_box_lengths(content)
        source.load()
        captured_at = _read_capture_time(source)
        icc_profile = source.info.get("icc_profile")
        with suppress(*EXIF_ERRORS):
            ImageOps.exif_transpose(source, in_place=True)
        image = _convert_to_opaque_8_bit(source)
        image.thumbnail((MAX_SIDE_PIXELS, MAX_SIDE_PIXELS), Image.Resampling.LANCZOS)
        image = _convert_to_srgb(image, icc_profile)
    image.info.clear()
    return DecodedPhoto(image, captured_at)


def _check_box_lengths(content: bytes) -> None:
    """Raise EOFError for a truncated HEIF file, whose missing tiles libheif would silently leave blank."""
    offset = 0
    while offset + 8 <= len(content):
        box_length = int.from_bytes(content[offset : offset + 4])
        if box_length == 1:  # A 64-bit length follows the box type.
            box_length = int.from_bytes(content[offset + 8 : offset + 16])
        if box_length == 0:  # The box extends to the end of the file.
            return
        if content[offset + 4 : offset + 8] == b"mdat" and offset + box_length > len(content):
            raise EOFError(f"The media data ends at byte {offset + box_length} of a {len(content)}-byte file.")
        offset += box_length


def _read_capture_time(image: Image.Image) -> datetime | None:
    try:
        text = image.getexif().get_ifd(ExifTags.IFD.Exif).get(ExifTags.Base.DateTimeOriginal)
        return datetime.strptime(str(text), "%Y:%m:%d %H:%M:%S").replace(tzinfo=UTC)
    except EXIF_ERRORS:
        return None


def _convert_to_opaque_8_bit(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        return image.point(lambda value: value / 257).convert("L")
    if image.has_transparency_data:
        return Image.alpha_composite(Image.new("RGBA", image.size, "white"), image.convert("RGBA")).convert("RGB")
    return image if image.mode in ("RGB", "L", "CMYK") else image.convert("RGB")


def _convert_to_srgb(image: Image.Image, icc_profile: bytes | None) -> Image.Image:
    if not icc_profile:
        return image.convert("RGB")
    try:
        source_profile = ImageCms.ImageCmsProfile(BytesIO(icc_profile))
        return ImageCms.buildTransform(source_profile, SRGB_PROFILE, image.mode, "RGB").apply(image)
    except (OSError, ImageCms.PyCMSError):
        # Photo viewers ignore a corrupt profile too, so these are the colours that the seller saw.
        return image.convert("RGB")
