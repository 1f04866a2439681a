"""Renders the studio version of a photo, unless a guard refuses it."""

from io import BytesIO

import numpy as np
from PIL import Image

from ai.analysis import GarmentAnalysis, PhotoAnalysis
from ai.network.arrays import Array
from ai.network.masks import decode_mask
from ai.results import StudioResult, StudioSkipReason
from ai.studio.backdrop import render_backdrop
from ai.studio.exposure import apply_gain, build_gain_table, choose_gain, measure_colour_difference
from ai.studio.opacity import compute_opacity, refine_mask
from ai.studio.regions import clean_mask, has_severed_part, smooth_doubtful_pixels
from ai.taxonomy import View

MAX_DELTA_E = 5
MAX_MASK_UNCERTAINTY = 0.035
"""Most masks that miss a sleeve or a panel measure more than this."""
MIN_WHOLE_VIEW_PROBABILITY = 0.03
"""Below this a photo is clearly a close-up, and its mask is not computed."""
MAX_SIDE_COVERAGE = 0.55
"""A garment that covers more of one side of the frame continues beyond it: the photo shows a part."""
SMOOTHING_SIGMA_PIXELS = 1.6
SAMPLE_GRID_SIZE = (64, 64)
MIN_GARMENT_AREA_RATIO = 0.02
JPEG_QUALITY = 92


def sample_grid(image: Image.Image) -> Array:
    return np.asarray(image.resize(SAMPLE_GRID_SIZE, Image.Resampling.NEAREST))


def is_cut_by_frame(is_garment: Array) -> bool:
    sides = (is_garment[0], is_garment[-1], is_garment[:, 0], is_garment[:, -1])
    return any(side.mean() > MAX_SIDE_COVERAGE for side in sides)


def compose_jpeg(image: Image.Image, mask: Image.Image, backdrop: Array) -> bytes:
    photo = Image.fromarray(backdrop).convert("RGB")
    photo.paste(image, mask=mask)
    buffer = BytesIO()
    photo.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()


def find_skip_reason(garment: GarmentAnalysis, probability: Array) -> StudioSkipReason | None:
    if garment.view is not View.WHOLE or is_cut_by_frame(clean_mask(probability) > 0.5):
        return StudioSkipReason.NOT_WHOLE_VIEW
    is_doubtful = garment.mask_uncertainty > MAX_MASK_UNCERTAINTY or has_severed_part(probability)
    return StudioSkipReason.SHAPE_GUARD if is_doubtful else None


def render_studio(image: Image.Image, analysis: PhotoAnalysis) -> StudioResult:
    garment = analysis.garment
    if not garment.has_garment:
        return StudioResult(jpeg=None, skip_reason=StudioSkipReason.NO_GARMENT, mask=None)
    if garment.view_probabilities[View.WHOLE] < MIN_WHOLE_VIEW_PROBABILITY:
        return StudioResult(jpeg=None, skip_reason=StudioSkipReason.NOT_WHOLE_VIEW, mask=None)

    probability = smooth_doubtful_pixels(decode_mask(garment.mask_png), SMOOTHING_SIGMA_PIXELS)
    if skip_reason := find_skip_reason(garment, probability):
        mask = Image.fromarray(compute_opacity(clean_mask(probability), image.size))
        return StudioResult(jpeg=None, skip_reason=skip_reason, mask=mask)

    opacity = compute_opacity(refine_mask(image, probability, garment), image.size)
    mask = Image.fromarray(opacity)
    is_garment = sample_grid(mask) == 255
    if is_garment.mean() < MIN_GARMENT_AREA_RATIO:
        return StudioResult(jpeg=None, skip_reason=StudioSkipReason.SHAPE_GUARD, mask=mask)

    photo_samples = sample_grid(image)
    garment_samples = photo_samples[is_garment]
    gain = choose_gain(photo_samples, garment_samples)
    backdrop = render_backdrop(opacity, apply_gain(garment_samples, gain))
    jpeg = compose_jpeg(image.point(build_gain_table(gain) * 3), mask, backdrop)
    encoded_samples = sample_grid(Image.open(BytesIO(jpeg)))[is_garment]
    if measure_colour_difference(garment_samples, encoded_samples) > MAX_DELTA_E:
        return StudioResult(jpeg=None, skip_reason=StudioSkipReason.COLOUR_GUARD, mask=mask)
    return StudioResult(jpeg=jpeg, skip_reason=None, mask=mask)
