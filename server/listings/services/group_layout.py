"""The assignment of a batch's photos to the items that are not generated yet."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Count, Q

from accounts.locking import lock_account
from accounts.models import User
from api.errors import ApiError, ErrorCode
from api.events import BatchChanged, publish_event
from listings.choices import BatchStatus, ItemStatus
from listings.limits import MAX_ITEMS_PER_BATCH
from listings.models import Batch, Item, Photo
from listings.services.item_state import apply_account_defaults
from listings.services.ownership import get_owned_object


@dataclass(frozen=True)
class Group:
    id: UUID
    """The id of the group's item."""
    photo_ids: list[UUID]
    is_uncertain: bool = False


def replace_groups(user: User, batch_id: UUID, groups: Sequence[Group]) -> Batch:
    with lock_account(user.id):
        batch = get_owned_object(Batch, user, batch_id)
        if batch.grouping_status != BatchStatus.GROUPED:
            raise ApiError(ErrorCode.BATCH_NOT_GROUPED, f"Batch {batch_id} has status {batch.grouping_status}.")
        save_groups(batch, groups)
        publish_event(user.id, BatchChanged(batch.id))
    return batch


def save_groups(batch: Batch, groups: Sequence[Group]) -> None:
    """Make `groups` the batch's ungenerated items. Those beyond the batch's limit go to an overflow batch.

    `groups` may name items and photos that an earlier call moved there, which makes a repeated call idempotent.
    """
    batch_ids = [batch.id, *batch.overflow_batches.values_list("id", flat=True)]
    item_by_id = _load_items(groups, batch_ids)
    photo_by_id = _load_photos(groups, batch_ids)
    grouped_photos = Photo.objects.filter(Q(batch=batch) | Q(item__in=item_by_id), item__status=ItemStatus.DRAFT_LOCAL)
    grouped_photos.exclude(id__in=photo_by_id).update(item=None, index_in_item=0, is_removed=True)
    capacity = MAX_ITEMS_PER_BATCH - batch.items.exclude(status=ItemStatus.DRAFT_LOCAL).count()

    for group_index, group in enumerate(groups):
        item = item_by_id.get(group.id)
        if item is None:
            item = Item(id=group.id, user=batch.user, batch=batch, is_group_uncertain=group.is_uncertain)
            apply_account_defaults(item, batch.user)
        elif {photo.id for photo in item.photos.all()} != set(group.photo_ids):
            item.is_group_uncertain = False
        if group_index < capacity:
            item.batch = batch
        elif item.batch_id == batch.id:
            item.batch = _get_overflow_batch(batch)
        item.order = group_index
        item.save()
        for photo_index, photo_id in enumerate(group.photo_ids):
            photo = photo_by_id[photo_id]
            photo.batch_id, photo.item, photo.index_in_item, photo.is_removed = item.batch_id, item, photo_index, False

    Photo.objects.bulk_update(photo_by_id.values(), ["batch", "item", "index_in_item", "is_removed"])
    Item.objects.filter(batch__in=batch_ids, photos=None).delete()
    batch.overflow_batches.filter(photos=None).delete()


def _load_items(groups: Sequence[Group], batch_ids: list[UUID]) -> dict[UUID, Item]:
    item_by_id = Item.objects.prefetch_related("photos").in_bulk([group.id for group in groups])
    for item in item_by_id.values():
        if item.batch_id not in batch_ids:
            raise ApiError(ErrorCode.NOT_FOUND, f"Item {item.id} is not in the batch.")
        _check_ungenerated(item)
    return item_by_id


def _load_photos(groups: Sequence[Group], batch_ids: list[UUID]) -> dict[UUID, Photo]:
    photo_ids = [photo_id for group in groups for photo_id in group.photo_ids]
    photo_by_id = Photo.objects.filter(batch__in=batch_ids).select_related("item").in_bulk(photo_ids)
    for photo_id in photo_ids:
        if photo_id not in photo_by_id:
            raise ApiError(ErrorCode.NOT_FOUND, f"Photo {photo_id} is not in the batch.")
        if item := photo_by_id[photo_id].item:
            _check_ungenerated(item)
    return photo_by_id


def _check_ungenerated(item: Item) -> None:
    if item.status != ItemStatus.DRAFT_LOCAL:
        raise ApiError(ErrorCode.ITEM_ALREADY_GENERATED, f"Item {item.id} cannot be regrouped in status {item.status}.")


def _get_overflow_batch(batch: Batch) -> Batch:
    open_batches = batch.overflow_batches.alias(item_count=Count("items")).filter(item_count__lt=MAX_ITEMS_PER_BATCH)
    return open_batches.first() or batch.overflow_batches.create(user=batch.user, grouping_status=BatchStatus.GROUPED)
