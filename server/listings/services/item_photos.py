"""Edits of an item's photos. Unknown ids are ignored, so an edit that was made offline can be sent late, or twice."""

from uuid import UUID

from api.errors import ApiError, ErrorCode
from listings.models import Item, Photo
from listings.services.image_storage import delete_photos


def remove_photos(item: Item, photo_ids: list[UUID]) -> None:
    if not item.photos.exclude(id__in=photo_ids).exists():
        raise ApiError(ErrorCode.ITEM_NEEDS_PHOTO, f"Item {item.id} would be left without a photo.")
    delete_photos(item.photos.filter(id__in=photo_ids))
    reorder_photos(item, [])


def reorder_photos(item: Item, photo_ids: list[UUID]) -> None:
    """Number the photos from 0: first those in `photo_ids`, then the others in their current order."""
    rank_by_id = {photo_id: rank for rank, photo_id in enumerate(photo_ids)}
    photos = sorted(item.photos.all(), key=lambda photo: rank_by_id.get(photo.id, len(photo_ids)))
    for index, photo in enumerate(photos):
        photo.index_in_item = index
    Photo.objects.bulk_update(photos, ["index_in_item"])


def disable_studio_photos(item: Item, photo_ids: list[UUID]) -> None:
    """Switch the studio off for `photo_ids`, and on for the item's other photos."""
    item.photos.update(is_studio_enabled=True)
    item.photos.filter(id__in=photo_ids).update(is_studio_enabled=False)
