from rest_framework import serializers

from accounts.models import InterfaceLanguage
from api.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from pairing.models import ExtensionToken, PairingCode


class PairingCodeSerializer(CamelCaseModelSerializer[PairingCode]):
    class Meta:
        model = PairingCode
        fields = ["code", "expires_at"]


class PairedExtensionSerializer(CamelCaseModelSerializer[ExtensionToken]):
    class Meta:
        model = ExtensionToken
        fields = ["id", "name", "created_at", "last_used_at"]


class PairingSerializer(CamelCaseSerializer):
    code = serializers.CharField(max_length=50)
    name = serializers.CharField(max_length=100, help_text='Shown in Settings, such as "Chrome on Windows".')


class ExtensionSettingsSerializer(CamelCaseSerializer):
    interface_language = serializers.ChoiceField(InterfaceLanguage.choices)


class ExtensionSessionSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    interface_language = serializers.ChoiceField(InterfaceLanguage.choices, source="account.interface_language")
