"""Sends markup, emoji, right-to-left text and control characters in every string field of every operation."""

import json

import pytest
from django.utils.html import escape

from accounts.models import User
from tests.support.clients import get_json, roll_back_changes
from tests.support.flows import edit_item, purchase_plan, upload_photo
from tests.support.openapi import OPERATIONS, PATH_PARAMETERS, build_valid_fields

PRINTABLE_TEXTS = ["<b>'&\"{0}%s\\1$x", "👖👩‍👩‍👧", "\u202bجينز"]
MIXED_TEXT = " ".join(PRINTABLE_TEXTS)
UNSTORABLE_TEXTS = ["a\0b", "a\ud83d"]
EXTREME_TEXTS = ["", "ß" * 100, "NaN", "0001-01-01T00:00:00Z", "9999-12-31T23:59:59-14:00"]
UPLOAD_OPERATION = ("put", "/photos/{id}")


def replace_each_string(value, text, name=""):
    """Yield the name of each string in `value`, with a copy of `value` in which that string is `text`."""
    if isinstance(value, str):
        yield name, text
    elif isinstance(value, list):
        yield from ((field, [child]) for field, child in replace_each_string(value[0], text, name))
    elif isinstance(value, dict):
        for key in value:
            yield from ((field, {**value, key: child}) for field, child in replace_each_string(value[key], text, key))


def send_fields(client, method, path, fields):
    with roll_back_changes():
        if (method, path) == UPLOAD_OPERATION:
            return upload_photo(client, fields["batchId"], **fields)
        if method == "get":
            return client.get(path.format_map(PATH_PARAMETERS), fields)
        return client.generic(method, path.format_map(PATH_PARAMETERS), json.dumps(fields), "application/json")


def list_statuses(client, method, path, texts):
    return [
        (name, text, send_fields(client, method, path, fields).status_code)
        for text in texts
        for name, fields in replace_each_string(build_valid_fields(method, path), text)
    ]


OPERATIONS_WITH_TEXT = [
    operation for operation in OPERATIONS if any(replace_each_string(build_valid_fields(*operation), ""))
]


@pytest.mark.parametrize(("method", "path"), [value for value in OPERATIONS_WITH_TEXT if value[1] != "/auth/apple"])
def test_request_without_unusual_text_succeeds(operation_client, method, path):
    response = send_fields(operation_client, method, path, build_valid_fields(method, path))

    assert response.status_code in (200, 204), response.content


@pytest.mark.parametrize(("method", "path"), OPERATIONS_WITH_TEXT)
def test_unusual_text_causes_no_server_error(operation_client, method, path):
    results = list_statuses(operation_client, method, path, PRINTABLE_TEXTS + EXTREME_TEXTS)

    assert [(name, text) for name, text, status in results if status >= 500] == []


@pytest.mark.parametrize(("method", "path"), OPERATIONS_WITH_TEXT)
def test_text_that_postgresql_cannot_store_is_refused(operation_client, method, path):
    # Only JSON can carry half of a surrogate pair.
    texts = UNSTORABLE_TEXTS[:1] if method == "get" or (method, path) == UPLOAD_OPERATION else UNSTORABLE_TEXTS

    results = list_statuses(operation_client, method, path, texts)

    assert [(name, text) for name, text, status in results if status not in (400, 404)] == []


@pytest.mark.parametrize(
    ("method", "path", "names"),
    [
        ("patch", "/items/{id}", ["title", "description", "brand", "size", "material", "sellerNote"]),
        ("post", "/items/{id}/push/result", ["marketplaceDraftId"]),
        ("put", "/saved-searches/{id}", ["keywords", "brand", "size"]),
    ],
)
def test_printable_text_is_returned_as_sent(operation_client, method, path, names):
    texts = dict.fromkeys(names, MIXED_TEXT)

    result = get_json(send_fields(operation_client, method, path, build_valid_fields(method, path) | texts))

    assert {name: result[name] for name in names} == texts


@pytest.mark.parametrize("name", ["brand", "size", "material", "sellerNote"])
def test_printable_text_reaches_the_generated_description_as_sent(api_client, real_text_models, ready_item, name):
    assert MIXED_TEXT in edit_item(api_client, ready_item, **{name: MIXED_TEXT})["description"]


@pytest.mark.parametrize("page", ["accounts/user", "plans/subscription"])
@pytest.mark.parametrize("search", [MIXED_TEXT, "a\0b"], ids=["printable", "nul"])
def test_admin_search_shows_unusual_text_as_text(client, user, api_client, page, search):
    purchase_plan(api_client)
    User.objects.update(email=MIXED_TEXT)
    client.force_login(User.objects.create_superuser("staff@example.com", "password"))

    response = client.get(f"/admin/{page}/", {"q": search}, follow=True)

    assert escape(MIXED_TEXT) in response.text
    assert MIXED_TEXT not in response.text
