"""Sessions, settings and deletion of an account."""

from dataclasses import dataclass
from typing import Any

from accounts.locking import lock_account
from accounts.models import MagicLink, SessionToken, User
from accounts.signals import currency_changed
from accounts.tokens import issue_token
from api.errors import ApiError, ErrorCode
from api.events import close_event_streams

MAX_SESSIONS_PER_ACCOUNT = 100


@dataclass(frozen=True)
class Session:
    token: str
    account: User
    is_new_account: bool


def create_session(user: User, *, is_new_account: bool) -> Session:
    if not user.is_active:
        raise ApiError(ErrorCode.UNAUTHENTICATED, f"Account {user.id} is deactivated.")
    return Session(issue_token(SessionToken(user=user), MAX_SESSIONS_PER_ACCOUNT), user, is_new_account)


def end_session(token: SessionToken) -> None:
    token.delete()
    close_event_streams(token.user_id)


def update_account(user: User, changes: dict[str, Any]) -> User:
    with lock_account(user.id) as account:
        previous_currency = account.currency
        for name, value in changes.items():
            setattr(account, name, value)
        account.save(update_fields=changes)
        if account.currency != previous_currency:
            currency_changed.send(User, user=account)
    return account


def delete_account(user: User) -> None:
    with lock_account(user.id) as account:
        MagicLink.objects.filter(email=account.email or "").delete()
        close_event_streams(account.id)
        account.delete()
