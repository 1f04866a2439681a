"""The quota: three pushes in total on Free, and a number of generations a month on a paid plan.

Callers that reserve or release a charge hold the account's lock.
"""

from dataclasses import dataclass
from datetime import datetime, timedelta

from dateutil.relativedelta import relativedelta
from django.utils import timezone

from accounts.models import User
from api.errors import ApiError, ErrorCode
from api.events import QuotaChanged, publish_event
from plans.catalogue import FREE_GENERATIONS_PER_DAY, FREE_LISTING_COUNT, OFFER_BY_PLAN, Plan
from plans.models import ChargeKind, QuotaCharge, Subscription
from plans.subscriptions import get_active_subscription


@dataclass(frozen=True)
class Quota:
    plan: str
    limit: int
    remaining: int
    remaining_generations: int
    resets_at: datetime | None


def get_quota(user: User) -> Quota:
    subscription = get_active_subscription(user)
    return _get_paid_quota(subscription) if subscription else _get_free_quota(user)


def _get_free_quota(user: User) -> Quota:
    charges = QuotaCharge.objects.filter(user=user)
    remaining = FREE_LISTING_COUNT - charges.filter(kind=ChargeKind.FREE_PUSH).count()
    window_start = timezone.now() - timedelta(days=1)
    generation_count = charges.filter(kind=ChargeKind.FREE_GENERATION, created_at__gt=window_start).count()
    remaining_generations = FREE_GENERATIONS_PER_DAY - generation_count if remaining else 0
    return Quota(Plan.FREE, FREE_LISTING_COUNT, remaining, remaining_generations, resets_at=None)


def _get_paid_quota(subscription: Subscription) -> Quota:
    month_start, month_end = get_quota_month(subscription.started_at, timezone.now())
    limit = OFFER_BY_PLAN[subscription.plan].monthly_generation_count
    used_count = QuotaCharge.objects.filter(
        user_id=subscription.user_id, kind=ChargeKind.PAID_GENERATION, created_at__gte=month_start
    ).count()
    remaining = max(limit - used_count, 0)
    return Quota(subscription.plan, limit, remaining, remaining, resets_at=None if subscription.is_trial else month_end)


def get_quota_month(started_at: datetime, now: datetime) -> tuple[datetime, datetime]:
    """Return the bounds of the month that contains `now`.

    Both count from `started_at`, so a subscription from 31 January resets on 28 February and on 31 March.
    """
    elapsed = relativedelta(now, started_at)
    month_count = elapsed.years * 12 + elapsed.months
    # `elapsed` is truncated towards zero, and staff or a store's clock can put `started_at` in the future.
    if started_at + relativedelta(months=month_count) > now:
        month_count -= 1
    return started_at + relativedelta(months=month_count), started_at + relativedelta(months=month_count + 1)


def reserve_generations(user: User, item_count: int) -> list[QuotaCharge]:
    """Reserve one generation for each of `item_count` items, or none of them."""
    quota = get_quota(user)
    is_free = quota.plan == Plan.FREE
    if item_count > quota.remaining_generations:
        code = ErrorCode.FREE_GENERATION_LIMIT_REACHED if is_free and quota.remaining else ErrorCode.QUOTA_EXCEEDED
        raise ApiError(code, f"{item_count} generations were requested, and {quota.remaining_generations} remain.")
    kind = ChargeKind.FREE_GENERATION if is_free else ChargeKind.PAID_GENERATION
    publish_event(user.id, QuotaChanged())
    return QuotaCharge.objects.bulk_create(QuotaCharge(user=user, kind=kind) for _ in range(item_count))


def reserve_push_charge(user: User, generation_charge: QuotaCharge | None) -> QuotaCharge:
    """Reserve a free listing, unless the account has a paid plan or had one when the item was generated."""
    quota = get_quota(user)
    if quota.plan != Plan.FREE or (generation_charge and generation_charge.kind == ChargeKind.PAID_GENERATION):
        return QuotaCharge.objects.create(user=user, kind=ChargeKind.PAID_PUSH)
    if quota.remaining == 0:
        raise ApiError(ErrorCode.QUOTA_EXCEEDED, f"All {FREE_LISTING_COUNT} free listings are used.")
    publish_event(user.id, QuotaChanged())
    return QuotaCharge.objects.create(user=user, kind=ChargeKind.FREE_PUSH)


def release_charge(charge: QuotaCharge | None) -> None:
    if charge:
        charge.delete()
        publish_event(charge.user_id, QuotaChanged())
