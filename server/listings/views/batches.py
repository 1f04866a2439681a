from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from api.views import AuthenticatedView
from listings.models import Batch
from listings.queries import summarize_batches
from listings.serializers.batches import (
    BatchCreationSerializer,
    BatchGenerationSerializer,
    BatchSerializer,
    BatchSummarySerializer,
    GroupLayoutSerializer,
)
from listings.services.deletion import delete_batch
from listings.services.generation_requests import request_generation
from listings.services.group_layout import replace_groups
from listings.services.grouping import request_grouping
from listings.services.ownership import get_owned_object
from listings.services.uploads import create_batch


class BatchListView(AuthenticatedView):
    rate_limit_scopes = {"POST": "batch_creation"}

    @extend_schema(responses=BatchSummarySerializer(many=True))
    def get(self, request: Request) -> Response:
        batches = self.paginate_queryset(Batch.objects.filter(user=self.user)) or []
        return self.get_paginated_response(BatchSummarySerializer.serialize_list(summarize_batches(batches)))

    @extend_schema(request=BatchCreationSerializer, responses=BatchSerializer)
    def post(self, request: Request) -> Response:
        """Create the batch, or return it if it exists."""
        return _build_response(create_batch(self.user, **BatchCreationSerializer.parse_data(request.data)))


class BatchView(AuthenticatedView):
    serializer_class = BatchSerializer

    def get(self, request: Request, id: UUID) -> Response:
        return _build_response(get_owned_object(Batch, self.user, id))

    def delete(self, request: Request, id: UUID) -> Response:
        """Delete the batch with its photos and items, pushed ones included."""
        delete_batch(self.user, id)
        return Response(status=204)


class BatchGroupingView(AuthenticatedView):
    @extend_schema(request=None, responses=BatchSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Group the photos that have arrived and are in no group. A batchChanged event announces the result."""
        return _build_response(request_grouping(self.user, id))


class BatchGroupsView(AuthenticatedView):
    @extend_schema(request=GroupLayoutSerializer, responses=BatchSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        """Replace the batch's draftLocal items. An omitted photo can be listed again until generation."""
        return _build_response(replace_groups(self.user, id, **GroupLayoutSerializer.parse_data(request.data)))


class BatchGenerationView(AuthenticatedView):
    @extend_schema(request=BatchGenerationSerializer, responses=BatchSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Generate the draftLocal and failed items among itemIds. The quota must cover all of them."""
        return _build_response(request_generation(self.user, id, **BatchGenerationSerializer.parse_data(request.data)))


def _build_response(batch: Batch) -> Response:
    return Response(BatchSerializer.serialize_object(summarize_batches([batch])[0]))
