"""What a report stores of its target, so that later edits cannot change the evidence."""

from typing import Any
from uuid import UUID

from rest_framework import serializers

from crispin.chat.models import ChatMessage
from crispin.common.serializers import CamelCaseModelSerializer, CamelCaseSerializer
from crispin.sharing.models import ShareListing, ShareRequest

MAX_MESSAGE_COUNT = 30


class ListingSnapshotSerializer(CamelCaseModelSerializer):
    class Meta:
        model = ShareListing
        fields = ("title", "quantity_text", "description", "food_id", "category")
        read_only_fields = fields


class MessageSnapshotSerializer(CamelCaseSerializer):
    sender_name = serializers.CharField()
    is_from_subject = serializers.BooleanField(
        required=False, help_text="The reported user wrote it. Display names are not unique."
    )
    body = serializers.CharField()


class SnapshotSerializer(CamelCaseSerializer):
    listing = ListingSnapshotSerializer()
    messages = MessageSnapshotSerializer(many=True)


def build_listing_snapshot(listing: ShareListing) -> dict[str, Any]:
    return SnapshotSerializer({"listing": listing, "messages": []}).data


def build_chat_snapshot(request: ShareRequest, *, subject_id: UUID) -> dict[str, Any]:
    newest_first = request.messages.select_related("sender").order_by("-sequence")
    messages = list(newest_first[:MAX_MESSAGE_COUNT])[::-1]
    if request.message:
        messages.insert(0, ChatMessage(sender=request.receiver, body=request.message))
    message_values = [
        {
            "sender_name": message.sender.display_name,
            "is_from_subject": message.sender_id == subject_id,
            "body": message.body,
        }
        for message in messages
    ]
    return SnapshotSerializer({"listing": request.listing, "messages": message_values}).data
