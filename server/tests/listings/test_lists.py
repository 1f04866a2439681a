from base64 import b64encode
from unittest.mock import Mock

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.support.clients import get_error, get_json
from tests.support.flows import create_generating_item, create_ready_items, edit_item, get_batch, list_ids, push_item


def list_item_ids(client, **query):
    return list_ids(get_json(client.get("/items", query))["results"])


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        get_json(client.get(path))
    return len(queries)


def test_cursor_continues_where_the_page_ended(api_client):
    items = create_ready_items(api_client, 3)
    first_page = get_json(api_client.get("/items", {"limit": 2}))
    create_ready_items(api_client)

    last_page = get_json(api_client.get("/items", {"limit": 2, "cursor": first_page["nextCursor"]}))

    assert list_ids(first_page["results"] + last_page["results"]) == list_ids(reversed(items))
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize("cursor", ["é", b64encode(b"p=yesterday").decode()])
def test_invalid_cursor_is_refused(api_client, cursor):
    assert get_error(api_client.get("/items", {"cursor": cursor})) == (404, "notFound")


@pytest.mark.parametrize("search", ["sezane", "SÉZANE", "jeans séz", "sezanes"])
def test_search_ignores_case_accents_punctuation_and_word_order(api_client, search):
    item, _ = create_ready_items(api_client, 2)
    edit_item(api_client, item, brand="Sézane's")

    assert list_item_ids(api_client, search=search) == [item["id"]]


def test_status_filter_takes_several_statuses(api_client):
    pushed_item = push_item(api_client, create_ready_items(api_client, 2)[0])
    generating_item = create_generating_item(api_client)

    assert list_item_ids(api_client, status=["pushed", "generating"]) == [generating_item["id"], pushed_item["id"]]


def test_batch_filter_returns_that_batchs_items(api_client, ready_item):
    create_ready_items(api_client)

    assert list_item_ids(api_client, batchId=ready_item["batchId"]) == [ready_item["id"]]


def test_batch_summary_has_counts_and_cover_thumbnails(api_client):
    items = create_ready_items(api_client, 5)
    push_item(api_client, items[0])

    [summary] = get_json(api_client.get("/batches"))["results"]

    assert (summary["status"], summary["photoCount"], summary["itemCount"]) == ("done", 10, 5)
    assert {status: count for status, count in summary["itemCounts"].items() if count} == {"pushed": 1, "ready": 4}
    assert summary["thumbnailPhotoIds"] == [item["photos"][0]["id"] for item in items[:4]]


def test_batch_is_generating_while_an_item_is(api_client):
    assert get_batch(api_client, create_generating_item(api_client)["batchId"])["status"] == "generating"


def test_batch_has_failed_when_every_generation_has(api_client, fake_ai, monkeypatch):
    monkeypatch.setattr(fake_ai, "read_labels", Mock(side_effect=RuntimeError))

    assert get_batch(api_client, create_ready_items(api_client)[0]["batchId"])["status"] == "failed"


@pytest.mark.parametrize("path", ["/items", "/batches", "/batches/{batchId}", "/extension/items"])
def test_query_count_does_not_grow_with_the_items(api_client, extension_client, ready_item, path):
    client = extension_client if path.startswith("/extension") else api_client
    expected_count = count_queries(client, path.format(**ready_item))
    items = create_ready_items(api_client, 4)

    assert count_queries(client, path.format(**items[0])) == expected_count
