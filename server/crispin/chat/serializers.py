from rest_framework import serializers

from crispin.common.serializers import CamelCaseSerializer
from crispin.sharing.serializers import ShareRequestDetailSerializer


class ChatQuerySerializer(CamelCaseSerializer):
    after = serializers.IntegerField(min_value=0, required=False, help_text="A sequence.")
    before = serializers.IntegerField(min_value=0, required=False, help_text="A sequence.")


class ChatMessageSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    body = serializers.CharField(max_length=500)
    sender_id = serializers.UUIDField(read_only=True)
    sequence = serializers.IntegerField(read_only=True, help_text="Counts from 1 without gaps.")
    created_at = serializers.DateTimeField(read_only=True)


class ChatPageSerializer(CamelCaseSerializer):
    request = ShareRequestDetailSerializer()
    is_open = serializers.BooleanField(source="request.is_chat_open")
    messages = ChatMessageSerializer(many=True)


class ChatReadSerializer(CamelCaseSerializer):
    sequence = serializers.IntegerField(min_value=0, help_text="Of the newest message shown.")
