from uuid import uuid4

import pytest

from ai.taxonomy import View
from listings.models import Batch, Photo
from tests.support.clients import get_error, get_json
from tests.support.flows import create_grouped_batch, get_batch, list_ids, request_generation, upload_garments


@pytest.fixture
def grouped_batch(api_client):
    return create_grouped_batch(api_client, 2)


def get_layout(batch):
    return [{"id": item["id"], "photoIds": list_ids(item["photos"])} for item in batch["items"]]


def put_layout(client, batch, layout):
    return client.put(f"/batches/{batch['id']}/groups", {"groups": layout})


def split_last_group(batch):
    layout = get_layout(batch)
    return [*layout, {"id": str(uuid4()), "photoIds": [layout[-1]["photoIds"].pop()]}]


def test_moved_photo_becomes_the_cover_of_its_new_group(api_client, grouped_batch):
    layout = get_layout(grouped_batch)
    layout[1]["photoIds"].insert(0, layout[0]["photoIds"].pop())

    saved = get_json(put_layout(api_client, grouped_batch, layout))

    assert get_layout(saved) == layout
    assert saved["items"][1]["photos"][0]["isCover"]


def test_split_creates_the_item_with_the_devices_id(api_client, grouped_batch):
    layout = split_last_group(grouped_batch)

    assert get_layout(get_json(put_layout(api_client, grouped_batch, layout))) == layout


def test_emptied_group_is_removed(api_client, grouped_batch):
    first, second = get_layout(grouped_batch)
    merged = {**first, "photoIds": first["photoIds"] + second["photoIds"]}

    assert get_layout(get_json(put_layout(api_client, grouped_batch, [merged, {**second, "photoIds": []}]))) == [merged]


def test_omitted_photos_no_longer_count(api_client, grouped_batch):
    saved = get_json(put_layout(api_client, grouped_batch, get_layout(grouped_batch)[:1]))

    assert (saved["photoCount"], len(saved["ungroupedPhotos"])) == (2, 2)


def test_omitted_group_can_come_back(api_client, grouped_batch):
    layout = get_layout(grouped_batch)
    put_layout(api_client, grouped_batch, [])

    assert get_layout(get_json(put_layout(api_client, grouped_batch, layout))) == layout


def test_generation_deletes_the_omitted_photos(api_client, grouped_batch):
    saved = get_json(put_layout(api_client, grouped_batch, get_layout(grouped_batch)[:1]))

    request_generation(api_client, saved)

    assert Photo.objects.count() == 2


def test_only_an_edited_group_loses_its_uncertainty_mark(api_client):
    batch = create_grouped_batch(api_client, 3, views=[View.WHOLE])
    first, second, third = get_layout(batch)
    first["photoIds"] += second["photoIds"]

    saved = get_json(put_layout(api_client, batch, [first, third]))

    assert [item["isGroupUncertain"] for item in saved["items"]] == [False, True]


def test_repeated_layout_of_21_groups_makes_one_overflow_batch(api_client):
    batch = create_grouped_batch(api_client, 20)
    layout = split_last_group(batch)
    put_layout(api_client, batch, layout)

    saved = get_json(put_layout(api_client, batch, layout))

    [overflow_batch_id] = saved["overflowBatchIds"]
    assert (get_layout(saved), get_layout(get_batch(api_client, overflow_batch_id))) == (layout[:20], layout[20:])


def test_undoing_the_21st_group_removes_the_overflow_batch(api_client):
    batch = create_grouped_batch(api_client, 20)
    put_layout(api_client, batch, split_last_group(batch))

    saved = get_json(put_layout(api_client, batch, get_layout(batch)))

    assert (get_layout(saved), Batch.objects.count()) == (get_layout(batch), 1)


def test_photo_in_two_groups_is_refused(api_client, grouped_batch):
    layout = get_layout(grouped_batch)
    layout[1]["photoIds"].append(layout[0]["photoIds"][0])

    assert get_error(put_layout(api_client, grouped_batch, layout)) == (400, "invalidRequest")


@pytest.mark.parametrize("key", ["id", "photoIds"])
def test_ids_of_another_account_are_refused(api_client, other_client, grouped_batch, key):
    [foreign_group] = get_layout(create_grouped_batch(other_client))
    group = {**get_layout(grouped_batch)[0], key: foreign_group[key]}

    assert get_error(put_layout(api_client, grouped_batch, [group])) == (404, "notFound")


def test_generated_item_cannot_be_regrouped(api_client, grouped_batch):
    request_generation(api_client, grouped_batch)

    assert get_error(put_layout(api_client, grouped_batch, get_layout(grouped_batch))) == (409, "itemAlreadyGenerated")


def test_layout_leaves_generated_items_alone(api_client, grouped_batch):
    layout = get_layout(grouped_batch)
    request_generation(api_client, grouped_batch, itemIds=[layout[0]["id"]])

    assert get_layout(get_json(put_layout(api_client, grouped_batch, layout[1:]))) == layout


def test_layout_before_grouping_is_refused(api_client):
    assert get_error(put_layout(api_client, {"id": upload_garments(api_client)}, [])) == (409, "batchNotGrouped")
