from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.common.serializers import validate_input
from crispin.sharing.models import ShareRequest
from crispin.sharing.selectors import count_unread_markers, list_sent_requests
from crispin.sharing.serializers import (
    NewShareRequestSerializer,
    ShareRequestDetailSerializer,
    UnreadCountsSerializer,
)
from crispin.sharing.services.requests import (
    accept_request,
    cancel_reservation,
    create_request,
    decline_request,
    withdraw_request,
)
from crispin.sharing.views.listings import LiveFirstPagination


@extend_schema_view(get=extend_schema(operation_id="listSentRequests"))
class SentRequestsView(ListAPIView[ShareRequest]):
    """The caller's requests: live ones first, then the newest."""

    request: AuthenticatedRequest
    serializer_class = ShareRequestDetailSerializer
    pagination_class = LiveFirstPagination

    def get_queryset(self) -> QuerySet[ShareRequest]:
        return list_sent_requests(self.request.user)


class UnreadCountsView(APIView):
    @extend_schema(operation_id="getSharingUnreadCounts", responses=UnreadCountsSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        """Count the request changes and chat messages that the caller has not seen."""
        return Response(UnreadCountsSerializer(count_unread_markers(request.user)).data)


class NewRequestView(APIView):
    @extend_schema(
        operation_id="requestListing", request=NewShareRequestSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest, listing_id: UUID) -> Response:
        values = validate_input(NewShareRequestSerializer, request.data)
        create_request(
            receiver=request.user,
            listing_id=listing_id,
            request_id=values["id"],
            message=values["message"],
        )
        return Response(status=204)


class AcceptRequestView(APIView):
    @extend_schema(operation_id="acceptRequest", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, request_id: UUID) -> Response:
        """Reserve the listing for the receiver and open their chat."""
        accept_request(sharer=request.user, request_id=request_id)
        return Response(status=204)


class DeclineRequestView(APIView):
    @extend_schema(operation_id="declineRequest", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, request_id: UUID) -> Response:
        decline_request(sharer=request.user, request_id=request_id)
        return Response(status=204)


class CancelReservationView(APIView):
    @extend_schema(operation_id="cancelReservation", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, request_id: UUID) -> Response:
        """Decline the accepted request and open the listing again."""
        cancel_reservation(sharer=request.user, request_id=request_id)
        return Response(status=204)


class WithdrawRequestView(APIView):
    @extend_schema(operation_id="withdrawRequest", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest, request_id: UUID) -> Response:
        withdraw_request(receiver=request.user, request_id=request_id)
        return Response(status=204)
