from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from crispin.accounts.models import User
from crispin.accounts.permissions import require_not_suspended
from crispin.chat.models import ChatMessage
from crispin.sharing.models import ShareRequest
from crispin.sharing.selectors import list_requests_with_unread_counts

PAGE_SIZE = 50


@dataclass(frozen=True)
class ChatPage:
    request: ShareRequest
    messages: list[ChatMessage]


def list_chat_requests(user: User) -> QuerySet[ShareRequest]:
    """Return the requests whose chat `user` may read."""
    require_not_suspended(user)
    return list_requests_with_unread_counts(user).filter(accepted_at__isnull=False)


def get_chat_page(
    *, user: User, request_id: UUID, after: int = 0, before: int | None = None
) -> ChatPage:
    """Return the newest messages with `after` < sequence < `before`, oldest first."""
    request = get_object_or_404(list_chat_requests(user), id=request_id)
    messages = request.messages.filter(sequence__gt=after)
    if before is not None:
        messages = messages.filter(sequence__lt=before)
    newest_messages = list(messages.order_by("-sequence")[:PAGE_SIZE])
    return ChatPage(request=request, messages=newest_messages[::-1])
