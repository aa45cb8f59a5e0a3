from typing import Any

from rest_framework import serializers

from crispin.accounts.models import User
from crispin.chat.serializers import ChatMessageSerializer


class MessageExportSerializer(ChatMessageSerializer):
    request_id = serializers.UUIDField()


def export_user_data(user: User) -> dict[str, Any]:
    """Only the messages that `user` wrote, because the replies are the other party's data."""
    messages = user.chat_messages.order_by("created_at")
    return {"chatMessages": MessageExportSerializer(messages, many=True).data}
