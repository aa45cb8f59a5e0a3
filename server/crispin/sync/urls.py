from django.urls import path

from crispin.sync import views

urlpatterns = [path("sync", views.SyncView.as_view())]
