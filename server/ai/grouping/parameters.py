"""The fitted parameters of grouping. `python -m training.grouping` writes them."""

from functools import cache
from pathlib import Path

import numpy as np
from pydantic import BaseModel

from ai.network.arrays import Array

PARAMETERS_PATH = Path(__file__).with_name("parameters.json")

Weights = dict[str, float]
"""The coefficients of a linear model, by feature name."""


class GroupingParameters(BaseModel):
    pair_weights: Weights
    group_weights: Weights


@cache
def load_parameters() -> GroupingParameters:
    return GroupingParameters.model_validate_json(PARAMETERS_PATH.read_bytes())


def apply_weights(weights: Weights, features: dict[str, Array]) -> Array:
    return np.asarray(sum(weights[name] * values for name, values in features.items()))
