"""The fitted parameters of grouping. `python -m training.grouping` writes them."""

from functools import cache
from pathlib import Path

import numpy as np
from pydantic import BaseModel

from ai.network.arrays import Array

PARAMETERS_PATH = Path(__file__).with_name("parameters.json")

Features = dict[str, Array]
"""Arrays of one shape, by feature name."""

Weights = dict[str, float]
"""The coefficients of a linear model, by feature name."""

DescriptorMeans = dict[str, list[list[float]]]
"""By descriptor name, its mean vectors over whole views, details and labels."""


class GroupingParameters(BaseModel):
    framing_weights: Weights
    pair_weights: Weights
    group_weights: Weights
    min_certainty: float
    """A group with a lower certainty is marked as uncertain."""
    descriptor_means: DescriptorMeans


@cache
def load_parameters() -> GroupingParameters:
    return GroupingParameters.model_validate_json(PARAMETERS_PATH.read_bytes())


def apply_weights(weights: Weights, features: Features) -> Array:
    return np.asarray(sum(weights[name] * values for name, values in features.items()))
