from django.urls import path

from crispin.alerts.views import InboxView, MarkAlertsReadView, UnreadAlertsView

urlpatterns = [
    path("alerts", InboxView.as_view()),
    path("alerts/read", MarkAlertsReadView.as_view()),
    path("alerts/unread", UnreadAlertsView.as_view()),
]
