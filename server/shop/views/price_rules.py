from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from api.views import AuthenticatedView
from shop.models import PriceRule
from shop.serializers.price_rules import (
    LikeCheckResultSerializer,
    LikeCheckSerializer,
    PriceRuleEditSerializer,
    PriceRuleSerializer,
)
from shop.services.like_drops import check_likes
from shop.services.price_rules import save_price_rule


class PriceRuleListView(AuthenticatedView):
    @extend_schema(responses=PriceRuleSerializer(many=True))
    def get(self, request: Request, shop_id: str) -> Response:
        rules = self.paginate_queryset(PriceRule.objects.filter(user=self.user, shop_id=shop_id)) or []
        return self.get_paginated_response(PriceRuleSerializer.serialize_list(rules))


class PriceRuleView(AuthenticatedView):
    @extend_schema(request=PriceRuleEditSerializer, responses=PriceRuleSerializer)
    def put(self, request: Request, shop_id: str, listing_id: str) -> Response:
        """Create or change a listing's like drop."""
        rule = save_price_rule(self.user, shop_id, listing_id, **PriceRuleEditSerializer.parse_data(request.data))
        return Response(PriceRuleSerializer.serialize_object(rule))


class LikeCheckView(AuthenticatedView):
    rate_limit_scopes = {"POST": "like_check"}

    @extend_schema(request=LikeCheckSerializer, responses=LikeCheckResultSerializer)
    def post(self, request: Request, shop_id: str) -> Response:
        """Compare the shop's live listings with their rules, and return the drops to write and report."""
        changes = check_likes(self.user, shop_id, **LikeCheckSerializer.parse_data(request.data))
        return Response(LikeCheckResultSerializer.serialize_object({"changes": changes}))
