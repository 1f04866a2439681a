from typing import Any

from rest_framework import serializers

from accounts.fields import CurrencyField
from api.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from listings.serializers.fields import OptionalTextField
from shop.limits import MAX_SEARCH_RESULT_COUNT
from shop.marketplace_ids import MarketplaceIdField
from shop.models import SavedSearch, SearchMatch
from shop.serializers.fields import PriceField
from shop.services.saved_searches import CRITERIA_NAMES


class SearchMatchSerializer(CamelCaseModelSerializer[SearchMatch]):
    listing_id = MarketplaceIdField()
    currency = CurrencyField()

    class Meta:
        model = SearchMatch
        fields = ["listing_id", "title", "price", "currency", "photo_url", "brand", "size", "listed_at"]

    def validate(self, attrs: dict[str, Any]) -> SearchMatch:
        return SearchMatch(**attrs)


class SavedSearchSerializer(CamelCaseModelSerializer[SavedSearch]):
    matches = SearchMatchSerializer(many=True)

    class Meta:
        model = SavedSearch
        fields = ["id", *CRITERIA_NAMES, "enabled", "last_seen_item_id", "last_checked_at", "matches"]


class SavedSearchEditSerializer(CamelCaseSerializer):
    keywords = serializers.CharField(max_length=100, allow_blank=True)
    brand = OptionalTextField(max_length=100)
    size = OptionalTextField(max_length=50)
    max_price = PriceField(required=False, allow_null=True)
    enabled = serializers.BooleanField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs["keywords"] and not attrs.get("brand"):
            raise serializers.ValidationError({"keywords": "Expected keywords or a brand."}, code="blank")
        return attrs


class ClaimedSearchSerializer(CamelCaseModelSerializer[SavedSearch]):
    check_id = serializers.UUIDField()

    class Meta:
        model = SavedSearch
        fields = ["id", *CRITERIA_NAMES, "check_id"]


class SearchClaimSerializer(CamelCaseSerializer):
    searches = ClaimedSearchSerializer(many=True)


class SearchResultsSerializer(CamelCaseSerializer):
    check_id = serializers.UUIDField()
    listings = serializers.ListField(
        child=SearchMatchSerializer(), max_length=MAX_SEARCH_RESULT_COUNT, help_text="The results that meet the search."
    )


class NewMatchesSerializer(CamelCaseSerializer):
    new_matches = SearchMatchSerializer(many=True)
