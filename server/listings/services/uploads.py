"""Creation of batches and photos. Their ids come from the device, so a repeated request changes nothing."""

from concurrent.futures.process import BrokenProcessPool
from dataclasses import dataclass
from datetime import datetime
from typing import BinaryIO
from uuid import UUID

from django.db import connection

from accounts.locking import lock_account
from accounts.models import User
from ai.images import PhotoError
from api.errors import ApiError, ErrorCode
from listings.choices import JobKind
from listings.limits import MAX_PHOTOS_PER_ACCOUNT, MAX_PHOTOS_PER_BATCH, MAX_PHOTOS_PER_ITEM
from listings.models import Batch, Item, Photo
from listings.services.conversion_process import conversion_process
from listings.services.image_storage import keep_images, stage_images
from listings.services.item_state import check_editable, save_item
from listings.services.job_queue import enqueue_job
from listings.services.ownership import get_owned_object
from listings.services.photo_conversion import ConvertedPhoto, convert_photo


@dataclass(frozen=True)
class Upload:
    file: BinaryIO
    batch_id: UUID
    order: int
    captured_at: datetime | None = None
    item_id: UUID | None = None


def create_batch(user: User, batch_id: UUID) -> Batch:
    with lock_account(user.id):
        Batch.objects.get_or_create(id=batch_id, defaults={"user": user})
        return get_owned_object(Batch, user, batch_id)


def store_photo(user: User, photo_id: UUID, upload: Upload) -> Photo:
    """Store an upright sRGB JPEG without metadata, and enqueue its analysis."""
    if Photo.objects.filter(id=photo_id).exists():
        return get_owned_object(Photo, user, photo_id)
    _build_photo(user, photo_id, upload)  # Refuses a full batch before the costly conversion.
    converted = _convert_upload(upload)

    with stage_images({photo_id: converted.files}) as key_by_photo_id, lock_account(user.id):
        if Photo.objects.filter(id=photo_id).exists():
            return get_owned_object(Photo, user, photo_id)
        photo = _build_photo(user, photo_id, upload)
        photo.captured_at = upload.captured_at or converted.captured_at
        photo.width, photo.height = converted.size
        photo.storage_key = key_by_photo_id[photo_id]
        photo.save()
        keep_images([photo.storage_key])
        enqueue_job(JobKind.ANALYSIS, user.id, photo.id)
        if photo.item:
            save_item(photo.item)
    return photo


def _convert_upload(upload: Upload) -> ConvertedPhoto:
    if not connection.in_atomic_block:
        connection.close()  # Returns it to the pool, so that waiting uploads do not block other requests.
    try:
        return conversion_process.call_function(convert_photo, upload.file)
    except BrokenProcessPool as error:
        raise ApiError(ErrorCode.PHOTO_UNREADABLE, "The decoder crashed or exceeded its CPU time limit.") from error
    except PhotoError as error:
        raise ApiError(ErrorCode(error.code), str(error)) from error


def _build_photo(user: User, photo_id: UUID, upload: Upload) -> Photo:
    """Return an unsaved photo in the upload's batch or item, or raise ApiError when a limit refuses it."""
    if Photo.objects.filter(user=user).count() >= MAX_PHOTOS_PER_ACCOUNT:
        raise ApiError(ErrorCode.STORAGE_FULL, f"The account holds the maximum of {MAX_PHOTOS_PER_ACCOUNT} photos.")
    photo = Photo(id=photo_id, user=user, order=upload.order)
    if upload.item_id:
        _append_to_item(photo, get_owned_object(Item, user, upload.item_id))
        return photo
    photo.batch = get_owned_object(Batch, user, upload.batch_id)
    if photo.batch.photos.count() >= MAX_PHOTOS_PER_BATCH:
        raise ApiError(ErrorCode.BATCH_FULL, f"The batch holds the maximum of {MAX_PHOTOS_PER_BATCH} photos.")
    return photo


def _append_to_item(photo: Photo, item: Item) -> None:
    check_editable(item)
    photo_count = item.photos.count()
    if photo_count >= MAX_PHOTOS_PER_ITEM:
        raise ApiError(ErrorCode.ITEM_FULL, f"The item holds the maximum of {MAX_PHOTOS_PER_ITEM} photos.")
    photo.batch_id = item.batch_id
    photo.item = item
    photo.index_in_item = photo_count
    photo.is_reading_pending = True
