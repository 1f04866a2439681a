"""Quick, fair and maximum prices from a model fitted on second-hand listings."""

from ai.prices.suggestion import suggest_prices

__all__ = ["suggest_prices"]
