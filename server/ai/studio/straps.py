"""Closes the gap that a hook leaves in the mask of a hanging bag."""

import cv2
import numpy as np

from ai.network.arrays import Array

HOOK_KERNEL = np.ones((1, 61), np.uint8)
HOOK_ROW_COUNT = 16
"""Both are in the pixels of the matting network's mask."""


def join_strap(probability: Array) -> Array:
    """Keep the piece of a hook that covers the top of a strap, which would otherwise look broken."""
    _, top, _, _ = cv2.boundingRect((probability > 0.5).astype(np.uint8))
    rows = slice(top, top + HOOK_ROW_COUNT)
    joined = probability.copy()
    joined[rows] = cv2.morphologyEx(probability[rows], cv2.MORPH_CLOSE, HOOK_KERNEL)
    return joined
