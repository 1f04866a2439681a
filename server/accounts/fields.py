"""Serializer fields for an account's address and locale settings."""

import unicodedata
from functools import cache
from zoneinfo import available_timezones

from babel.numbers import is_currency
from rest_framework import serializers

from accounts.models import User
from ai.text import UnsupportedLanguageError, resolve_language
from api.errors import ApiError, ErrorCode

# available_timezones() scans the zone files on every call.
get_time_zone_names = cache(available_timezones)


class EmailAddressField(serializers.EmailField):
    """Yields the address as accounts store it, without the invisible direction marks that pasted text can hold."""

    def to_internal_value(self, data: str) -> str:
        text = super().to_internal_value(data)
        visible_text = "".join(character for character in text if unicodedata.category(character) != "Cf")
        address = User.objects.normalize_email(visible_text)
        if not _is_sent_unchanged(address):
            self.fail("invalid")
        return address


def _is_sent_unchanged(address: str) -> bool:
    """Python's mail code decodes "=?...?=" and maps "straße" to "strasse", so another mailbox would get the link."""
    local_part, _, domain = address.rpartition("@")
    try:
        return "=?" not in local_part and (domain.isascii() or domain.encode("idna").decode("idna") == domain)
    except UnicodeError:
        return False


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
