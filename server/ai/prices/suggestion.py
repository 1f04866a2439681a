import math
from decimal import Decimal

from ai.prices.brands import get_brand_key
from ai.prices.model import SUPPORTED_CURRENCIES, PriceModel, join_keys, load_model
from ai.results import ListingFacts, PriceSuggestion
from ai.taxonomy import Category, Condition, Department

PRICE_STEP = Decimal("0.50")
MIN_PRICE = Decimal("1.00")
# In log(1 + price). A sum of fitted effects can fall below it for a pair that the data lacks.
MIN_SPREAD = 0.2
# With fewer listings, the standard error of their mean price exceeds about 12 %.
RELIABLE_SAMPLE_COUNT = 20


def suggest_prices(facts: ListingFacts, currency: str) -> PriceSuggestion | None:
    """Suggest three prices, or return None when there is no price data in `currency`."""
    currency = currency.upper()
    return predict_prices(load_model(currency), facts) if currency in SUPPORTED_CURRENCIES else None


def predict_prices(model: PriceModel, facts: ListingFacts) -> PriceSuggestion:
    category = facts.category or Category.OTHER
    brand_key = get_brand_key(facts.brand or "")
    pair_key = join_keys(brand_key, category)
    category_effect = model.categories[category]
    pair_effect = model.pairs.get(pair_key)
    effects = [effect for effect in (category_effect, model.brands.get(brand_key), pair_effect) if effect]

    level = sum(effect.level for effect in effects) + get_condition_level(model, pair_key, facts.condition)
    spread = max(MIN_SPREAD, sum(effect.spread for effect in effects))
    pair_count = pair_effect.sample_count if pair_effect and brand_key else 0
    return PriceSuggestion(
        quick=round_price(level + model.quick_offset * spread),
        fair=round_price(level),
        maximum=round_price(level + model.maximum_offset * spread),
        sample_count=pair_count or category_effect.sample_count,
        basis_brand=facts.brand if pair_count else None,
        # The price data holds adults' clothes only, and OTHER mixes unrelated garments.
        is_rough=(
            pair_count < RELIABLE_SAMPLE_COUNT or category == Category.OTHER or facts.department == Department.CHILDREN
        ),
    )


def get_condition_level(model: PriceModel, pair_key: str, condition: Condition) -> float:
    """Return the highest level among `condition` and all worse ones, so that a better one never lowers a price."""
    conditions = list(Condition)
    return max(
        model.condition_levels[candidate] + model.pair_condition_levels.get(join_keys(pair_key, candidate), 0)
        for candidate in conditions[conditions.index(condition) :]
    )


def round_price(log_price: float) -> Decimal:
    step_count = round(math.expm1(log_price) / float(PRICE_STEP))
    return max(MIN_PRICE, step_count * PRICE_STEP)
