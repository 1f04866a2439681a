from datetime import timedelta
from unittest.mock import Mock
from uuid import uuid4

import pytest

from listings import tasks
from listings.models import Batch, Item, Job
from listings.services import image_storage
from listings.services.image_encoding import build_image_files
from tests.support.clients import get_error
from tests.support.fake_ai import encode_test_photo
from tests.support.flows import (
    create_generating_item,
    create_grouped_batch,
    create_ready_items,
    edit_item,
    get_batch,
    list_stored_files,
    push_item,
    reserve_push,
    run_before,
    run_jobs,
    upload_garments,
    upload_photo,
)


def test_deleting_an_item_leaves_the_rest_of_its_batch(api_client):
    first, second = create_ready_items(api_client, 2)

    api_client.delete(f"/items/{first['id']}")

    batch = get_batch(api_client, first["batchId"])
    assert (batch["items"], batch["photoCount"]) == ([second], 2)


def test_deleting_the_last_item_deletes_its_batch_and_files(api_client, ready_item):
    api_client.delete(f"/items/{ready_item['id']}")
    tasks.delete_unreferenced_images()

    assert (Batch.objects.count(), list_stored_files()) == (0, [])


def test_pushed_item_cannot_be_deleted_by_itself(api_client, ready_item):
    push_item(api_client, ready_item)

    assert get_error(api_client.delete(f"/items/{ready_item['id']}")) == (409, "itemReadOnly")


def test_deleting_a_batch_frees_the_storage_of_pushed_items(api_client, ready_item):
    push_item(api_client, ready_item)

    api_client.delete(f"/batches/{ready_item['batchId']}")
    tasks.delete_unreferenced_images()

    assert (Item.objects.count(), list_stored_files()) == (0, [])


def test_batch_with_an_unreported_push_cannot_be_deleted(api_client, ready_item):
    reserve_push(api_client, ready_item)

    assert get_error(api_client.delete(f"/batches/{ready_item['batchId']}")) == (409, "pushInProgress")


def test_item_deleted_during_generation_leaves_no_job_and_no_file(api_client, fake_ai, monkeypatch):
    item = create_generating_item(api_client)
    run_before(monkeypatch, fake_ai, "render_studio", lambda: api_client.delete(f"/items/{item['id']}"))

    run_jobs()
    tasks.delete_unreferenced_images()

    assert (Item.objects.count(), Job.objects.count(), list_stored_files()) == (0, 0, [])


def test_photo_removed_during_generation_leaves_no_studio_file(api_client, fake_ai, monkeypatch):
    item = create_generating_item(api_client)
    cover_id = item["photos"][0]["id"]
    run_before(monkeypatch, fake_ai, "render_studio", lambda: edit_item(api_client, item, removedPhotoIds=[cover_id]))

    run_jobs()
    tasks.delete_unreferenced_images()

    assert len(list_stored_files()) == 2  # The label photo and its thumbnail.


@pytest.mark.parametrize(("age", "expected_file_count"), [(timedelta(minutes=5), 2), (timedelta(hours=2), 0)])
def test_image_staged_by_a_crashed_process_is_deleted_after_an_hour(
    server, monkeypatch, time_machine, age, expected_file_count
):
    with monkeypatch.context() as patch:
        patch.setattr(image_storage, "_delete_images", Mock())
        with image_storage.stage_images({uuid4(): build_image_files(encode_test_photo())}):
            time_machine.move_to(age)

    tasks.delete_unreferenced_images()

    assert len(list_stored_files()) == expected_file_count


@pytest.mark.django_db(transaction=True)
def test_deletion_task_leaves_the_images_beyond_its_limit_to_another_task(api_client, send_task, monkeypatch):
    monkeypatch.setattr(image_storage, "MAX_DELETIONS_PER_TASK", 1)
    api_client.delete(f"/batches/{upload_garments(api_client)}")
    send_task.reset_mock()

    tasks.delete_unreferenced_images()

    assert len(list_stored_files()) == 2  # The second photo and its thumbnail.
    send_task.assert_called_once_with(tasks.delete_unreferenced_images.name)


def test_only_uploads_idle_for_thirty_days_are_deleted(api_client, time_machine):
    upload_garments(api_client)
    resumed_batch_id = upload_garments(api_client)
    grouped_batch_id = create_grouped_batch(api_client)["id"]
    time_machine.move_to(timedelta(days=31))
    upload_photo(api_client, resumed_batch_id)

    tasks.delete_abandoned_batches()

    assert {str(batch.id) for batch in Batch.objects.all()} == {resumed_batch_id, grouped_batch_id}
