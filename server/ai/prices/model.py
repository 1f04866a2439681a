"""The fitted parameters of the price model. `python -m training.prices` writes them."""

import gzip
from functools import cache
from pathlib import Path
from typing import NamedTuple

from pydantic import BaseModel

from ai.taxonomy import Condition

MODEL_PATH = Path(__file__).with_name("model.json.gz")


class Effect(NamedTuple):
    """What one category, brand or pair of both adds to the distribution of log(1 + price)."""

    level: float
    condition_slope: float
    spread: float
    sample_count: int


class CurrencyModel(BaseModel):
    categories: dict[str, Effect]
    brands: dict[str, Effect]
    pairs: dict[str, Effect]
    """Keyed by `get_pair_key`."""
    quick_offset: float
    maximum_offset: float
    """Both offsets are distances from the fair price, in units of the spread."""


class PriceModel(BaseModel):
    condition_scores: dict[Condition, float]
    """The typical effect of each condition. A better condition has a higher score."""
    currencies: dict[str, CurrencyModel]


def get_pair_key(brand_key: str, category: str) -> str:
    return f"{brand_key}/{category}"


@cache
def load_model() -> PriceModel:
    return PriceModel.model_validate_json(gzip.decompress(MODEL_PATH.read_bytes()))
