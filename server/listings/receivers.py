"""Reactions to changes of the account."""

from typing import Any

from django.db.models.signals import pre_delete
from django.dispatch import receiver

from accounts.models import User
from accounts.signals import currency_changed
from listings.models import Photo
from listings.services.image_storage import delete_photos
from listings.services.item_edits import apply_account_currency


@receiver(pre_delete, sender=User)
def delete_account_photos(instance: User, **_: Any) -> None:
    delete_photos(Photo.objects.filter(user=instance))


@receiver(currency_changed)
def reprice_items(user: User, **_: Any) -> None:
    apply_account_currency(user)
