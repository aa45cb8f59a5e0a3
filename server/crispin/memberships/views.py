from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.accounts.models import User
from crispin.common.addresses import get_client_network
from crispin.common.serializers import validate_input
from crispin.memberships.selectors import get_household_details
from crispin.memberships.serializers import (
    DepartureSerializer,
    HouseholdSerializer,
    JoinHouseholdSerializer,
)
from crispin.memberships.services import (
    create_invite,
    join_household,
    leave_household,
    remove_member,
    revoke_invite,
)

RESPONSES = {200: HouseholdSerializer}


def build_household_response(user: User) -> Response:
    return Response(HouseholdSerializer(get_household_details(user)).data)


class HouseholdView(APIView):
    @extend_schema(operation_id="getHousehold", responses=RESPONSES)
    def get(self, request: AuthenticatedRequest) -> Response:
        return build_household_response(request.user)


class InviteView(APIView):
    @extend_schema(operation_id="createInvite", request=None, responses=RESPONSES)
    def post(self, request: AuthenticatedRequest) -> Response:
        """Create an invite code, unless the household has a valid one."""
        create_invite(user=request.user)
        return build_household_response(request.user)

    @extend_schema(operation_id="revokeInvite", responses=RESPONSES)
    def delete(self, request: AuthenticatedRequest) -> Response:
        revoke_invite(user=request.user)
        return build_household_response(request.user)


class JoinView(APIView):
    @extend_schema(
        operation_id="joinHousehold", request=JoinHouseholdSerializer, responses=RESPONSES
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        """Join the household of an invite code, with the account's own food."""
        code = validate_input(JoinHouseholdSerializer, request.data)["code"]
        join_household(user=request.user, code=code, ip_address=get_client_network(request))
        return build_household_response(request.user)


class LeaveView(APIView):
    @extend_schema(operation_id="leaveHousehold", request=DepartureSerializer, responses=RESPONSES)
    def post(self, request: AuthenticatedRequest) -> Response:
        """Move to a new household. Does nothing if the account is the only member."""
        leave_household(user=request.user, **validate_input(DepartureSerializer, request.data))
        return build_household_response(request.user)


class MemberView(APIView):
    @extend_schema(
        operation_id="removeMember", parameters=[DepartureSerializer], responses=RESPONSES
    )
    def delete(self, request: AuthenticatedRequest, member_id: UUID) -> Response:
        """Remove another member. Only the owner may."""
        values = validate_input(DepartureSerializer, request.query_params)
        remove_member(user=request.user, member_id=member_id, **values)
        return build_household_response(request.user)
