from django.utils import timezone

from accounts.models import TOKEN_IDLE_LIFETIME
from config.celery import app
from pairing.models import ExtensionToken, PairingCode


@app.task
def delete_expired_pairings() -> None:
    PairingCode.objects.filter(expires_at__lt=timezone.now()).delete()
    ExtensionToken.objects.filter(last_used_at__lt=timezone.now() - TOKEN_IDLE_LIFETIME).delete()
