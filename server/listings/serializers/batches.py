from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from api.serializers import CamelCaseSerializer
from listings.choices import BatchStatus, ItemStatus
from listings.limits import MAX_ITEMS_PER_BATCH, MAX_PHOTOS_PER_BATCH, MAX_PHOTOS_PER_ITEM
from listings.queries import BatchSummary, preload_item_relations
from listings.serializers.fields import IdListField
from listings.serializers.item_requests import GenerationSerializer
from listings.serializers.items import ItemSerializer
from listings.serializers.photos import PhotoSerializer
from listings.services.group_layout import Group


class ItemCountsSerializer(CamelCaseSerializer):
    """The number of items in each status."""

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        return {status: serializers.IntegerField() for status in ItemStatus.values}


class BatchSummarySerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="batch.id")
    created_at = serializers.DateTimeField(source="batch.created_at")
    status = serializers.ChoiceField(BatchStatus.choices)
    photo_count = serializers.IntegerField()
    analysed_photo_count = serializers.IntegerField()
    item_count = serializers.IntegerField()
    item_counts = ItemCountsSerializer(source="item_count_by_status")
    thumbnail_photo_ids = serializers.ListField(child=serializers.UUIDField())


class BatchSerializer(BatchSummarySerializer):
    items = serializers.SerializerMethodField()
    ungrouped_photos = serializers.SerializerMethodField(help_text="Not grouped yet, or left out by the seller.")
    overflow_batch_ids = serializers.SerializerMethodField(help_text="The batches that took the groups beyond 20.")

    @extend_schema_field(ItemSerializer(many=True))
    def get_items(self, summary: BatchSummary) -> Any:
        return ItemSerializer.serialize_list(preload_item_relations(summary.batch.items.all()))

    @extend_schema_field(PhotoSerializer(many=True))
    def get_ungrouped_photos(self, summary: BatchSummary) -> Any:
        return PhotoSerializer.serialize_list(summary.batch.photos.filter(item=None))

    def get_overflow_batch_ids(self, summary: BatchSummary) -> list[UUID]:
        return list(summary.batch.overflow_batches.order_by("created_at").values_list("id", flat=True))


class BatchCreationSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="batch_id")


class GroupSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(help_text="The item's id. The client makes one for a new group.")
    photo_ids = IdListField(max_length=MAX_PHOTOS_PER_ITEM, help_text="The cover comes first.")


class GroupLayoutSerializer(CamelCaseSerializer):
    groups = serializers.ListField(child=GroupSerializer(), max_length=MAX_PHOTOS_PER_BATCH)

    def validate_groups(self, values: list[dict[str, Any]]) -> list[Group]:
        groups = [Group(**value) for value in values if value["photo_ids"]]
        item_ids = [group.id for group in groups]
        photo_ids = [photo_id for group in groups for photo_id in group.photo_ids]
        if len(set(item_ids)) < len(item_ids) or len(set(photo_ids)) < len(photo_ids):
            raise serializers.ValidationError("A group id or a photo id occurs twice.", code="duplicate")
        return groups


class BatchGenerationSerializer(GenerationSerializer):
    item_ids = IdListField(min_length=1, max_length=MAX_ITEMS_PER_BATCH)
