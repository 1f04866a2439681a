"""Fits log(1 + price) in three stages, each on the residuals of the one before.

1. The pooled stage uses every currency, with effects for each source that are then discarded. So a source of luxury
   goods does not make its categories look expensive, and a brand seen only in GBP has a price in EUR.
2. The market stage sets the level of each category and condition in one currency, from sources that cover all brands.
3. The brand stage uses every row of that currency, so that a brand with many listings follows them.
"""

import pandas as pd

from ai.prices.brands import get_brand_key
from ai.prices.model import Effect, PriceModel, join_keys
from ai.prices.suggestion import MIN_SPREAD
from ai.taxonomy import Category
from training.prices.regression import Coefficients, add_coefficients, fit_ridge, predict_targets, select_columns

# A rarer pair of brand and category would add to the file's size, and almost nothing to its accuracy.
MIN_PAIR_ROW_COUNT = 3
# Residuals are clipped at about four standard deviations, which limits the weight of joke prices and bundles.
MAX_RESIDUAL = 2.2
# Sources that cover all brands have 3 to 5 % of unbranded rows. Sources collected brand by brand have none.
MIN_UNBRANDED_SHARE = 0.01
QUICK_QUANTILE = 0.25
MAXIMUM_QUANTILE = 0.80
STORED_DECIMAL_PLACES = 2

# A penalty is the row count at which a coefficient reaches half of its unpenalised value.
SOURCE_PENALTIES = {"source": 0.1, "source_category_key": 1.0}
POOLED_PENALTIES = {"condition": 1.0, "category": 1.0, "brand_key": 1.5, "pair_key": 8.0}
MARKET_PENALTIES = {"condition": 0.1, "category": 30.0}
BRAND_PENALTIES = {"brand_key": 6.0, "pair_key": 10.0, "pair_condition_key": 30.0}
SPREAD_PENALTIES = {"category": 100.0, "brand_key": 60.0, "pair_key": 100.0}


def fit_models(listings: pd.DataFrame) -> dict[str, PriceModel]:
    """Return a model for each currency in `listings`."""
    rows = add_keys(listings)
    log_prices = rows["price"].transform("log1p")
    penalties = SOURCE_PENALTIES | POOLED_PENALTIES
    expected = predict_targets(rows, fit_ridge(rows, log_prices, penalties))
    rows["log_price"] = log_prices.clip(expected - MAX_RESIDUAL, expected + MAX_RESIDUAL)
    pooled = select_columns(fit_ridge(rows, rows["log_price"], penalties), POOLED_PENALTIES)
    return {str(currency): fit_currency(group, pooled) for currency, group in rows.groupby("currency")}


def add_keys(listings: pd.DataFrame) -> pd.DataFrame:
    brand_keys = {brand: get_brand_key(brand) for brand in listings["brand"].unique()}
    rows = listings.assign(brand_key=listings["brand"].map(brand_keys))
    for column, first_column, second_column in [
        ("source_category_key", "source", "category"),
        ("pair_key", "brand_key", "category"),
        ("pair_condition_key", "pair_key", "condition"),
    ]:
        rows[column] = list(map(join_keys, rows[first_column].tolist(), rows[second_column].tolist()))
    is_rare_pair = rows.groupby("pair_key")["price"].transform("size") < MIN_PAIR_ROW_COUNT
    rows.loc[is_rare_pair, "pair_key"] = None
    rows.loc[is_rare_pair | (rows["condition"] == ""), "pair_condition_key"] = None
    return rows


def compute_residuals(rows: pd.DataFrame, levels: Coefficients) -> "pd.Series[float]":
    return rows["log_price"] - predict_targets(rows, levels)


def fit_levels(rows: pd.DataFrame, pooled: Coefficients) -> Coefficients:
    unbranded_shares = (rows["brand_key"] == "").groupby(rows["source"]).transform("mean")
    market_rows = rows[unbranded_shares >= MIN_UNBRANDED_SHARE]
    market = fit_ridge(market_rows, compute_residuals(market_rows, pooled), MARKET_PENALTIES | BRAND_PENALTIES)
    levels = add_coefficients(pooled, select_columns(market, MARKET_PENALTIES))
    return add_coefficients(levels, fit_ridge(rows, compute_residuals(rows, levels), BRAND_PENALTIES))


def fit_currency(rows: pd.DataFrame, pooled: Coefficients) -> PriceModel:
    levels = fit_levels(rows, pooled)
    residuals = compute_residuals(rows, levels)
    mean_spread = residuals.abs().mean()
    spreads = add_coefficients(
        {"category": pd.Series(mean_spread, index=list(map(str, Category)))},
        fit_ridge(rows, residuals.abs() - mean_spread, SPREAD_PENALTIES),
    )
    offsets = residuals / predict_targets(rows, spreads).clip(lower=MIN_SPREAD)

    def get_effects(column: str) -> dict[str, Effect]:
        table = pd.DataFrame({"level": levels[column], "spread": spreads[column], "count": rows[column].value_counts()})
        table = table.fillna(0).round(STORED_DECIMAL_PLACES).astype({"count": int})
        return {key: Effect(*values) for key, *values in table.itertuples()}

    def get_levels(column: str) -> dict[str, float]:
        return {str(key): level for key, level in levels[column].round(STORED_DECIMAL_PLACES).items()}

    return PriceModel(
        categories=get_effects("category"),
        brands=get_effects("brand_key"),
        pairs=get_effects("pair_key"),
        condition_levels=get_levels("condition"),
        pair_condition_levels={key: level for key, level in get_levels("pair_condition_key").items() if level},
        quick_offset=round(offsets.quantile(QUICK_QUANTILE), STORED_DECIMAL_PLACES),
        maximum_offset=round(offsets.quantile(MAXIMUM_QUANTILE), STORED_DECIMAL_PLACES),
    )
