from dateutil.relativedelta import relativedelta
from django.utils import timezone

from plans.catalogue import BillingPeriod, PaidPlan
from plans.purchases import VerifiedPurchase

DURATION_BY_PERIOD = {BillingPeriod.MONTH: relativedelta(months=1), BillingPeriod.YEAR: relativedelta(years=1)}


class FakePurchaseVerifier:
    """Accepts any receipt of the form `PLAN:PERIOD:UNIQUE_ID`, such as `pro:year:7f3a`."""

    def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        match receipt.split(":"):
            case [plan, period, purchase_id] if plan in PaidPlan.values and period in BillingPeriod.values:
                now = timezone.now()
                expires_at = now + DURATION_BY_PERIOD[BillingPeriod(period)]
                return VerifiedPurchase(purchase_id[:100], PaidPlan(plan), BillingPeriod(period), now, expires_at)
            case _:
                return None
