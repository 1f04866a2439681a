"""Stored images, each a JPEG and its thumbnail.

Storage has no transactions, so every image is named either by a photo or by an UnreferencedImage row at all times.
A crash at any point therefore leaves no file that the periodic clean-up cannot find.
"""

from collections.abc import Iterable, Iterator, Mapping
from contextlib import contextmanager
from datetime import timedelta
from io import BytesIO
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from PIL import Image

from config.celery import app
from listings.models import Photo, UnreferencedImage
from listings.services.image_encoding import ImageFiles

# Far longer than any request or job that could still commit a reference to the image.
UNCOMMITTED_IMAGE_LIFETIME = timedelta(hours=1)
# A deleted account can leave 80,000 images. Workers take their other jobs between two tasks.
MAX_DELETIONS_PER_TASK = 50


def get_thumbnail_key(storage_key: str) -> str:
    return storage_key.replace(".jpg", ".thumbnail.jpg")


def read_file(storage_key: str) -> bytes:
    with default_storage.open(storage_key) as file:
        return bytes(file.read())


def load_image(storage_key: str) -> Image.Image:
    return Image.open(BytesIO(read_file(storage_key)))


@contextmanager
def stage_images(files_by_photo_id: Mapping[UUID, ImageFiles]) -> Iterator[dict[UUID, str]]:
    """Store the images and yield their keys. On exit, delete those for which no keep_images() call committed."""
    key_by_photo_id = {photo_id: _generate_storage_key() for photo_id in files_by_photo_id}
    delete_after = timezone.now() + UNCOMMITTED_IMAGE_LIFETIME
    UnreferencedImage.objects.bulk_create(UnreferencedImage(key, delete_after) for key in key_by_photo_id.values())
    try:
        for photo_id, key in key_by_photo_id.items():
            _save_image(key, files_by_photo_id[photo_id])
        yield key_by_photo_id
    finally:
        _delete_images(UnreferencedImage.objects.filter(storage_key__in=key_by_photo_id.values()))


def keep_images(storage_keys: Iterable[str]) -> None:
    """Keep staged images. Call it in the transaction that saves the photos that refer to them."""
    UnreferencedImage.objects.filter(storage_key__in=storage_keys).delete()


def delete_photos(photos: QuerySet[Photo]) -> None:
    """Delete the rows, and have a worker delete their images once the transaction commits."""
    keys = [key for row in photos.values_list("storage_key", "studio_key") for key in row if key]
    if keys:
        UnreferencedImage.objects.bulk_create(map(UnreferencedImage, keys))
        photos.delete()
        _enqueue_image_deletion()


@transaction.atomic
def delete_unreferenced_images() -> None:
    """Delete images that are due and that no other task has locked, and enqueue a task for any that remain."""
    due_images = UnreferencedImage.objects.filter(delete_after__lte=timezone.now()).select_for_update(skip_locked=True)
    images = list(due_images[:MAX_DELETIONS_PER_TASK])
    _delete_images(images)
    if len(images) == MAX_DELETIONS_PER_TASK:
        _enqueue_image_deletion()


def _enqueue_image_deletion() -> None:
    transaction.on_commit(lambda: app.send_task("listings.tasks.delete_unreferenced_images"), robust=True)


def _generate_storage_key() -> str:
    name = uuid4().hex
    return f"photos/{name[:2]}/{name}.jpg"


def _save_image(storage_key: str, files: ImageFiles) -> None:
    default_storage.save(storage_key, ContentFile(files.jpeg))
    default_storage.save(get_thumbnail_key(storage_key), ContentFile(files.thumbnail_jpeg))


def _delete_images(images: Iterable[UnreferencedImage]) -> None:
    for image in images:
        default_storage.delete(image.storage_key)
        default_storage.delete(get_thumbnail_key(image.storage_key))
        image.delete()
