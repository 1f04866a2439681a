from rest_framework import serializers

from api.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from shop.models import UsageCounter


class UsageCounterSerializer(CamelCaseModelSerializer[UsageCounter]):
    class Meta:
        model = UsageCounter
        fields = ["count", "limit", "resets_at"]


class SavedSearchUsageSerializer(CamelCaseSerializer):
    count = serializers.IntegerField()
    limit = serializers.IntegerField()


class UsageSerializer(CamelCaseSerializer):
    bulk_price = UsageCounterSerializer()
    like_drop = UsageCounterSerializer()
    reply_send = UsageCounterSerializer()
    alert_check = UsageCounterSerializer()
    saved_searches = SavedSearchUsageSerializer()
