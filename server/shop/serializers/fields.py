from typing import Any

from rest_framework import serializers

from listings.limits import MAX_PRICE, MIN_PRICE


class PriceField(serializers.DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=7, decimal_places=2, min_value=MIN_PRICE, max_value=MAX_PRICE, **kwargs)
