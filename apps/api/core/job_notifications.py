"""Notifies the requests that wait for a Celery task."""

import time
from datetime import timedelta
from uuid import UUID

from core.redis_client import build_redis_key, get_redis

NOTIFICATION_LIFETIME = timedelta(minutes=1)
# Shorter than the connection's socket timeout.
BLOCK_MILLISECONDS = 1000


def notify_job_finished(job_id: UUID) -> None:
    key = build_redis_key("job", job_id)
    pipeline = get_redis().pipeline()
    # Unlike a list or a channel, a stream reaches every waiter, including one that arrives late.
    pipeline.xadd(key, {"state": "finished"})
    pipeline.expire(key, NOTIFICATION_LIFETIME)
    pipeline.execute()


def wait_for_job(job_id: UUID, timeout: timedelta) -> None:
    """Block until the job `job_id` finishes or `timeout` passes."""
    key = build_redis_key("job", job_id)
    deadline = time.monotonic() + timeout.total_seconds()
    while time.monotonic() < deadline:
        if get_redis().xread({key: 0}, block=BLOCK_MILLISECONDS):
            return
