from typing import Any

from rest_framework import serializers

from api.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from shop.limits import MAX_DROP_PERCENT, MAX_PRICE_RULES_PER_ACCOUNT, MIN_DROP_PERCENT
from shop.marketplace_ids import MarketplaceIdField
from shop.models import PriceRule
from shop.serializers.fields import PriceField
from shop.serializers.price_changes import PriceChangeSerializer
from shop.services.like_drops import ListingSnapshot

# The largest value of an integer column.
MAX_LIKE_COUNT = 2**31 - 1


class PriceRuleSerializer(CamelCaseModelSerializer[PriceRule]):
    class Meta:
        model = PriceRule
        fields = [
            "id",
            "listing_id",
            "enabled",
            "drop_percent",
            "floor_price",
            "last_like_count",
            "last_drop_at",
            "last_checked_at",
        ]


class PriceRuleEditSerializer(CamelCaseSerializer):
    enabled = serializers.BooleanField()
    drop_percent = serializers.IntegerField(min_value=MIN_DROP_PERCENT, max_value=MAX_DROP_PERCENT)
    floor_price = PriceField()
    like_count = serializers.IntegerField(min_value=0, max_value=MAX_LIKE_COUNT, help_text="The listing's live count.")


class ListingSnapshotSerializer(CamelCaseSerializer):
    listing_id = MarketplaceIdField()
    price = PriceField()
    like_count = serializers.IntegerField(min_value=0, max_value=MAX_LIKE_COUNT)
    is_active = serializers.BooleanField(help_text="False while the listing is reserved or hidden.")

    def validate(self, attrs: dict[str, Any]) -> ListingSnapshot:
        return ListingSnapshot(**attrs)


class LikeCheckSerializer(CamelCaseSerializer):
    listings = serializers.ListField(child=ListingSnapshotSerializer(), max_length=MAX_PRICE_RULES_PER_ACCOUNT)
    ended_listing_ids = serializers.ListField(
        child=MarketplaceIdField(), max_length=MAX_PRICE_RULES_PER_ACCOUNT, help_text="Sold or deleted listings."
    )


class LikeCheckResultSerializer(CamelCaseSerializer):
    changes = PriceChangeSerializer(many=True)
