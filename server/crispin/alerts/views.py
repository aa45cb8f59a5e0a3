from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.alerts.models import Digest
from crispin.alerts.selectors import count_unread_digests, list_digest_ingredients
from crispin.alerts.serializers import (
    DigestIngredientSerializer,
    DigestSerializer,
    MarkAlertsReadSerializer,
    UnreadAlertsSerializer,
)
from crispin.alerts.services import mark_digests_read
from crispin.common.pagination import CursorPagination
from crispin.common.serializers import validate_input


class InboxPagination(CursorPagination):
    ordering = "-local_date"
    page_size = 15


class InboxView(APIView):
    pagination_class = InboxPagination

    @extend_schema(operation_id="listDigests", responses=DigestSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the butler's daily digests, newest first."""
        paginator = self.pagination_class()
        own_digests = Digest.objects.filter(owner=request.user)
        digests = paginator.paginate_queryset(own_digests, request) or []
        ingredients = list_digest_ingredients(request.user, digests)
        rows = DigestIngredientSerializer(ingredients, many=True).data
        context = {"ingredients_by_id": {row["id"]: row for row in rows}}
        serializer = DigestSerializer(digests, many=True, context=context)
        return paginator.get_paginated_response(serializer.data)


class UnreadAlertsView(APIView):
    @extend_schema(operation_id="countUnreadDigests", responses=UnreadAlertsSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(UnreadAlertsSerializer({"count": count_unread_digests(request.user)}).data)


class MarkAlertsReadView(APIView):
    @extend_schema(
        operation_id="markDigestsRead", request=MarkAlertsReadSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        values = validate_input(MarkAlertsReadSerializer, request.data)
        mark_digests_read(user=request.user, **values)
        return Response(status=204)
