from django.contrib import admin
from django.urls import include, path

from api.health import HealthView

urlpatterns = [
    path("admin/", admin.site.urls),
    path("health", HealthView.as_view()),
    path("", include("accounts.urls")),
    path("", include("listings.urls")),
    path("", include("pairing.urls")),
    path("", include("plans.urls")),
    path("", include("shop.urls")),
]

handler400 = "api.error_handlers.handle_bad_request"
handler404 = "api.error_handlers.handle_not_found"
handler500 = "api.error_handlers.handle_server_error"
