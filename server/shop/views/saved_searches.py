from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from api.views import AuthenticatedView
from shop.models import SavedSearch
from shop.serializers.saved_searches import (
    NewMatchesSerializer,
    SavedSearchEditSerializer,
    SavedSearchSerializer,
    SearchClaimSerializer,
    SearchResultsSerializer,
)
from shop.services.saved_searches import delete_search, save_search
from shop.services.search_checks import claim_due_searches, record_search_results


class SavedSearchListView(AuthenticatedView):
    @extend_schema(responses=SavedSearchSerializer(many=True))
    def get(self, request: Request) -> Response:
        searches = self.paginate_queryset(SavedSearch.objects.filter(user=self.user).prefetch_related("matches")) or []
        return self.get_paginated_response(SavedSearchSerializer.serialize_list(searches))


class SavedSearchView(AuthenticatedView):
    @extend_schema(request=SavedSearchEditSerializer, responses=SavedSearchSerializer)
    def put(self, request: Request, id: UUID) -> Response:
        """Create or replace a search under an id that the client made. New criteria clear its matches."""
        search = save_search(self.user, id, **SavedSearchEditSerializer.parse_data(request.data))
        return Response(SavedSearchSerializer.serialize_object(search))

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_search(self.user, id)
        return Response(status=204)


class SearchClaimView(AuthenticatedView):
    @extend_schema(request=None, responses=SearchClaimSerializer)
    def post(self, request: Request) -> Response:
        """Claim the searches that are due. Each is given out once in 30 minutes, to one device."""
        return Response(SearchClaimSerializer.serialize_object({"searches": claim_due_searches(self.user)}))


class SearchResultsView(AuthenticatedView):
    @extend_schema(request=SearchResultsSerializer, responses=NewMatchesSerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Report a claimed search's results. Each new match is returned once, for the device to notify."""
        new_matches = record_search_results(self.user, id, **SearchResultsSerializer.parse_data(request.data))
        return Response(NewMatchesSerializer.serialize_object({"new_matches": new_matches}))
