import uuid

from django.db import models
from django.utils import timezone

from crispin.accounts.models import User
from crispin.sharing.models import ShareRequest


class ChatMessage(models.Model):
    """Belongs to a request, so that a later receiver never reads an earlier one's messages."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    request = models.ForeignKey(
        ShareRequest, on_delete=models.CASCADE, related_name="messages", db_index=False
    )
    sender = models.ForeignKey(User, on_delete=models.CASCADE, related_name="chat_messages")
    # Counts from 1 without gaps in each chat, in commit order.
    sequence = models.PositiveIntegerField()
    body = models.CharField(max_length=500)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = (
            models.UniqueConstraint(name="unique_message_sequence", fields=["request", "sequence"]),
        )

    def __str__(self) -> str:
        return str(self.id)
