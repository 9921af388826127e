"""Refuses an oversized request before Django spools its body to disk."""

import json
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from core.errors import ApiError, ErrorCode

Message = Mapping[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]
Application = Callable[[dict[str, Any], Receive, Send], Awaitable[None]]

MAX_BODY_BYTES = 2 * 1024 * 1024
# Operators upload reference photos at their original size.
MAX_ADMIN_BODY_BYTES = 20 * 1024 * 1024


class BodyLimitMiddleware:
    def __init__(self, application: Application) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        max_bytes = MAX_ADMIN_BODY_BYTES if scope["path"].startswith("/admin/") else MAX_BODY_BYTES
        if int(dict(scope["headers"]).get(b"content-length", 0)) > max_bytes:
            await send_refusal(send, max_bytes)
            return

        received_bytes = 0

        # A chunked body declares no length, so it is counted as it arrives.
        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes <= max_bytes:
                return message
            await send_refusal(send, max_bytes)
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)


async def send_refusal(send: Send, max_bytes: int) -> None:
    error = ApiError(ErrorCode.PAYLOAD_TOO_LARGE, f"The request body exceeds {max_bytes} bytes.")
    headers = [(b"content-type", b"application/json")]
    await send(
        {"type": "http.response.start", "status": error.code.status_code, "headers": headers}
    )
    await send({"type": "http.response.body", "body": json.dumps(error.body).encode()})
