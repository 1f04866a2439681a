"""Chooses the parts of a photo in which to detect text again, deskewed and enlarged."""

import math
from dataclasses import replace
from statistics import median

from ai.ocr.boxes import Box, enclose_boxes
from ai.ocr.clustering import group_neighbours
from ai.ocr.detection import Detection

# Lengths are in pixels of the detector's input, so that they suit photos of any resolution.
MAX_CLUSTER_GAP_PIXELS = 28
MIN_LABEL_MARGIN_PIXELS = 30
SEARCH_MARGIN_PIXELS = 14
MIN_SEARCH_SIDE_PIXELS = 64
# A size tab is sewn this far from the brand's name.
LABEL_MARGIN_LINE_HEIGHTS = 2.2
# The detector separates neighbouring lines best at about this height.
TARGET_LINE_HEIGHT_PIXELS = 32
MIN_ENLARGEMENT, MAX_ENLARGEMENT = 1.3, 3.0
MAX_SCALE = 1.5
MAX_WINDOW_PIXEL_COUNT = 448 * 448
MAX_FRAGMENT_ELONGATION = 1.5
MIN_INSIDE_RATIO = 0.95


def cluster_lines(detections: list[Detection], overview_scale: float) -> list[list[Box]]:
    """Group the clear detections by label, with the most text-like group first."""
    max_gap = MAX_CLUSTER_GAP_PIXELS / overview_scale

    def are_neighbours(first: Detection, second: Detection) -> bool:
        return first.box.add_margin(max_gap).compute_overlap_area(second.box) > 0

    groups = group_neighbours([detection for detection in detections if not detection.is_weak], are_neighbours)
    groups.sort(key=lambda group: sum(detection.text_likeness for detection in group), reverse=True)
    return [[detection.box for detection in group] for group in groups]


def plan_label_window(boxes: list[Box], angle: float, base_scale: float) -> tuple[Box, float]:
    """Return the window around a label's lines, which were detected at `base_scale`, and the scale to detect at."""
    line_height = median(box.height for box in boxes)
    margin = max(LABEL_MARGIN_LINE_HEIGHTS * line_height, MIN_LABEL_MARGIN_PIXELS / base_scale)
    window = enclose_boxes(boxes, angle).add_margin(margin)
    enlargement = min(max(TARGET_LINE_HEIGHT_PIXELS / (line_height * base_scale), MIN_ENLARGEMENT), MAX_ENLARGEMENT)
    return window, _limit_scale(enlargement * base_scale, window)


def plan_search_window(boxes: list[Box], base_scale: float) -> tuple[Box, float]:
    """Return the window and scale for illegible `boxes`, each of which may be a part of a line or a whole label."""
    window = enclose_boxes(boxes, angle=0).add_margin(SEARCH_MARGIN_PIXELS / base_scale)
    min_side = MIN_SEARCH_SIDE_PIXELS / base_scale
    window = replace(window, width=max(window.width, min_side), height=max(window.height, min_side))
    return window, _limit_scale(MAX_ENLARGEMENT * base_scale, window)


def can_be_enlarged(window: Box, base_scale: float) -> bool:
    return window.area * (MIN_ENLARGEMENT * base_scale) ** 2 <= MAX_WINDOW_PIXEL_COUNT


def _limit_scale(scale: float, window: Box) -> float:
    return min(scale, MAX_SCALE, math.sqrt(MAX_WINDOW_PIXEL_COUNT / window.area))


def may_be_fragment(box: Box, window: Box) -> bool:
    """Tell whether a short text crosses the window's edge, so that "L" may be the end of "XL"."""
    return box.elongation < MAX_FRAGMENT_ELONGATION and box.compute_overlap_area(window) < MIN_INSIDE_RATIO * box.area
