from uuid import uuid4

from django.db import models
from django.utils import timezone

from accounts.models import User
from shop.choices import PriceChangeResult, PriceChangeSource, ShopTool
from shop.limits import DAILY_LIMITS
from shop.marketplace_ids import MAX_ID_LENGTH


class UsageCounter(models.Model):
    """How often an account has used a tool on one local date."""

    user = models.ForeignKey(User, models.CASCADE)
    tool = models.CharField(choices=ShopTool)
    date = models.DateField()
    count = models.PositiveIntegerField(default=0)
    # Stored, so that a later change of the account's time zone cannot end the day.
    resets_at = models.DateTimeField(db_index=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "tool", "date"], name="one_counter_per_tool_and_date")]

    @property
    def limit(self) -> int:
        return DAILY_LIMITS[ShopTool(self.tool)]


class WritePermit(models.Model):
    """One counted marketplace write. A request that repeats its `key` is not counted again."""

    counter = models.ForeignKey(UsageCounter, models.CASCADE)
    key = models.UUIDField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["key", "counter"], name="one_permit_per_key_and_counter")]


class PriceRule(models.Model):
    """A listing's like drop."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE)
    shop_id = models.CharField(max_length=MAX_ID_LENGTH)
    listing_id = models.CharField(max_length=MAX_ID_LENGTH)
    created_at = models.DateTimeField(auto_now_add=True)

    enabled = models.BooleanField(default=False)
    enabled_at = models.DateTimeField(default=timezone.now)
    drop_percent = models.PositiveSmallIntegerField()
    floor_price = models.DecimalField(max_digits=7, decimal_places=2)
    last_like_count = models.PositiveIntegerField(help_text="The highest count since the rule was switched on.")
    last_drop_at = models.DateTimeField(null=True)
    last_checked_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["user", "shop_id", "listing_id"], name="one_rule_per_listing")]


class PriceChange(models.Model):
    """One price write. It is `pending` from its permit until the device reports the result."""

    id = models.UUIDField(primary_key=True, default=uuid4, editable=False)
    user = models.ForeignKey(User, models.CASCADE)
    shop_id = models.CharField(max_length=MAX_ID_LENGTH)
    listing_id = models.CharField(max_length=MAX_ID_LENGTH)
    old_price = models.DecimalField(max_digits=7, decimal_places=2)
    new_price = models.DecimalField(max_digits=7, decimal_places=2)
    source = models.CharField(choices=PriceChangeSource)
    result = models.CharField(choices=PriceChangeResult, default=PriceChangeResult.PENDING)
    at = models.DateTimeField(default=timezone.now, db_index=True, help_text="The time of the latest attempt.")

    class Meta:
        indexes = [models.Index(fields=["user", "shop_id", "-at"])]


class SavedSearch(models.Model):
    id = models.UUIDField(primary_key=True, editable=False)
    user = models.ForeignKey(User, models.CASCADE)
    created_at = models.DateTimeField(auto_now_add=True)

    keywords = models.CharField(max_length=100)
    brand = models.CharField(max_length=100, null=True)
    size = models.CharField(max_length=50, null=True)
    max_price = models.DecimalField(max_digits=7, decimal_places=2, null=True)
    enabled = models.BooleanField(default=True)

    claimed_at = models.DateTimeField(null=True)
    # Identifies the claim whose results are still expected.
    check_id = models.UUIDField(null=True)
    last_checked_at = models.DateTimeField(null=True)

    # Only a listing that was published after this time can be new. Null before the first check.
    baseline_at = models.DateTimeField(null=True)
    # Maps the id of each seen listing to its publication time in Unix seconds.
    seen_listings = models.JSONField(default=dict)
    last_seen_item_id = models.CharField(max_length=MAX_ID_LENGTH, null=True)


class SearchMatch(models.Model):
    """Another seller's listing, as it was when a saved search found it."""

    search = models.ForeignKey(SavedSearch, models.CASCADE, related_name="matches")
    listing_id = models.CharField(max_length=MAX_ID_LENGTH)
    title = models.CharField(max_length=500, blank=True)
    price = models.DecimalField(max_digits=12, decimal_places=2)
    currency = models.CharField(max_length=3)
    photo_url = models.CharField(max_length=2000, null=True, blank=True)
    brand = models.CharField(max_length=200, null=True, blank=True)
    size = models.CharField(max_length=200, null=True, blank=True)
    listed_at = models.DateTimeField()

    class Meta:
        ordering = ["-listed_at", "-id"]
