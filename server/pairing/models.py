from django.db import models

from accounts.models import AccessToken, User


class PairingCode(models.Model):
    """An account's unused code. Redeeming or renewing it deletes the row."""

    code = models.CharField(max_length=6, primary_key=True)
    user = models.OneToOneField(User, models.CASCADE)
    expires_at = models.DateTimeField()


class ExtensionToken(AccessToken):
    """One paired browser."""

    name = models.CharField(max_length=100)
