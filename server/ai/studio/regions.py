"""Decides which regions of the network's mask belong to the garment."""

import cv2
import numpy as np

from ai.network.arrays import Array

SMOOTHING_GAIN = 3
DOUBT_KERNEL = np.ones((4, 4), np.uint8)
"""Wider than the soft band along a certain outline."""
MIN_PART_AREA_RATIO = 0.1
"""Relative to the garment's area. The second shoe of a pair is above this, and a door handle is below it."""
MAX_PINHOLE_AREA_RATIO = 0.0002
MAX_GAP_PROBABILITY = 0.12
"""A hole with no pixel below this is filled: a false one looks like damage, which is worse than wall in a true one."""
MIN_SEVERED_AREA_RATIO = 0.002
SEVERED_GAP_KERNEL = np.ones((61, 61), np.uint8)
"""A part within 30 mask pixels of the garment counts as beside it."""
RECESS_RADIUS_PIXELS = 60
MAX_GROWTH_PIXELS = 4


def count_enclosed_pixels(contour: Array) -> float:
    """A contour runs through the centres of its pixels, so its area lacks half of each (Pick's theorem)."""
    return cv2.contourArea(contour) + len(contour) / 2 + 1


def find_small_regions(is_member: Array, max_area: float) -> Array:
    """Return the regions that cover less than `max_area`, their holes included."""
    contours, _ = cv2.findContours(is_member.astype(np.uint8), cv2.RETR_LIST, cv2.CHAIN_APPROX_NONE)
    # The contour of a hole runs clockwise, and has a positive oriented area.
    outer_contours = [contour for contour in contours if cv2.contourArea(contour, oriented=True) <= 0]
    small_mask = np.zeros(is_member.shape, np.uint8)
    for contour in outer_contours:
        if count_enclosed_pixels(contour) < max_area:
            cv2.drawContours(small_mask, [contour], 0, 1, cv2.FILLED)
    is_small: Array = is_member & (small_mask > 0)
    return is_small


def find_seeded_regions(is_member: Array, is_seed: Array) -> Array:
    """Return the connected regions of `is_member` that contain a pixel of `is_seed`."""
    region_count, labels = cv2.connectedComponents(is_member.astype(np.uint8))
    region_indexes = labels.astype(int)
    is_seeded = np.zeros(region_count, bool)
    is_seeded[region_indexes[is_member & is_seed]] = True
    return is_seeded.take(region_indexes)


def measure_distance(is_member: Array) -> Array:
    """Return each pixel's distance to the nearest member."""
    return cv2.distanceTransform((~is_member).astype(np.uint8), cv2.DIST_L2, 5)


def smooth_doubtful_pixels(probability: Array, sigma: float) -> Array:
    """Blur the mask where a wide area is near 0.5. Such an outline is ragged, and a chain or a slit has to stay."""
    doubt = cv2.morphologyEx(4 * probability * (1 - probability), cv2.MORPH_OPEN, DOUBT_KERNEL)
    weights = np.minimum(1, SMOOTHING_GAIN * cv2.GaussianBlur(doubt, (0, 0), sigma))
    blurred = cv2.GaussianBlur(probability, (0, 0), sigma)
    smoothed: Array = probability + weights * (blurred - probability)
    return smoothed


def remove_faint_protrusions(probability: Array) -> Array:
    """Clear the mask beyond the garment and its recesses: the matting network would grow it along a hanger."""
    # A closing with a large disc, which two distance transforms compute faster than a kernel does.
    radius = RECESS_RADIUS_PIXELS
    is_far = measure_distance(np.pad(clean_mask(probability) > 0.5, radius + 1)) > radius
    is_near = measure_distance(is_far) > radius - MAX_GROWTH_PIXELS
    near_probability: Array = probability * is_near[radius + 1 : -radius - 1, radius + 1 : -radius - 1]
    return near_probability


def has_severed_part(probability: Array) -> bool:
    """Return whether `clean_mask` removes a part right beside the garment, which may be its heel or its strap."""
    is_garment = probability > 0.5
    is_speck = find_small_regions(is_garment, MIN_PART_AREA_RATIO * is_garment.sum())
    is_near = cv2.dilate((is_garment & ~is_speck).astype(np.uint8), SEVERED_GAP_KERNEL) > 0
    return bool((is_speck & is_near).sum() > MIN_SEVERED_AREA_RATIO * is_garment.sum())


def clean_mask(probability: Array) -> Array:
    """Remove parts that are too small to belong to the garment, and fill its tiny or doubtful holes."""
    is_garment = probability > 0.5
    area = is_garment.sum()
    is_speck = find_small_regions(is_garment, MIN_PART_AREA_RATIO * area)
    is_pinhole = find_small_regions(~is_garment, MAX_PINHOLE_AREA_RATIO * area)
    is_pinhole |= ~is_garment & ~find_seeded_regions(~is_garment, probability < MAX_GAP_PROBABILITY)
    is_kept = (is_garment & ~is_speck | is_pinhole).astype(np.float32)
    # The probability is retained only along the outline, where it gives the sub-pixel position.
    smoothed = cv2.blur(is_kept, (3, 3))
    cleaned: Array = probability.clip(2 * smoothed - 1, 2 * smoothed)
    return cleaned
