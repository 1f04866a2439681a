"""Chooses the parts of a photo in which to detect text again, deskewed and enlarged."""

import math
from itertools import combinations

import numpy as np
from scipy.cluster.hierarchy import DisjointSet

from ai.ocr.boxes import Box, enclose_boxes
from ai.ocr.detection import Detection

# Lengths in "overview pixels" are at the scale of the first detection, so that they suit photos of any resolution.
CLUSTER_MARGIN_OVERVIEW_PIXELS = 14
MIN_WINDOW_MARGIN_OVERVIEW_PIXELS = 30
# A size tab is sewn this far from the brand's name.
WINDOW_MARGIN_LINE_HEIGHTS = 2.0
# The detector separates neighbouring lines best at about this height.
TARGET_LINE_HEIGHT_PIXELS = 36
MAX_ENLARGEMENT = 3.5
MIN_ENLARGEMENT = 1.5
MAX_WINDOW_PIXEL_COUNT = 448 * 448
MAX_USEFUL_ELONGATION = 4


def cluster_detections(detections: list[Detection], overview_scale: float) -> list[list[Detection]]:
    """Group the lines of each label, with the most text-like group first. A weak detection stays alone."""
    margin = CLUSTER_MARGIN_OVERVIEW_PIXELS / overview_scale
    clusters = DisjointSet(range(len(detections)))
    boxes = {index: item.box.add_margin(margin) for index, item in enumerate(detections) if not item.is_weak}
    for first, second in combinations(boxes, 2):
        if not clusters.connected(first, second) and boxes[first].compute_overlap_area(boxes[second]) > 0:
            clusters.merge(first, second)
    groups = [[detections[index] for index in sorted(indexes)] for indexes in clusters.subsets()]
    return sorted(groups, key=lambda group: sum(map(score_text_likeness, group)), reverse=True)


def score_text_likeness(detection: Detection) -> float:
    return detection.probability * min(detection.box.elongation, MAX_USEFUL_ELONGATION)


def plan_window(cluster: list[Detection], angle: float, overview_scale: float) -> tuple[Box, float]:
    """Return the window around `cluster`, and the scale at which to detect in it."""
    line_height = float(np.median([detection.box.height for detection in cluster]))
    margin = max(WINDOW_MARGIN_LINE_HEIGHTS * line_height, MIN_WINDOW_MARGIN_OVERVIEW_PIXELS / overview_scale)
    window = enclose_boxes([detection.box for detection in cluster], angle).add_margin(margin)
    enlargement = min(max(TARGET_LINE_HEIGHT_PIXELS / (line_height * overview_scale), MIN_ENLARGEMENT), MAX_ENLARGEMENT)
    return window, min(enlargement * overview_scale, math.sqrt(MAX_WINDOW_PIXEL_COUNT / window.area))
