from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev.views import IdentityTokenView, OutboxView, TestLoginView

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("", include("config.urls")),
    path("dev/identity-token", IdentityTokenView.as_view()),
    path("dev/login", TestLoginView.as_view()),
    path("dev/outbox/<str:recipient>", OutboxView.as_view()),
]
