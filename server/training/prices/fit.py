"""Fits log(1 + price) in two stages.

The pooled stage uses every currency, with an effect for each source, so that a source of luxury goods does not make
its categories look expensive. The local stage corrects the pooled effects with the rows of one currency. A brand with
many rows in that currency follows them, and a brand with none keeps its pooled effect.
"""

from collections.abc import Iterable

import numpy as np
import pandas as pd

from ai.prices.brands import get_brand_key
from ai.prices.model import CurrencyModel, Effect, PriceModel, get_pair_key
from ai.prices.suggestion import MINIMUM_SPREAD
from ai.taxonomy import Category, Condition
from training.prices.regression import Coefficients, Term, fit_ridge, predict_targets

# Rarer brands join the unbranded rows, which then determine the price of a brand that the model does not know.
MINIMUM_GROUP_ROW_COUNT = 3
# Residuals are clipped at about three standard deviations, which limits the weight of joke prices and bundles.
MAXIMUM_RESIDUAL = 1.6
QUICK_QUANTILE = 0.25
MAXIMUM_QUANTILE = 0.80
STORED_DECIMAL_PLACES = 2

# A penalty is the row count at which a coefficient reaches half of its unpenalised value.
CONDITION_TERM = Term("condition", 1)
POOLED_TERMS = [Term("category", 1), Term("brand_key", 1.5), Term("pair_key", 8)]
LEVEL_TERMS = [Term("currency", 0.01), Term("category", 30), Term("brand_key", 6), Term("pair_key", 10)]
SLOPE_TERMS = [Term(column, 5, "condition_score") for column in ("currency", "category", "brand_key", "pair_key")]
SPREAD_TERMS = [Term("currency", 0.01), Term("category", 100), Term("brand_key", 60), Term("pair_key", 100)]


def fit_model(listings: pd.DataFrame) -> PriceModel:
    rows = add_group_keys(listings)
    log_prices = np.log1p(rows["price"].to_numpy())
    terms = [Term("source", 0.01), CONDITION_TERM, *POOLED_TERMS]
    expected = predict_targets(rows, fit_ridge(rows, log_prices, terms))
    log_prices = np.clip(log_prices, expected - MAXIMUM_RESIDUAL, expected + MAXIMUM_RESIDUAL)
    coefficients = fit_ridge(rows, log_prices, terms)

    condition_scores = get_condition_scores(coefficients[CONDITION_TERM])
    rows = rows.assign(log_price=log_prices, condition_score=rows["condition"].map(condition_scores).fillna(0))
    pooled = {term: coefficients[term] for term in POOLED_TERMS}
    return PriceModel(
        condition_scores=condition_scores,
        currencies={str(currency): fit_currency(group, pooled) for currency, group in rows.groupby("currency")},
    )


def add_group_keys(listings: pd.DataFrame) -> pd.DataFrame:
    """Add `brand_key` and `pair_key`, which are missing for unbranded rows and for rare groups."""
    brand_keys = listings["brand"].map({brand: get_brand_key(brand) for brand in listings["brand"].unique()})
    pair_keys = pd.Series(list(map(get_pair_key, brand_keys, listings["category"])), index=listings.index)
    return listings.assign(
        **{
            column: keys.where((brand_keys != "") & (keys.map(keys.value_counts()) >= MINIMUM_GROUP_ROW_COUNT))
            for column, keys in {"brand_key": brand_keys, "pair_key": pair_keys}.items()
        }
    )


def get_condition_scores(effects: dict[str, float]) -> dict[Condition, float]:
    """Return the effects relative to the most frequent condition, made non-decreasing from worst to best."""
    conditions = list(reversed(Condition))
    scores = np.maximum.accumulate([effects[condition] - effects[Condition.VERY_GOOD] for condition in conditions])
    return dict(zip(conditions, scores.round(STORED_DECIMAL_PLACES).tolist(), strict=True))


def fit_currency(rows: pd.DataFrame, pooled: Coefficients) -> CurrencyModel:
    residuals = (rows["log_price"] - rows["condition_score"]).to_numpy() - predict_targets(rows, pooled)
    local = fit_ridge(rows, residuals, LEVEL_TERMS + SLOPE_TERMS)
    residuals -= predict_targets(rows, local)
    spreads = fit_ridge(rows, np.abs(residuals), SPREAD_TERMS)
    offsets = residuals / np.maximum(MINIMUM_SPREAD, predict_targets(rows, spreads))

    def tabulate_effects(column: str, keys: Iterable[str]) -> pd.DataFrame:
        table = pd.DataFrame(0.0, index=list(keys), columns=list(Effect._fields))
        for field, coefficients in (("level", pooled), ("level", local), ("spread", spreads)):
            for term, values in coefficients.items():
                if term.column == column:
                    table["condition_slope" if term.factor else field] += [values.get(key, 0) for key in table.index]
        return table.assign(sample_count=rows[column].value_counts().reindex(table.index, fill_value=0))

    # Every prediction has exactly one category, so the categories carry the intercepts and the pooled slope of 1.
    intercepts = tabulate_effects("currency", rows["currency"].unique()).assign(sample_count=0).iloc[0]
    intercepts["condition_slope"] += 1
    pooled_keys = {term.column: sorted(values) for term, values in pooled.items()}
    return CurrencyModel(
        categories=convert_effects(tabulate_effects("category", Category) + intercepts),
        brands=convert_effects(tabulate_effects("brand_key", pooled_keys["brand_key"])),
        pairs=convert_effects(tabulate_effects("pair_key", pooled_keys["pair_key"])),
        quick_offset=np.quantile(offsets, QUICK_QUANTILE).round(STORED_DECIMAL_PLACES),
        maximum_offset=np.quantile(offsets, MAXIMUM_QUANTILE).round(STORED_DECIMAL_PLACES),
    )


def convert_effects(table: pd.DataFrame) -> dict[str, Effect]:
    rounded = table.round(STORED_DECIMAL_PLACES).astype({"sample_count": int})
    return {key: Effect(*values) for key, *values in rounded.itertuples()}
