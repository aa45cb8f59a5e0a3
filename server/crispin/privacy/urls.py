from django.urls import path

from crispin.privacy import views

urlpatterns = [
    path("me", views.AccountView.as_view()),
    path("me/export", views.AccountExportView.as_view()),
    path("me/export/archive", views.ArchiveExportView.as_view()),
    path("me/export/ingredients", views.IngredientExportView.as_view()),
]
