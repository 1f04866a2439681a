import math
from decimal import Decimal

from ai.prices.brands import get_brand_key
from ai.prices.model import PriceModel, get_pair_key, load_model
from ai.results import ListingFacts, PriceSuggestion
from ai.taxonomy import Category, Department

PRICE_STEP = Decimal("0.50")
MINIMUM_PRICE = Decimal("1.00")
# In log(1 + price). A sum of fitted effects can fall below it for a pair that the data lacks.
MINIMUM_SPREAD = 0.2
# With fewer listings, the standard error of their mean price exceeds about 12 %.
RELIABLE_SAMPLE_COUNT = 20


def suggest_prices(facts: ListingFacts, currency: str) -> PriceSuggestion | None:
    """Suggest three prices, or return None when there is no price data in `currency`."""
    model = load_model()
    currency = currency.upper()
    return predict_prices(model, facts, currency) if currency in model.currencies else None


def predict_prices(model: PriceModel, facts: ListingFacts, currency: str) -> PriceSuggestion:
    currency_model = model.currencies[currency]
    category = facts.category or Category.OTHER
    brand_key = get_brand_key(facts.brand or "")
    category_effect = currency_model.categories[category]
    pair_effect = currency_model.pairs.get(get_pair_key(brand_key, category))
    effects = [effect for effect in (category_effect, currency_model.brands.get(brand_key), pair_effect) if effect]

    # A non-negative slope and a spread that ignores the condition keep all three prices monotonic in the condition.
    condition_slope = max(0.0, sum(effect.condition_slope for effect in effects))
    level = sum(effect.level for effect in effects) + condition_slope * model.condition_scores[facts.condition]
    spread = max(MINIMUM_SPREAD, sum(effect.spread for effect in effects))

    pair_count = pair_effect.sample_count if pair_effect else 0
    return PriceSuggestion(
        quick=round_price(level + currency_model.quick_offset * spread),
        fair=round_price(level),
        maximum=round_price(level + currency_model.maximum_offset * spread),
        sample_count=pair_count or category_effect.sample_count,
        basis_brand=facts.brand if pair_count else None,
        # The price data holds adults' clothes only, and OTHER mixes unrelated garments.
        is_rough=(
            pair_count < RELIABLE_SAMPLE_COUNT or category == Category.OTHER or facts.department == Department.CHILDREN
        ),
    )


def round_price(log_price: float) -> Decimal:
    step_count = round(math.expm1(log_price) / float(PRICE_STEP))
    return max(MINIMUM_PRICE, step_count * PRICE_STEP)
