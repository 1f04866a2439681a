"""Deletion of photos, items and batches. It refunds no consumed quota, and leaves marketplace drafts alone."""

from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from accounts.locking import AccountDeletedError, lock_account
from accounts.models import User
from api.errors import ApiError, ErrorCode
from api.events import BatchChanged, ItemChanged, publish_event
from listings.choices import BatchStatus, ItemStatus
from listings.models import Batch, Item, Photo
from listings.services.image_storage import delete_photos
from listings.services.item_edits import edit_item
from listings.services.item_state import check_editable
from listings.services.job_queue import schedule_grouping
from listings.services.ownership import get_owned_object
from plans.quota import release_charge

# A phone that has been offline or unused for weeks can still finish its upload.
ABANDONED_UPLOAD_AGE = timedelta(days=30)


def delete_photo(user: User, photo_id: UUID) -> None:
    with lock_account(user.id):
        photo = get_owned_object(Photo, user, photo_id)
        if photo.item_id:
            edit_item(user, photo.item_id, removed_photo_ids=[photo.id])
        else:
            delete_photos(Photo.objects.filter(id=photo.id))
            publish_event(user.id, BatchChanged(photo.batch_id))
            schedule_grouping(photo.batch)


def delete_item(user: User, item_id: UUID) -> None:
    """Delete an unpushed item with its photos, and its batch if that leaves it empty."""
    with lock_account(user.id):
        item = get_owned_object(Item, user, item_id)
        check_editable(item)
        _delete_item(item)
        publish_event(user.id, ItemChanged(item_id, item.batch_id))
        if not item.batch.photos.filter(is_removed=False).exists():
            _delete_batch(item.batch)


def delete_batch(user: User, batch_id: UUID) -> None:
    with lock_account(user.id):
        batch = get_owned_object(Batch, user, batch_id)
        if batch.items.filter(status=ItemStatus.PUSHING).exists():
            raise ApiError(ErrorCode.PUSH_IN_PROGRESS, f"Batch {batch_id} has an item with an unreported push.")
        _delete_batch(batch)


def delete_abandoned_batches() -> None:
    for batch in _filter_abandoned_batches():
        with suppress(AccountDeletedError), lock_account(batch.user_id):
            if _filter_abandoned_batches().contains(batch):
                _delete_batch(batch)


def _filter_abandoned_batches() -> QuerySet[Batch]:
    cutoff = timezone.now() - ABANDONED_UPLOAD_AGE
    old_batches = Batch.objects.filter(grouping_status=BatchStatus.UPLOADING, created_at__lt=cutoff)
    return old_batches.exclude(photos__created_at__gte=cutoff)


def _delete_item(item: Item) -> None:
    if item.status == ItemStatus.GENERATING:
        release_charge(item.generation_charge)
    delete_photos(item.photos.all())
    item.delete()


def _delete_batch(batch: Batch) -> None:
    for item in batch.items.all():
        _delete_item(item)
    delete_photos(batch.photos.all())
    publish_event(batch.user_id, BatchChanged(batch.id))
    batch.delete()
