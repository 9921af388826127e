"""The stand-in for outgoing e-mail."""

from collections.abc import Sequence
from pathlib import Path
from urllib.parse import quote

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend


class OutboxBackend(BaseEmailBackend):
    """Prints each subject and keeps a recipient's last message in `EMAIL_OUTBOX_DIRECTORY`."""

    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        outbox_directory = Path(settings.EMAIL_OUTBOX_DIRECTORY)
        outbox_directory.mkdir(parents=True, exist_ok=True)
        for message in email_messages:
            for recipient in message.recipients():
                print(f"E-mail to {recipient}: {message.subject}", flush=True)
                message_path = outbox_directory / f"{quote(recipient, safe='@')}.txt"
                message_path.write_text(f"{message.subject}\n\n{message.body}", encoding="utf-8")
        return len(email_messages)
