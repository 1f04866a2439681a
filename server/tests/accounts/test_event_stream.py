import json

import pytest
import pytest_asyncio
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer

from accounts.services import create_session
from tests.support.asgi import TIMEOUT_SECONDS, open_request, receive_chunk, receive_status
from tests.support.clients import create_client, get_json
from tests.support.flows import create_ready_items, pair_extension, purchase_plan, redeem_pairing_code

pytestmark = [pytest.mark.asyncio, pytest.mark.django_db(transaction=True)]


async def open_stream(token):
    request = open_request("GET", "/events", {"authorization": f"Token {token}"} if token else {})
    await request.send_input({"type": "http.request"})
    return request


async def close_stream(request):
    await request.send_input({"type": "http.disconnect"})
    await request.wait(TIMEOUT_SECONDS)


async def receive_event(request):
    while not (body := (await receive_chunk(request))["body"]).startswith(b"data: "):
        pass
    return json.loads(body.removeprefix(b"data: "))


@pytest.fixture
def session_token(user):
    return create_session(user, is_new_account=False).token


@pytest.fixture
def extension_token(api_client):
    return get_json(redeem_pairing_code(get_json(api_client.post("/pairing/code"))["code"]))["token"]


@pytest_asyncio.fixture
async def event_stream(session_token):
    request = await open_stream(session_token)
    assert await receive_status(request) == 200
    assert (await receive_chunk(request))["body"] == b": heartbeat\n\n"
    yield request
    await close_stream(request)


async def test_stream_reports_each_step_from_upload_to_ready(event_stream, api_client):
    [item] = await database_sync_to_async(create_ready_items)(api_client)

    events = [await receive_event(event_stream) for _ in range(7)]

    assert [event["type"] for event in events] == [
        *("batchChanged", "photoAnalysed", "photoAnalysed", "batchChanged"),
        *("quotaChanged", "itemChanged", "itemChanged"),
    ]
    assert events[-1] == {"type": "itemChanged", "itemId": item["id"], "batchId": item["batchId"]}


async def test_stream_omits_another_accounts_events(event_stream, api_client, other_client):
    await database_sync_to_async(purchase_plan)(other_client)
    await database_sync_to_async(pair_extension)(api_client)

    assert await receive_event(event_stream) == {"type": "extensionPaired"}


async def test_stream_refuses_anything_but_a_session_token(extension_token):
    statuses = [await receive_status(await open_stream(token)) for token in (None, "unknown", extension_token)]

    assert statuses == [401] * 3


async def test_opening_streams_is_throttled(session_token, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "event_stream": "1/minute"}
    await close_stream(await open_stream(session_token))

    assert await receive_status(await open_stream(session_token)) == 429


@pytest.mark.parametrize("path", ["/auth/session", "/account"])
async def test_revoking_the_token_ends_the_stream(event_stream, session_token, path):
    await database_sync_to_async(create_client(session_token).delete)(path)

    assert not (await receive_chunk(event_stream))["more_body"]


async def test_disconnect_leaves_the_group(event_stream):
    await close_stream(event_stream)

    assert get_channel_layer().groups == {}
