"""Opens the narrow gaps beside sleeves and between legs, of which the network finds only the widest part."""

import cv2
import numpy as np

from ai.network.arrays import Array
from ai.studio.colour_model import compute_bin_indexes, estimate_densities, update_probabilities
from ai.studio.regions import find_seeded_regions

CERTAIN_PROBABILITY = 0.97
MAX_BACKGROUND_PROBABILITY = 0.2
BACKGROUND_KERNEL = np.ones((13, 13), np.uint8)
DENSITY_OFFSET = 1e-4
MIN_LIKELIHOOD_RATIO = 0.01
MIN_GREY_LEVEL = 24
"""A deep fold is as black as a shadow on the wall."""
COVERAGE_WINDOW_SIZE = (41, 41)
GAP_COVERAGE_RANGE = (0.62, 0.77)
"""The garment covers half of the window around a straight outline, and more around a gap."""
MIN_GAP_ELONGATION = 5
"""A rounder hole of the background's colour is usually a print or a lining."""


def compute_log_ratios(pixels: Array, probability: Array) -> Array:
    """Return the log-likelihood ratio of garment to nearby background for each pixel's colour, at most 0."""
    is_near = cv2.dilate((probability > 0.5).astype(np.uint8), BACKGROUND_KERNEL) > 0
    bin_indexes = compute_bin_indexes(pixels).ravel()
    garment_densities, background_densities = (
        estimate_densities(bin_indexes, is_sample.ravel()) + DENSITY_OFFSET
        for is_sample in (probability > CERTAIN_PROBABILITY, is_near & (probability < MAX_BACKGROUND_PROBABILITY))
    )
    ratios = (garment_densities / background_densities).clip(MIN_LIKELIHOOD_RATIO, 1)
    log_ratios: Array = np.log(ratios, dtype=np.float32).reshape(probability.shape)
    log_ratios[cv2.cvtColor(pixels, cv2.COLOR_RGB2GRAY) < MIN_GREY_LEVEL] = 0
    return cv2.GaussianBlur(log_ratios, (3, 3), 0.6)


def find_round_holes(is_background: Array) -> Array:
    # The padding joins all the background that touches the frame into the region of the first pixel.
    padded = np.pad(is_background, 1, constant_values=True).astype(np.uint8)
    _, region_indexes, statistics, _ = cv2.connectedComponentsWithStats(padded)
    _, _, widths, heights, areas = statistics.T
    is_round = np.maximum(widths, heights) ** 2 < MIN_GAP_ELONGATION * areas
    is_round[region_indexes[0, 0]] = False
    is_round_hole: Array = is_background & is_round[region_indexes[1:-1, 1:-1].astype(int)]
    return is_round_hole


def open_gaps(pixels: Array, probability: Array) -> Array:
    coverage = cv2.blur((probability > 0.5).astype(np.float32), COVERAGE_WINDOW_SIZE, borderType=cv2.BORDER_CONSTANT)
    weights = np.interp(coverage, GAP_COVERAGE_RANGE, (0, 1)).astype(np.float32)
    opened = update_probabilities(probability, np.exp(weights * compute_log_ratios(pixels, probability)))
    is_gap = find_seeded_regions(opened < 0.5, probability < 0.5) & ~find_round_holes(opened < 0.5)
    return np.where(cv2.dilate(is_gap.astype(np.uint8), np.ones((3, 3), np.uint8)), opened, probability)
