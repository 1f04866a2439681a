"""What every change to an item shares."""

from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from accounts.locking import lock_account
from accounts.models import User
from api.errors import ApiError, ErrorCode
from api.events import ItemChanged, publish_event
from listings.choices import ItemStatus
from listings.models import Item
from listings.services.ownership import get_owned_object


@contextmanager
def change_item(user: User, item_id: UUID) -> Iterator[Item]:
    """Yield the user's item under the account's lock, and save it on exit."""
    with lock_account(user.id):
        item = get_owned_object(Item, user, item_id)
        yield item
        save_item(item)


def save_item(item: Item) -> None:
    """Save every column. That is safe only for a row that was read under the account's lock."""
    item.save()
    publish_event(item.user_id, ItemChanged(item.id, item.batch_id))


def check_editable(item: Item) -> None:
    if item.status in (ItemStatus.PUSHING, ItemStatus.PUSHED):
        raise ApiError(ErrorCode.ITEM_READ_ONLY, f"Item {item.id} is read-only in status {item.status}.")


def check_generated(item: Item) -> None:
    if not item.is_generated:
        raise ApiError(ErrorCode.ITEM_NOT_GENERATED, f"Item {item.id} has no listing in status {item.status}.")


def apply_account_defaults(item: Item, user: User) -> None:
    item.set_unless_edited(
        language=user.listing_language,
        currency=user.currency,
        price_choice=user.default_price_choice,
        is_studio_enabled=user.is_studio_default,
    )
