from django.urls import path

from crispin.moderation import views

urlpatterns = [
    path("reports", views.ReportView.as_view()),
    path("moderation/cases", views.CaseListView.as_view()),
    path("moderation/actions", views.ModerationActionView.as_view()),
    path("moderation/suspensions", views.SuspensionListView.as_view()),
]
