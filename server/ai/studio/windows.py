"""The part of a mask that holds the garment. The matting network's time grows with its area."""

import math

import cv2
import numpy as np

from ai.network.arrays import Array
from ai.studio.matting import SIDE_MULTIPLE

WINDOW_MARGIN_PIXELS = 10


def expand_span(start: int, length: int, limit: int) -> tuple[int, int]:
    """Return the start and stop of a span with its margin, rounded outwards to SIDE_MULTIPLE, from 0 to `limit`."""
    first = (start - WINDOW_MARGIN_PIXELS) // SIDE_MULTIPLE * SIDE_MULTIPLE
    last = math.ceil((start + length + WINDOW_MARGIN_PIXELS) / SIDE_MULTIPLE) * SIDE_MULTIPLE
    return max(first, 0), min(last, limit)


def find_window(probability: Array) -> Array:
    """Return the left, top, right and bottom of the part of the mask that holds the garment."""
    x, y, width, height = cv2.boundingRect((probability > 0.5).astype(np.uint8))
    left, right = expand_span(x, width, probability.shape[1])
    top, bottom = expand_span(y, height, probability.shape[0])
    return np.array([left, top, right, bottom])


def crop_window(image: Array, window: Array) -> Array:
    left, top, right, bottom = window
    return image[top:bottom, left:right]
