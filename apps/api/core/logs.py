"""Structured logs that hold no token, code, address or message text."""

import json
import logging
import time
import traceback
from collections.abc import Awaitable, Callable
from datetime import UTC, datetime
from typing import Any

from django.http import HttpRequest, HttpResponseBase
from django.utils.decorators import async_only_middleware

request_logger = logging.getLogger("mizizi.request")

Handler = Callable[[HttpRequest], Awaitable[HttpResponseBase]]


class JsonFormatter(logging.Formatter):
    """Writes a record as one JSON line.

    An exception is logged by type and stack only: its message can quote a database row, a
    recipient or a question.
    """

    def format(self, record: logging.LogRecord) -> str:
        entry: dict[str, Any] = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(),
            "level": record.levelname,
            "logger": record.name,
            "message": get_safe_message(record),
            **getattr(record, "fields", {}),
        }
        if record.exc_info and record.exc_info[0] is not None:
            exception_type, _, stack = record.exc_info
            entry["exception"] = f"{exception_type.__module__}.{exception_type.__qualname__}"
            entry["stack"] = [
                f"{frame.f_code.co_filename}:{line_number} {frame.f_code.co_name}"
                for frame, line_number in traceback.walk_tb(stack)
            ]
        return json.dumps(entry)


def get_safe_message(record: logging.LogRecord) -> str:
    # Celery's own message for a task's outcome includes the exception's message.
    if record.name == "celery.app.trace" and isinstance(record.args, dict):
        return f"Task {record.args.get('name')} {record.args.get('description', 'ended')}"
    return record.getMessage()


@async_only_middleware
def log_requests(get_response: Handler) -> Handler:
    """Log each request by its route pattern, which has neither identifiers nor search terms."""

    async def log_request(request: HttpRequest) -> HttpResponseBase:
        start_time = time.perf_counter()
        response = await get_response(request)
        fields = {
            "method": request.method,
            "route": request.resolver_match.route if request.resolver_match else None,
            "status": response.status_code,
            "durationMs": round((time.perf_counter() - start_time) * 1000, 1),
        }
        request_logger.info("Request", extra={"fields": fields})
        return response

    return log_request
