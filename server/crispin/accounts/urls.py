from django.urls import path

from crispin.accounts import views

urlpatterns = [
    path("auth/code", views.EmailCodeView.as_view()),
    path("auth/verify", views.CodeVerificationView.as_view()),
    path("auth/refresh", views.TokenRefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.ProfileView.as_view()),
]
