"""The routes through which the app manages pairing."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from api.views import AuthenticatedView
from pairing.models import ExtensionToken
from pairing.serializers import PairedExtensionSerializer, PairingCodeSerializer
from pairing.services import create_pairing_code


class PairingCodeView(AuthenticatedView):
    @extend_schema(request=None, responses=PairingCodeSerializer)
    def post(self, request: Request) -> Response:
        """Create a code that is valid for 10 minutes. It replaces the previous one."""
        return Response(PairingCodeSerializer.serialize_object(create_pairing_code(self.user)))


class PairedExtensionListView(AuthenticatedView):
    @extend_schema(responses=PairedExtensionSerializer(many=True))
    def get(self, request: Request) -> Response:
        tokens = self.paginate_queryset(ExtensionToken.objects.filter(user=self.user)) or []
        return self.get_paginated_response(PairedExtensionSerializer.serialize_list(tokens))


class PairedExtensionView(AuthenticatedView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        """Revoke an extension's token."""
        get_object_or_404(ExtensionToken, user=self.user, id=id).delete()
        return Response(status=204)
