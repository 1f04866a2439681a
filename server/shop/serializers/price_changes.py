from rest_framework import serializers

from api.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from shop.choices import PriceChangeSource
from shop.marketplace_ids import MarketplaceIdField
from shop.models import PriceChange
from shop.serializers.fields import PriceField


class PriceChangeSerializer(CamelCaseModelSerializer[PriceChange]):
    class Meta:
        model = PriceChange
        fields = ["id", "listing_id", "old_price", "new_price", "source", "at", "result"]


class PriceChangeQuerySerializer(CamelCaseSerializer):
    # The metaclass moves declared fields out of the class, so this one does not replace Field.source.
    source = serializers.ChoiceField(PriceChangeSource.choices, required=False)  # type: ignore[assignment]
    listing_id = MarketplaceIdField(required=False)


class BulkChangeSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(help_text="Made by the client, and repeated in every retry of the change.")
    listing_id = MarketplaceIdField()
    old_price = PriceField()
    new_price = PriceField()


class PriceChangeReportSerializer(CamelCaseSerializer):
    is_applied = serializers.BooleanField()


class RecentReductionsSerializer(CamelCaseSerializer):
    listing_ids = serializers.ListField(child=serializers.CharField())
