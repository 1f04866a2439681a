"""Renders the studio version of a photo, unless a guard refuses it."""

from io import BytesIO

import numpy as np
from PIL import Image

from ai.analysis import GarmentAnalysis, PhotoAnalysis
from ai.network.arrays import Array, get_size
from ai.network.masks import decode_mask
from ai.results import StudioResult, StudioSkipReason
from ai.studio.backdrop import render_backdrop
from ai.studio.exposure import apply_gain, build_gain_table, choose_gain, measure_colour_difference
from ai.studio.gaps import open_gaps
from ai.studio.hangers import resolve_hanger
from ai.studio.matting import compute_opacity
from ai.studio.regions import clean_mask, has_severed_part, smooth_doubtful_pixels
from ai.studio.straps import join_strap
from ai.taxonomy import Category, View

MAX_DELTA_E = 5
MAX_MASK_UNCERTAINTY = 0.035
"""Most masks that miss a sleeve or a panel measure more than this."""
MIN_WHOLE_VIEW_PROBABILITY = 0.03
"""Below this a photo is clearly a close-up, and its mask is not computed."""
MAX_SIDE_COVERAGE = 0.55
"""A garment that covers more of one side of the frame continues beyond it: the photo shows a part."""
SAMPLE_GRID_SIZE = (64, 64)
MIN_GARMENT_AREA_RATIO = 0.02
MIN_BAG_PROBABILITY = 0.6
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


def refine_mask(image: Image.Image, probability: Array, garment: GarmentAnalysis) -> Array:
    if garment.category_probabilities[Category.BAG] >= MIN_BAG_PROBABILITY:
        return join_strap(clean_mask(probability))
    pixels = np.asarray(image.resize(get_size(probability), Image.Resampling.BOX, reducing_gap=1))
    probability = clean_mask(open_gaps(pixels, probability))
    if garment.hanger_mask_png is None:
        return probability
    return clean_mask(resolve_hanger(pixels, probability, decode_mask(garment.hanger_mask_png)))


def render_studio(image: Image.Image, analysis: PhotoAnalysis) -> StudioResult:
    garment = analysis.garment
    if not garment.has_garment:
        return StudioResult(jpeg=None, skip_reason=StudioSkipReason.NO_GARMENT, mask=None)
    if garment.view_probabilities[View.WHOLE] < MIN_WHOLE_VIEW_PROBABILITY:
        return StudioResult(jpeg=None, skip_reason=StudioSkipReason.NOT_WHOLE_VIEW, mask=None)

    probability = smooth_doubtful_pixels(decode_mask(garment.mask_png))
    opacity = compute_opacity(image, refine_mask(image, probability, garment))
    mask = Image.fromarray(opacity)
    is_garment = sample_grid(mask) == 255
    if garment.view is not View.WHOLE or is_cut_by_frame(is_garment):
        return StudioResult(jpeg=None, skip_reason=StudioSkipReason.NOT_WHOLE_VIEW, mask=mask)
    is_doubtful = garment.mask_uncertainty > MAX_MASK_UNCERTAINTY or has_severed_part(probability)
    if is_doubtful or is_garment.mean() < MIN_GARMENT_AREA_RATIO:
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
