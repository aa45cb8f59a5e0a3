from collections.abc import Sequence

from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from dev.outbox import record_message


class RecordingEmailBackend(BaseEmailBackend):
    """Prints each subject, which contains the sign-in code, and records the message."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            for recipient in message.to:
                print(f"E-mail to {recipient}: {message.subject}", flush=True)
                record_message(recipient, {"subject": message.subject, "body": message.body})
        return len(email_messages)
