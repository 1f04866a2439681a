"""The routes under /extension, which are the only ones that accept an extension's token."""

from typing import cast
from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from api.views import AuthenticatedView, PublicView
from listings.choices import ItemStatus, PushOwner
from listings.models import Item, Photo
from listings.queries import filter_items
from listings.serializers.items import ItemSerializer
from listings.views.photos import PhotoFileView
from listings.views.pushes import PushReportView, PushReservationView
from pairing.authentication import ExtensionTokenAuthentication
from pairing.models import ExtensionToken
from pairing.serializers import ExtensionSessionSerializer, ExtensionSettingsSerializer, PairingSerializer
from pairing.services import redeem_pairing_code


class PairingView(PublicView):
    rate_limit_scopes = {"POST": "pairing_attempt"}

    @extend_schema(request=PairingSerializer, responses=ExtensionSessionSerializer)
    def post(self, request: Request) -> Response:
        """Exchange a pairing code for an extension token."""
        session = redeem_pairing_code(**PairingSerializer.parse_data(request.data))
        return Response(ExtensionSessionSerializer.serialize_object(session))


class ExtensionView(AuthenticatedView):
    authentication_classes = [ExtensionTokenAuthentication]
    push_owner = PushOwner.EXTENSION

    def filter_visible_items(self) -> QuerySet[Item]:
        is_pushable = Q(status__in=[ItemStatus.READY, ItemStatus.PUSH_FAILED])
        return filter_items(self.user).filter(is_pushable | Q(status=ItemStatus.PUSHING, push_owner=self.push_owner))


class ExtensionSessionView(ExtensionView):
    @extend_schema(responses=ExtensionSettingsSerializer)
    def get(self, request: Request) -> Response:
        """Return the account's current settings for the extension."""
        return Response(ExtensionSettingsSerializer.serialize_object(self.user))

    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        """Revoke the token of this request."""
        cast(ExtensionToken, request.auth).delete()
        return Response(status=204)


class ExtensionItemListView(ExtensionView):
    @extend_schema(responses=ItemSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the items that can be pushed, and the extension's unreported pushes."""
        items = self.paginate_queryset(self.filter_visible_items()) or []
        return self.get_paginated_response(ItemSerializer.serialize_list(items))


class ExtensionPhotoView(ExtensionView, PhotoFileView):
    def get_photo(self, photo_id: UUID) -> Photo:
        return get_object_or_404(Photo, id=photo_id, item__in=self.filter_visible_items())


class ExtensionPushReservationView(ExtensionView, PushReservationView):
    pass


class ExtensionPushReportView(ExtensionView, PushReportView):
    pass
