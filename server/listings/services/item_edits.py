"""The seller's edits of an item."""

from typing import Any
from uuid import UUID

from accounts.models import User
from listings.choices import ItemStatus
from listings.models import Item
from listings.services.item_photos import disable_studio_photos, remove_photos, reorder_photos
from listings.services.item_state import change_item, check_editable, save_item
from listings.services.job_queue import schedule_generation
from listings.services.label_readings import translate_material
from listings.services.listing import INPUT_FIELDS, apply_price_choice, refresh_listing, refresh_prices
from listings.services.studio import reset_studio_failures


def edit_item(
    user: User,
    item_id: UUID,
    *,
    removed_photo_ids: list[UUID] | None = None,
    photo_order: list[UUID] | None = None,
    studio_disabled_photo_ids: list[UUID] | None = None,
    **values: Any,
) -> Item:
    with change_item(user, item_id) as item:
        check_editable(item)
        if removed_photo_ids:
            remove_photos(item, removed_photo_ids)
        if photo_order:
            reorder_photos(item, photo_order)
        if studio_disabled_photo_ids is not None:
            disable_studio_photos(item, studio_disabled_photo_ids)
        if values.get("is_studio_enabled"):
            reset_studio_failures(item)
        _set_fields(item, _resolve_price_fields(item, user, values))
        schedule_generation(item)
    return item


def apply_account_currency(user: User) -> None:
    """Move the unpushed items to the account's currency. A custom price keeps the currency that it was typed in."""
    items = Item.objects.filter(user=user, price_choice__isnull=False).exclude(currency=user.currency)
    for item in items.exclude(status__in=[ItemStatus.PUSHING, ItemStatus.PUSHED]):
        item.currency = user.currency
        if item.is_generated:
            refresh_prices(item)
        save_item(item)


def _resolve_price_fields(item: Item, user: User, values: dict[str, Any]) -> dict[str, Any]:
    """Complete `values` so that a custom price never ends up under another currency than it was typed in."""
    currency = values.get("currency", item.currency)
    if values.get("price_choice"):
        return values
    if "price_chosen" in values:
        return {**values, "price_choice": None, "currency": currency}
    if currency != item.currency:
        return {**values, "price_choice": item.price_choice or user.default_price_choice}
    return values


def _set_fields(item: Item, values: dict[str, Any]) -> None:
    # Before generation a field holds only a default, so even an equal value is the seller's decision.
    changes = {name: value for name, value in values.items() if not item.is_generated or value != getattr(item, name)}
    for name, value in changes.items():
        setattr(item, name, value)
    item.edited_fields = sorted({*item.edited_fields, *changes})
    if "language" in changes:
        translate_material(item)
    if item.is_generated and not INPUT_FIELDS.isdisjoint(changes):
        refresh_listing(item)
    apply_price_choice(item)
