"""Turns the network's small mask into an opacity that follows the photo's own edges."""

import cv2
import numpy as np
from PIL import Image

from ai.network.arrays import Array, Size, get_size

WORKING_SIDE_PIXELS = 1024
"""The outline is refined at this size. The distances below are in its pixels."""
MAX_INWARD_SHIFT_PIXELS = 4
"""A larger shift cuts into prints and trims of the background's colour."""
MAX_OUTWARD_SHIFT_PIXELS = 1.5
"""Small, because a dark garment's shadow and hanger have its colour."""
SAMPLE_DISTANCE_PIXELS = 7
"""Pixels nearer than this to the network's outline may lie on either side of the true one."""
NEIGHBOURHOOD_SIGMA_PIXELS = 6
RAMP_RADIUS_PIXELS = 3
OUTLINE_SIGMA_PIXELS = 1.5
COLOUR_MODEL_SCALE = 0.2
PATTERN_VARIANCE_WEIGHT = 6
PATTERN_KERNEL = np.ones((7, 7), np.uint8)
NOISE_VARIANCE = 150
"""In squared sRGB levels. A contrast below this says little about the side of the outline."""
SHADOW_GAINS = np.array([0.38, 0.31, 0.28], np.float32)
"""By sRGB channel. A shadow indoors is warmer than the lit wall."""
OPACITY_CURVE = np.interp(np.arange(256), (128, 184), (0, 255)).astype(np.uint8)
"""Centred above 127, which moves the outline inside the pixels that mix in the old background's colour."""


def compute_outline_distance(probability: Array, size: Size) -> Array:
    """Return each pixel's distance to the outline at `size`: positive inside the garment, negative outside."""
    is_inside = (cv2.resize(probability, size, interpolation=cv2.INTER_CUBIC) > 0.5).astype(np.uint8)
    return cv2.distanceTransform(is_inside, cv2.DIST_L2, 3) - cv2.distanceTransform(1 - is_inside, cv2.DIST_L2, 3)


def estimate_local_colour(pixels: Array, is_sample: Array) -> tuple[Array, Array]:
    """Return the mean colour and the colour variance of the samples around each pixel."""
    sigma = NEIGHBOURHOOD_SIGMA_PIXELS * COLOUR_MODEL_SCALE
    weights = is_sample.astype(np.float32)[..., None] + 1e-6
    moments = np.dstack([pixels, np.vecdot(pixels, pixels)])
    means = cv2.GaussianBlur(moments * weights, (0, 0), sigma) / cv2.GaussianBlur(weights, (0, 0), sigma)[..., None]
    colour = means[..., :3]
    return colour, means[..., 3] - np.vecdot(colour, colour)


def apply_discriminant(pixels: Array, inside_colour: Array, outside_colour: Array, variance: Array) -> Array:
    """Evaluate at the resolution of `pixels` a local linear discriminant that is given at a lower one."""
    difference = inside_colour - outside_colour
    contrast = np.vecdot(difference, difference) + 1
    slopes = 2 * difference / contrast[..., None]
    offsets = -np.vecdot(slopes, inside_colour + outside_colour) / 2
    size = get_size(pixels)
    projection = cv2.transform(cv2.resize(slopes, size) * pixels, np.ones((1, 3))) + cv2.resize(offsets, size)
    evidence: Array = projection.clip(-1, 1) * cv2.resize(contrast / (contrast + variance), size)
    return evidence


def compute_colour_evidence(pixels: Array, distance: Array) -> Array:
    """Return 1 for the nearby garment's colour, -1 for the lit or shaded background's, and 0 where they are alike."""
    small_pixels = cv2.resize(pixels, None, fx=COLOUR_MODEL_SCALE, fy=COLOUR_MODEL_SCALE).astype(np.float32)
    small_distance = cv2.resize(distance, get_size(small_pixels), interpolation=cv2.INTER_NEAREST_EXACT)
    inside_colour, inside_variance = estimate_local_colour(small_pixels, small_distance > SAMPLE_DISTANCE_PIXELS)
    outside_colour, outside_variance = estimate_local_colour(small_pixels, small_distance < 0)
    # A print may have the background's colour at the outline, so any variance nearby weakens the evidence.
    variance = PATTERN_VARIANCE_WEIGHT * cv2.dilate(inside_variance, PATTERN_KERNEL) + NOISE_VARIANCE
    # Fabric also darkens towards its edge, so a shadow is never assumed to be darker than the garment.
    shadow_colour = outside_colour * SHADOW_GAINS + 1
    shadow_colour *= np.maximum(1, inside_colour.sum(axis=2) / shadow_colour.sum(axis=2))[..., None]
    evidence: Array = np.minimum(
        apply_discriminant(pixels, inside_colour, outside_colour, variance + outside_variance),
        apply_discriminant(pixels, inside_colour, shadow_colour, variance),
    )
    return evidence


def compute_opacity(image: Image.Image, probability: Array) -> Array:
    """Return the garment's opacity, from 0 to 255, at the size of `image`."""
    scale = WORKING_SIDE_PIXELS / max(probability.shape)
    working_size = round(probability.shape[1] * scale), round(probability.shape[0] * scale)
    distance = compute_outline_distance(probability, working_size)
    pixels = np.asarray(image.resize(working_size, Image.Resampling.NEAREST))
    shift = MAX_INWARD_SHIFT_PIXELS * compute_colour_evidence(pixels, distance)
    distance += np.minimum(shift, MAX_OUTWARD_SHIFT_PIXELS)
    ramp = 127.5 * (1 + (distance / RAMP_RADIUS_PIXELS).clip(-1, 1))
    coverage = cv2.GaussianBlur(ramp.astype(np.uint8), (0, 0), OUTLINE_SIGMA_PIXELS)
    return cv2.LUT(cv2.resize(coverage, image.size), OPACITY_CURVE)
