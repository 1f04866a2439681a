"""The start of a generation: quota is reserved in the request, and a worker does the rest."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from accounts.locking import lock_account
from accounts.models import User
from api.errors import ApiError, ErrorCode
from listings.choices import AnalysisStatus, ItemStatus, JobKind
from listings.models import Batch, Item
from listings.services.image_storage import delete_photos
from listings.services.item_state import apply_account_defaults, save_item
from listings.services.job_queue import enqueue_job, schedule_generation
from listings.services.ownership import get_owned_object
from plans.quota import reserve_generations


def request_generation(user: User, batch_id: UUID, item_ids: Collection[UUID], **attributes: Any) -> Batch:
    """Generate the new and failed items among `item_ids`, with `attributes` as defaults. The quota covers all or none.

    Items that are generating or generated are skipped, so a repeated request costs nothing.
    """
    with lock_account(user.id) as account:
        batch = get_owned_object(Batch, user, batch_id)
        requested_items = batch.items.filter(id__in=item_ids)
        if requested_items.count() != len(set(item_ids)):
            raise ApiError(ErrorCode.NOT_FOUND, f"itemIds names an item that is not in batch {batch_id}.")
        items = list(requested_items.filter(status__in=[ItemStatus.DRAFT_LOCAL, ItemStatus.FAILED]))
        for item, charge in zip(items, reserve_generations(account, len(items)), strict=True):
            if item.status == ItemStatus.FAILED:
                _retry_failed_analyses(item)
            apply_account_defaults(item, account)
            item.set_unless_edited(**attributes)
            item.status = ItemStatus.GENERATING
            item.generation_charge = charge
            item.generation_error = None
            save_item(item)
            schedule_generation(item)
        if not batch.items.filter(status=ItemStatus.DRAFT_LOCAL).exists():
            delete_photos(batch.photos.filter(is_removed=True))
    return batch


def _retry_failed_analyses(item: Item) -> None:
    for photo in item.photos.filter(analysis_status=AnalysisStatus.FAILED):
        photo.analysis_status = AnalysisStatus.PENDING
        photo.save(update_fields=["analysis_status"])
        enqueue_job(JobKind.ANALYSIS, item.user_id, photo.id)
