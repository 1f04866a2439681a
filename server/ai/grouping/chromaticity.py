"""A colour histogram that changes little with exposure.

A camera brightens a close-up of dark fabric several times over. That gain cancels in the logarithms of the channel
ratios, and the histogram discounts half of it in the brightness.
"""

import numpy as np
from PIL import Image

from ai.network.arrays import Array

CHROMATICITY_DESCRIPTOR = "chromaticity"
# Added to each 8-bit channel, so that the noise in black fabric does not count as colour.
BLACK_OFFSET = 16
MID_GREY_LOG_VALUE = 4.5
# The bin centres are dense near grey, where most garments lie.
BRIGHTNESS_CENTRES = (-0.9, 0, 0.7)
RED_BLUE_CENTRES = (-0.8, -0.3, 0, 0.25, 0.6, 1.2, 2)
GREEN_MAGENTA_CENTRES = (-0.6, -0.2, -0.06, 0, 0.06, 0.2, 0.6)
SAMPLE_SIZE = (72, 72)
# A close-up changes the shares of a print's colours, so their presence has to count for more than their area.
SHARE_EXPONENT = 0.4


def compute_chromaticity(image: Image.Image, mask: Array) -> Array:
    """Return the flattened histogram of an sRGB image, weighted by the garment probability `mask`."""
    log_values = np.log(np.asarray(image.resize(SAMPLE_SIZE, Image.Resampling.NEAREST), dtype=float) + BLACK_OFFSET)
    red, green, blue = log_values.reshape(-1, 3).T
    # The offset gives a photo with an empty mask the histogram of all its pixels.
    weights = np.asarray(Image.fromarray(mask).resize(SAMPLE_SIZE, Image.Resampling.NEAREST)).ravel() ** 2 + 1e-6
    brightness = (red + green + blue) / 3
    brightness -= (np.average(brightness, weights=weights) + MID_GREY_LOG_VALUE) / 2
    histogram: Array = np.einsum(
        "pb,pr,pg->brg",
        _share_between_bins(brightness, BRIGHTNESS_CENTRES) * (weights / weights.sum())[:, None],
        _share_between_bins(red - blue, RED_BLUE_CENTRES),
        _share_between_bins(green - (red + blue) / 2, GREEN_MAGENTA_CENTRES),
        optimize=True,
    )
    return histogram.ravel() ** SHARE_EXPONENT


def _share_between_bins(values: Array, centres: tuple[float, ...]) -> Array:
    """Share each value linearly between its two nearest centres, so that a small change of light moves little mass."""
    return np.column_stack([np.interp(values, centres, indicator) for indicator in np.eye(len(centres))])
