from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.common.pagination import CursorPagination
from crispin.common.serializers import validate_input
from crispin.history.selectors import list_history_items
from crispin.history.serializers import HistoryFilterSerializer, HistorySummarySerializer
from crispin.history.summary import summarize_history
from crispin.inventory.serializers import IngredientSerializer


class HistoryPagination(CursorPagination):
    ordering = ("-status_changed_at", "-id")


class HistoryView(APIView):
    pagination_class = HistoryPagination

    @extend_schema(
        operation_id="listHistory",
        parameters=[HistoryFilterSerializer],
        responses=IngredientSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List what the household has used, shared and discarded, newest first."""
        filters = validate_input(HistoryFilterSerializer, request.query_params)
        paginator = self.pagination_class()
        page = paginator.paginate_queryset(list_history_items(request.user, **filters), request)
        return paginator.get_paginated_response(IngredientSerializer(page, many=True).data)


class HistorySummaryView(APIView):
    @extend_schema(operation_id="getHistorySummary", responses=HistorySummarySerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """Summarize the household's last 6 weeks in the user's time zone."""
        return Response(HistorySummarySerializer(summarize_history(request.user)).data)
