"""Arranges a photo's text lines into blocks, one for each label or print, and each block into rows."""

import cmath
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from statistics import median

from ai.analysis import PhotoAnalysis, TextLine
from ai.labels.vocabulary import CARE_PATTERN, FIELD_NAME_PATTERN, ORIGIN_PATTERN, fold_text
from ai.ocr.clustering import group_neighbours
from ai.results import Reading, Region, Value
from ai.taxonomy import View

# Lines of one block are at most this far apart, in heights of the taller one.
MAX_GAP_LINE_HEIGHTS = 2.0
MAX_CELL_GAP_LINE_HEIGHTS = 4.0
# A row's lines are offset by less than this, in heights of the shorter one.
MAX_ROW_OFFSET_LINE_HEIGHTS = 0.5
MAX_PARALLEL_ANGLE_RADIANS = 0.6
# The crop shows this much of the label around the lines that were read.
CROP_MARGIN_LINE_HEIGHTS = 1.5
MIN_CROP_MARGIN_PHOTO_RATIO = 0.04


@dataclass(frozen=True, eq=False)
class Line:
    """A text line. Points and directions are complex numbers: x + yj in photo pixels."""

    text: str
    score: float
    centre: complex
    direction: complex
    width: float
    height: float

    @property
    def corners(self) -> list[complex]:
        offsets = [complex(x * self.width, y * self.height) for x in (-0.5, 0.5) for y in (-0.5, 0.5)]
        return [self.centre + offset * self.direction for offset in offsets]

    def get_offset(self, point: complex) -> complex:
        """Return how far `point` is to the right of (real) and below (imaginary) the centre, as the text reads."""
        return (point - self.centre) / self.direction

    def is_parallel_to(self, other: "Line") -> bool:
        return abs(cmath.phase(other.direction / self.direction)) < MAX_PARALLEL_ANGLE_RADIANS


@dataclass(frozen=True, eq=False)
class Block:
    photo_index: int
    photo: PhotoAnalysis
    rows: list[list[Line]]

    @cached_property
    def lines(self) -> list[Line]:
        return [line for row in self.rows for line in row]

    @cached_property
    def folded_text(self) -> str:
        return fold_text("\n".join(join_text(row) for row in self.rows))

    @cached_property
    def median_line_height(self) -> float:
        return median(line.height for line in self.lines)

    @cached_property
    def has_label_text(self) -> bool:
        """The block says what only labels say, so it is no print, whatever view its photo seems to be."""
        return any(pattern.search(self.folded_text) for pattern in (ORIGIN_PATTERN, CARE_PATTERN, FIELD_NAME_PATTERN))

    @property
    def photo_side(self) -> int:
        return max(self.photo.width, self.photo.height)

    def get_view_probability(self, view: View) -> float:
        return self.photo.garment.view_probabilities.get(view, 0.0)

    def create_reading(self, value: Value, is_certain: bool, lines: Sequence[Line]) -> Reading[Value]:
        """Return a reading whose region shows `lines` and their surroundings."""
        line_height = min(line.height for line in lines)
        margin = max(CROP_MARGIN_LINE_HEIGHTS * line_height, MIN_CROP_MARGIN_PHOTO_RATIO * self.photo_side)
        corners = [corner for line in lines for corner in line.corners]
        left, right = _get_span([corner.real for corner in corners], margin, self.photo.width)
        top, bottom = _get_span([corner.imag for corner in corners], margin, self.photo.height)
        region = Region(left, top, right - left, bottom - top, _count_quarter_turns(lines))
        return Reading(value, is_certain, self.photo_index, region)


def join_text(lines: Sequence[Line]) -> str:
    return " ".join(line.text for line in lines)


def find_blocks(analyses: Sequence[PhotoAnalysis]) -> list[Block]:
    return [
        Block(photo_index, analysis, _arrange_rows(lines))
        for photo_index, analysis in enumerate(analyses)
        for lines in group_neighbours([_convert_line(line) for line in analysis.text_lines], _are_neighbours)
    ]


def _get_span(coordinates: list[float], margin: float, length: int) -> tuple[float, float]:
    return max(0.0, (min(coordinates) - margin) / length), min(1.0, (max(coordinates) + margin) / length)


def _count_quarter_turns(lines: Sequence[Line]) -> int:
    direction = max(lines, key=lambda line: len(line.text)).direction
    return round(cmath.phase(direction) / (cmath.pi / 2)) % 4


def _convert_line(line: TextLine) -> Line:
    top_left, top_right, bottom_right, _ = (complex(x, y) for x, y in line.corners)
    width, angle = cmath.polar(top_right - top_left)
    centre = (top_left + bottom_right) / 2
    return Line(line.text, line.score, centre, cmath.rect(1, angle), width, abs(bottom_right - top_right))


def _are_neighbours(first: Line, second: Line) -> bool:
    offset = first.get_offset(second.centre) if first.width > second.width else second.get_offset(first.centre)
    horizontal_gap = abs(offset.real) - (first.width + second.width) / 2
    vertical_gap = abs(offset.imag) - (first.height + second.height) / 2
    max_gap = (
        MAX_CELL_GAP_LINE_HEIGHTS if vertical_gap < 0 and _are_side_by_side(first, second) else MAX_GAP_LINE_HEIGHTS
    )
    return max(horizontal_gap, vertical_gap) < max_gap * max(first.height, second.height)


def _arrange_rows(lines: list[Line]) -> list[list[Line]]:
    reference = max(lines, key=lambda line: len(line.text) * line.score)
    rows: list[list[Line]] = []
    for line in sorted(lines, key=lambda line: reference.get_offset(line.centre).imag):
        if rows and all(_are_side_by_side(line, other) for other in rows[-1]):
            rows[-1].append(line)
        else:
            rows.append([line])
    return [sorted(row, key=lambda line: reference.get_offset(line.centre).real) for row in rows]


def _are_side_by_side(first: Line, second: Line) -> bool:
    # The mean of both lines' offsets follows a row that curves.
    offset = (first.get_offset(second.centre) - second.get_offset(first.centre)) / 2
    max_offset = MAX_ROW_OFFSET_LINE_HEIGHTS * min(first.height, second.height)
    return first.is_parallel_to(second) and abs(offset.imag) < max_offset
