from django.contrib import admin
from django.forms import ModelForm
from django.http import HttpRequest

from api.events import QuotaChanged, publish_event
from plans.models import Subscription


@admin.register(Subscription)
class SubscriptionAdmin(admin.ModelAdmin[Subscription]):
    list_display = ["user", "plan", "period", "is_trial", "expires_at"]
    list_filter = ["plan", "is_trial"]
    search_fields = ["user__email"]
    autocomplete_fields = ["user"]

    def save_model(self, request: HttpRequest, obj: Subscription, form: ModelForm[Subscription], change: bool) -> None:
        super().save_model(request, obj, form, change)
        publish_event(obj.user_id, QuotaChanged())
