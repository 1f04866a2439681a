"""Sign-in through a single-use link sent by e-mail."""

import logging
import tomllib
from datetime import timedelta
from pathlib import Path
from typing import Any

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.template.loader import render_to_string
from django.utils import timezone

from accounts.models import MagicLink, User
from accounts.services import Session, create_session
from accounts.tokens import generate_token, hash_token
from api.errors import ApiError, ErrorCode
from api.rate_limits import enforce_rate_limit

logger = logging.getLogger(__name__)

LINK_LIFETIME = timedelta(minutes=15)
TEXT_BY_LANGUAGE = tomllib.loads(Path(__file__).with_name("sign_in_text.toml").read_text(encoding="utf-8"))


def send_magic_link(email: str, language: str) -> None:
    """Send a link to `email`. The accounts are not read, so the response cannot reveal whether one exists."""
    enforce_rate_limit("magic_link_by_address", hash_token(email))
    token = generate_token()
    MagicLink.objects.create(token_hash=hash_token(token), email=email, expires_at=timezone.now() + LINK_LIFETIME)

    text = TEXT_BY_LANGUAGE[language]
    # Browsers do not send the fragment, so the token reaches no access log.
    context = {
        "language": language,
        "text": text,
        "link": f"{settings.PUBLIC_URL}/sign-in/{language}#token={token}",
    }
    try:
        send_mail(
            subject=text["subject"],
            message=render_to_string("accounts/sign_in_email.txt", context),
            html_message=render_to_string("accounts/sign_in_email.html", context),
            from_email=None,
            recipient_list=[email],
        )
    except OSError as error:
        logger.error("Sending a sign-in e-mail failed with %s", type(error).__name__)
        raise ApiError(ErrorCode.EMAIL_NOT_SENT, "The mail server did not accept the message.") from error


@transaction.atomic
def sign_in_with_link(token: str, initial_settings: dict[str, Any]) -> Session:
    link = MagicLink.objects.select_for_update().filter(token_hash=hash_token(token)).first()
    if link is None:
        raise ApiError(ErrorCode.LINK_INVALID, "The token matches no link.")
    if link.is_used:
        raise ApiError(ErrorCode.LINK_USED, "The link was already used.")
    if link.expires_at <= timezone.now():
        raise ApiError(ErrorCode.LINK_EXPIRED, f"The link expired at {link.expires_at.isoformat()}.")
    link.is_used = True
    link.save(update_fields=["is_used"])
    user, is_new_account = User.objects.get_or_create(email=link.email, defaults=initial_settings)
    return create_session(user, is_new_account=is_new_account)
