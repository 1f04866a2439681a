from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from django.db import transaction

from accounts.models import User
from api.errors import ApiError, ErrorCode


class AccountDeletedError(ApiError):
    def __init__(self, user_id: UUID) -> None:
        super().__init__(ErrorCode.UNAUTHENTICATED, f"Account {user_id} was deleted.")


@contextmanager
def lock_account(user_id: UUID) -> Iterator[User]:
    """Open a transaction that excludes every other write to the account's data, and yield the current user row.

    One lock per account keeps quotas and limits exact, and cannot deadlock. Image work stays outside it.
    """
    with transaction.atomic():
        user = User.objects.select_for_update(no_key=True).filter(id=user_id).first()
        if user is None:
            raise AccountDeletedError(user_id)
        yield user
