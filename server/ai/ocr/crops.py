"""Prepares the pixels inside a box for the models."""

import math

import cv2
import numpy as np
from cv2.typing import MatLike

from ai.ocr.boxes import Box

# Bounds the memory of a large crop. This many samples along a pixel's side prevent aliasing.
MAX_OVERSAMPLING = 3.5
# A larger gain turns the noise of plain fabric into strokes.
MAX_CONTRAST_GAIN = 3.0
# A slight blur joins the threads of woven letters into strokes.
WEAVE_BLUR_PIXELS = 0.7


def crop_box(pixels: MatLike, box: Box, size: tuple[int, int], blur_pixels: float = WEAVE_BLUR_PIXELS) -> MatLike:
    """Return the content of `box`, upright, resized to `size` (width, height) and with its contrast stretched."""
    sampling_step = max(1.0, box.height / size[1] / MAX_OVERSAMPLING)
    transform = np.column_stack([*(box.axes * sampling_step), box.corners[0]])
    sampled_size = (math.ceil(box.width / sampling_step), math.ceil(box.height / sampling_step))
    flags = cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP
    crop = cv2.warpAffine(pixels, transform, sampled_size, flags=flags, borderMode=cv2.BORDER_REPLICATE)
    crop = cv2.resize(crop, size, interpolation=cv2.INTER_AREA if size[1] < box.height else cv2.INTER_CUBIC)
    if blur_pixels:
        crop = cv2.GaussianBlur(crop, (0, 0), blur_pixels)
    return _stretch_contrast(crop)


def crop_grey(pixels: MatLike, box: Box, scale: float) -> MatLike:
    size = (math.ceil(box.width * scale), math.ceil(box.height * scale))
    return cv2.cvtColor(crop_box(pixels, box, size), cv2.COLOR_RGB2GRAY)


def resize_photo(pixels: MatLike, size: tuple[int, int]) -> MatLike:
    """Return the photo at `size` (width, height), with its contrast stretched."""
    # INTER_AREA is several times faster for a factor of exactly 2.
    oversampled = cv2.resize(pixels, (2 * size[0], 2 * size[1]))
    return _stretch_contrast(cv2.resize(oversampled, size, interpolation=cv2.INTER_AREA))


def _stretch_contrast(pixels: MatLike) -> MatLike:
    half_range = min(255.0, MAX_CONTRAST_GAIN * float(np.ptp(pixels))) / 2
    return cv2.normalize(pixels, pixels, 127.5 - half_range, 127.5 + half_range, cv2.NORM_MINMAX)
