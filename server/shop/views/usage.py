from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.locking import lock_account
from api.views import AuthenticatedView
from shop.choices import ShopTool
from shop.limits import MAX_SAVED_SEARCHES_PER_ACCOUNT
from shop.models import SavedSearch
from shop.serializers.usage import UsageSerializer
from shop.services.usage import acquire_permit, get_current_counter, release_permit


class UsageView(AuthenticatedView):
    @extend_schema(responses=UsageSerializer)
    def get(self, request: Request) -> Response:
        """Return today's use of each shop tool."""
        counters = {tool.name.lower(): get_current_counter(self.user, tool) for tool in ShopTool}
        search_count = SavedSearch.objects.filter(user=self.user).count()
        saved_searches = {"count": search_count, "limit": MAX_SAVED_SEARCHES_PER_ACCOUNT}
        return Response(UsageSerializer.serialize_object({**counters, "saved_searches": saved_searches}))


class ReplyPermitView(AuthenticatedView):
    @extend_schema(request=None, responses={204: None})
    def put(self, request: Request, id: UUID) -> Response:
        """Count a reply before the device sends it. A retry repeats the id, and is not counted again."""
        with lock_account(self.user.id) as account:
            acquire_permit(account, ShopTool.REPLY_SEND, id)
        return Response(status=204)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        """Stop counting a reply that the marketplace did not store."""
        with lock_account(self.user.id) as account:
            release_permit(account, ShopTool.REPLY_SEND, id)
        return Response(status=204)
