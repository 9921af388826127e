"""The WebSocket at `/events`.

The client's first message is `{"token": ...}`, which keeps the token out of addresses and access
logs. The server answers `{"type": "ready"}`, then sends `{"type": <EventType>}` for each event.
"""

import asyncio
import json
from typing import Any

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer

from events.publishing import MODERATOR_GROUP, get_profile_group, get_session_group
from users.models import Session
from users.sessions import find_session

AUTHENTICATION_TIMEOUT_SECONDS = 10
# The session is missing or revoked; the client must not reconnect with the same token.
NOT_AUTHENTICATED_CLOSE_CODE = 4401
AUTHENTICATION_TIMEOUT_CLOSE_CODE = 4408


class EventConsumer(AsyncWebsocketConsumer):  # type: ignore[misc]
    async def connect(self) -> None:
        await self.accept()
        self.timeout_task = asyncio.create_task(self.close_after_timeout())

    async def close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(AUTHENTICATION_TIMEOUT_CLOSE_CODE)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.groups:
            return
        self.timeout_task.cancel()
        session = await database_sync_to_async(find_session)(parse_token(text_data))
        if session is None:
            await self.close(NOT_AUTHENTICATED_CLOSE_CODE)
            return
        # The base class leaves `groups` when the socket closes.
        self.groups: list[str] = list_groups(session)
        for group in self.groups:
            await self.channel_layer.group_add(group, self.channel_name)
        await self.send(json.dumps({"type": "ready"}))

    async def disconnect(self, code: int) -> None:
        self.timeout_task.cancel()

    async def forward_event(self, message: dict[str, Any]) -> None:
        await self.send(json.dumps({"type": message["event_type"]}))

    async def close_socket(self, message: dict[str, Any]) -> None:
        await self.close(NOT_AUTHENTICATED_CLOSE_CODE)


def parse_token(message: str | None) -> str:
    try:
        return str(json.loads(message or "")["token"])
    except (ValueError, KeyError, TypeError):
        return ""


def list_groups(session: Session) -> list[str]:
    groups = [get_session_group(session.id), get_profile_group(session.profile_id)]
    return [*groups, MODERATOR_GROUP] if session.profile.is_moderator else groups
