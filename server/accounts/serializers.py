from contextlib import suppress
from typing import Any

from rest_framework import serializers

from accounts.fields import CurrencyField, EmailAddressField, ListingLanguageField, TimeZoneField
from accounts.models import InterfaceLanguage, User
from ai.text import SUPPORTED_LANGUAGES
from api.errors import ApiError
from api.serializers import CamelCaseModelSerializer, CamelCaseSerializer


class AccountSerializer(CamelCaseModelSerializer[User]):
    listing_language = ListingLanguageField()
    available_listing_languages = serializers.SerializerMethodField()
    currency = CurrencyField()
    time_zone = TimeZoneField()

    class Meta:
        model = User
        fields = [
            "id",
            "email",
            "created_at",
            "listing_language",
            "available_listing_languages",
            "interface_language",
            "currency",
            "time_zone",
            "default_price_choice",
            "is_studio_default",
        ]
        read_only_fields = ["email"]

    def get_available_listing_languages(self, user: User) -> list[str]:
        return list(SUPPORTED_LANGUAGES)


class DeviceLocaleSerializer(CamelCaseSerializer):
    """The source of a new account's settings. A value that is not supported leaves its setting at the default."""

    language = serializers.CharField(required=False, allow_null=True, allow_blank=True)
    currency = serializers.CharField(required=False, allow_null=True, allow_blank=True)
    time_zone = serializers.CharField(required=False, allow_null=True, allow_blank=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        language = (attrs.get("language") or "").partition("-")[0].lower()
        candidates = {
            "listingLanguage": language,
            "interfaceLanguage": language,
            "currency": attrs.get("currency"),
            "timeZone": attrs.get("time_zone"),
        }
        initial_settings: dict[str, Any] = {}
        for key, value in candidates.items():
            with suppress(serializers.ValidationError, ApiError):
                initial_settings |= AccountSerializer.parse_data({key: value}, partial=True)
        return initial_settings


class MagicLinkSerializer(CamelCaseSerializer):
    email = EmailAddressField(max_length=254)
    language = serializers.ChoiceField(InterfaceLanguage.choices, default=InterfaceLanguage.ENGLISH)


class SignInSerializer(CamelCaseSerializer):
    device_locale = DeviceLocaleSerializer(source="initial_settings", default=dict)


class MagicLinkSignInSerializer(SignInSerializer):
    token = serializers.CharField(max_length=200)


class AppleSignInSerializer(SignInSerializer):
    identity_token = serializers.CharField(max_length=8000)
    nonce = serializers.CharField(max_length=200, help_text="The random value whose hex SHA-256 hash went to Apple.")


class SessionSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    account = AccountSerializer()
    is_new_account = serializers.BooleanField()
