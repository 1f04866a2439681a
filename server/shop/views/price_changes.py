from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from api.pagination import NewestFirstPagination
from api.views import AuthenticatedView
from shop.models import PriceChange
from shop.serializers.price_changes import (
    BulkChangeSerializer,
    PriceChangeQuerySerializer,
    PriceChangeReportSerializer,
    PriceChangeSerializer,
    RecentReductionsSerializer,
)
from shop.services.price_changes import list_recently_reduced_ids, report_change, request_bulk_change


class PriceChangePagination(NewestFirstPagination):
    ordering = "-at"


class PriceChangeListView(AuthenticatedView):
    pagination_class = PriceChangePagination
    rate_limit_scopes = {"POST": "price_change"}

    @extend_schema(parameters=[PriceChangeQuerySerializer], responses=PriceChangeSerializer(many=True))
    def get(self, request: Request, shop_id: str) -> Response:
        filters = PriceChangeQuerySerializer.parse_data(request.query_params)
        changes = self.paginate_queryset(PriceChange.objects.filter(user=self.user, shop_id=shop_id, **filters)) or []
        return self.get_paginated_response(PriceChangeSerializer.serialize_list(changes))

    @extend_schema(request=BulkChangeSerializer, responses=PriceChangeSerializer)
    def post(self, request: Request, shop_id: str) -> Response:
        """Ask to write one price of a bulk run. The device writes it only if the returned `result` is `pending`."""
        change = request_bulk_change(self.user, shop_id, **BulkChangeSerializer.parse_data(request.data))
        return Response(PriceChangeSerializer.serialize_object(change))


class PriceChangeReportView(AuthenticatedView):
    @extend_schema(request=PriceChangeReportSerializer, responses=PriceChangeSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Report whether the marketplace stored the price of a bulk change or a like drop."""
        change = report_change(self.user, id, **PriceChangeReportSerializer.parse_data(request.data))
        return Response(PriceChangeSerializer.serialize_object(change))


class RecentReductionsView(AuthenticatedView):
    @extend_schema(responses=RecentReductionsSerializer)
    def get(self, request: Request, shop_id: str) -> Response:
        """Return the listings that a shop tool has reduced in the last 7 days."""
        listing_ids = list_recently_reduced_ids(self.user, shop_id)
        return Response(RecentReductionsSerializer.serialize_object({"listing_ids": listing_ids}))
