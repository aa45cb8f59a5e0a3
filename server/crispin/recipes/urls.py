from django.urls import path

from crispin.recipes.views import (
    LatestSuggestionView,
    SavedRecipesView,
    SavedStateView,
    SuggestView,
)

urlpatterns = [
    path("recipes/suggest", SuggestView.as_view()),
    path("recipes/latest", LatestSuggestionView.as_view()),
    path("recipes/saved", SavedRecipesView.as_view()),
    path("recipes/<uuid:recipe_id>/saved", SavedStateView.as_view()),
]
