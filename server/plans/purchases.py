"""The interface through which a store vouches for a purchase."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string

from api.errors import ApiError, ErrorCode
from plans.catalogue import BillingPeriod, PaidPlan


@dataclass(frozen=True)
class VerifiedPurchase:
    id: str
    """The store's identifier of the subscription, which stays the same across renewals."""
    plan: PaidPlan
    period: BillingPeriod
    started_at: datetime
    expires_at: datetime


class PurchaseVerifier(Protocol):
    def verify_receipt(self, receipt: str) -> VerifiedPurchase | None:
        """Return the current state of the receipt's subscription, or None when the store rejects the receipt."""


def verify_purchase(receipt: str) -> VerifiedPurchase:
    if not settings.PURCHASE_VERIFIER:
        raise ApiError(ErrorCode.PURCHASES_UNAVAILABLE, "PURCHASE_VERIFIER is not set.")
    verifier: PurchaseVerifier = import_string(settings.PURCHASE_VERIFIER)()
    purchase = verifier.verify_receipt(receipt)
    if purchase is None:
        raise ApiError(ErrorCode.PURCHASE_INVALID, "The store rejected the receipt.")
    return purchase
