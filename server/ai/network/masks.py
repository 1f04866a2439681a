"""The stored form of a garment mask, and measures of its quality."""

from io import BytesIO

import cv2
import numpy as np
from PIL import Image

from ai.network.arrays import Array

CERTAIN_GARMENT_PROBABILITY = 0.6
CERTAIN_BACKGROUND_PROBABILITY = 0.04
"""Stricter than the garment's limit: a cuff that is cut off is worse than a shadow that stays."""
SIDE_MARGIN_PIXELS = 16
SIDE_MARGIN_WEIGHT = 3
"""The frame leaves only a narrow strip of a sleeve or a panel that continues beyond it."""
OUTLINE_KERNEL = np.ones((5, 5), np.uint8)
"""Every outline is soft over about four mask pixels. Only wider regions count as uncertain."""


def encode_mask(probability: Array) -> bytes:
    buffer = BytesIO()
    Image.fromarray(np.rint(probability * 255).astype(np.uint8)).save(buffer, "PNG")
    return buffer.getvalue()


def decode_mask(mask_png: bytes) -> Array:
    return np.asarray(Image.open(BytesIO(mask_png)), dtype=np.float32) / 255


def measure_uncertainty(probabilities: list[Array]) -> float:
    """Return the area where the passes disagree or are not confident, as a share of the garment's area."""
    is_garment = np.min(probabilities, axis=0) > CERTAIN_GARMENT_PROBABILITY
    is_background = np.max(probabilities, axis=0) < CERTAIN_BACKGROUND_PROBABILITY
    is_uncertain = cv2.morphologyEx((~is_garment & ~is_background).astype(np.uint8), cv2.MORPH_OPEN, OUTLINE_KERNEL)
    column_weights = np.full(is_uncertain.shape[1], SIDE_MARGIN_WEIGHT)
    column_weights[SIDE_MARGIN_PIXELS:-SIDE_MARGIN_PIXELS] = 1
    return float((is_uncertain * column_weights).sum() / (~is_background).sum()) if is_garment.any() else 1.0


def measure_iou(first: Array, second: Array) -> float:
    """Return the intersection over union of two boolean masks."""
    return float((first & second).sum() / (first | second).sum())
