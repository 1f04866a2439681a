from unittest.mock import Mock

from ai.taxonomy import View
from listings.choices import JobKind
from listings.models import Job
from tests.support.clients import get_error, get_json
from tests.support.fake_ai import encode_test_photo
from tests.support.flows import (
    create_batch,
    create_grouped_batch,
    get_batch,
    group_batch,
    list_ids,
    run_before,
    upload_garments,
    upload_photo,
)


def list_group_sizes(batch):
    return [len(item["photos"]) for item in batch["items"]]


def test_nine_photos_of_three_garments_give_three_groups(api_client):
    batch = create_grouped_batch(api_client, 3, views=list(View))

    assert batch["status"] == "grouped"
    assert [[photo["isCover"] for photo in item["photos"]] for item in batch["items"]] == [[True, False, False]] * 3


def test_grouping_is_not_enqueued_while_an_analysis_is_pending(api_client):
    batch_id = upload_garments(api_client)

    assert get_json(api_client.post(f"/batches/{batch_id}/group"))["status"] == "grouping"
    assert not Job.objects.filter(kind=JobKind.GROUPING).exists()


def test_empty_batch_cannot_be_grouped(api_client):
    assert get_error(api_client.post(f"/batches/{create_batch(api_client)}/group")) == (409, "batchEmpty")


def test_repeated_request_keeps_the_groups(api_client):
    batch = create_grouped_batch(api_client, 2)

    assert group_batch(api_client, batch["id"]) == batch


def test_late_photo_gets_a_new_group_beside_the_existing_ones(api_client):
    batch = create_grouped_batch(api_client, 2)
    upload_photo(api_client, batch["id"], encode_test_photo(garment_index=7))

    regrouped = group_batch(api_client, batch["id"])

    assert list_ids(regrouped["items"])[:2] == list_ids(batch["items"])
    assert list_group_sizes(regrouped) == [2, 2, 1]


def test_photo_that_arrives_during_grouping_is_grouped_too(api_client, fake_ai, monkeypatch):
    batch_id = upload_garments(api_client)
    run_before(monkeypatch, fake_ai, "group_photos", lambda: upload_photo(api_client, batch_id))

    batch = group_batch(api_client, batch_id)

    assert (batch["status"], list_group_sizes(batch)) == ("grouped", [2, 1])


def test_photo_deleted_during_grouping_is_left_out(api_client, fake_ai, monkeypatch):
    batch_id = upload_garments(api_client)
    photo = get_batch(api_client, batch_id)["ungroupedPhotos"][0]
    run_before(monkeypatch, fake_ai, "group_photos", lambda: api_client.delete(f"/photos/{photo['id']}"))

    assert list_group_sizes(group_batch(api_client, batch_id)) == [1]


def test_groups_beyond_twenty_move_to_new_batches(api_client):
    batch = create_grouped_batch(api_client, 43, views=[View.WHOLE])

    batches = [batch, *(get_batch(api_client, batch_id) for batch_id in batch["overflowBatchIds"])]

    assert [(each["status"], each["itemCount"], each["photoCount"]) for each in batches] == [
        ("grouped", 20, 20),
        ("grouped", 20, 20),
        ("grouped", 3, 3),
    ]


def test_group_of_over_twenty_photos_is_split_and_marked_uncertain(api_client):
    batch = create_grouped_batch(api_client, 1, views=[View.WHOLE] * 22)

    assert list_group_sizes(batch) == [20, 2]
    assert all(item["isGroupUncertain"] for item in batch["items"])


def test_photos_whose_analysis_fails_get_their_own_groups(api_client, fake_ai, monkeypatch):
    monkeypatch.setattr(fake_ai, "analyse_photo", Mock(side_effect=RuntimeError))

    assert list_group_sizes(create_grouped_batch(api_client)) == [1, 1]


def test_failed_grouping_can_be_requested_again(api_client, fake_ai, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(fake_ai, "group_photos", Mock(side_effect=RuntimeError))
        failed_batch = create_grouped_batch(api_client)

    batch = group_batch(api_client, failed_batch["id"])

    assert (failed_batch["status"], batch["status"]) == ("failed", "grouped")
