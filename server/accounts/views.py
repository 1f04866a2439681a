from typing import cast

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.apple import sign_in_with_apple
from accounts.magic_links import TEXT_BY_LANGUAGE, send_magic_link, sign_in_with_link
from accounts.models import SessionToken
from accounts.serializers import (
    AccountSerializer,
    AppleSignInSerializer,
    MagicLinkSerializer,
    MagicLinkSignInSerializer,
    SessionSerializer,
)
from accounts.services import delete_account, end_session, update_account
from api.views import AuthenticatedView, PublicView


class MagicLinkView(PublicView):
    rate_limit_scopes = {"POST": "magic_link_by_client"}

    @extend_schema(request=MagicLinkSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """E-mail a sign-in link. The response is the same for known and unknown addresses."""
        send_magic_link(**MagicLinkSerializer.parse_data(request.data))
        return Response(status=204)


class MagicLinkSignInView(PublicView):
    rate_limit_scopes = {"POST": "sign_in"}

    @extend_schema(request=MagicLinkSignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Consume a link's token and start a session, creating the account if needed."""
        session = sign_in_with_link(**MagicLinkSignInSerializer.parse_data(request.data))
        return Response(SessionSerializer.serialize_object(session))


class AppleSignInView(PublicView):
    rate_limit_scopes = {"POST": "sign_in"}

    @extend_schema(request=AppleSignInSerializer, responses=SessionSerializer)
    def post(self, request: Request) -> Response:
        """Verify Apple's identity token and start a session, creating the account if needed."""
        session = sign_in_with_apple(**AppleSignInSerializer.parse_data(request.data))
        return Response(SessionSerializer.serialize_object(session))


class SessionView(AuthenticatedView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Sign this device out."""
        end_session(cast(SessionToken, request.auth))
        return Response(status=204)


class AccountView(AuthenticatedView):
    serializer_class = AccountSerializer

    def get(self, request: Request) -> Response:
        return Response(AccountSerializer.serialize_object(self.user))

    def patch(self, request: Request) -> Response:
        """Change settings. A new currency reprices the unpushed items that have no custom price."""
        user = update_account(self.user, AccountSerializer.parse_data(request.data, partial=True))
        return Response(AccountSerializer.serialize_object(user))

    def delete(self, request: Request) -> Response:
        """Delete the account with all its rows and files."""
        delete_account(self.user)
        return Response(status=204)


@require_safe
def show_sign_in_page(request: HttpRequest, language: str) -> HttpResponse:
    """Render the page that passes a link's token to the app. It consumes nothing, as mail scanners open links."""
    if language not in TEXT_BY_LANGUAGE:
        raise Http404
    context = {"language": language, "text": TEXT_BY_LANGUAGE[language], "link": settings.APP_SIGN_IN_URL}
    return render(request, "accounts/sign_in_page.html", context)
