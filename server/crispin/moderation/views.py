from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.accounts.models import User
from crispin.common.pagination import CursorPagination
from crispin.common.serializers import validate_input
from crispin.moderation.reports import create_report
from crispin.moderation.selectors import count_cases, list_oldest_cases, list_suspended_users
from crispin.moderation.serializers import (
    CaseFilterSerializer,
    CaseListSerializer,
    ModerationActionSerializer,
    ReportInputSerializer,
    SuspendedUserSerializer,
)
from crispin.moderation.services import apply_action


class IsModerator(BasePermission):
    message = "This route requires the moderator role."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, User) and request.user.can_moderate


class ReportView(APIView):
    @extend_schema(
        operation_id="createReport", request=ReportInputSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        create_report(reporter=request.user, **validate_input(ReportInputSerializer, request.data))
        return Response(status=204)


class CaseListView(APIView):
    permission_classes = (IsModerator,)

    @extend_schema(
        operation_id="listCases", parameters=[CaseFilterSerializer], responses=CaseListSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        """List the open reports of the 30 targets that have waited longest."""
        filters = validate_input(CaseFilterSerializer, request.query_params)
        cases = list_oldest_cases(moderator=request.user, **filters)
        return Response(CaseListSerializer({"cases": cases, **count_cases(request.user)}).data)


class ModerationActionView(APIView):
    permission_classes = (IsModerator,)

    @extend_schema(
        operation_id="applyModerationAction",
        request=ModerationActionSerializer,
        responses={204: None},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        values = validate_input(ModerationActionSerializer, request.data)
        apply_action(moderator=request.user, **values)
        return Response(status=204)


class SuspensionPagination(CursorPagination):
    ordering = "-created_at"


@extend_schema_view(get=extend_schema(operation_id="listSuspendedUsers"))
class SuspensionListView(ListAPIView[User]):
    permission_classes = (IsModerator,)
    pagination_class = SuspensionPagination
    queryset = list_suspended_users()
    serializer_class = SuspendedUserSerializer
