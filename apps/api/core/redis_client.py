"""The Redis connection for rate limits and job notifications."""

from functools import cache

from django.conf import settings
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        settings.REDIS_URL,
        socket_connect_timeout=2,
        socket_timeout=3,
        # One retry replaces a connection that a Redis restart has closed.
        retry=Retry(NoBackoff(), retries=1),
        max_connections=1000,
    )


def build_redis_key(*segments: object) -> str:
    return f"{settings.REDIS_KEY_PREFIX}{':'.join(map(str, segments))}"
