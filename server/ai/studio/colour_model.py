"""Corrects the network's probabilities with colour histograms of the photo itself."""

import cv2
import numpy as np
from scipy.ndimage import gaussian_filter

from ai.network.arrays import Array

SURROUNDINGS_KERNEL = np.ones((31, 31), np.uint8)
LAB_BIN_COUNTS = (32, 64, 64)
HISTOGRAM_SIGMA_BINS = 0.8
MIN_DENSITY = 1e-5
MAX_LIKELIHOOD_RATIO = 30
MAX_PRIOR = 0.999
ITERATION_COUNT = 2


def compute_bin_indexes(pixels: Array) -> Array:
    """Return each pixel's index in a flattened Lab histogram."""
    channels = cv2.split(cv2.cvtColor(pixels, cv2.COLOR_RGB2Lab))
    bins = [channel // (256 // bin_count) for channel, bin_count in zip(channels, LAB_BIN_COUNTS, strict=True)]
    return np.asarray(np.ravel_multi_index(np.array(bins, int), LAB_BIN_COUNTS))


def update_probabilities(priors: Array, likelihood_ratios: Array) -> Array:
    priors = priors.clip(max=MAX_PRIOR)
    posteriors: Array = priors * likelihood_ratios / (priors * likelihood_ratios + 1 - priors)
    return posteriors


def estimate_densities(bin_indexes: Array, weights: Array) -> Array:
    """Return, for each pixel, the share of `weights` that pixels of a similar colour have."""
    shares = weights / max(1, weights.sum())
    histogram = np.bincount(bin_indexes, shares, np.prod(LAB_BIN_COUNTS)).reshape(LAB_BIN_COUNTS)
    densities: Array = gaussian_filter(histogram, HISTOGRAM_SIGMA_BINS, radius=2).take(bin_indexes) + MIN_DENSITY
    return densities


def refine_by_colour(pixels: Array, probability: Array) -> tuple[Array, float]:
    """Return the refined probability, and how many times likelier the object's colour is on it than around it.

    `probability` has to exceed 0.5 somewhere.
    """
    is_near = cv2.dilate((probability > 0.5).astype(np.uint8), SURROUNDINGS_KERNEL) > 0
    bin_indexes = compute_bin_indexes(pixels[is_near][None])[0]
    posteriors = priors = probability[is_near]
    for _ in range(ITERATION_COUNT):
        ratios = estimate_densities(bin_indexes, posteriors) / estimate_densities(bin_indexes, 1 - posteriors)
        ratios = ratios.clip(1 / MAX_LIKELIHOOD_RATIO, MAX_LIKELIHOOD_RATIO)
        posteriors = update_probabilities(priors, ratios)
    refined = np.zeros_like(probability)
    refined[is_near] = posteriors
    return refined, float(np.median(ratios[priors > 0.5]))
