from collections.abc import Callable

from django.http import HttpRequest, HttpResponse
from django.utils.decorators import sync_only_middleware

RequestHandler = Callable[[HttpRequest], HttpResponse]


@sync_only_middleware
def force_sync_mode(get_response: RequestHandler) -> RequestHandler:
    """Make Django run all the middleware that is listed before this one in a single call on the request's thread.

    In async mode, each hook of each middleware is a switch to that thread and back: a third of a small request's time.
    """
    return lambda request: get_response(request)
