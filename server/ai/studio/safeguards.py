"""Limits what the matting network may remove. It sees only a neighbourhood, where a dark trim resembles a shadow."""

import cv2
import numpy as np

from ai.network.arrays import Array
from ai.studio.regions import MAX_GAP_PROBABILITY, measure_distance

MIN_TRIM_PROBABILITY = 0.8
MIN_TRIM_DEPTH_PIXELS = 3
COVERAGE_WINDOW_SIZE = (41, 41)
MAX_OPEN_EDGE_COVERAGE = 0.75
"""The garment covers half of the window around a straight outline, and more around a gap."""
MIN_GAP_ELONGATION = 5
"""A rounder hole of the background's colour is usually a print, a tag or a lining."""
MAX_GAP_WIDTH_PIXELS = 11
"""In the matting network's pixels. The garment network finds a wider gap by itself."""
MIN_GAP_LEVEL = 70
"""A hole with no brighter sRGB level is usually a deep fold."""
MAX_SUSPECTED_PROBABILITY = 0.9
"""A slit that the garment network does not suspect is usually piping or a stripe."""


def protect_trims(probability: Array) -> Array:
    """Make the likely garment certain along open edges, except for the rim that a narrow shadow may occupy."""
    is_garment = probability > 0.5
    coverage = cv2.blur(is_garment.astype(np.float32), COVERAGE_WINDOW_SIZE)
    is_likely = (probability > MIN_TRIM_PROBABILITY) & (measure_distance(~is_garment) > MIN_TRIM_DEPTH_PIXELS)
    return np.where(is_likely & (coverage < MAX_OPEN_EDGE_COVERAGE), 1, probability)


def fill_unlikely_holes(pixels: Array, probability: Array, coarse_probability: Array) -> Array:
    """Fill each hole that does not look like a gap, unless `coarse_probability` is certain of it too."""
    is_background = probability < 0.5
    region_count, region_indexes, statistics, _ = cv2.connectedComponentsWithStats(is_background.astype(np.uint8))

    def mark_regions(is_seed: Array) -> Array:
        return np.bincount(region_indexes[is_seed], minlength=region_count) > 0

    _, _, widths, heights, areas = statistics.T
    lengths = np.maximum(widths, heights)
    is_narrow = areas <= lengths * np.minimum(lengths / MIN_GAP_ELONGATION, MAX_GAP_WIDTH_PIXELS)
    is_core = cv2.erode(is_background.astype(np.uint8), np.ones((3, 3), np.uint8)) > 0
    is_lit = mark_regions(is_core & (cv2.cvtColor(pixels, cv2.COLOR_RGB2GRAY) >= MIN_GAP_LEVEL))
    is_suspected = mark_regions(coarse_probability < MAX_SUSPECTED_PROBABILITY)
    is_gap = is_narrow & is_lit & is_suspected | mark_regions(coarse_probability < MAX_GAP_PROBABILITY)
    return np.where(is_background & ~is_gap[region_indexes], 1, probability)
