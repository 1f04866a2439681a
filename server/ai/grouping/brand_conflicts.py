"""Evidence from brand labels. It is weaker than that of sizes: one garment can name a range, a mill or a licensee."""

from collections.abc import Sequence

import numpy as np

from ai.analysis import PhotoAnalysis
from ai.labels.brands.selection import read_brand
from ai.labels.layout import find_blocks
from ai.network.arrays import Array
from ai.normalization import normalize_key


def find_brand_conflicts(analyses: Sequence[PhotoAnalysis]) -> Array:
    """Return 1 for each pair of photos that show unrelated brands, and 0 for other pairs."""
    readings = [read_brand(find_blocks([analysis])) for analysis in analyses]
    keys = [normalize_key(reading.value) if reading and reading.is_certain else "" for reading in readings]
    # "Ralph Lauren" is part of "Polo Ralph Lauren", and the empty key of a photo without a brand is part of any key.
    is_part = np.array([[first in second for second in keys] for first in keys])
    return np.where(is_part | is_part.T, 0.0, 1.0)
