from django.urls import include, path
from django.views.static import serve

from config.urls import handler400, handler404, handler500
from dev import shortcuts, views
from dev.sample_photos import SAMPLE_PHOTO_DIRECTORY

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("dev/inbox", views.show_inbox),
    path("dev/inbox.json", views.list_inbox),
    path("dev/pairing-code/age", shortcuts.PairingCodeAgeView.as_view()),
    path("dev/plan", shortcuts.PlanOverrideView.as_view()),
    path("dev/sample-photos", views.show_sample_photos),
    path("dev/sample-photos/<path>", serve, {"document_root": SAMPLE_PHOTO_DIRECTORY}),
    path("dev/saved-searches/age", shortcuts.SavedSearchAgeView.as_view()),
    path("dev/session", shortcuts.DirectSignInView.as_view()),
    path("", include("config.urls")),
]
