from datetime import timedelta

from django.utils import timezone

from config.celery import app
from shop.models import PriceChange, UsageCounter

COUNTER_RETENTION = timedelta(days=7)
PRICE_CHANGE_RETENTION = timedelta(days=365)


@app.task
def delete_old_shop_records() -> None:
    UsageCounter.objects.filter(resets_at__lt=timezone.now() - COUNTER_RETENTION).delete()
    PriceChange.objects.filter(at__lt=timezone.now() - PRICE_CHANGE_RETENTION).delete()
