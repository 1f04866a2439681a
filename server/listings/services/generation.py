"""The job that turns an item's stored analyses into attributes, text, prices and studio photos.

It runs again, at no cost, when a generated item gets another photo or its studio is switched on.
"""

from ai.results import Appearance
from listings.choices import AnalysisStatus, GenerationError, ItemStatus
from listings.models import Item, Job
from listings.services.analysis import load_analyses
from listings.services.image_storage import stage_images
from listings.services.item_state import save_item
from listings.services.job_queue import complete_job, schedule_generation
from listings.services.label_readings import save_label_readings
from listings.services.listing import refresh_listing
from listings.services.listing_ai import get_listing_ai
from listings.services.studio import render_studio_photos, save_studio_photos, skip_unrendered_photos
from plans.quota import release_charge


def generate_item(job: Job) -> None:
    item = Item.objects.get(id=job.target_id)
    photos = list(item.photos.exclude(analysis_status=AnalysisStatus.PENDING))
    analysis_by_photo = load_analyses(photos)
    if not analysis_by_photo:
        with complete_job(job):
            fail_generation(job, GenerationError.FAILURE)
        return

    analyses = list(analysis_by_photo.values())
    readings = get_listing_ai().read_labels(analyses)
    appearance = get_listing_ai().classify_appearance(analyses)
    studio_output = render_studio_photos(photos if item.is_studio_enabled else [], analysis_by_photo)

    with stage_images(studio_output.files_by_photo_id) as key_by_photo_id, complete_job(job):
        # The seller may have edited the item while the AI ran.
        item.refresh_from_db()
        save_studio_photos(key_by_photo_id, studio_output.skip_reason_by_photo_id)
        if item.status == ItemStatus.GENERATING or any(photo.is_reading_pending for photo in photos):
            save_label_readings(item, readings, list(analysis_by_photo))
            _fill_appearance(item, appearance)
            refresh_listing(item)
            item.photos.filter(id__in=[photo.id for photo in photos]).update(is_reading_pending=False)
        if item.status == ItemStatus.GENERATING:
            item.status = ItemStatus.READY
        save_item(item)
        schedule_generation(item)


def fail_generation(job: Job, error: GenerationError) -> None:
    """Fail a first generation and release its quota. An item that already has a listing keeps it."""
    item = Item.objects.get(id=job.target_id)
    if item.is_generated:
        item.photos.update(is_reading_pending=False)
        skip_unrendered_photos(item)
    else:
        release_charge(item.generation_charge)
        item.generation_charge = None
        item.generation_error = error
        item.status = ItemStatus.FAILED
    save_item(item)


def _fill_appearance(item: Item, appearance: Appearance) -> None:
    item.set_unless_edited(
        category=item.category or appearance.category,
        colour=item.colour or appearance.colour,
        pattern=item.pattern or appearance.pattern,
    )
