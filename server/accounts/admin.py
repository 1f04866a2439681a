from collections.abc import Sequence
from typing import Any

from django.contrib import admin
from django.contrib.admin.forms import AdminAuthenticationForm
from django.contrib.auth.models import Group
from django.db.models import QuerySet
from django.forms import ModelForm, ValidationError
from django.http import HttpRequest
from rest_framework.exceptions import Throttled

from accounts.models import User
from accounts.services import delete_account
from api.events import close_event_streams
from api.rate_limits import enforce_rate_limit


class ThrottledSignInForm(AdminAuthenticationForm):
    request: HttpRequest

    def clean(self) -> dict[str, Any]:
        try:
            enforce_rate_limit("admin_sign_in", self.request.META["REMOTE_ADDR"])
        except Throttled as error:
            raise ValidationError("Too many sign-in attempts. Try again later.") from error
        return super().clean()


admin.site.site_header = admin.site.site_title = "Hemlist"
admin.site.site_url = None
admin.site.login_form = ThrottledSignInForm
admin.site.unregister(Group)


@admin.register(User)
class UserAdmin(admin.ModelAdmin[User]):
    list_display = ["__str__", "created_at", "is_active", "is_staff"]
    search_fields = ["email", "id"]
    ordering = ["-created_at"]
    fields = ["email", "created_at", "is_active"]
    readonly_fields = ["email", "created_at"]
    actions = None

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def save_model(self, request: HttpRequest, obj: User, form: ModelForm[User], change: bool) -> None:
        obj.save(update_fields=form.changed_data)
        close_event_streams(obj.id)

    def delete_model(self, request: HttpRequest, obj: User) -> None:
        delete_account(obj)

    def get_deleted_objects(
        self, objs: Sequence[User] | QuerySet[User], request: HttpRequest
    ) -> tuple[list[str], dict[str, int], set[str], list[str]]:
        """Name only the account. By default, the confirmation page loads and lists each of its thousands of rows."""
        return [f"{user}, with all its photos, items and shop rules" for user in objs], {"users": len(objs)}, set(), []
