"""The stored form of a garment mask, and measures of its quality."""

from io import BytesIO

import cv2
import numpy as np
from PIL import Image

from ai.network.arrays import Array

CONFIDENT_PROBABILITY = 0.8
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
    is_garment = np.min(probabilities, axis=0) > CONFIDENT_PROBABILITY
    is_background = np.max(probabilities, axis=0) < 1 - CONFIDENT_PROBABILITY
    is_uncertain = cv2.morphologyEx((~is_garment & ~is_background).astype(np.uint8), cv2.MORPH_OPEN, OUTLINE_KERNEL)
    return float(is_uncertain.sum() / (~is_background).sum()) if is_garment.any() else 1.0


def measure_iou(first: Array, second: Array) -> float:
    """Return the intersection over union of two boolean masks."""
    return float((first & second).sum() / (first | second).sum())
