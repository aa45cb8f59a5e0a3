from django.urls import path

from crispin.inventory import views

urlpatterns = [path("ingredients/past-entries", views.PastEntryListView.as_view())]
