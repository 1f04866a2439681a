from datetime import timedelta

from django.core.management import call_command
from django.utils import timezone

from accounts.models import TOKEN_IDLE_LIFETIME, MagicLink, SessionToken
from config.celery import app

# While its row exists, an old link is reported as expired or used rather than as invalid.
EXPIRED_LINK_RETENTION = timedelta(days=2)


@app.task
def delete_expired_credentials() -> None:
    MagicLink.objects.filter(expires_at__lt=timezone.now() - EXPIRED_LINK_RETENTION).delete()
    SessionToken.objects.filter(last_used_at__lt=timezone.now() - TOKEN_IDLE_LIFETIME).delete()
    call_command("clearsessions")
