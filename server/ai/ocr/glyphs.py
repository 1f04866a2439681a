"""Finds single characters on a plain background. The detector overlooks them, and most sizes are one letter."""

import math

import cv2
import numpy as np
from cv2.typing import MatLike, Rect

from ai.ocr.boxes import Box, crop_grey

# The label is resized so that its smallest word has this height, to which the lengths below refer.
WORD_HEIGHT_PIXELS = 20
MAX_PIXEL_COUNT = 512 * 512
GLYPH_HEIGHTS_PIXELS = range(8, 70)
BACKGROUND_SIDE_PIXELS = 21
MIN_ASPECT_RATIO, MAX_ASPECT_RATIO = 0.35, 1.7
MAX_INK_RATIO = 0.85
# Ink differs from its background by at least this share of the word's standard deviation of grey.
MIN_CONTRAST_RATIO = 0.5
# The blank space on each side of a glyph, in glyph heights. The S of XS has none.
SIDE_MARGIN = 0.7
MAX_SIDE_INK_RATIO = 0.05
BOX_MARGIN = 0.2


def find_glyphs(pixels: MatLike, window: Box, word_box: Box) -> list[Box]:
    """Return the isolated shapes in `window` that are as distinct as the text of `word_box`, the nearest first."""
    scale = min(WORD_HEIGHT_PIXELS / word_box.height, math.sqrt(MAX_PIXEL_COUNT / window.area))
    grey = crop_grey(pixels, window, scale)
    contrast = MIN_CONTRAST_RATIO * _measure_contrast(grey, window, word_box, scale)
    grey_centre = np.divide(grey.shape[::-1], 2)
    boxes = []
    for left, top, width, height in _find_dark_glyphs(grey, contrast) + _find_dark_glyphs(
        cv2.bitwise_not(grey), contrast
    ):
        x, y = window.convert_offsets((np.array([left + width / 2, top + height / 2]) - grey_centre) / scale)
        boxes.append(Box(x, y, width / scale, height / scale, window.angle).add_margin(BOX_MARGIN * height / scale))
    return sorted(boxes, key=lambda box: math.hypot(box.x - word_box.x, box.y - word_box.y))


def _measure_contrast(grey: MatLike, window: Box, word_box: Box, scale: float) -> float:
    x, y = (np.array([word_box.x, word_box.y]) - window.corners[0]) @ window.axes.T * scale
    size = (math.ceil(word_box.width * scale), math.ceil(word_box.height * scale))
    return float(cv2.getRectSubPix(grey, size, (x, y)).std())


def _find_dark_glyphs(grey: MatLike, contrast: float) -> list[Rect]:
    ink = cv2.adaptiveThreshold(
        grey, 1, cv2.ADAPTIVE_THRESH_MEAN_C, cv2.THRESH_BINARY_INV, BACKGROUND_SIDE_PIXELS, contrast
    )
    _, _, statistics, _ = cv2.connectedComponentsWithStats(ink)
    return [
        (left, top, width, height)
        for left, top, width, height, pixel_count in statistics[1:].tolist()
        if height in GLYPH_HEIGHTS_PIXELS
        and MIN_ASPECT_RATIO < width / height < MAX_ASPECT_RATIO
        and pixel_count < MAX_INK_RATIO * width * height
        and _has_blank_sides(ink[top : top + height], left, left + width)
    ]


def _has_blank_sides(ink_rows: MatLike, left: int, right: int) -> bool:
    margin = round(SIDE_MARGIN * len(ink_rows))
    sides = (ink_rows[:, left - margin : left], ink_rows[:, right : right + margin])
    return all(side.shape[1] == margin and side.mean() <= MAX_SIDE_INK_RATIO for side in sides)
