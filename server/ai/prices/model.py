"""The fitted parameters of the price model, one file for each currency. `python -m training.prices` writes them."""

import gzip
from functools import cache
from pathlib import Path
from typing import NamedTuple

from pydantic import BaseModel

PARAMETER_DIRECTORY = Path(__file__).with_name("parameters")
FILE_SUFFIX = ".json.gz"
SUPPORTED_CURRENCIES = {path.name.removesuffix(FILE_SUFFIX) for path in PARAMETER_DIRECTORY.glob(f"*{FILE_SUFFIX}")}


class Effect(NamedTuple):
    """What one category, brand or pair of both adds to the distribution of log(1 + price)."""

    level: float
    spread: float
    sample_count: int


class PriceModel(BaseModel):
    categories: dict[str, Effect]
    brands: dict[str, Effect]
    """The empty key holds the effect of having no brand."""
    pairs: dict[str, Effect]
    """Keyed by `join_keys(brand_key, category)`."""
    condition_levels: dict[str, float]
    pair_condition_levels: dict[str, float]
    """Keyed by `join_keys(pair_key, condition)`."""
    quick_offset: float
    maximum_offset: float
    """Both offsets are distances from the fair price, in units of the spread."""


def join_keys(first_key: str, second_key: str) -> str:
    return f"{first_key}/{second_key}"


@cache
def load_model(currency: str) -> PriceModel:
    content = (PARAMETER_DIRECTORY / f"{currency}{FILE_SUFFIX}").read_bytes()
    return PriceModel.model_validate_json(gzip.decompress(content))


def save_model(model: PriceModel, currency: str) -> None:
    content = gzip.compress(model.model_dump_json().encode(), mtime=0)
    (PARAMETER_DIRECTORY / f"{currency}{FILE_SUFFIX}").write_bytes(content)
