"""The job that runs the image models on one photo."""

from collections.abc import Sequence

from ai.analysis import PhotoAnalysis
from api.events import PhotoAnalysed, publish_event
from listings.choices import AnalysisStatus, GenerationError
from listings.models import Job, Photo, StoredAnalysis
from listings.services.image_storage import load_image
from listings.services.job_queue import complete_job, schedule_generation, schedule_grouping
from listings.services.listing_ai import get_listing_ai


def analyse_photo(job: Job) -> None:
    photo = Photo.objects.get(id=job.target_id)
    analysis = get_listing_ai().analyse_photo(load_image(photo.storage_key))
    with complete_job(job):
        photo.refresh_from_db()
        StoredAnalysis.objects.create(photo=photo, json=analysis.model_dump_json())
        photo.view = analysis.garment.view
        _end_analysis(photo, AnalysisStatus.DONE)


def fail_analysis(job: Job, error: GenerationError) -> None:
    _end_analysis(Photo.objects.get(id=job.target_id), AnalysisStatus.FAILED)


def load_analyses(photos: Sequence[Photo]) -> dict[Photo, PhotoAnalysis]:
    """Return the stored analyses in the order of `photos`, without the photos that have none."""
    rows = StoredAnalysis.objects.in_bulk([photo.id for photo in photos])
    return {photo: PhotoAnalysis.model_validate_json(rows[photo.id].json) for photo in photos if photo.id in rows}


def _end_analysis(photo: Photo, status: AnalysisStatus) -> None:
    photo.analysis_status = status
    photo.save(update_fields=["analysis_status", "view"])
    publish_event(photo.user_id, PhotoAnalysed(photo.id, photo.batch_id))
    schedule_grouping(photo.batch)
    if photo.item:
        schedule_generation(photo.item)
