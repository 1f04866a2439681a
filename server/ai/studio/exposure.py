"""One exposure gain in linear light, and the colour difference that limits it."""

import cv2
import numpy as np
from skimage.color import deltaE_ciede2000, rgb2lab

from ai.network.arrays import Array

SRGB_LEVELS = np.linspace(0, 1, 256)
LINEAR_LEVELS = np.where(SRGB_LEVELS <= 0.04045, SRGB_LEVELS / 12.92, ((SRGB_LEVELS + 0.055) / 1.055) ** 2.4)
TARGET_HIGHLIGHT = 0.85
"""The linear level of the brightest surfaces in a well-exposed photo."""
MAX_GAIN = 2.5
MAX_GAIN_DELTA_E = 3
"""Leaves a margin below the colour guard's limit for JPEG encoding and for errors along the outline."""
GAIN_TOLERANCE = 0.02


def build_gain_table(gain: float) -> list[int]:
    """Return the sRGB level that each sRGB level has after the gain."""
    return [round(level) for level in np.interp(LINEAR_LEVELS * gain, LINEAR_LEVELS, np.arange(256))]


def apply_gain(samples: Array, gain: float) -> Array:
    return cv2.LUT(samples, np.array(build_gain_table(gain), np.uint8))


def measure_colour_difference(first_samples: Array, second_samples: Array) -> float:
    """Return CIEDE2000 between the mean colours of two lists of sRGB pixels."""
    first_colour, second_colour = rgb2lab(first_samples).mean(axis=0), rgb2lab(second_samples).mean(axis=0)
    return float(deltaE_ciede2000(first_colour, second_colour))  # type: ignore[no-untyped-call]


def measure_highlight(samples: Array, quantile: float) -> float:
    return float(LINEAR_LEVELS[max(1, int(np.quantile(samples.max(axis=-1), quantile)))])


def choose_gain(photo_samples: Array, garment_samples: Array) -> float:
    """Return the gain that brightens a dark photo as far as the garment's colour and highlights allow."""
    ideal_gain = TARGET_HIGHLIGHT / measure_highlight(photo_samples, 0.97)
    clipping_gain = 1 / measure_highlight(garment_samples, 0.995)
    low, high = 1.0, min(ideal_gain, clipping_gain, MAX_GAIN)
    while high - low > GAIN_TOLERANCE:
        gain = (low + high) / 2
        if measure_colour_difference(garment_samples, apply_gain(garment_samples, gain)) <= MAX_GAIN_DELTA_E:
            low = gain
        else:
            high = gain
    return low
