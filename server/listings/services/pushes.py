"""The server's record of a push. The app or the extension talks to the marketplace, and reports the result.

A push that was never reported may have saved a draft. It therefore blocks every other push until it is reported,
even after its lease expires: that is what keeps one item from yielding two drafts.
"""

from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from accounts.models import User
from api.errors import ApiError, ErrorCode
from listings.choices import ItemStatus, PushOutcome, PushOwner
from listings.limits import MIN_TITLE_LENGTH
from listings.models import Item
from listings.services.item_state import change_item, check_editable, check_generated
from plans.quota import release_charge, reserve_push_charge

# Long enough to upload 20 photos over a slow connection. The owner renews it by reserving again.
LEASE_DURATION = timedelta(minutes=5)
STATUS_BY_OUTCOME: dict[str, ItemStatus] = {
    PushOutcome.PUSHED: ItemStatus.PUSHED,
    PushOutcome.FAILED: ItemStatus.PUSH_FAILED,
    PushOutcome.CANCELLED: ItemStatus.READY,
}


def reserve_push(user: User, item_id: UUID, owner: PushOwner, push_id: UUID, currency: str) -> Item:
    """Start the push `push_id`, or renew its lease. `currency` is the shop's."""
    with change_item(user, item_id) as item:
        if item.status != ItemStatus.PUSHING:
            _check_pushable(item, currency)
            item.push_charge = item.push_charge or reserve_push_charge(user, item.generation_charge)
            item.status, item.push_id, item.push_owner = ItemStatus.PUSHING, push_id, owner
            item.error_message = None
        elif (item.push_id, item.push_owner) != (push_id, owner):
            raise ApiError(ErrorCode.PUSH_IN_PROGRESS, f"The {item.push_owner} has an unreported push of the item.")
        item.push_lease_expires_at = timezone.now() + LEASE_DURATION
    return item


def report_push(
    user: User,
    item_id: UUID,
    reporter: PushOwner,
    push_id: UUID,
    outcome: str,
    marketplace_draft_id: str | None = None,
    error_message: str | None = None,
) -> Item:
    """End a push. The app can end the extension's once its lease has expired, with the seller's answer."""
    with change_item(user, item_id) as item:
        status = STATUS_BY_OUTCOME[outcome]
        if item.push_id != push_id or item.status not in (ItemStatus.PUSHING, status):
            raise ApiError(ErrorCode.PUSH_NOT_RESERVED, f"Push {push_id} is not the item's open push.")
        if reporter != item.push_owner and not (reporter == PushOwner.APP and item.is_push_lease_expired):
            raise ApiError(ErrorCode.PUSH_IN_PROGRESS, f"Push {push_id} belongs to the {item.push_owner}.")
        if item.status == status:
            return item

        item.status = status
        if outcome == PushOutcome.PUSHED:
            item.marketplace_draft_id = marketplace_draft_id
            item.pushed_at = timezone.now()
        elif outcome == PushOutcome.FAILED:
            item.error_message = error_message
        if item.pushed_at is None:
            release_charge(item.push_charge)
            item.push_charge = None
    return item


def reopen_item(user: User, item_id: UUID) -> Item:
    """Make a pushed item ready again because its draft is gone. It keeps its charge, so the next push is free."""
    with change_item(user, item_id) as item:
        if item.status == ItemStatus.PUSHED:
            item.status = ItemStatus.READY
            item.marketplace_draft_id = None
    return item


def _check_pushable(item: Item, currency: str) -> None:
    check_editable(item)
    check_generated(item)
    if item.currency != currency:
        raise ApiError(ErrorCode.CURRENCY_MISMATCH, f"The item is priced in {item.currency}, not in {currency}.")
    if item.price_chosen is None or len(item.title) < MIN_TITLE_LENGTH:
        raise ApiError(ErrorCode.ITEM_INCOMPLETE, f"A push needs a price and a title of {MIN_TITLE_LENGTH} characters.")
    if item.has_unprocessed_photos:
        raise ApiError(ErrorCode.ITEM_BUSY, "A label reading or a studio photo of the item is pending.")
