from django.db import models
from django.utils import timezone

from accounts.models import User
from plans.catalogue import BillingPeriod, PaidPlan


class Subscription(models.Model):
    """An account's latest trial or purchase. The row outlives its expiry, which rules out a second trial."""

    user = models.OneToOneField(User, models.CASCADE)
    plan = models.CharField(choices=PaidPlan)
    period = models.CharField(choices=BillingPeriod, default=BillingPeriod.MONTH)
    is_trial = models.BooleanField(default=False)
    started_at = models.DateTimeField(default=timezone.now, help_text="Quota months run from this time.")
    expires_at = models.DateTimeField()
    purchase_id = models.CharField(max_length=255, unique=True, null=True, editable=False)

    def __str__(self) -> str:
        return f"{self.get_plan_display()} for {self.user}"


class ChargeKind(models.TextChoices):
    FREE_PUSH = "freePush"
    FREE_GENERATION = "freeGeneration"
    PAID_PUSH = "paidPush"
    PAID_GENERATION = "paidGeneration"


class QuotaCharge(models.Model):
    """One reserved or consumed unit of quota. A release deletes the row; deleting the item does not."""

    user = models.ForeignKey(User, models.CASCADE, db_index=False)
    kind = models.CharField(choices=ChargeKind)
    created_at = models.DateTimeField(auto_now_add=True)

    class Meta:
        indexes = [models.Index(fields=["user", "kind", "created_at"])]
