from datetime import timedelta
from typing import ClassVar
from uuid import uuid4

from django.contrib.auth.models import AbstractBaseUser, BaseUserManager, PermissionsMixin
from django.db import models
from django.utils import timezone

TOKEN_IDLE_LIFETIME = timedelta(days=365)


class InterfaceLanguage(models.TextChoices):
    ENGLISH = "en"
    FRENCH = "fr"
    GERMAN = "de"


class PriceChoice(models.TextChoices):
    QUICK = "quick"
    FAIR = "fair"
    MAX = "max"


class UserManager(BaseUserManager["User"]):
    @classmethod
    def normalize_email(cls, email: str | None) -> str:
        return (email or "").strip().lower()

    def get_by_natural_key(self, username: str | None) -> "User":
        return super().get_by_natural_key(self.normalize_email(username))

    def create_superuser(self, email: str, password: str) -> "User":
        user = self.model(email=self.normalize_email(email), is_staff=True, is_superuser=True)
        user.set_password(password)
        user.save()
        return user


class User(AbstractBaseUser, PermissionsMixin):
    """A seller's account. Only staff have a password, for the admin."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    email = models.EmailField(unique=True, null=True, help_text="Null when Apple shared no verified address.")
    apple_subject = models.CharField(max_length=255, unique=True, null=True, editable=False)
    created_at = models.DateTimeField(auto_now_add=True)
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)

    listing_language = models.CharField(max_length=8, default="en")
    interface_language = models.CharField(choices=InterfaceLanguage, default=InterfaceLanguage.ENGLISH)
    currency = models.CharField(max_length=3, default="EUR")
    time_zone = models.CharField(max_length=64, default="UTC")
    default_price_choice = models.CharField(choices=PriceChoice, default=PriceChoice.FAIR)
    is_studio_default = models.BooleanField(default=True)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"

    def __str__(self) -> str:
        return self.email or str(self.id)


class AccessToken(models.Model):
    """A token in the form that DRF's TokenAuthentication reads, with the secret's hash as its key."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    key = models.CharField(max_length=64, unique=True)
    user = models.ForeignKey(User, models.CASCADE)
    created_at = models.DateTimeField(auto_now_add=True)
    last_used_at = models.DateTimeField(default=timezone.now, db_index=True)

    class Meta:
        abstract = True


class SessionToken(AccessToken):
    """One signed-in device."""


class MagicLink(models.Model):
    token_hash = models.CharField(max_length=64, unique=True)
    email = models.EmailField(db_index=True)
    expires_at = models.DateTimeField(db_index=True)
    is_used = models.BooleanField(default=False)
