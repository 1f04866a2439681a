"""Decodes the recognition model's output, which has one distribution over characters for each step along a line."""

import unicodedata
from collections import defaultdict
from itertools import groupby
from statistics import fmean

import numpy as np
from numpy.typing import NDArray

from ai.normalization import normalize_key

BLANK_INDEX = 0
# The model tends to omit the spaces between words in capitals.
MIN_SPACE_PROBABILITY = 0.25


class CtcDecoder:
    def __init__(self, alphabet: list[str]) -> None:
        self._characters = ["", *alphabet, " "]
        self._indexes_by_key: dict[str, list[int]] = defaultdict(list)
        for index, character in enumerate(self._characters):
            self._indexes_by_key[normalize_key(character)].append(index)

    def decode_text(self, probabilities: NDArray[np.float32]) -> tuple[str, float]:
        """Return the likeliest text, and the mean probability of its letters and digits in any case or accent."""
        space_index = len(self._characters) - 1
        indexes = probabilities.argmax(axis=1)
        indexes[(indexes == BLANK_INDEX) & (probabilities[:, space_index] >= MIN_SPACE_PROBABILITY)] = space_index
        text, scores = "", []
        for index, steps in groupby(range(len(indexes)), key=lambda step: indexes[step]):
            text += self._characters[index]
            if key := normalize_key(self._characters[index]):
                scores.append(max(probabilities[step, self._indexes_by_key[key]].sum() for step in steps))
        # The model reads widely spaced letters as full-width ones.
        return " ".join(unicodedata.normalize("NFKC", text).split()), fmean(scores) if scores else 0.0
