"""Grouping of a batch's photos by the AI."""

from collections.abc import Iterator
from dataclasses import replace
from uuid import UUID, uuid4

from django.db.models import QuerySet

from accounts.locking import lock_account
from accounts.models import User
from ai.results import AnalysedPhoto
from api.errors import ApiError, ErrorCode
from api.events import BatchChanged, publish_event
from listings.choices import AnalysisStatus, BatchStatus, GenerationError, ItemStatus
from listings.limits import MAX_PHOTOS_PER_ITEM
from listings.models import Batch, Job, Photo
from listings.services.analysis import load_analyses
from listings.services.group_layout import Group, save_groups
from listings.services.job_queue import complete_job, schedule_grouping
from listings.services.listing_ai import get_listing_ai
from listings.services.ownership import get_owned_object


def request_grouping(user: User, batch_id: UUID) -> Batch:
    """Have the photos that are in no group yet grouped, once their analyses end. Existing groups stay as they are."""
    with lock_account(user.id):
        batch = get_owned_object(Batch, user, batch_id)
        if not batch.photos.exists():
            raise ApiError(ErrorCode.BATCH_EMPTY, f"Batch {batch_id} has no photo.")
        if _filter_new_photos(batch).exists():
            _set_status(batch, BatchStatus.GROUPING)
    return batch


def group_batch(job: Job) -> None:
    batch = Batch.objects.get(id=job.target_id)
    photos = list(_filter_new_photos(batch).exclude(analysis_status=AnalysisStatus.PENDING))
    new_groups = list(_compute_groups(photos))
    with complete_job(job):
        batch.refresh_from_db()
        groups = [
            Group(item.id, [photo.id for photo in item.photos.all()])
            for item in batch.items.filter(status=ItemStatus.DRAFT_LOCAL).prefetch_related("photos")
        ]
        # The seller may have deleted or added photos while the AI ran.
        ungrouped_ids = set(_filter_new_photos(batch).values_list("id", flat=True))
        for group in new_groups:
            if photo_ids := [photo_id for photo_id in group.photo_ids if photo_id in ungrouped_ids]:
                groups.append(replace(group, photo_ids=photo_ids))
        save_groups(batch, groups)
        _set_status(batch, BatchStatus.GROUPING if _filter_new_photos(batch).exists() else BatchStatus.GROUPED)


def fail_grouping(job: Job, error: GenerationError) -> None:
    _set_status(Batch.objects.get(id=job.target_id), BatchStatus.FAILED)


def _compute_groups(photos: list[Photo]) -> Iterator[Group]:
    analysis_by_photo = load_analyses(photos)
    analysed_ids = [photo.id for photo in analysis_by_photo]
    analysed_photos = [AnalysedPhoto(analysis, photo.captured_at) for photo, analysis in analysis_by_photo.items()]
    for group in get_listing_ai().group_photos(analysed_photos) if analysed_photos else []:
        photo_ids = [analysed_ids[index] for index in group.photo_indexes]
        is_uncertain = group.is_uncertain or len(photo_ids) > MAX_PHOTOS_PER_ITEM
        for start in range(0, len(photo_ids), MAX_PHOTOS_PER_ITEM):
            yield Group(uuid4(), photo_ids[start : start + MAX_PHOTOS_PER_ITEM], is_uncertain)
    # A photo whose analysis failed gets its own group, from which the seller can move it.
    yield from (Group(uuid4(), [photo.id], is_uncertain=True) for photo in photos if photo not in analysis_by_photo)


def _filter_new_photos(batch: Batch) -> QuerySet[Photo]:
    return batch.photos.filter(item=None, is_removed=False)


def _set_status(batch: Batch, status: BatchStatus) -> None:
    batch.grouping_status = status
    batch.save(update_fields=["grouping_status"])
    publish_event(batch.user_id, BatchChanged(batch.id))
    schedule_grouping(batch)
