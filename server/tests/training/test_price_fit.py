import numpy as np
import pandas as pd
import pytest

from ai.prices.suggestion import predict_prices
from ai.results import ListingFacts
from ai.taxonomy import Category, Condition
from evaluation.prices import score_model
from training.prices.fit import fit_models
from training.prices.listings import read_listings

GROUPS = pd.DataFrame(
    [
        ("market", "EUR", "", "dress", 8),
        ("market", "EUR", "", "coat", 16),
        ("market", "EUR", "Common", "dress", 8),
        ("luxury", "EUR", "Couture", "coat", 400),
        ("british", "GBP", "", "dress", 4),
        ("british", "GBP", "Common", "dress", 4),
        ("british", "GBP", "Premium", "dress", 14),
    ],
    columns=["source", "currency", "brand", "category", "price"],
)


def draw_listings(seed):
    random = np.random.default_rng(seed)
    rows = GROUPS.loc[GROUPS.index.repeat(400)].reset_index(drop=True)
    return rows.assign(
        condition=random.choice(list(Condition), len(rows)),
        price=(rows["price"] + 1) * random.lognormal(0, 0.3, len(rows)) - 1,
    )


@pytest.fixture(scope="module")
def price_model():
    listings = draw_listings(seed=1)
    listings.loc[listings.query("brand == 'Common'").index[:4], "price"] = 1e20
    return fit_models(listings)["EUR"]


def predict_fair_price(price_model, brand, category):
    return float(predict_prices(price_model, ListingFacts(Condition.GOOD, category=category, brand=brand)).fair)


def test_outliers_do_not_move_a_price(price_model):
    assert predict_fair_price(price_model, "Common", Category.DRESS) == pytest.approx(8, rel=0.1)


def test_a_luxury_source_does_not_raise_unbranded_prices(price_model):
    assert predict_fair_price(price_model, None, Category.COAT) == pytest.approx(16, rel=0.1)


def test_a_brand_from_a_luxury_source_keeps_its_price(price_model):
    assert predict_fair_price(price_model, "Couture", Category.COAT) == pytest.approx(400, rel=0.15)


def test_a_brand_seen_in_another_currency_keeps_its_premium(price_model):
    assert predict_fair_price(price_model, "Premium", Category.DRESS) == pytest.approx(26, rel=0.15)


def test_the_interval_covers_the_25th_to_80th_percentile_of_new_rows(price_model):
    scores = score_model(price_model, draw_listings(seed=2).query("currency == 'EUR'"))

    assert scores["interval_coverage"] == pytest.approx(0.55, abs=0.05)


@pytest.mark.parametrize(
    ("source_category", "title", "expected"),
    [
        ("Donna > Borse > Pochette", "Prada nera", "bag"),
        ("Uomo > Vestiti > Pantaloni > Altro", "Prada", "trousers"),
        ("womens_dresses", "Long shirt", "dress"),
        ("womens_outerwear", "Wool coat", "coat"),
        ("womens_outerwear", "Size 12", "jacket"),
        ("28-swimwear", "Blue", "other"),
    ],
)
def test_the_title_refines_only_a_broad_source_category(tmp_path, source_category, title, expected):
    path = tmp_path / "listings.csv"
    GROUPS.head(1).assign(category=source_category, title=title, language="", condition="").to_csv(path)

    assert read_listings(path)["category"].tolist() == [expected]
