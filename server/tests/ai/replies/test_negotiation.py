from decimal import Decimal

import pytest
from hypothesis import given, settings, strategies

from ai.replies.negotiation import compute_counter_price

prices = strategies.decimals(1, 500, places=2)


@pytest.mark.parametrize(
    ("asking", "offer", "floor", "expected"),
    [(34, 26, 1, 30), (10, 7, 1, 8.5), (50, 5, 1, 40), (34, 26, 32, 32), (20, None, 1, 18)],
)
def test_counter_price_is_a_round_figure_between_offer_and_price(asking, offer, floor, expected):
    assert compute_counter_price(Decimal(asking), offer and Decimal(offer), Decimal(floor)) == expected


def test_floor_at_the_price_leaves_no_counter_price():
    assert compute_counter_price(Decimal(20), Decimal(15), Decimal(20)) is None


@settings(derandomize=True, deadline=None)
@given(asking=prices, offer=prices, floor=prices)
def test_counter_price_respects_the_floor_the_offer_and_the_price(asking, offer, floor):
    counter = compute_counter_price(asking, offer, floor)

    assert counter is None or (offer < counter < asking and counter >= floor)
