from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.common.pagination import CursorPagination
from crispin.common.serializers import validate_input
from crispin.history.selectors import get_item_receiver_names, list_history_items
from crispin.history.serializers import (
    HistoryFilterSerializer,
    HistoryItemSerializer,
    HistorySummarySerializer,
)
from crispin.history.summary import summarize_history


class HistoryPagination(CursorPagination):
    ordering = ("-status_changed_at", "-id")


class HistoryView(APIView):
    pagination_class = HistoryPagination

    @extend_schema(
        operation_id="listHistory",
        parameters=[HistoryFilterSerializer],
        responses=HistoryItemSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List what the household has used, shared and discarded, newest first."""
        filters = validate_input(HistoryFilterSerializer, request.query_params)
        paginator = self.pagination_class()
        page = paginator.paginate_queryset(list_history_items(request.user, **filters), request)
        context = {"receiver_names": get_item_receiver_names(request.user, page or [])}
        serializer = HistoryItemSerializer(page, many=True, context=context)
        return paginator.get_paginated_response(serializer.data)


class HistorySummaryView(APIView):
    @extend_schema(operation_id="getHistorySummary", responses=HistorySummarySerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """Summarize the household's last 6 weeks in the user's time zone."""
        return Response(HistorySummarySerializer(summarize_history(request.user)).data)
