"""The prices that a seller can propose."""

import math
from decimal import Decimal

from ai.prices.suggestion import PRICE_STEP

# The answer to "What's your lowest?" leaves the seller room for a second round.
OPENING_DISCOUNT = Decimal("0.10")
# A very low offer must not pull the counter-offer down with it.
MAX_DISCOUNT = Decimal("0.20")
# From this price on, people negotiate in whole units.
MIN_WHOLE_UNIT_PRICE = 15


def compute_counter_price(asking_price: Decimal, offer_price: Decimal | None, floor_price: Decimal) -> Decimal | None:
    """Return a price below `asking_price`, above `offer_price` and not below `floor_price`, if there is one."""
    target = (asking_price + offer_price) / 2 if offer_price else asking_price * (1 - OPENING_DISCOUNT)
    target = max(target, asking_price * (1 - MAX_DISCOUNT))
    step = Decimal(1) if target >= MIN_WHOLE_UNIT_PRICE else PRICE_STEP
    counter_price = max(math.ceil(target / step) * step, floor_price)
    return counter_price if counter_price < asking_price else None
