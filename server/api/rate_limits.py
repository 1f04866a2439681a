"""Atomic rate limits, shared by all API processes. The scopes are the keys of settings.RATE_LIMITS."""

import time
from functools import cache

from django.conf import settings
from limits import parse
from limits.storage import storage_from_string
from limits.strategies import FixedWindowRateLimiter
from rest_framework.exceptions import Throttled
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle


@cache
def get_rate_limiter() -> FixedWindowRateLimiter:
    key_prefix = f"{settings.REDIS_KEY_PREFIX}:rate-limits"
    return FixedWindowRateLimiter(storage_from_string(settings.RATE_LIMIT_STORAGE_URL, key_prefix=key_prefix))


def enforce_rate_limit(scope: str, identity: str) -> None:
    """Count one request by `identity`, and raise Throttled when it exceeds the limit of `scope`."""
    limiter = get_rate_limiter()
    limit = parse(settings.RATE_LIMITS[scope])
    if not limiter.hit(limit, scope, identity):
        raise Throttled(wait=limiter.get_window_stats(limit, scope, identity).reset_time - time.time())


class RateLimitThrottle(BaseThrottle):
    """Limits each account or anonymous client. A view's `rate_limit_scopes` maps HTTP methods to scopes."""

    def allow_request(self, request: Request, view: object) -> bool:
        scope = getattr(view, "rate_limit_scopes", {}).get(request.method, "default")
        enforce_rate_limit(scope, str(request.user.pk or self.get_ident(request)))
        return True
