"""The neutral backdrop behind a garment."""

import cv2
import numpy as np

from ai.network.arrays import Array, get_size

LIGHT_LEVEL, DARK_LEVEL = 240, 172
PALE_GARMENT_LEVEL = 205
"""A garment whose brighter parts exceed this sRGB level would merge with the light backdrop."""
RENDER_SIZE = (192, 192)
VIGNETTE_STRENGTH = 0.03
SHADOW_STRENGTH = 0.2
SHADOW_SIGMA = 2.5
SHADOW_SHIFT = np.array([[1, 0, 0.5], [0, 1, 1.8]])
"""The sigma and the shift are in pixels of RENDER_SIZE."""


def render_backdrop(opacity: Array, garment_samples: Array) -> Array:
    """Render a softly lit grey of the size of `opacity`, with a shadow that separates the garment from it."""
    is_pale = np.quantile(garment_samples.min(axis=1), 0.7) > PALE_GARMENT_LEVEL
    columns, rows = np.meshgrid(*(np.linspace(-1, 1, side) for side in RENDER_SIZE))
    light = (DARK_LEVEL if is_pale else LIGHT_LEVEL) * (1 - VIGNETTE_STRENGTH * (columns**2 + rows**2))
    silhouette = cv2.resize(opacity, RENDER_SIZE)
    shadow = cv2.warpAffine(silhouette, SHADOW_SHIFT, RENDER_SIZE, borderMode=cv2.BORDER_REPLICATE)
    light *= 1 - SHADOW_STRENGTH * cv2.GaussianBlur(shadow, (0, 0), SHADOW_SIGMA) / 255
    return cv2.resize(np.rint(light).astype(np.uint8), get_size(opacity))
