"""Prints the price model's accuracy on held-out rows, then fits it on all rows and writes its parameters."""

import argparse
import json
from pathlib import Path

import pandas as pd

from ai.prices.model import save_model
from evaluation.prices import compute_rmsle, score_model
from training.prices.fit import fit_models
from training.prices.listings import read_listings

HELD_OUT_PERCENT = 20
LUXURY_SOURCE = "aminalmasi/vinted-watcher"
REPORTED_SUBSETS = {
    "EUR": "currency == 'EUR'",
    "EUR without the luxury source": f"currency == 'EUR' and source != '{LUXURY_SOURCE}'",
    "EUR without the luxury source, up to 200": f"currency == 'EUR' and source != '{LUXURY_SOURCE}' and price <= 200",
    "GBP": "currency == 'GBP'",
}


def report_held_out_scores(listings: pd.DataFrame) -> None:
    # Hashing the content keeps the copies of a relisted item on one side of the split.
    hashes = pd.util.hash_pandas_object(listings[["title", "brand", "price"]], index=False)
    listings = listings.assign(is_held_out=hashes % 100 < HELD_OUT_PERCENT)
    models = fit_models(listings.query("not is_held_out"))
    for name, expression in REPORTED_SUBSETS.items():
        rows = listings.query(f"{expression} and condition != ''")
        held_out = rows.query("is_held_out")
        medians = rows.query("not is_held_out").groupby("category")["price"].median()
        scores = score_model(models[rows["currency"].iloc[0]], held_out)
        baseline = compute_rmsle(held_out["category"].map(medians).to_numpy(), held_out["price"].to_numpy())
        print(json.dumps({"rows": name, **scores, "category_median_rmsle": baseline}))


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m training.prices", description=__doc__)
    parser.add_argument("listings_path", type=Path, help="CSV file of listings, optionally compressed")
    listings = read_listings(parser.parse_args().listings_path)
    report_held_out_scores(listings)
    for currency, model in fit_models(listings).items():
        save_model(model, currency)


if __name__ == "__main__":
    main()
