"""Evidence from size labels: two sizes mean two garments, however alike they look."""

import re
from collections.abc import Sequence
from itertools import permutations

import numpy as np

from ai.analysis import PhotoAnalysis
from ai.labels.layout import find_blocks
from ai.labels.sizes.selection import read_size
from ai.network.arrays import Array

# Enough to separate two consecutive garments of one design, each with its own whole view.
CONFLICT_SCORE = -12.0
LETTER_SIZE_PATTERN = re.compile(r"X*[SML]")


def score_size_conflicts(analyses: Sequence[PhotoAnalysis]) -> Array:
    """Return CONFLICT_SCORE for each pair of photos that show different sizes of one system, and 0 for other pairs."""
    readings = [read_size(find_blocks([analysis])) for analysis in analyses]
    sizes = {index: reading.value for index, reading in enumerate(readings) if reading and reading.is_certain}
    scores = np.zeros((len(analyses), len(analyses)))
    for first_index, second_index in permutations(sizes, 2):
        if _is_conflict(sizes[first_index], sizes[second_index]):
            scores[first_index, second_index] = CONFLICT_SCORE
    return scores


def _is_conflict(first_size: str, second_size: str) -> bool:
    """One garment can show "M", "EU 38" and "UK 10", or the last two without their systems."""
    system = _get_system(first_size)
    return first_size != second_size and system != "" and system == _get_system(second_size)


def _get_system(size: str) -> str:
    return "letter" if LETTER_SIZE_PATTERN.fullmatch(size) else "".join(filter(str.isalpha, size))
