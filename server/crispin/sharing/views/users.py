from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.accounts.serializers import ProfileSerializer
from crispin.accounts.services import update_profile
from crispin.common.pagination import CursorPagination
from crispin.common.serializers import validate_input
from crispin.sharing.models import Block
from crispin.sharing.selectors import list_blocks
from crispin.sharing.serializers import AreaSerializer, BlockSerializer
from crispin.sharing.services.users import block_user, unblock_user


class AreaView(APIView):
    @extend_schema(operation_id="setArea", request=AreaSerializer, responses=ProfileSerializer)
    def put(self, request: AuthenticatedRequest) -> Response:
        """Set the caller's area. No route accepts coordinates."""
        area_cell = validate_input(AreaSerializer, request.data)["area_cell"]
        user = update_profile(user=request.user, values={"home_cell": area_cell})
        return Response(ProfileSerializer(user).data)


class BlockPagination(CursorPagination):
    ordering = "-id"


@extend_schema_view(get=extend_schema(operation_id="listBlocks"))
class BlocksView(ListAPIView[Block]):
    request: AuthenticatedRequest
    serializer_class = BlockSerializer
    pagination_class = BlockPagination

    def get_queryset(self) -> QuerySet[Block]:
        return list_blocks(self.request.user)


class BlockView(APIView):
    @extend_schema(operation_id="blockUser", request=None, responses={204: None})
    def put(self, request: AuthenticatedRequest, user_id: UUID) -> Response:
        """End the live requests between the two users, and hide each from the other."""
        block_user(blocker=request.user, blocked_id=user_id)
        return Response(status=204)

    @extend_schema(operation_id="unblockUser", responses={204: None})
    def delete(self, request: AuthenticatedRequest, user_id: UUID) -> Response:
        unblock_user(blocker=request.user, blocked_id=user_id)
        return Response(status=204)
