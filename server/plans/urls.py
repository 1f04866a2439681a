from django.urls import path

from plans import views

urlpatterns = [
    path("entitlement", views.EntitlementView.as_view()),
    path("plans", views.PlanCatalogueView.as_view()),
    path("purchases", views.PurchaseView.as_view()),
    path("quota", views.QuotaView.as_view()),
    path("trial", views.TrialView.as_view()),
]
