"""Reads the table of marketplace listings."""

from pathlib import Path

import pandas as pd

from training.prices.categories import is_broad_category, map_source_category, match_category

COLUMNS = ["source", "title", "language", "brand", "category", "condition", "price", "currency"]


def read_listings(path: Path) -> pd.DataFrame:
    """Return the listings with `category` as a `Category` key. The title refines a broad source category."""
    listings = pd.read_csv(path, usecols=COLUMNS, keep_default_na=False)
    source_categories = listings["category"].unique()
    is_broad = listings["category"].isin(list(filter(is_broad_category, source_categories)))
    from_source = listings["category"].map({name: map_source_category(name) for name in source_categories})
    from_title = listings.loc[is_broad, "title"].map(match_category)
    return listings.assign(category=from_title.reindex(listings.index).fillna(from_source).astype(str))
