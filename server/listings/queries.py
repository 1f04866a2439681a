"""Reads for lists. Each takes a fixed number of queries, whatever the number of rows."""

from collections import Counter
from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from django.db.models import QuerySet

from accounts.models import User
from ai.normalization import normalize_key
from listings.choices import AnalysisStatus, BatchStatus, ItemStatus
from listings.models import Batch, Item, Photo

THUMBNAILS_PER_BATCH = 4


@dataclass
class BatchSummary:
    batch: Batch
    photo_count: int = 0
    analysed_photo_count: int = 0
    item_count_by_status: Counter[str] = field(default_factory=Counter)
    thumbnail_photo_ids: list[UUID] = field(default_factory=list)

    @property
    def item_count(self) -> int:
        return self.item_count_by_status.total()

    @property
    def status(self) -> str:
        item_statuses = set(self.item_count_by_status) - {ItemStatus.DRAFT_LOCAL}
        if self.batch.grouping_status != BatchStatus.GROUPED or not item_statuses:
            return self.batch.grouping_status
        if ItemStatus.GENERATING in item_statuses:
            return BatchStatus.GENERATING
        return BatchStatus.FAILED if item_statuses == {ItemStatus.FAILED} else BatchStatus.DONE


def summarize_batches(batches: Sequence[Batch]) -> list[BatchSummary]:
    summary_by_id = {batch.id: BatchSummary(batch) for batch in batches}
    for batch_id, status in Item.objects.filter(batch__in=batches).values_list("batch_id", "status"):
        summary_by_id[batch_id].item_count_by_status[status] += 1
    photos = Photo.objects.filter(batch__in=batches, is_removed=False)
    for batch_id, photo_id, index_in_item, status in photos.values_list(
        "batch_id", "id", "index_in_item", "analysis_status"
    ):
        summary = summary_by_id[batch_id]
        summary.photo_count += 1
        summary.analysed_photo_count += status != AnalysisStatus.PENDING
        if index_in_item == 0 and len(summary.thumbnail_photo_ids) < THUMBNAILS_PER_BATCH:
            summary.thumbnail_photo_ids.append(photo_id)
    return list(summary_by_id.values())


def filter_items(
    user: User, search: str = "", status: Collection[str] = (), batch_id: UUID | None = None
) -> QuerySet[Item]:
    """Return the user's items. Each word of `search` must occur, whatever its case, accents and punctuation."""
    items = preload_item_relations(Item.objects.filter(user=user))
    for word in search.split():
        items = items.filter(search_text__contains=normalize_key(word))
    if status:
        items = items.filter(status__in=status)
    if batch_id:
        items = items.filter(batch_id=batch_id)
    return items


def preload_item_relations(items: QuerySet[Item]) -> QuerySet[Item]:
    """Add every relation that ItemSerializer reads."""
    return items.select_related("generation_charge").prefetch_related("photos", "label_readings")
