from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.common.pagination import CursorPagination
from crispin.common.renderers import OrjsonRenderer
from crispin.common.serializers import validate_input
from crispin.history.selectors import get_item_receiver_names, list_history_items
from crispin.history.serializers import (
    HistoryFilterSerializer,
    HistoryItemSerializer,
    HistorySummarySerializer,
    serialize_history_item,
)
from crispin.history.summary import summarize_history
from crispin.inventory.serializers import INGREDIENT_FORMAT


class HistoryPagination(CursorPagination):
    ordering = ("-status_changed_at", "-id")


class HistoryView(APIView):
    pagination_class = HistoryPagination
    renderer_classes = (OrjsonRenderer,)

    @extend_schema(
        operation_id="listHistory",
        parameters=[HistoryFilterSerializer],
        responses=HistoryItemSerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List what the household has used, shared and discarded, newest first."""
        filters = validate_input(HistoryFilterSerializer, request.query_params)
        paginator = self.pagination_class()
        items = list_history_items(request.user, **filters)
        records = items.values_list(*INGREDIENT_FORMAT.columns, named=True)
        page = paginator.paginate_queryset(records, request) or []
        receiver_names = get_item_receiver_names(request.user, page)
        return paginator.get_paginated_response(
            [serialize_history_item(record, receiver_names) for record in page]
        )


class HistorySummaryView(APIView):
    @extend_schema(operation_id="getHistorySummary", responses=HistorySummarySerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """Summarize the household's last 6 weeks in the user's time zone."""
        return Response(HistorySummarySerializer(summarize_history(request.user)).data)
