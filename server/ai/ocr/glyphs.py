"""Finds single characters on a plain background. The detector overlooks them, and most sizes are one letter."""

import math
from dataclasses import replace

import cv2
import numpy as np
from cv2.typing import MatLike, Rect

from ai.ocr.boxes import Box
from ai.ocr.crops import crop_grey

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
# The ground left and right of a character varies less than this, relative to the character itself.
MAX_GROUND_VARIATION = 0.6
GROUND_STRIP_PIXELS = 2


def find_glyphs(pixels: MatLike, window: Box, word_box: Box) -> list[Box]:
    """Return the isolated shapes in `window` that are as distinct as the text of `word_box`, the nearest first."""
    scale = min(WORD_HEIGHT_PIXELS / word_box.height, math.sqrt(MAX_PIXEL_COUNT / window.area))
    grey = crop_grey(pixels, window, scale)
    contrast = MIN_CONTRAST_RATIO * _measure_contrast(grey, window, word_box, scale)
    grey_centre = np.divide(grey.shape[::-1], 2)
    rectangles = _find_dark_glyphs(grey, contrast) + _find_dark_glyphs(cv2.bitwise_not(grey), contrast)
    boxes = []
    for left, top, width, height in rectangles:
        x, y = window.convert_offsets((np.array([left + width / 2, top + height / 2]) - grey_centre) / scale)
        boxes.append(Box(x, y, width / scale, height / scale, window.angle).add_margin(BOX_MARGIN * height / scale))
    boxes = [box for box in boxes if is_on_plain_ground(pixels, box)]
    return sorted(boxes, key=lambda box: math.hypot(box.x - word_box.x, box.y - word_box.y))


def is_on_plain_ground(pixels: MatLike, box: Box) -> bool:
    """Tell a character on a label from a stitch or a pattern, in which the model reads characters just as clearly."""
    band = replace(box, width=1.2 * box.width, height=0.8 * box.height)
    grey = crop_grey(pixels, band, WORD_HEIGHT_PIXELS / min(box.width, box.height))
    ground = np.hstack([grey[:, :GROUND_STRIP_PIXELS], grey[:, -GROUND_STRIP_PIXELS:]])
    return bool(ground.std() < MAX_GROUND_VARIATION * grey[:, GROUND_STRIP_PIXELS:-GROUND_STRIP_PIXELS].std())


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
