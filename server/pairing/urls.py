from django.urls import path

from pairing import extension_views, views

urlpatterns = [
    path("extension/items", extension_views.ExtensionItemListView.as_view()),
    path("extension/items/<uuid:id>/push", extension_views.ExtensionPushReservationView.as_view()),
    path("extension/items/<uuid:id>/push/result", extension_views.ExtensionPushReportView.as_view()),
    path("extension/pair", extension_views.PairingView.as_view()),
    path("extension/photos/<uuid:id>", extension_views.ExtensionPhotoView.as_view()),
    path("extension/session", extension_views.ExtensionSessionView.as_view()),
    path("pairing/code", views.PairingCodeView.as_view()),
    path("pairing/extensions", views.PairedExtensionListView.as_view()),
    path("pairing/extensions/<uuid:id>", views.PairedExtensionView.as_view()),
]
