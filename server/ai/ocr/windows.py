"""Chooses the parts of a photo in which to detect text again, deskewed and enlarged."""

import math
from statistics import median

from ai.ocr.boxes import Box, enclose_boxes
from ai.ocr.clustering import group_neighbours
from ai.ocr.detection import Detection

# Lengths are in pixels of the detector's input, so that they suit photos of any resolution.
MAX_CLUSTER_GAP_PIXELS = 28
MIN_WINDOW_MARGIN_PIXELS = 30
# A size tab is sewn this far from the brand's name.
WINDOW_MARGIN_LINE_HEIGHTS = 2.2
# The detector separates neighbouring lines best at about this height.
TARGET_LINE_HEIGHT_PIXELS = 32
MAX_ENLARGEMENT = 3.0
MIN_ENLARGEMENT = 1.3
MAX_SCALE = 1.5
MAX_FRAGMENT_ELONGATION = 1.5
MIN_INSIDE_RATIO = 0.95
MAX_WINDOW_PIXEL_COUNT = 448 * 448


def cluster_detections(detections: list[Detection], overview_scale: float) -> list[list[Detection]]:
    """Group the lines of each label, with the most text-like group first. A weak detection stays alone."""
    max_gap = MAX_CLUSTER_GAP_PIXELS / overview_scale

    def are_neighbours(first: Detection, second: Detection) -> bool:
        if first.is_weak or second.is_weak:
            return False
        return first.box.add_margin(max_gap).compute_overlap_area(second.box) > 0

    groups = group_neighbours(detections, are_neighbours)
    return sorted(groups, key=lambda group: sum(detection.text_likeness for detection in group), reverse=True)


def plan_window(boxes: list[Box], word_box: Box | None, base_scale: float) -> tuple[Box, float]:
    """Return the window around `boxes`, which were detected at `base_scale`, and the scale to detect at in it.

    Without a legible `word_box` the boxes may be whole paragraphs, so the text is assumed to be small and upright.
    """
    line_height = median(box.height for box in boxes) if word_box else 1.0
    margin = max(WINDOW_MARGIN_LINE_HEIGHTS * line_height, MIN_WINDOW_MARGIN_PIXELS / base_scale)
    window = enclose_boxes(boxes, word_box.angle if word_box else 0).add_margin(margin)
    enlargement = min(max(TARGET_LINE_HEIGHT_PIXELS / (line_height * base_scale), MIN_ENLARGEMENT), MAX_ENLARGEMENT)
    return window, min(enlargement * base_scale, MAX_SCALE, math.sqrt(MAX_WINDOW_PIXEL_COUNT / window.area))


def may_be_fragment(box: Box, window: Box) -> bool:
    """Tell whether a short text crosses the window's edge, so that "L" may be the end of "XL"."""
    return box.elongation < MAX_FRAGMENT_ELONGATION and box.compute_overlap_area(window) < MIN_INSIDE_RATIO * box.area
