import json

import pytest

from api.body_limit import MAX_JSON_BODY_BYTES, MAX_UPLOAD_BODY_BYTES
from tests.support.asgi import open_request, receive_chunk, receive_status

pytestmark = pytest.mark.asyncio


async def receive_error(request):
    return await receive_status(request), json.loads((await receive_chunk(request))["body"])["code"]


@pytest.mark.parametrize(
    ("method", "path", "byte_count", "expected_code"),
    [
        ("POST", "/auth/magic", MAX_JSON_BODY_BYTES + 1, "requestTooLarge"),
        ("PUT", "/photos/1", MAX_UPLOAD_BODY_BYTES + 1, "photoTooLarge"),
    ],
)
async def test_declared_length_is_refused_before_the_body_arrives(method, path, byte_count, expected_code):
    request = open_request(method, path, {"content-length": str(byte_count)})

    assert await receive_error(request) == (413, expected_code)


async def test_chunked_body_is_refused_once_it_passes_the_limit():
    request = open_request("POST", "/auth/magic", {})

    for _ in range(2):
        await request.send_input({"type": "http.request", "body": bytes(MAX_JSON_BODY_BYTES), "more_body": True})

    assert await receive_error(request) == (413, "requestTooLarge")


@pytest.mark.django_db(transaction=True)
async def test_chunked_body_within_the_limit_reaches_the_view(server):
    request = open_request("POST", "/auth/magic/verify", {"content-type": "application/json"})

    await request.send_input({"type": "http.request", "body": b'{"token": ', "more_body": True})
    await request.send_input({"type": "http.request", "body": b'"unknown"}'})

    assert await receive_error(request) == (400, "linkInvalid")
