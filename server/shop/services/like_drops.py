"""Decides, from the listings that a device has just read, which prices it may drop."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

from django.utils import timezone

from accounts.locking import lock_account
from accounts.models import User
from shop.choices import PriceChangeResult, PriceChangeSource
from shop.limits import LIKE_DROP_INTERVAL
from shop.models import PriceChange, PriceRule
from shop.services.price_changes import permit_change, record_result
from shop.services.usage import DailyLimitError

CENT = Decimal("0.01")


@dataclass(frozen=True)
class ListingSnapshot:
    listing_id: str
    price: Decimal
    like_count: int
    is_active: bool


def check_likes(
    user: User, shop_id: str, *, listings: list[ListingSnapshot], ended_listing_ids: list[str]
) -> list[PriceChange]:
    """Return the pending changes for the device to write. One that is never reported is returned again."""
    snapshots = {listing.listing_id: listing for listing in listings}
    with lock_account(user.id) as account:
        shop_rules = PriceRule.objects.filter(user=account, shop_id=shop_id)
        shop_rules.filter(listing_id__in=ended_listing_ids).delete()
        unreported_changes = {
            change.listing_id: change
            for change in PriceChange.objects.filter(
                user=account, shop_id=shop_id, source=PriceChangeSource.LIKE, result=PriceChangeResult.PENDING
            )
        }

        checked_rules = shop_rules.filter(listing_id__in=snapshots)
        checked_rules.update(last_checked_at=timezone.now())
        changes = [
            _check_rule(account, rule, snapshots[rule.listing_id], unreported_changes.get(rule.listing_id))
            for rule in checked_rules.order_by("created_at")
        ]
    return [change for change in changes if change]


def _check_rule(
    user: User, rule: PriceRule, listing: ListingSnapshot, unreported_change: PriceChange | None
) -> PriceChange | None:
    if unreported_change and _is_still_due(unreported_change, rule, listing):
        return _permit_drop(user, rule, listing, unreported_change)
    if unreported_change:
        record_result(user, unreported_change, is_applied=listing.price == unreported_change.new_price)

    if listing.like_count <= rule.last_like_count:
        return None
    is_too_soon = rule.last_drop_at is not None and timezone.now() - rule.last_drop_at < LIKE_DROP_INTERVAL
    new_price = _get_next_price(rule, listing)
    if is_too_soon or new_price is None:
        # The like is discarded: it triggers no drop later either.
        rule.last_like_count = listing.like_count
        rule.save(update_fields=["last_like_count"])
        return None

    change = PriceChange(
        user=user,
        shop_id=rule.shop_id,
        listing_id=rule.listing_id,
        old_price=listing.price,
        new_price=new_price,
        source=PriceChangeSource.LIKE,
    )
    return _permit_drop(user, rule, listing, change)


def _get_next_price(rule: PriceRule, listing: ListingSnapshot) -> Decimal | None:
    """Return None when the rule cannot lower the listing's price."""
    reduced_price = (listing.price * (100 - rule.drop_percent) / 100).quantize(CENT, ROUND_HALF_UP)
    next_price = max(reduced_price, rule.floor_price)
    return next_price if rule.enabled and listing.is_active and next_price < listing.price else None


def _is_still_due(change: PriceChange, rule: PriceRule, listing: ListingSnapshot) -> bool:
    return (
        change.at >= rule.enabled_at
        and listing.price == change.old_price
        and _get_next_price(rule, listing) == change.new_price
    )


def _permit_drop(user: User, rule: PriceRule, listing: ListingSnapshot, change: PriceChange) -> PriceChange | None:
    """Return None at the daily limit. The rule is then unchanged, so the like triggers its drop on the next day."""
    try:
        permit_change(user, change)
    except DailyLimitError:
        return None
    rule.last_like_count = max(rule.last_like_count, listing.like_count)
    rule.last_drop_at = change.at
    rule.save(update_fields=["last_like_count", "last_drop_at"])
    return change
