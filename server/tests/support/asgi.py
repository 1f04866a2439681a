"""Requests to the whole ASGI application, for the layers that Django's test client bypasses."""

from asgiref.testing import ApplicationCommunicator

from config.asgi import application

TIMEOUT_SECONDS = 10


def open_request(method, path, headers):
    raw_headers = [(name.encode(), value.encode()) for name, value in headers.items()]
    scope = {"type": "http", "method": method, "path": path, "query_string": b"", "headers": raw_headers}
    return ApplicationCommunicator(application, scope)


async def receive_status(request):
    return (await request.receive_output(TIMEOUT_SECONDS))["status"]


async def receive_chunk(request):
    return await request.receive_output(TIMEOUT_SECONDS)
