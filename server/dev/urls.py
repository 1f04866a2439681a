from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev import views

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/inbox", views.show_inbox),
    path("dev/inbox.json", views.list_inbox),
    path("dev/pairing-code/age", views.PairingCodeAgeView.as_view()),
    path("dev/plan", views.PlanOverrideView.as_view()),
    path("dev/session", views.TestSessionView.as_view()),
    path("", include("config.urls")),
]
