"""The training photos' garment outlines, as polygons."""

import json
import lzma
from pathlib import Path

import cv2
import numpy as np

from ai.network.arrays import Array, Size

OUTLINES_PATH = Path(__file__).with_name("outlines.json.xz")
UNITS_PER_PIXEL = 3

Outline = list[list[list[int]]]
"""Polygons, of which the inner ones are holes. Each [x, y] after the first is the offset from the previous vertex."""


def read_outlines() -> dict[str, Outline]:
    """Return each photo's outline by its id in the clothing dataset."""
    outlines: dict[str, Outline] = json.loads(lzma.decompress(OUTLINES_PATH.read_bytes()))
    return outlines


def rasterize_outline(outline: Outline, size: Size) -> Array:
    """Return an anti-aliased mask from 0 to 255."""
    canvas = np.zeros((UNITS_PER_PIXEL * size[1], UNITS_PER_PIXEL * size[0]), np.uint8)
    cv2.fillPoly(canvas, [np.cumsum(polygon, axis=0, dtype=np.int32) for polygon in outline], (255,))
    return cv2.resize(canvas, size, interpolation=cv2.INTER_AREA)
