from django.urls import path

from listings.views import batches, items, photos, pushes

urlpatterns = [
    path("batches", batches.BatchListView.as_view()),
    path("batches/<uuid:id>", batches.BatchView.as_view()),
    path("batches/<uuid:id>/generate", batches.BatchGenerationView.as_view()),
    path("batches/<uuid:id>/group", batches.BatchGroupingView.as_view()),
    path("batches/<uuid:id>/groups", batches.BatchGroupsView.as_view()),
    path("items", items.ItemListView.as_view()),
    path("items/<uuid:id>", items.ItemView.as_view()),
    path("items/<uuid:id>/generate", items.ItemGenerationView.as_view()),
    path("items/<uuid:id>/push", pushes.PushReservationView.as_view()),
    path("items/<uuid:id>/push/result", pushes.PushReportView.as_view()),
    path("items/<uuid:id>/regenerate", items.RegenerationView.as_view()),
    path("items/<uuid:id>/regenerate/undo", items.RegenerationUndoView.as_view()),
    path("items/<uuid:id>/reopen", pushes.ItemReopeningView.as_view()),
    path("photos/<uuid:id>", photos.PhotoView.as_view()),
]
