"""The inbox, and shortcuts for end-to-end tests. They are open to anyone who reaches the development server."""

from datetime import timedelta

from django.db.models import F
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.models import User
from accounts.serializers import SessionSerializer
from accounts.services import create_session
from api.events import QuotaChanged, publish_event
from api.views import AuthenticatedView, PublicView
from dev.inbox import list_messages
from pairing.models import PairingCode
from plans.catalogue import Plan
from plans.models import Subscription
from plans.subscriptions import redeem_receipt


def show_inbox(request: HttpRequest) -> HttpResponse:
    return render(request, "dev/inbox.html", {"emails": list_messages(request.GET.get("to", ""))})


def list_inbox(request: HttpRequest) -> JsonResponse:
    return JsonResponse(list_messages(request.GET.get("to", "")), safe=False)


class TestSessionView(PublicView):
    schema = None

    def post(self, request: Request) -> Response:
        user, is_new_account = User.objects.get_or_create(email=User.objects.normalize_email(request.data["email"]))
        return Response(SessionSerializer(create_session(user, is_new_account=is_new_account)).data)


class PlanOverrideView(AuthenticatedView):
    schema = None

    def post(self, request: Request) -> Response:
        if request.data["plan"] == Plan.FREE:
            Subscription.objects.filter(user=self.user).update(expires_at=timezone.now())
            publish_event(self.user.id, QuotaChanged())
        else:
            redeem_receipt(self.user, f"{request.data['plan']}:month:{self.user.id}")
        return Response(status=204)


class PairingCodeAgeView(AuthenticatedView):
    schema = None

    def post(self, request: Request) -> Response:
        age = timedelta(minutes=request.data["minutes"])
        PairingCode.objects.filter(user=self.user).update(expires_at=F("expires_at") - age)
        return Response(status=204)
