from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from api.views import AuthenticatedView
from listings.services.listing_ai import get_listing_ai
from shop.serializers.reply_suggestions import ReplySuggestionsSerializer, ThreadSerializer


class ReplySuggestionView(AuthenticatedView):
    rate_limit_scopes = {"POST": "reply_suggestion"}

    @extend_schema(request=ThreadSerializer, responses=ReplySuggestionsSerializer)
    def post(self, request: Request) -> Response:
        """Suggest up to three replies in the buyer's language. The messages are neither stored nor logged."""
        suggestions = get_listing_ai().suggest_replies(**ThreadSerializer.parse_data(request.data))
        return Response(ReplySuggestionsSerializer.serialize_object(suggestions))
