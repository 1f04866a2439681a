from typing import Any, cast

from rest_framework.generics import GenericAPIView
from rest_framework.views import APIView

from accounts.models import User


class PublicView(APIView):
    authentication_classes = []
    permission_classes = []


class AuthenticatedView(GenericAPIView[Any]):
    @property
    def user(self) -> User:
        return cast(User, self.request.user)
