"""How likely each photo is to show a complete garment.

The stored view favours `whole`, so that no whole view misses the studio. Grouping needs a calibrated probability.
"""

from collections.abc import Sequence

import numpy as np
from scipy.special import expit, logit

from ai.analysis import PhotoAnalysis
from ai.grouping.parameters import Features, Weights, apply_weights
from ai.network.arrays import Array
from ai.network.masks import decode_mask
from ai.taxonomy import View

# Stored probabilities are rounded, and 0 and 1 have no logit.
PROBABILITY_RANGE = (0.003, 0.997)
# About the contact of a hanger's hook. Less contact is no further evidence.
BORDER_CONTACT_OFFSET = 0.01


def estimate_whole_probabilities(analyses: Sequence[PhotoAnalysis], framing_weights: Weights) -> Array:
    return np.asarray(expit(apply_weights(framing_weights, compute_framing_features(analyses))))


def compute_framing_features(analyses: Sequence[PhotoAnalysis]) -> Features:
    probabilities = [analysis.garment.view_probabilities[View.WHOLE] for analysis in analyses]
    return {
        "bias": np.ones(len(analyses)),
        "whole_view_logit": logit(np.clip(probabilities, *PROBABILITY_RANGE)),
        "border_contact": np.log([_measure_border_contact(analysis) + BORDER_CONTACT_OFFSET for analysis in analyses]),
    }


def _measure_border_contact(analysis: PhotoAnalysis) -> float:
    """Return the share of the photo's border that the garment covers."""
    mask = decode_mask(analysis.garment.mask_png)
    return float(np.concatenate([mask[0], mask[-1], mask[:, 0], mask[:, -1]]).mean())
