"""Builds the brand lexicon from a table of brand names with their listing counts."""

import argparse
import csv
import math
import re
import string
import tomllib
from pathlib import Path

from ai.labels.brands.lexicon import LEXICON_PATH, Brand
from ai.labels.brands.names import FILLER_WORDS, get_stem
from ai.normalization import normalize_key

CORRECTIONS_PATH = Path(__file__).parent / "brand_names.toml"
# Model-written names of the brands of each region.
REGIONAL_BRANDS_DIRECTORY = Path(__file__).parent / "regional_brands"
# The catalogue has about this many items for each row of the listing data.
CATALOGUE_ITEMS_PER_LISTING = 500
# The listing count credited to a shop chain or an additional brand, which the listing data under-represents.
CHAIN_LISTING_COUNT = 100
REGIONAL_LISTING_COUNT = 40
MAX_LICENSED_LISTING_COUNT = 5
MAX_LISTING_COUNT = 100_000
MIN_KEY_LENGTH = 2
# A longer value is a listing's title.
MAX_WORD_COUNT = 6
MIN_PARENT_POPULARITY = 0.65


def build_lexicon(rows: list[dict[str, str]]) -> dict[str, Brand]:
    corrections = tomllib.loads(CORRECTIONS_PATH.read_text(encoding="utf-8"))
    non_brand_keys = set(map(normalize_key, _split_names(corrections["non_brands"])))
    filler_brand_keys = set(map(normalize_key, _split_names(corrections["label_word_brands"])))
    licensed_keys = set(map(normalize_key, _split_names(corrections["licensed_names"])))
    counted_names = [(_count_listings(row), row["brand"].strip()) for row in rows]
    counted_names += [(CHAIN_LISTING_COUNT, name) for name in _split_names(corrections["additional_brands"])]
    counted_names += [(REGIONAL_LISTING_COUNT, name) for name in _load_regional_names()]
    lexicon: dict[str, Brand] = {}
    for listing_count, name in sorted(counted_names, reverse=True):
        key = normalize_key(name)
        if len(key) < MIN_KEY_LENGTH or len(name.split()) > MAX_WORD_COUNT:
            continue
        if key in non_brand_keys or (_is_filler(name) and key not in filler_brand_keys):
            continue
        is_typed_carelessly = listing_count < CHAIN_LISTING_COUNT and name.islower()
        credited_count = min(listing_count, MAX_LICENSED_LISTING_COUNT) if key in licensed_keys else listing_count
        popularity = min(1.0, math.log1p(credited_count) / math.log(MAX_LISTING_COUNT))
        brand = Brand(string.capwords(name) if is_typed_carelessly else name.replace("´", "'"), round(popularity, 2))
        for spelling in (name, name.replace(" & ", " and ")):
            lexicon.setdefault(normalize_key(spelling), brand)
    for alias, name in corrections["aliases"].items():
        if normalize_key(name) in lexicon:
            lexicon[normalize_key(alias)] = lexicon[normalize_key(name)]
    return {key: _find_parent(brand, lexicon) for key, brand in lexicon.items()}


def _load_regional_names() -> list[str]:
    paths = REGIONAL_BRANDS_DIRECTORY.glob("*.txt")
    return [name for path in paths for name in _split_names(path.read_text(encoding="utf-8"))]


def _find_parent(brand: Brand, lexicon: dict[str, Brand]) -> Brand:
    """Return "Zara" for its range "Zara Woman", and any other brand unchanged."""
    parent = lexicon.get(get_stem(brand.name), brand)
    return parent if parent.popularity > max(brand.popularity, MIN_PARENT_POPULARITY) else brand


def _split_names(text: str) -> list[str]:
    return re.split(r"; |\n", text.strip())


def _count_listings(row: dict[str, str]) -> float:
    catalogue_count = int(row["catalogue_item_count"]) / CATALOGUE_ITEMS_PER_LISTING
    return max(int(row["listing_count"]), catalogue_count, int(row["is_shop_chain"]) * CHAIN_LISTING_COUNT)


def _is_filler(name: str) -> bool:
    return (
        all(normalize_key(word) in FILLER_WORDS for word in re.split("[ -]", name))
        or normalize_key(name) in FILLER_WORDS
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("brand_table", type=Path, help="CSV: brand, listing_count, catalogue_item_count, is_shop_chain")
    with parser.parse_args().brand_table.open(encoding="utf-8", newline="") as file:
        lexicon = build_lexicon(list(csv.DictReader(file)))
    with LEXICON_PATH.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file, lineterminator="\n")
        writer.writerow(["key", "name", "popularity"])
        writer.writerows((key, brand.name, brand.popularity) for key, brand in sorted(lexicon.items()))


if __name__ == "__main__":
    main()
