from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.common.serializers import validate_input
from crispin.recipes.selectors import build_overview, find_latest_suggestion, list_saved_recipes
from crispin.recipes.serializers import (
    RecipeSerializer,
    SavedStateSerializer,
    SuggestionOptionsSerializer,
    SuggestionOverviewSerializer,
)
from crispin.recipes.services import set_recipe_saved, suggest_recipes


class SuggestView(APIView):
    @extend_schema(
        operation_id="suggestRecipes",
        request=SuggestionOptionsSerializer,
        responses=SuggestionOverviewSerializer,
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Suggest up to three dishes from the household's stock."""
        values = validate_input(SuggestionOptionsSerializer, request.data)
        suggestion = suggest_recipes(user=request.user, **values)
        return Response(SuggestionOverviewSerializer(build_overview(request.user, suggestion)).data)


class LatestSuggestionView(APIView):
    @extend_schema(operation_id="getLatestSuggestion", responses=SuggestionOverviewSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """The newest suggestion, and what is left of today's quota."""
        overview = build_overview(request.user, find_latest_suggestion(request.user))
        return Response(SuggestionOverviewSerializer(overview).data)


class SavedRecipesView(APIView):
    @extend_schema(operation_id="listSavedRecipes", responses=RecipeSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        """All saved recipes, at most 100, the most recently saved first."""
        return Response(RecipeSerializer(list_saved_recipes(request.user), many=True).data)


class SavedStateView(APIView):
    @extend_schema(
        operation_id="setRecipeSaved", request=SavedStateSerializer, responses=RecipeSerializer
    )
    def put(self, request: AuthenticatedRequest, recipe_id: UUID) -> Response:
        values = validate_input(SavedStateSerializer, request.data)
        recipe = set_recipe_saved(user=request.user, recipe_id=recipe_id, **values)
        return Response(RecipeSerializer(recipe).data)
