"""Routes through which end-to-end tests sign in, set a plan and age a pairing code or a search check."""

from datetime import timedelta

from django.db.models import F
from django.utils import timezone
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from accounts.serializers import MagicLinkSerializer, SessionSerializer
from accounts.services import create_session
from api.events import QuotaChanged, publish_event
from api.serializers import CamelCaseSerializer
from api.views import AuthenticatedView, PublicView
from pairing.models import PairingCode
from plans.catalogue import Plan
from plans.models import Subscription
from plans.subscriptions import redeem_receipt
from shop.models import SavedSearch


class PlanOverrideSerializer(CamelCaseSerializer):
    plan = serializers.ChoiceField(Plan.choices)


class AgeSerializer(CamelCaseSerializer):
    minutes = serializers.IntegerField()


class DirectSignInView(PublicView):
    schema = None

    def post(self, request: Request) -> Response:
        email = MagicLinkSerializer.parse_data(request.data)["email"]
        user, is_new_account = User.objects.get_or_create(email=email)
        return Response(SessionSerializer.serialize_object(create_session(user, is_new_account=is_new_account)))


class PlanOverrideView(AuthenticatedView):
    schema = None

    def post(self, request: Request) -> Response:
        plan = PlanOverrideSerializer.parse_data(request.data)["plan"]
        if plan == Plan.FREE:
            Subscription.objects.filter(user=self.user).update(expires_at=timezone.now())
            publish_event(self.user.id, QuotaChanged())
        else:
            redeem_receipt(self.user, f"{plan}:month:{self.user.id}")
        return Response(status=204)


class PairingCodeAgeView(AuthenticatedView):
    schema = None

    def post(self, request: Request) -> Response:
        age = timedelta(**AgeSerializer.parse_data(request.data))
        PairingCode.objects.filter(user=self.user).update(expires_at=F("expires_at") - age)
        return Response(status=204)


class SavedSearchAgeView(AuthenticatedView):
    schema = None

    def post(self, request: Request) -> Response:
        age = timedelta(**AgeSerializer.parse_data(request.data))
        SavedSearch.objects.filter(user=self.user).update(claimed_at=F("claimed_at") - age)
        return Response(status=204)
