from django.urls import path

from crispin.accounts import social_views, views

urlpatterns = [
    path("auth/code", views.EmailCodeView.as_view()),
    path("auth/verify", views.CodeVerificationView.as_view()),
    path("auth/providers", social_views.ProviderListView.as_view()),
    path("auth/social", social_views.SocialSignInView.as_view()),
    path("auth/refresh", views.TokenRefreshView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
]
