"""Regenerate and its undo. Neither uses quota."""

from uuid import UUID

from accounts.models import User
from listings.limits import MAX_UNDO_COUNT
from listings.models import Item
from listings.services.item_state import change_item, check_editable, check_generated
from listings.services.listing import TEXT_FIELDS, build_facts, refresh_text


def regenerate_text(user: User, item_id: UUID) -> Item:
    with change_item(user, item_id) as item:
        check_editable(item)
        check_generated(item)
        if not build_facts(item).describes_garment:
            # Empty text would replace what the seller has typed.
            return item
        edited_text = {name: getattr(item, name) for name in item.edited_fields if name in TEXT_FIELDS}
        item.regeneration_history.append(edited_text)
        if len(item.regeneration_history) > MAX_UNDO_COUNT:
            del item.regeneration_history[0]
            item.discarded_history_count += 1
        item.edited_fields = [name for name in item.edited_fields if name not in TEXT_FIELDS]
        refresh_text(item)
    return item


def undo_regeneration(user: User, item_id: UUID) -> Item:
    """Return to the previous wording and the seller's text that it had. Text edited since then stays."""
    with change_item(user, item_id) as item:
        check_editable(item)
        if item.regeneration_history:
            edited_text = item.regeneration_history.pop()
            item.set_unless_edited(**edited_text)
            item.edited_fields = sorted({*item.edited_fields, *edited_text})
            refresh_text(item)
    return item
