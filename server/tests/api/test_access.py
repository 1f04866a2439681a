"""Walks every operation of openapi.yaml, so a new route is covered as soon as it is in the schema."""

from uuid import uuid4

import pytest

from tests.support.clients import create_client, get_error, get_json
from tests.support.flows import create_batch, pair_extension, upload_photo
from tests.support.openapi import OPERATIONS, PATHS, is_extension_path

PUBLIC_PATHS = {"/auth/apple", "/auth/magic", "/auth/magic/verify", "/extension/pair", "/health"}
PRIVATE_OPERATIONS = [(method, path) for method, path in OPERATIONS if path not in PUBLIC_PATHS]
LIST_PATHS = [path for method, path in PRIVATE_OPERATIONS if PATHS[path][method]["operationId"].endswith("_list")]
OBJECT_COLLECTIONS = ("batches", "items", "photos", "extensions")


def get_collection(path):
    return path.partition("/{id}")[0].rpartition("/")[2]


def send_request(client, method, path, object_id=None, body=None):
    segments = (str(object_id or uuid4()) if segment.startswith("{") else segment for segment in path.split("/"))
    return getattr(client, method)("/".join(segments), None if method == "get" else body)


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_route_refuses_a_missing_or_unknown_token(server, method, path):
    responses = [send_request(create_client(token), method, path) for token in (None, "unknown")]

    assert list(map(get_error, responses)) == [(401, "unauthenticated")] * 2


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_route_refuses_the_other_kind_of_token(api_client, extension_client, method, path):
    client = api_client if is_extension_path(path) else extension_client

    assert get_error(send_request(client, method, path)) == (401, "unauthenticated")


@pytest.mark.parametrize(
    ("method", "path"),
    [
        (method, path)
        for method, path in PRIVATE_OPERATIONS
        if "{id}" in path and get_collection(path) in OBJECT_COLLECTIONS
    ],
)
def test_route_hides_another_accounts_object(api_client, extension_client, other_client, ready_item, method, path):
    object_id = {
        "batches": ready_item["batchId"],
        "items": ready_item["id"],
        "photos": ready_item["photos"][0]["id"],
        "extensions": get_json(api_client.get("/pairing/extensions"))["results"][0]["id"],
    }[get_collection(path)]
    client = pair_extension(other_client) if is_extension_path(path) else other_client
    body = {"groups": [], "itemIds": [ready_item["id"]], "pushId": uuid4(), "currency": "EUR", "outcome": "pushed"}

    if (method, path) == ("put", "/photos/{id}"):
        response = upload_photo(client, create_batch(client), photo_id=object_id)
    else:
        response = send_request(client, method, path, object_id, body)

    assert get_error(response) == (404, "notFound")


@pytest.mark.parametrize("path", [path for path in LIST_PATHS if get_collection(path) in OBJECT_COLLECTIONS])
def test_list_omits_another_accounts_objects(extension_client, other_client, ready_item, path):
    client = pair_extension(other_client) if is_extension_path(path) else other_client

    assert get_json(client.get(path))["results"] == []
