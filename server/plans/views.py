from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from api.views import AuthenticatedView
from plans.catalogue import OFFER_BY_PLAN, PRICE_CURRENCY, TRIAL_DAY_COUNT
from plans.quota import get_quota
from plans.serializers import (
    EntitlementSerializer,
    PlanCatalogueSerializer,
    PurchaseSerializer,
    QuotaSerializer,
    TrialSerializer,
)
from plans.subscriptions import get_entitlement, redeem_receipt, start_trial


class PlanCatalogueView(AuthenticatedView):
    @extend_schema(responses=PlanCatalogueSerializer)
    def get(self, request: Request) -> Response:
        catalogue = {
            "plans": OFFER_BY_PLAN.values(),
            "currency": PRICE_CURRENCY,
            "trial_day_count": TRIAL_DAY_COUNT,
            "is_purchase_available": bool(settings.PURCHASE_VERIFIER),
        }
        return Response(PlanCatalogueSerializer.serialize_object(catalogue))


class EntitlementView(AuthenticatedView):
    @extend_schema(responses=EntitlementSerializer)
    def get(self, request: Request) -> Response:
        return Response(EntitlementSerializer.serialize_object(get_entitlement(self.user)))


class QuotaView(AuthenticatedView):
    @extend_schema(responses=QuotaSerializer)
    def get(self, request: Request) -> Response:
        return Response(QuotaSerializer.serialize_object(get_quota(self.user)))


class TrialView(AuthenticatedView):
    @extend_schema(request=TrialSerializer, responses=EntitlementSerializer)
    def post(self, request: Request) -> Response:
        """Start the account's one free trial."""
        start_trial(self.user, **TrialSerializer.parse_data(request.data))
        return Response(EntitlementSerializer.serialize_object(get_entitlement(self.user)))


class PurchaseView(AuthenticatedView):
    rate_limit_scopes = {"POST": "purchase"}

    @extend_schema(request=PurchaseSerializer, responses=EntitlementSerializer)
    def post(self, request: Request) -> Response:
        """Redeem a store receipt. Sending it again renews or restores the subscription."""
        redeem_receipt(self.user, **PurchaseSerializer.parse_data(request.data))
        return Response(EntitlementSerializer.serialize_object(get_entitlement(self.user)))
