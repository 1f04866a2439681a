from typing import Any

from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.forms import ValidationError
from django.http import HttpRequest
from rest_framework.exceptions import Throttled

from accounts.models import User
from api.rate_limits import enforce_rate_limit


class ThrottledSignInForm(AdminAuthenticationForm):
    request: HttpRequest

    def clean(self) -> dict[str, Any]:
        try:
            enforce_rate_limit("admin_sign_in", self.request.META["REMOTE_ADDR"])
        except Throttled as error:
            raise ValidationError("Too many sign-in attempts. Try again later.") from error
        return super().clean()


admin.site.site_header = "Hemlist"
admin.site.login_form = ThrottledSignInForm


@admin.register(User)
class UserAdmin(admin.ModelAdmin[User]):
    list_display = ["__str__", "created_at", "is_active", "is_staff"]
    search_fields = ["email"]
    ordering = ["-created_at"]
    fields = ["email", "created_at", "is_active"]
    readonly_fields = ["email", "created_at"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False
