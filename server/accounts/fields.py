"""Serializer fields for locale settings."""

from functools import cache
from zoneinfo import available_timezones

from babel.numbers import is_currency
from rest_framework import serializers

from ai.text import UnsupportedLanguageError, resolve_language
from api.errors import ApiError, ErrorCode

# available_timezones() scans the zone files on every call.
get_time_zone_names = cache(available_timezones)


class ListingLanguageField(serializers.CharField):
    """Accepts a BCP 47 tag in any letter case, and yields its language code."""

    def to_internal_value(self, data: str) -> str:
        tag = super().to_internal_value(data)
        try:
            return resolve_language(tag)
        except UnsupportedLanguageError as error:
            raise ApiError(ErrorCode.UNSUPPORTED_LANGUAGE, str(error)) from error


class CurrencyField(serializers.CharField):
    default_error_messages = {"unknown_currency": "Expected an ISO 4217 currency code."}

    def to_internal_value(self, data: str) -> str:
        code = super().to_internal_value(data).upper()
        if not is_currency(code):
            self.fail("unknown_currency")
        return code


class TimeZoneField(serializers.CharField):
    default_error_messages = {"unknown_time_zone": "Expected an IANA time zone name."}

    def to_internal_value(self, data: str) -> str:
        name = super().to_internal_value(data)
        if name not in get_time_zone_names():
            self.fail("unknown_time_zone")
        return name
