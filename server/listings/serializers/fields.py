from typing import Any

from rest_framework import serializers

from listings.limits import MAX_PHOTOS_PER_BATCH


class OptionalTextField(serializers.CharField):
    """Text whose empty value is null, whether the client sends null, an empty string or only spaces."""

    def __init__(self, *, max_length: int) -> None:
        super().__init__(max_length=max_length, required=False, allow_null=True, allow_blank=True)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        return super().run_validation(data) or None


class IdListField(serializers.ListField):
    child = serializers.UUIDField()

    def __init__(self, *, max_length: int = MAX_PHOTOS_PER_BATCH, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, **kwargs)
