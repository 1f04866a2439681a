"""Sign in with Apple."""

import hashlib
from functools import cache
from json import JSONDecodeError
from typing import Any

import jwt
from django.conf import settings

from accounts.models import User
from accounts.services import Session, create_session
from api.errors import ApiError, ErrorCode

APPLE_ISSUER = "https://appleid.apple.com"
CLOCK_SKEW_SECONDS = 30
KEY_FETCH_TIMEOUT_SECONDS = 5


def sign_in_with_apple(identity_token: str, nonce: str, initial_settings: dict[str, Any]) -> Session:
    claims = _verify_identity_token(identity_token, nonce)
    subject = claims["sub"]
    if user := User.objects.filter(apple_subject=subject).first():
        return create_session(user, is_new_account=False)

    # Apple sends email_verified as a boolean or as a string.
    if claims.get("email") and claims.get("email_verified") in (True, "true"):
        user, is_new_account = User.objects.update_or_create(
            email=User.objects.normalize_email(claims["email"]),
            defaults={"apple_subject": subject},
            create_defaults={"apple_subject": subject, **initial_settings},
        )
    else:
        user, is_new_account = User.objects.get_or_create(apple_subject=subject, defaults=initial_settings)
    return create_session(user, is_new_account=is_new_account)


def _verify_identity_token(identity_token: str, nonce: str) -> dict[str, Any]:
    try:
        claims = jwt.decode(
            identity_token,
            _get_key_client(settings.APPLE_KEYS_URL).get_signing_key_from_jwt(identity_token),
            algorithms=["RS256"],
            audience=settings.APPLE_BUNDLE_ID,
            issuer=APPLE_ISSUER,
            leeway=CLOCK_SKEW_SECONDS,
            options={"require": ["exp", "nonce", "sub"]},
        )
    except (jwt.PyJWKClientConnectionError, JSONDecodeError) as error:
        raise ApiError(ErrorCode.APPLE_UNAVAILABLE, "Apple's signing keys could not be fetched.") from error
    except jwt.PyJWTError as error:
        message = f"identityToken failed verification with {type(error).__name__}."
        raise ApiError(ErrorCode.APPLE_TOKEN_INVALID, message) from error
    if claims["nonce"] != hashlib.sha256(nonce.encode()).hexdigest():
        raise ApiError(ErrorCode.APPLE_TOKEN_INVALID, "The nonce claim is not the SHA-256 hash of nonce.")
    return claims


@cache
def _get_key_client(keys_url: str) -> jwt.PyJWKClient:
    return jwt.PyJWKClient(keys_url, timeout=KEY_FETCH_TIMEOUT_SECONDS)
