"""A price write has three steps: the server permits it, the device sends it, and the device reports its result."""

from decimal import Decimal
from uuid import UUID

from django.db.models import F
from django.shortcuts import get_object_or_404
from django.utils import timezone

from accounts.locking import lock_account
from accounts.models import User
from api.errors import ApiError, ErrorCode
from shop.choices import PriceChangeResult, PriceChangeSource, ShopTool
from shop.limits import RECENT_REDUCTION_PERIOD
from shop.models import PriceChange
from shop.services.usage import acquire_permit, release_permit

TOOL_BY_SOURCE: dict[str, ShopTool] = {
    PriceChangeSource.BULK: ShopTool.BULK_PRICE,
    PriceChangeSource.LIKE: ShopTool.LIKE_DROP,
}


def request_bulk_change(
    user: User, shop_id: str, *, id: UUID, listing_id: str, old_price: Decimal, new_price: Decimal
) -> PriceChange:
    """Return the change as `pending` when the device may write it, or as `ok` when it has been written already."""
    with lock_account(user.id) as account:
        fields = {
            "user_id": account.id,
            "shop_id": shop_id,
            "listing_id": listing_id,
            "old_price": old_price,
            "new_price": new_price,
            "source": PriceChangeSource.BULK,
        }
        change, _ = PriceChange.objects.get_or_create(id=id, defaults=fields)
        if any(getattr(change, name) != value for name, value in fields.items()):
            raise ApiError(ErrorCode.INVALID_REQUEST, f"id {id} belongs to a different price change.")
        if change.result != PriceChangeResult.OK:
            permit_change(account, change)
    return change


def report_change(user: User, change_id: UUID, *, is_applied: bool) -> PriceChange:
    with lock_account(user.id) as account:
        change = get_object_or_404(PriceChange, user=account, id=change_id)
        record_result(account, change, is_applied=is_applied)
    return change


def permit_change(user: User, change: PriceChange) -> None:
    acquire_permit(user, TOOL_BY_SOURCE[change.source], change.id)
    change.result = PriceChangeResult.PENDING
    change.at = timezone.now()
    change.save()


def record_result(user: User, change: PriceChange, *, is_applied: bool) -> None:
    """`ok` is final. A failed change does not count against the daily limit."""
    if change.result == PriceChangeResult.OK:
        return
    change.result = PriceChangeResult.OK if is_applied else PriceChangeResult.FAILED
    change.save(update_fields=["result"])
    if not is_applied:
        release_permit(user, TOOL_BY_SOURCE[change.source], change.id)


def list_recently_reduced_ids(user: User, shop_id: str) -> list[str]:
    """Return the ids of the listings that were, or may have been, reduced within RECENT_REDUCTION_PERIOD."""
    changes = PriceChange.objects.filter(
        user=user, shop_id=shop_id, at__gt=timezone.now() - RECENT_REDUCTION_PERIOD, new_price__lt=F("old_price")
    ).exclude(result=PriceChangeResult.FAILED)
    return list(changes.values_list("listing_id", flat=True).distinct())
