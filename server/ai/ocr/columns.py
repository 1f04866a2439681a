"""Splits a size table's column into cells. The detector takes closely stacked cells for one vertical line."""

import numpy as np
from cv2.typing import MatLike

from ai.ocr.boxes import Box
from ai.ocr.crops import crop_grey

COLUMN_WIDTH_PIXELS = 48
MIN_CELL_HEIGHT_PIXELS = 8
# A pixel row of text varies at least this much, relative to the most varied row.
MIN_TEXT_VARIATION = 0.5
CELL_HEIGHT_PER_TEXT_HEIGHT = 1.5


def split_column(pixels: MatLike, column: Box) -> list[Box]:
    scale = COLUMN_WIDTH_PIXELS / column.width
    variations = np.std(crop_grey(pixels, column, scale), axis=1)
    is_text_row = variations > MIN_TEXT_VARIATION * variations.max()
    cells = []
    for top, bottom in np.flatnonzero(np.diff(is_text_row, prepend=False, append=False)).reshape(-1, 2):
        if bottom - top >= MIN_CELL_HEIGHT_PIXELS:
            x, y = column.convert_offsets(np.array([0, (top + bottom) / 2 / scale - column.height / 2]))
            cells.append(Box(x, y, column.width, CELL_HEIGHT_PER_TEXT_HEIGHT * (bottom - top) / scale, column.angle))
    return cells
