"""Scores the suggested prices against real ones, and prints one JSON line."""

import argparse
import json
from pathlib import Path

import numpy as np
import pandas as pd

from ai.prices.model import PriceModel, load_model
from ai.prices.suggestion import predict_prices
from ai.results import ListingFacts
from ai.taxonomy import Category, Condition

FACT_COLUMNS = ["brand", "category", "condition"]


def compute_rmsle(predicted_prices: np.ndarray, actual_prices: np.ndarray) -> float:
    return round(float(np.sqrt(np.mean((np.log1p(predicted_prices) - np.log1p(actual_prices)) ** 2))), 4)


def score_model(model: PriceModel, rows: pd.DataFrame) -> dict[str, float]:
    if rows.empty:
        raise ValueError("expected at least one row")
    facts = (
        ListingFacts(brand=brand or None, category=Category(category), condition=Condition(condition))
        for brand, category, condition in rows[FACT_COLUMNS].itertuples(index=False)
    )
    suggestions = (predict_prices(model, item_facts) for item_facts in facts)
    quick, fair, maximum = np.array([(each.quick, each.fair, each.maximum) for each in suggestions], dtype=float).T
    prices = rows["price"].to_numpy(dtype=float)
    return {
        "rmsle": compute_rmsle(fair, prices),
        "interval_coverage": round(float(np.mean((quick <= prices) & (prices <= maximum))), 4),
        "row_count": len(rows),
    }


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m evaluation.prices", description=__doc__)
    parser.add_argument("path", type=Path, help="CSV file with the columns brand, category, condition and price (EUR)")
    path = parser.parse_args().path
    try:
        rows = pd.read_csv(path, usecols=[*FACT_COLUMNS, "price"], dtype=str, keep_default_na=False)
        print(json.dumps(score_model(load_model("EUR"), rows)))
    except (OSError, ValueError) as error:
        parser.error(f"{path}: {error}")


if __name__ == "__main__":
    main()
