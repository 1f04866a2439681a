"""The plans on sale."""

from dataclasses import dataclass
from decimal import Decimal

from django.db import models

FREE_LISTING_COUNT = 3
FREE_GENERATIONS_PER_DAY = 20
TRIAL_DAY_COUNT = 7
PRICE_CURRENCY = "EUR"


class Plan(models.TextChoices):
    FREE = "free"
    STARTER = "starter"
    PRO = "pro"
    BUSINESS = "business"


class PaidPlan(models.TextChoices):
    STARTER = "starter"
    PRO = "pro"
    BUSINESS = "business"


class BillingPeriod(models.TextChoices):
    MONTH = "month"
    YEAR = "year"


@dataclass(frozen=True)
class PlanOffer:
    id: PaidPlan
    monthly_generation_count: int
    monthly_price: Decimal
    yearly_price: Decimal


OFFER_BY_PLAN: dict[str, PlanOffer] = {
    offer.id: offer
    for offer in (
        PlanOffer(PaidPlan.STARTER, 30, Decimal("3.99"), Decimal("39.99")),
        PlanOffer(PaidPlan.PRO, 150, Decimal("9.99"), Decimal("99.99")),
        PlanOffer(PaidPlan.BUSINESS, 600, Decimal("19.99"), Decimal("199.99")),
    )
}
