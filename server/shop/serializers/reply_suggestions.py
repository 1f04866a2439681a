from decimal import Decimal
from typing import Any

from rest_framework import serializers

from accounts.fields import CurrencyField, ListingLanguageField
from ai.results import Availability, ReplyKind, Sender, ThreadListing, ThreadMessage
from api.choices import list_choices
from api.serializers import CamelCaseSerializer
from listings.serializers.fields import OptionalTextField
from shop.serializers.fields import PriceField

MAX_MESSAGE_COUNT = 10
MAX_TEXT_LENGTH = 2000


class ThreadMessageSerializer(CamelCaseSerializer):
    sender = serializers.ChoiceField(list_choices(Sender))
    text = serializers.CharField(max_length=MAX_TEXT_LENGTH, required=False, allow_blank=True)
    # A buyer's offer is not bound by the limits of a listing's price.
    offer_price = serializers.DecimalField(max_digits=9, decimal_places=2, min_value=Decimal(0), required=False)

    def validate(self, attrs: dict[str, Any]) -> ThreadMessage:
        return ThreadMessage(**attrs)


class ThreadListingSerializer(CamelCaseSerializer):
    availability = serializers.ChoiceField(list_choices(Availability))
    price = PriceField()
    currency = CurrencyField()
    floor_price = PriceField(required=False, allow_null=True)
    description = serializers.CharField(max_length=MAX_TEXT_LENGTH, required=False, allow_blank=True)
    brand = OptionalTextField(max_length=100)
    size = OptionalTextField(max_length=100)
    condition = OptionalTextField(max_length=100)

    def validate(self, attrs: dict[str, Any]) -> ThreadListing:
        return ThreadListing(**attrs)


class ThreadSerializer(CamelCaseSerializer):
    messages = serializers.ListField(
        child=ThreadMessageSerializer(), max_length=MAX_MESSAGE_COUNT, help_text="The latest messages, oldest first."
    )
    listing = ThreadListingSerializer(allow_null=True, help_text="Null once the listing is deleted.")
    seller_language = ListingLanguageField(help_text="For translations, and for a buyer whose language is unclear.")


class ReplySerializer(CamelCaseSerializer):
    kind = serializers.ChoiceField(list_choices(ReplyKind))
    text = serializers.CharField()
    translation = serializers.CharField(allow_null=True)


class ReplySuggestionsSerializer(CamelCaseSerializer):
    language = serializers.CharField()
    replies = ReplySerializer(many=True)
