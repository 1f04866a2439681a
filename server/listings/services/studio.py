"""The studio versions of an item's photos. Each photo is rendered once, and its original is always kept."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from ai.analysis import PhotoAnalysis
from listings.choices import StudioSkipReason
from listings.models import Item, Photo
from listings.services.image_encoding import ImageFiles, build_image_files
from listings.services.image_storage import keep_images, load_image
from listings.services.listing_ai import get_listing_ai


@dataclass
class StudioOutput:
    files_by_photo_id: dict[UUID, ImageFiles] = field(default_factory=dict)
    skip_reason_by_photo_id: dict[UUID, str] = field(default_factory=dict)


def render_studio_photos(photos: Sequence[Photo], analysis_by_photo: Mapping[Photo, PhotoAnalysis]) -> StudioOutput:
    output = StudioOutput()
    for photo in photos:
        if photo.studio_key or photo.studio_skip_reason:
            continue
        if photo not in analysis_by_photo:
            output.skip_reason_by_photo_id[photo.id] = StudioSkipReason.FAILURE
            continue
        result = get_listing_ai().render_studio(load_image(photo.storage_key), analysis_by_photo[photo])
        if result.jpeg:
            output.files_by_photo_id[photo.id] = build_image_files(result.jpeg)
        else:
            output.skip_reason_by_photo_id[photo.id] = str(result.skip_reason)
    return output


def save_studio_photos(key_by_photo_id: Mapping[UUID, str], skip_reason_by_photo_id: Mapping[UUID, str]) -> None:
    for photo_id, key in key_by_photo_id.items():
        # No row is updated when the seller has removed the photo meanwhile.
        if Photo.objects.filter(id=photo_id).update(studio_key=key):
            keep_images([key])
    for photo_id, skip_reason in skip_reason_by_photo_id.items():
        Photo.objects.filter(id=photo_id).update(studio_skip_reason=skip_reason)


def skip_unrendered_photos(item: Item) -> None:
    item.photos.filter(studio_key=None, studio_skip_reason=None).update(studio_skip_reason=StudioSkipReason.FAILURE)


def reset_studio_failures(item: Item) -> None:
    item.photos.filter(studio_skip_reason=StudioSkipReason.FAILURE).update(studio_skip_reason=None)
