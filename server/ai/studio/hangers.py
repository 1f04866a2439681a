"""Corrects the top of a mask, where the item hangs, by what is known of its category."""

import cv2
import numpy as np
from scipy.ndimage import binary_dilation

from ai.network.arrays import Array
from ai.taxonomy import Category

STRAPLESS_CATEGORIES = {
    Category.T_SHIRT,
    Category.LONG_SLEEVE_TOP,
    Category.SHIRT,
    Category.POLO,
    Category.SWEATER,
    Category.HOODIE,
    Category.BLAZER,
    Category.JACKET,
    Category.COAT,
    Category.SKIRT,
    Category.TROUSERS,
    Category.JEANS,
    Category.SHORTS,
}
MIN_CATEGORY_PROBABILITY = 0.6
SHOULDER_HEIGHT_RATIO = 0.25
MIN_SHOULDER_PROBABILITY = 0.8
"""A higher value cuts notches where clips cover a waistband."""
MAX_TOP_EDGE_COVERAGE = 0.15
"""A garment that covers more of the photo's top edge continues beyond it, and its thin parts there are fabric."""
WIRE_KERNEL = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (11, 11))
"""Wider than a hanger's arm, in mask pixels."""
HOOK_KERNEL = np.ones((1, 25), np.uint8)
HOOK_ROW_COUNT = 8


def remove_hanger(probability: Array) -> Array:
    """Remove what is thin or doubtful above the shoulders or the waist."""
    if probability[0].mean() > MAX_TOP_EDGE_COVERAGE:
        return probability
    _, top, _, height = cv2.boundingRect((probability > 0.5).astype(np.uint8))
    is_fabric = cv2.morphologyEx((probability > MIN_SHOULDER_PROBABILITY).astype(np.uint8), cv2.MORPH_OPEN, WIRE_KERNEL)
    is_kept = binary_dilation(np.maximum.accumulate(is_fabric), iterations=2)
    is_kept[top + round(SHOULDER_HEIGHT_RATIO * height) :] = True
    trimmed: Array = np.minimum(probability, cv2.blur(is_kept.astype(np.float32), (3, 3)))
    return trimmed


def join_strap(probability: Array) -> Array:
    """Keep the piece of a hook that covers the top of a strap, which would otherwise look broken."""
    _, top, _, _ = cv2.boundingRect((probability > 0.5).astype(np.uint8))
    rows = slice(top, top + HOOK_ROW_COUNT)
    joined = probability.copy()
    joined[rows] = cv2.morphologyEx(probability[rows], cv2.MORPH_CLOSE, HOOK_KERNEL)
    return joined


def correct_hanging_point(probability: Array, category_probabilities: dict[Category, float]) -> Array:
    if category_probabilities[Category.BAG] >= MIN_CATEGORY_PROBABILITY:
        return join_strap(probability)
    if sum(category_probabilities[category] for category in STRAPLESS_CATEGORIES) >= MIN_CATEGORY_PROBABILITY:
        return remove_hanger(probability)
    return probability
