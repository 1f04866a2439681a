"""Prints the price model's accuracy on held-out rows, then fits it on all rows and writes its parameters."""

import argparse
import gzip
import json
from pathlib import Path

import numpy as np
import pandas as pd

from ai.prices.model import MODEL_PATH
from evaluation.prices import compute_rmsle, score_model
from training.prices.fit import fit_model
from training.prices.listings import read_listings

HELD_OUT_PERCENT = 20


def report_held_out_scores(listings: pd.DataFrame) -> None:
    # Hashing the content keeps the copies of a relisted item on one side of the split.
    hashes = pd.util.hash_pandas_object(listings[["title", "brand", "price"]], index=False)
    is_held_out = hashes % 100 < HELD_OUT_PERCENT
    training_rows = listings[~is_held_out]
    model = fit_model(training_rows)
    for currency, rows in listings[is_held_out & (listings["condition"] != "")].groupby("currency"):
        comparable_rows = training_rows[(training_rows["currency"] == currency) & (training_rows["condition"] != "")]
        medians = rows["category"].map(comparable_rows.groupby("category")["price"].median())
        baseline_prices = medians.fillna(np.median(comparable_rows["price"]))
        scores = score_model(model, rows, str(currency))
        scores["category_median_rmsle"] = compute_rmsle(baseline_prices.to_numpy(), rows["price"].to_numpy())
        print(json.dumps({"currency": currency, **scores}))


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m training.prices", description=__doc__)
    parser.add_argument("listings_path", type=Path, help="CSV file of listings, optionally compressed")
    parser.add_argument("--output-path", type=Path, default=MODEL_PATH)
    arguments = parser.parse_args()

    listings = read_listings(arguments.listings_path)
    report_held_out_scores(listings)
    arguments.output_path.write_bytes(gzip.compress(fit_model(listings).model_dump_json().encode(), mtime=0))


if __name__ == "__main__":
    main()
