from datetime import timedelta

from django.utils import timezone
from rest_framework.authentication import TokenAuthentication

from accounts.models import AccessToken, SessionToken, User
from accounts.tokens import hash_token

# Coarse enough that almost no request pays for a write.
LAST_USE_RESOLUTION = timedelta(hours=1)


class HashedTokenAuthentication(TokenAuthentication):
    def authenticate_credentials(self, key: str) -> tuple[User, AccessToken]:
        user, token = super().authenticate_credentials(hash_token(key))
        if timezone.now() - token.last_used_at > LAST_USE_RESOLUTION:
            type(token).objects.filter(id=token.id).update(last_used_at=timezone.now())
        return user, token


class SessionTokenAuthentication(HashedTokenAuthentication):
    model = SessionToken
