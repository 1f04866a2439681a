from decimal import Decimal

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ai.prices import suggest_prices
from ai.prices.model import load_model
from ai.results import ListingFacts
from ai.taxonomy import Category, Condition, Department

FITTED_BRANDS = st.deferred(lambda: st.sampled_from([key.split("/")[0] for key in load_model("EUR").pairs]))
ITEMS = st.fixed_dictionaries(
    {
        "brand": st.none() | st.text(max_size=20) | FITTED_BRANDS,
        "category": st.none() | st.sampled_from(Category),
        "currency": st.sampled_from(["EUR", "GBP"]),
    }
)


def get_prices(brand="Levi's", category=Category.JEANS, condition=Condition.VERY_GOOD, currency="EUR", department=None):
    return suggest_prices(ListingFacts(condition, department, category, brand=brand), currency)


def list_amounts(prices):
    return [prices.quick, prices.fair, prices.maximum]


@settings(derandomize=True, deadline=None)
@given(ITEMS, st.sampled_from(Condition))
def test_prices_are_ordered_multiples_of_fifty_cents_from_one_upwards(item, condition):
    amounts = list_amounts(get_prices(**item, condition=condition))

    assert amounts == sorted(amount for amount in amounts if amount >= 1 and amount % Decimal("0.50") == 0)


@settings(derandomize=True, deadline=None)
@given(ITEMS)
def test_a_better_condition_never_lowers_a_price(item):
    best_to_worst = [list_amounts(get_prices(**item, condition=condition)) for condition in Condition]

    for amounts in zip(*best_to_worst, strict=True):
        assert list(amounts) == sorted(amounts, reverse=True)


@pytest.mark.parametrize(
    ("brand", "category", "minimum", "maximum"),
    [
        (None, Category.T_SHIRT, 2, 6),
        (None, Category.BAG, 4, 25),
        ("Zara", Category.DRESS, 6, 15),
        ("Max Mara", Category.COAT, 70, 300),
    ],
)
def test_the_fair_price_is_believable(brand, category, minimum, maximum):
    assert minimum <= get_prices(brand, category).fair <= maximum


@pytest.mark.parametrize(
    ("typed", "brand"), [("LEVIS", "Levi's"), ("hermes", "Hermès"), ("marks and spencer", "Marks & Spencer")]
)
def test_brand_look_up_ignores_case_accents_and_punctuation(typed, brand):
    assert get_prices(typed).fair == get_prices(brand).fair != get_prices("No Such Maker").fair


def test_a_frequent_brand_and_category_are_the_basis():
    prices = get_prices()

    assert (prices.basis_brand, prices.is_rough, prices.sample_count > 1000) == ("Levi's", False, True)


@pytest.mark.parametrize("brand", ["No Such Maker", None])
def test_an_unknown_brand_falls_back_to_the_category_as_a_rough_guide(brand):
    prices = get_prices(brand)

    category_count = load_model("EUR").categories[Category.JEANS].sample_count
    assert (prices.basis_brand, prices.is_rough, prices.sample_count) == (None, True, category_count)


def test_prices_for_children_are_a_rough_guide():
    assert get_prices(department=Department.CHILDREN).is_rough


def test_a_currency_without_data_gets_no_prices():
    assert get_prices(currency="PLN") is None
