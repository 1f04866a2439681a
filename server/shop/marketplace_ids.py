"""The marketplace's ids of shops and listings, which the server treats as opaque strings."""

from typing import Any

from django.urls.converters import StringConverter
from rest_framework import serializers

MAX_ID_LENGTH = 64
ID_PATTERN = f"[A-Za-z0-9_-]{{1,{MAX_ID_LENGTH}}}"


class MarketplaceIdConverter(StringConverter):
    regex = ID_PATTERN


class MarketplaceIdField(serializers.RegexField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(f"^{ID_PATTERN}$", **kwargs)
