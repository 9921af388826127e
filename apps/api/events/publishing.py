"""Tells connected apps what to fetch again. An event carries its type and no data."""

from typing import Literal
from uuid import UUID

from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer
from django.db import transaction

EventType = Literal["scanFinished", "planChanged", "entryModerated", "queueChanged"]

MODERATOR_GROUP = "moderators"


def get_profile_group(profile_id: UUID) -> str:
    return f"profile.{profile_id}"


def get_session_group(session_id: UUID) -> str:
    return f"session.{session_id}"


def publish_event(group: str, event_type: EventType) -> None:
    send_after_commit(group, {"type": "forward.event", "event_type": event_type})


def close_session_sockets(session_id: UUID) -> None:
    send_after_commit(get_session_group(session_id), {"type": "close.socket"})


def send_after_commit(group: str, message: dict[str, str]) -> None:
    def send_message() -> None:
        async_to_sync(get_channel_layer().group_send)(group, message)

    # The app works without events, so `robust` logs a failure instead of failing the request.
    transaction.on_commit(send_message, robust=True)
