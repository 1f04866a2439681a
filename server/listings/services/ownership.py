from typing import TypeVar
from uuid import UUID

from django.shortcuts import get_object_or_404

from accounts.models import User
from listings.models import Batch, Item, Photo

OwnedModel = TypeVar("OwnedModel", Batch, Item, Photo)


def get_owned_object(model: type[OwnedModel], user: User, object_id: UUID) -> OwnedModel:
    """Return the user's row. Another account's row gives the same 404 as a missing one."""
    return get_object_or_404(model, user=user, id=object_id)
