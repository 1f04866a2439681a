"""Decides which regions of the network's mask belong to the garment."""

import cv2
import numpy as np
from scipy.ndimage import binary_dilation, binary_fill_holes

from ai.network.arrays import Array

SMOOTHING_SIGMA_PIXELS = 3
MIN_CORE_PROBABILITY = 0.6
"""A less probable region on the outside of a garment is usually its shadow or a piece of its hanger."""
MIN_PART_AREA_RATIO = 0.1
"""Relative to the garment's area. The second shoe of a pair is above this, and a door handle is below it."""
MAX_PINHOLE_AREA_RATIO = 0.002
"""A false hole looks like damage, which is worse than a sliver of wall in a true one."""
MIN_SEVERED_AREA_RATIO = 0.002
SEVERED_GAP_KERNEL = np.ones((61, 61), np.uint8)
"""A part within 30 mask pixels of the garment counts as beside it."""


def find_small_regions(is_member: Array, max_area: float) -> Array:
    _, region_indexes, statistics, _ = cv2.connectedComponentsWithStats(is_member.astype(np.uint8))
    is_small: Array = is_member & (statistics[:, cv2.CC_STAT_AREA] < max_area)[region_indexes.astype(int)]
    return is_small


def smooth_doubtful_pixels(probability: Array) -> Array:
    """Blur the mask where it is near 0.5. A doubtful outline is ragged, and a certain chain has to stay."""
    doubt = 4 * probability * (1 - probability)
    smoothed: Array = probability + doubt * (
        cv2.GaussianBlur(probability, (0, 0), SMOOTHING_SIGMA_PIXELS) - probability
    )
    return smoothed


def threshold_mask(probability: Array) -> Array:
    is_garment: Array = (probability > 0.5) & binary_dilation(binary_fill_holes(probability > MIN_CORE_PROBABILITY))
    return is_garment


def has_severed_part(probability: Array) -> bool:
    """Return whether `clean_mask` removes a part right beside the garment, which may be its heel or its strap."""
    is_garment = threshold_mask(probability)
    is_speck = find_small_regions(is_garment, MIN_PART_AREA_RATIO * is_garment.sum())
    is_near = cv2.dilate((is_garment & ~is_speck).astype(np.uint8), SEVERED_GAP_KERNEL) > 0
    return bool((is_speck & is_near).sum() > MIN_SEVERED_AREA_RATIO * is_garment.sum())


def clean_mask(probability: Array) -> Array:
    """Remove doubtful fringes and parts that are too small to belong to the garment, and fill its pinholes."""
    is_garment = threshold_mask(probability)
    area = is_garment.sum()
    is_speck = find_small_regions(is_garment, MIN_PART_AREA_RATIO * area)
    is_pinhole = find_small_regions(~is_garment, MAX_PINHOLE_AREA_RATIO * area)
    is_kept = (is_garment & ~is_speck | is_pinhole).astype(np.float32)
    # The probability is retained only along the outline, where it gives the sub-pixel position.
    smoothed = cv2.blur(is_kept, (3, 3))
    cleaned: Array = probability.clip(smoothed - 0.25, smoothed + 0.25)
    return cleaned
