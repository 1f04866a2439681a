"""Trials and purchases. A subscription ends when its expiry passes; no task has to run."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.db import IntegrityError
from django.utils import timezone

from accounts.locking import lock_account
from accounts.models import User
from api.errors import ApiError, ErrorCode
from api.events import QuotaChanged, publish_event
from plans.catalogue import TRIAL_DAY_COUNT, Plan
from plans.models import Subscription
from plans.purchases import VerifiedPurchase, verify_purchase


@dataclass(frozen=True)
class Entitlement:
    plan: str
    plan_period: str | None = None
    expires_at: datetime | None = None
    trial_ends_at: datetime | None = None
    is_trial_available: bool = False


def get_active_subscription(user: User) -> Subscription | None:
    return Subscription.objects.filter(user=user, expires_at__gt=timezone.now()).first()


def get_entitlement(user: User) -> Entitlement:
    subscription = get_active_subscription(user)
    if subscription is None:
        return Entitlement(Plan.FREE, is_trial_available=not Subscription.objects.filter(user=user).exists())
    trial_ends_at = subscription.expires_at if subscription.is_trial else None
    return Entitlement(subscription.plan, subscription.period, subscription.expires_at, trial_ends_at)


def start_trial(user: User, plan: str, period: str) -> None:
    with lock_account(user.id):
        if not get_entitlement(user).is_trial_available:
            raise ApiError(ErrorCode.TRIAL_UNAVAILABLE, "The account already had a trial or a subscription.")
        expires_at = timezone.now() + timedelta(days=TRIAL_DAY_COUNT)
        Subscription.objects.create(user=user, plan=plan, period=period, is_trial=True, expires_at=expires_at)
        publish_event(user.id, QuotaChanged())


def redeem_receipt(user: User, receipt: str) -> None:
    """Apply a purchase, a renewal or a restore. The receipt of another, expired purchase changes nothing."""
    purchase = verify_purchase(receipt)
    with lock_account(user.id):
        subscription = Subscription.objects.filter(user=user).first() or Subscription(user=user)
        if purchase.id == subscription.purchase_id or purchase.expires_at > timezone.now():
            _save_purchase(subscription, purchase)
            publish_event(user.id, QuotaChanged())


def _save_purchase(subscription: Subscription, purchase: VerifiedPurchase) -> None:
    if purchase.id != subscription.purchase_id:
        subscription.started_at = purchase.started_at
    subscription.purchase_id = purchase.id
    subscription.plan = purchase.plan
    subscription.period = purchase.period
    subscription.expires_at = purchase.expires_at
    subscription.is_trial = False
    try:
        subscription.save()
    except IntegrityError as error:
        raise ApiError(ErrorCode.PURCHASE_ALREADY_USED, "The purchase belongs to another account.") from error
