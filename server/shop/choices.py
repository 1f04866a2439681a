from django.db import models


class ShopTool(models.TextChoices):
    BULK_PRICE = "bulkPrice"
    LIKE_DROP = "likeDrop"
    REPLY_SEND = "replySend"
    ALERT_CHECK = "alertCheck"


class PriceChangeSource(models.TextChoices):
    BULK = "bulk"
    LIKE = "like"


class PriceChangeResult(models.TextChoices):
    PENDING = "pending"
    OK = "ok"
    FAILED = "failed"
