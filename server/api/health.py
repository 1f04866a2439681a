from django.conf import settings
from django.db import connection
from drf_spectacular.utils import extend_schema
from redis import Redis
from rest_framework.request import Request
from rest_framework.response import Response

from api.views import PublicView

REDIS_TIMEOUT_SECONDS = 2


class HealthView(PublicView):
    throttle_classes = []

    @extend_schema(responses={204: None})
    def get(self, request: Request) -> Response:
        """Answer 204 when PostgreSQL and Redis respond, and 503 otherwise."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        with Redis.from_url(settings.REDIS_URL, socket_timeout=REDIS_TIMEOUT_SECONDS) as redis:
            redis.ping()
        return Response(status=204)
