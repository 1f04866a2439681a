"""Chooses the parts of a photo in which to detect text again, deskewed and enlarged."""

import math
from itertools import combinations
from statistics import median

from scipy.cluster.hierarchy import DisjointSet

from ai.ocr.boxes import Box, enclose_boxes
from ai.ocr.detection import Detection

# Lengths are in pixels of the detector's input, so that they suit photos of any resolution.
CLUSTER_MARGIN_PIXELS = 14
MIN_WINDOW_MARGIN_PIXELS = 30
# A size tab is sewn this far from the brand's name.
WINDOW_MARGIN_LINE_HEIGHTS = 2.2
# The detector separates neighbouring lines best at about this height.
TARGET_LINE_HEIGHT_PIXELS = 32
MAX_ENLARGEMENT = 3.0
MIN_ENLARGEMENT = 1.3
MAX_SCALE = 1.5
MAX_WINDOW_PIXEL_COUNT = 448 * 448


def cluster_detections(detections: list[Detection], overview_scale: float) -> list[list[Detection]]:
    """Group the lines of each label, with the most text-like group first. A weak detection stays alone."""
    margin = CLUSTER_MARGIN_PIXELS / overview_scale
    clusters = DisjointSet(range(len(detections)))
    boxes = {index: item.box.add_margin(margin) for index, item in enumerate(detections) if not item.is_weak}
    for first, second in combinations(boxes, 2):
        if not clusters.connected(first, second) and boxes[first].compute_overlap_area(boxes[second]) > 0:
            clusters.merge(first, second)
    groups = [[detections[index] for index in sorted(indexes)] for indexes in clusters.subsets()]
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
