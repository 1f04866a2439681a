"""An e-mail backend that keeps messages as files, for the inbox page."""

import json
import re
import time
from collections.abc import Sequence
from pathlib import Path
from typing import Any, cast

from django.conf import settings
from django.core.mail import EmailMessage, EmailMultiAlternatives
from django.core.mail.backends.base import BaseEmailBackend

MAX_LISTED_MESSAGE_COUNT = 20


class InboxBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        _get_inbox_directory().mkdir(parents=True, exist_ok=True)
        for message in email_messages:
            link = re.findall(r"https?://\S+", str(message.body))[0]
            record = {
                "to": message.to[0],
                "subject": message.subject,
                "link": link,
                "token": link.partition("#token=")[2],
                "html": cast(EmailMultiAlternatives, message).alternatives[0][0],
            }
            # The rename keeps a concurrent reader from seeing a partial file.
            path = _get_inbox_directory() / f"{time.time_ns()}.partial"
            path.write_text(json.dumps(record))
            path.rename(path.with_suffix(".json"))
        return len(email_messages)


def list_messages(recipient: str) -> list[dict[str, Any]]:
    """Return the newest messages first. An empty `recipient` matches all."""
    records = (json.loads(path.read_text()) for path in sorted(_get_inbox_directory().glob("*.json"), reverse=True))
    return [record for record in records if recipient.lower() in ("", record["to"])][:MAX_LISTED_MESSAGE_COUNT]


def _get_inbox_directory() -> Path:
    return Path(settings.MEDIA_ROOT) / "inbox"
