"""Creation and completion of jobs. No worker waits for another: the last analysis enqueues what depends on it.

Callers of enqueue_job and the schedule functions hold the account's lock.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from accounts.locking import lock_account
from config.celery import app
from listings.choices import AnalysisStatus, BatchStatus, ItemStatus, JobKind
from listings.limits import JOB_TIMEOUT_SECONDS
from listings.models import Batch, Item, Job

JOB_TIMEOUT = timedelta(seconds=JOB_TIMEOUT_SECONDS)
RETRY_DELAY_SECONDS = 2


class JobTimeoutError(Exception):
    pass


def schedule_grouping(batch: Batch) -> None:
    """Enqueue the batch's grouping if it was requested and no analysis is pending."""
    is_requested = batch.grouping_status == BatchStatus.GROUPING
    if is_requested and not batch.photos.filter(item=None, analysis_status=AnalysisStatus.PENDING).exists():
        enqueue_job(JobKind.GROUPING, batch.user_id, batch.id)


def schedule_generation(item: Item) -> None:
    """Enqueue the item's generation if it has work outstanding and no analysis is pending."""
    has_work = item.status == ItemStatus.GENERATING or (item.is_generated and item.has_unprocessed_photos)
    if has_work and not item.photos.filter(analysis_status=AnalysisStatus.PENDING).exists():
        enqueue_job(JobKind.GENERATION, item.user_id, item.id)


def enqueue_job(kind: JobKind, user_id: UUID, target_id: UUID) -> None:
    job, is_new = Job.objects.get_or_create(kind=kind, user_id=user_id, target_id=target_id)
    if is_new:
        send_job_message(job)


def send_job_message(job: Job) -> None:
    """Notify the workers once the transaction commits. If that fails, the periodic recovery sends the message."""
    queue = "analysis" if job.kind == JobKind.ANALYSIS else "generation"
    countdown = RETRY_DELAY_SECONDS if job.attempt_count else None
    transaction.on_commit(
        lambda: app.send_task("listings.tasks.run_job", (job.id,), queue=queue, countdown=countdown), robust=True
    )


def filter_current_attempt(job: Job) -> QuerySet[Job]:
    """Return the job's row, unless this attempt has since been completed, failed or retried."""
    return Job.objects.filter(id=job.id, attempt_count=job.attempt_count, started_at__isnull=False)


@contextmanager
def complete_job(job: Job) -> Iterator[None]:
    """Open the transaction that saves a job's results, unless the attempt is late or no longer current."""
    with lock_account(job.user_id):
        filter_current_attempt(job).get().delete()
        if job.started_at and timezone.now() - job.started_at > JOB_TIMEOUT:
            raise JobTimeoutError(f"Job {job.id} ran for over {JOB_TIMEOUT_SECONDS} s.")
        yield
