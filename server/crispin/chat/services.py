from uuid import UUID

from django.db import transaction
from django.db.models import Max
from django.shortcuts import get_object_or_404

from crispin.accounts.models import User
from crispin.chat.models import ChatMessage
from crispin.chat.selectors import list_chat_requests
from crispin.common.errors import ConflictError
from crispin.common.quotas import build_hourly_quota
from crispin.push.services import UserMessage, notify_users
from crispin.realtime.events import Topic, publish_to_users
from crispin.sharing.locks import lock_request
from crispin.sharing.notifications import build_chat_link

MESSAGES_PER_HOUR = 300


@transaction.atomic
def send_message(*, sender: User, request_id: UUID, message_id: UUID, body: str) -> ChatMessage:
    """Repeating a call with the same `message_id` returns the stored message."""
    request = lock_request(request_id, among=list_chat_requests(sender))
    if stored_message := ChatMessage.objects.filter(id=message_id).first():
        if (stored_message.sender_id, stored_message.request_id) != (sender.id, request_id):
            raise ConflictError("id_conflict", "id belongs to another message.")
        return stored_message
    if not request.is_chat_open:
        raise ConflictError("chat_closed", "The request has ended, so its chat is read-only.")
    build_hourly_quota(name="message", subject=str(sender.id), limit=MESSAGES_PER_HOUR).consume()
    last_sequence = request.messages.aggregate(last=Max("sequence", default=0))["last"]
    message = request.messages.create(
        id=message_id, sender=sender, body=body, sequence=last_sequence + 1
    )
    _notify_recipient(message)
    return message


def mark_chat_read(*, user: User, request_id: UUID, sequence: int) -> None:
    """Clear the unread state changes, and the unread messages up to `sequence`."""
    request = get_object_or_404(list_chat_requests(user), id=request_id)
    request.unread_markers.filter(user=user).exclude(message_sequence__gt=sequence).delete()


def _notify_recipient(message: ChatMessage) -> None:
    request = message.request
    is_from_receiver = message.sender_id == request.receiver_id
    recipient_id = request.listing.sharer_id if is_from_receiver else request.receiver_id
    request.unread_markers.create(user_id=recipient_id, message_sequence=message.sequence)
    title = f"{message.sender.display_name} · {request.listing.title}"
    notify_users([UserMessage(recipient_id, title, message.body, build_chat_link(request))])
    publish_to_users([recipient_id], Topic.CHAT)
    publish_to_users([recipient_id], Topic.SHARING)
