"""Renders the studio version of a photo, unless a guard refuses it."""

from io import BytesIO

import cv2
import numpy as np
from PIL import Image

from ai.analysis import PhotoAnalysis
from ai.network.arrays import Array
from ai.network.masks import decode_mask
from ai.results import StudioResult, StudioSkipReason
from ai.studio.backdrop import render_backdrop
from ai.studio.exposure import apply_gain, choose_gain, measure_colour_difference
from ai.studio.matting import compute_opacity
from ai.taxonomy import View

MAX_DELTA_E = 5
MAX_MASK_UNCERTAINTY = 0.08
SAMPLE_GRID_SIZE = (64, 64)
MIN_GARMENT_AREA_RATIO = 0.02
JPEG_QUALITY = 92


def sample_grid(image: Array) -> Array:
    return cv2.resize(image, SAMPLE_GRID_SIZE, interpolation=cv2.INTER_NEAREST_EXACT)


def compose_jpeg(pixels: Array, mask: Image.Image, backdrop: Array) -> bytes:
    photo = Image.fromarray(backdrop).convert("RGB")
    photo.paste(Image.fromarray(pixels), mask=mask)
    buffer = BytesIO()
    photo.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def render_studio(image: Image.Image, analysis: PhotoAnalysis) -> StudioResult:
    garment = analysis.garment
    if not garment.has_garment:
        return StudioResult(jpeg=None, skip_reason=StudioSkipReason.NO_GARMENT, mask=None)
    if garment.view is not View.WHOLE:
        return StudioResult(jpeg=None, skip_reason=StudioSkipReason.NOT_WHOLE_VIEW, mask=None)

    pixels = np.asarray(image)
    opacity = compute_opacity(pixels, decode_mask(garment.mask_png))
    mask = Image.fromarray(opacity)
    is_garment = sample_grid(opacity) == 255
    if garment.mask_uncertainty > MAX_MASK_UNCERTAINTY or is_garment.mean() < MIN_GARMENT_AREA_RATIO:
        return StudioResult(jpeg=None, skip_reason=StudioSkipReason.SHAPE_GUARD, mask=mask)

    photo_samples = sample_grid(pixels)
    garment_samples = photo_samples[is_garment]
    gain = choose_gain(photo_samples, garment_samples)
    jpeg = compose_jpeg(apply_gain(pixels, gain), mask, render_backdrop(opacity, apply_gain(garment_samples, gain)))
    encoded_samples = sample_grid(np.asarray(Image.open(BytesIO(jpeg))))[is_garment]
    if measure_colour_difference(garment_samples, encoded_samples) > MAX_DELTA_E:
        return StudioResult(jpeg=None, skip_reason=StudioSkipReason.COLOUR_GUARD, mask=mask)
    return StudioResult(jpeg=jpeg, skip_reason=None, mask=mask)
