from django.urls import path

from crispin.history.views import HistorySummaryView, HistoryView

urlpatterns = [
    path("history", HistoryView.as_view()),
    path("history/summary", HistorySummaryView.as_view()),
]
