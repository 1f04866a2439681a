from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from api.views import AuthenticatedView
from listings.choices import PushOwner
from listings.serializers.item_requests import PushReportSerializer, PushReservationSerializer
from listings.serializers.items import ItemSerializer
from listings.services.pushes import reopen_item, report_push, reserve_push
from listings.views.items import build_item_response


class PushReservationView(AuthenticatedView):
    push_owner = PushOwner.APP

    @extend_schema(request=PushReservationSerializer, responses=ItemSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Reserve the item and its quota for a push, or renew the lease. Push the item that this returns."""
        item = reserve_push(self.user, id, self.push_owner, **PushReservationSerializer.parse_data(request.data))
        return build_item_response(item)


class PushReportView(AuthenticatedView):
    push_owner = PushOwner.APP

    @extend_schema(request=PushReportSerializer, responses=ItemSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Report how a push ended. Report `failed` or `cancelled` only when no draft was saved."""
        item = report_push(self.user, id, self.push_owner, **PushReportSerializer.parse_data(request.data))
        return build_item_response(item)


class ItemReopeningView(AuthenticatedView):
    @extend_schema(request=None, responses=ItemSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Make a pushed item ready again because its draft is gone. Pushing it again uses no quota."""
        return build_item_response(reopen_item(self.user, id))
