"""Removes a hanger completely, or keeps it whole: the garment's mask alone leaves pieces of it in the collar."""

import cv2
import numpy as np

from ai.network.arrays import Array
from ai.studio.colour_model import refine_by_colour
from ai.studio.regions import find_seeded_regions

MIN_HANGER_PIXEL_COUNT = 50
MIN_COLOUR_DISTINCTNESS = 14
"""A clear hanger, or one of the garment's colour, is below this, and its outline is unreliable."""
MAX_HOOK_THICKNESS_RATIO = 0.35
MARGIN_KERNEL = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (7, 7))
NOTCH_KERNEL = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (15, 15))
MAX_NOTCH_AREA_RATIO = 0.00065
"""Larger notches look like cuts in the garment."""
REMOVAL_GAIN = 1.5
"""Also removes the pixels that mix the hanger's colour with the fabric's."""
MIN_NEAR_PROBABILITY = 0.25
NEAR_KERNEL = np.ones((13, 13), np.uint8)
HARD_OUTLINE_SIGMA_PIXELS = 1


def remove_hook(is_hanger: Array) -> Array:
    thickness = 2 * cv2.distanceTransform(np.pad(is_hanger, 1).astype(np.uint8), cv2.DIST_L2, 3).max()
    diameter = 2 * max(2, round(MAX_HOOK_THICKNESS_RATIO * thickness / 2)) + 1
    kernel = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (diameter, diameter))
    is_thick: Array = cv2.morphologyEx(is_hanger.astype(np.uint8), cv2.MORPH_OPEN, kernel) > 0
    return is_thick


def find_hanger_body(is_hanger: Array, is_garment: Array) -> Array:
    """Return the parts that cross the garment's outline, unlike a bar in its neckline, and its axis, unlike a clip."""
    garment_mask = is_garment.astype(np.uint8)
    is_outline = cv2.dilate(garment_mask, MARGIN_KERNEL) > garment_mask
    left, _, width, _ = cv2.boundingRect(garment_mask)
    is_axis = np.arange(is_garment.shape[1]) == left + width // 2
    return find_seeded_regions(find_seeded_regions(remove_hook(is_hanger), is_outline), is_axis)


def measure_notch_area(is_body: Array, is_garment: Array) -> int:
    """Return the area of the fabric that the hanger hides, which is partly missing from the garment's mask."""
    is_fabric = cv2.morphologyEx(is_garment.astype(np.uint8), cv2.MORPH_CLOSE, NOTCH_KERNEL) > 0
    return int((is_body & is_fabric).sum())


def resolve_hanger(pixels: Array, probability: Array, hanger_probability: Array) -> Array:
    """Return the garment's `probability` without the hanger, or with all of it but the hook."""
    if (hanger_probability > 0.5).sum() < MIN_HANGER_PIXEL_COUNT:
        return probability
    hanger_probability, distinctness = refine_by_colour(pixels, hanger_probability)
    is_garment = probability > 0.5
    is_body = find_hanger_body(hanger_probability > 0.5, is_garment)
    if distinctness < MIN_COLOUR_DISTINCTNESS or not is_body.any():
        return probability
    body = cv2.GaussianBlur(hanger_probability * cv2.dilate(is_body.astype(np.uint8), MARGIN_KERNEL), (3, 3), 0)
    is_kept = measure_notch_area(is_body, is_garment) > MAX_NOTCH_AREA_RATIO * is_garment.sum()
    resolved: Array = probability + body if is_kept else np.minimum(probability, 1 - REMOVAL_GAIN * body)
    return resolved.clip(0, 1)


def find_hanger_surroundings(hanger_probability: Array) -> Array:
    is_near: Array = cv2.dilate((hanger_probability > MIN_NEAR_PROBABILITY).astype(np.uint8), NEAR_KERNEL) > 0
    return is_near


def harden_near_hanger(probability: Array, is_near_hanger: Array) -> Array:
    """Make the mask certain around the hanger: the matting network does not know a clip or an arm from fabric."""
    hardened = cv2.GaussianBlur((probability > 0.5).astype(np.float32), (0, 0), HARD_OUTLINE_SIGMA_PIXELS)
    return np.where(is_near_hanger, hardened, probability)
