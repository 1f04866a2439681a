import pytest
from asgiref.testing import ApplicationCommunicator

from config.asgi import application
from tests.support.asgi import receive_chunk


@pytest.mark.asyncio
async def test_websocket_handshake_is_refused():
    connection = ApplicationCommunicator(application, {"type": "websocket", "path": "/events", "headers": []})

    assert (await receive_chunk(connection))["type"] == "websocket.close"
