"""Execution of jobs, with their retries, timeout and recovery."""

import logging
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from datetime import timedelta

from celery.exceptions import SoftTimeLimitExceeded
from django.core.exceptions import ObjectDoesNotExist
from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from accounts.locking import AccountDeletedError, lock_account
from api.database import discard_dead_connections
from listings.choices import GenerationError, JobKind
from listings.limits import MAX_JOB_ATTEMPT_COUNT
from listings.models import Job
from listings.services.analysis import analyse_photo, fail_analysis
from listings.services.generation import fail_generation, generate_item
from listings.services.grouping import fail_grouping, group_batch
from listings.services.job_queue import JOB_TIMEOUT, JobTimeoutError, filter_current_attempt, send_job_message

logger = logging.getLogger(__name__)

# A job that waits this long may have lost its message. A duplicate message is harmless: only one claims the job.
RESEND_INTERVAL = timedelta(seconds=30)
# Bounds the duplicates that a long backlog causes.
MAX_RESENDS_PER_RECOVERY = 500


@dataclass(frozen=True)
class JobHandler:
    run_attempt: Callable[[Job], None]
    record_failure: Callable[[Job, GenerationError], None]


HANDLER_BY_KIND: dict[str, JobHandler] = {
    JobKind.ANALYSIS: JobHandler(analyse_photo, fail_analysis),
    JobKind.GROUPING: JobHandler(group_batch, fail_grouping),
    JobKind.GENERATION: JobHandler(generate_item, fail_generation),
}


def run_job(job_id: int, task_id: str) -> None:
    job = claim_job(job_id, task_id)
    if job is None:
        return
    if job.attempt_count > MAX_JOB_ATTEMPT_COUNT:
        _fail_job(job, GenerationError.FAILURE)
        return
    try:
        HANDLER_BY_KIND[job.kind].run_attempt(job)
    except (AccountDeletedError, ObjectDoesNotExist):
        filter_current_attempt(job).delete()
    except (JobTimeoutError, SoftTimeLimitExceeded):
        _fail_job(job, GenerationError.TIMEOUT)
    except Exception:
        logger.exception("Attempt %d of the %s of %s failed", job.attempt_count, job.kind, job.target_id)
        discard_dead_connections()
        _retry_job(job)


@transaction.atomic
def claim_job(job_id: int, task_id: str) -> Job | None:
    """Start an attempt. A started job goes only to its own task, which Celery redelivers after a process crash."""
    job = Job.objects.select_for_update().filter(Q(started_at=None) | Q(task_id=task_id), id=job_id).first()
    if job:
        job.attempt_count += 1
        job.started_at = timezone.now()
        job.task_id = task_id
        job.save(update_fields=["attempt_count", "started_at", "task_id"])
    return job


def recover_jobs() -> None:
    """End the attempts that passed the timeout, as after a worker's death, and resend lost messages."""
    now = timezone.now()
    for job in Job.objects.filter(started_at__lt=now - JOB_TIMEOUT):
        if job.kind == JobKind.GENERATION:
            _fail_job(job, GenerationError.TIMEOUT)
        else:
            _retry_job(job)

    waiting_jobs = Job.objects.filter(started_at=None, enqueued_at__lt=now - RESEND_INTERVAL).order_by("id")
    for job in waiting_jobs[:MAX_RESENDS_PER_RECOVERY]:
        Job.objects.filter(id=job.id).update(enqueued_at=now)
        send_job_message(job)


def _retry_job(job: Job) -> None:
    if filter_current_attempt(job).update(started_at=None, enqueued_at=timezone.now()):
        send_job_message(job)


def _fail_job(job: Job, error: GenerationError) -> None:
    with suppress(AccountDeletedError), lock_account(job.user_id), suppress(ObjectDoesNotExist):
        filter_current_attempt(job).get().delete()
        HANDLER_BY_KIND[job.kind].record_failure(job, error)
