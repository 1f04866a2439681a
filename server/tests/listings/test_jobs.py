from datetime import timedelta
from unittest.mock import Mock

import pytest
from celery.exceptions import SoftTimeLimitExceeded
from django.db import connection
from kombu.exceptions import OperationalError

from ai.taxonomy import View
from listings import tasks
from listings.limits import MAX_JOB_ATTEMPT_COUNT
from listings.models import Job, Photo
from listings.services.job_runner import claim_job, run_job
from tests.support.flows import (
    create_batch,
    create_generating_item,
    create_ready_items,
    get_quota,
    list_stored_files,
    purchase_plan,
    reload_item,
    run_before,
    run_jobs,
    upload_garments,
    upload_photo,
)

PAST_THE_TIMEOUT = timedelta(seconds=61)


@pytest.fixture
def generating_item(api_client):
    purchase_plan(api_client)
    return create_generating_item(api_client)


def get_outcome(client, item):
    item = reload_item(client, item)
    return item["status"], item["generationError"], get_quota(client)["remaining"]


def test_generation_past_the_timeout_fails_and_costs_nothing(
    api_client, generating_item, fake_ai, monkeypatch, time_machine
):
    stored_files = list_stored_files()
    run_before(monkeypatch, fake_ai, "read_labels", lambda: time_machine.move_to(PAST_THE_TIMEOUT))

    run_jobs()

    assert get_outcome(api_client, generating_item) == ("failed", "timeout", 30)
    assert set(list_stored_files()) == set(stored_files)


def test_celerys_time_limit_fails_the_generation(api_client, generating_item, fake_ai, monkeypatch):
    monkeypatch.setattr(fake_ai, "read_labels", Mock(side_effect=SoftTimeLimitExceeded))

    run_jobs()

    assert get_outcome(api_client, generating_item) == ("failed", "timeout", 30)


def test_wait_in_the_queue_does_not_count_towards_the_timeout(api_client, generating_item, time_machine):
    time_machine.move_to(timedelta(minutes=10))

    tasks.recover_jobs()
    tasks.run_job.apply([Job.objects.get().id])

    assert get_outcome(api_client, generating_item) == ("ready", None, 29)


def test_transient_error_is_retried(api_client, generating_item, fake_ai, monkeypatch):
    run_before(monkeypatch, fake_ai, "write_text", Mock(side_effect=OSError))

    run_jobs()

    assert get_outcome(api_client, generating_item) == ("ready", None, 29)


@pytest.mark.django_db(transaction=True)
def test_dropped_database_connection_is_retried(api_client, generating_item, fake_ai, monkeypatch):
    run_before(monkeypatch, fake_ai, "read_labels", lambda: connection.connection.close())

    run_jobs()

    assert get_outcome(api_client, generating_item) == ("ready", None, 29)


def test_persistent_error_fails_the_generation_and_costs_nothing(api_client, generating_item, fake_ai, monkeypatch):
    monkeypatch.setattr(fake_ai, "read_labels", Mock(side_effect=RuntimeError))

    run_jobs()

    assert get_outcome(api_client, generating_item) == ("failed", "failure", 30)
    assert fake_ai.read_labels.call_count == MAX_JOB_ATTEMPT_COUNT


def test_generation_of_a_dead_worker_fails_and_costs_nothing(api_client, generating_item, time_machine):
    claim_job(Job.objects.get().id, "dead-task")
    time_machine.move_to(PAST_THE_TIMEOUT)

    tasks.recover_jobs()

    assert get_outcome(api_client, generating_item) == ("failed", "timeout", 30)


def test_analysis_of_a_dead_worker_runs_again(api_client, time_machine):
    upload_garments(api_client, views=[View.WHOLE])
    claim_job(Job.objects.get().id, "dead-task")
    time_machine.move_to(PAST_THE_TIMEOUT)

    tasks.recover_jobs()
    run_jobs()

    assert Photo.objects.get().analysis_status == "done"


def test_photo_that_crashes_its_process_fails_alone(api_client):
    upload_garments(api_client)
    job = Job.objects.earliest("id")
    for _ in range(MAX_JOB_ATTEMPT_COUNT):
        claim_job(job.id, "redelivered-task")

    run_job(job.id, "redelivered-task")
    run_jobs()

    assert [photo.analysis_status for photo in Photo.objects.all()] == ["failed", "done"]


def test_duplicate_message_does_not_start_a_running_job(generating_item):
    job = Job.objects.get()
    claim_job(job.id, "first-task")

    assert claim_job(job.id, "duplicate-task") is None


@pytest.mark.django_db(transaction=True)
def test_analysis_and_generation_use_separate_queues(api_client, send_task):
    create_ready_items(api_client, views=[View.WHOLE])

    assert [call.kwargs["queue"] for call in send_task.call_args_list] == ["analysis", "generation", "generation"]


@pytest.mark.django_db(transaction=True)
def test_message_that_the_broker_refused_is_sent_again(api_client, send_task, time_machine):
    send_task.side_effect = [OperationalError, None]
    response = upload_photo(api_client, create_batch(api_client))
    time_machine.move_to(timedelta(seconds=31))

    tasks.recover_jobs()

    assert response.status_code == 200
    assert [call.args for call in send_task.call_args_list] == [(tasks.run_job.name, (Job.objects.get().id,))] * 2
