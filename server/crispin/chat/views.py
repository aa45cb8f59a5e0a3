from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from crispin.accounts.authentication import AuthenticatedRequest
from crispin.chat.selectors import get_chat_page
from crispin.chat.serializers import (
    ChatMessageSerializer,
    ChatPageSerializer,
    ChatQuerySerializer,
    ChatReadSerializer,
)
from crispin.chat.services import mark_chat_read, send_message
from crispin.common.serializers import validate_input


class MessagesView(APIView):
    @extend_schema(
        operation_id="getChatPage", parameters=[ChatQuerySerializer], responses=ChatPageSerializer
    )
    def get(self, request: AuthenticatedRequest, request_id: UUID) -> Response:
        """Return the newest 50 messages between `after` and `before`, oldest first."""
        query = validate_input(ChatQuerySerializer, request.query_params)
        page = get_chat_page(user=request.user, request_id=request_id, **query)
        return Response(ChatPageSerializer(page, context={"request": request}).data)

    @extend_schema(
        operation_id="sendMessage",
        request=ChatMessageSerializer,
        responses={201: ChatMessageSerializer},
    )
    def post(self, request: AuthenticatedRequest, request_id: UUID) -> Response:
        values = validate_input(ChatMessageSerializer, request.data)
        message = send_message(
            sender=request.user, request_id=request_id, message_id=values["id"], body=values["body"]
        )
        return Response(ChatMessageSerializer(message).data, status=201)


class MarkChatReadView(APIView):
    @extend_schema(operation_id="markChatRead", request=ChatReadSerializer, responses={204: None})
    def post(self, request: AuthenticatedRequest, request_id: UUID) -> Response:
        values = validate_input(ChatReadSerializer, request.data)
        mark_chat_read(user=request.user, request_id=request_id, **values)
        return Response(status=204)
