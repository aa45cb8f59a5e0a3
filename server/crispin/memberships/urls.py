from django.urls import path

from crispin.memberships import views

urlpatterns = [
    path("household", views.HouseholdView.as_view()),
    path("household/invite", views.InviteView.as_view()),
    path("household/join", views.JoinView.as_view()),
    path("household/leave", views.LeaveView.as_view()),
    path("household/members/<uuid:member_id>", views.MemberView.as_view()),
]
