from django.urls import path

from accounts import views

urlpatterns = [
    path("account", views.AccountView.as_view()),
    path("auth/apple", views.AppleSignInView.as_view()),
    path("auth/magic", views.MagicLinkView.as_view()),
    path("auth/magic/verify", views.MagicLinkSignInView.as_view()),
    path("auth/session", views.SessionView.as_view()),
    path("sign-in/<slug:language>", views.show_sign_in_page),
]
