import secrets
from dataclasses import dataclass
from datetime import timedelta

from django.utils import timezone

from accounts.locking import lock_account
from accounts.models import User
from accounts.tokens import issue_token
from api.errors import ApiError, ErrorCode
from api.events import ExtensionPaired, publish_event
from pairing.models import ExtensionToken, PairingCode

# Without the look-alikes 0/O/Q, 1/I/L, 2/Z, 5/S, 8/B, G (like 6) and V (like U).
CODE_ALPHABET = "ACDEFHJKMNPRTUWXY34679"
CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_EXTENSIONS_PER_ACCOUNT = 10


@dataclass(frozen=True)
class ExtensionSession:
    token: str
    account: User


def create_pairing_code(user: User) -> PairingCode:
    with lock_account(user.id):
        PairingCode.objects.filter(user=user).delete()
        while True:
            code = "".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH))
            pairing_code, is_new = PairingCode.objects.get_or_create(
                code=code, defaults={"user": user, "expires_at": timezone.now() + CODE_LIFETIME}
            )
            if is_new:
                return pairing_code


def redeem_pairing_code(code: str, name: str) -> ExtensionSession:
    """Exchange a code, in any letter case and with any spaces or dashes, for an extension token."""
    matching_codes = PairingCode.objects.filter(
        code="".join(filter(str.isalnum, code)).upper(), expires_at__gt=timezone.now()
    )
    if pairing_code := matching_codes.first():
        with lock_account(pairing_code.user_id) as user:
            deleted_count, _ = matching_codes.filter(user=user).delete()
            if deleted_count:
                return _create_extension_session(user, name)
    raise ApiError(ErrorCode.PAIRING_CODE_INVALID, "The code is wrong, used or expired.")


def _create_extension_session(user: User, name: str) -> ExtensionSession:
    token = issue_token(ExtensionToken(user=user, name=name), MAX_EXTENSIONS_PER_ACCOUNT)
    publish_event(user.id, ExtensionPaired())
    return ExtensionSession(token, user)
