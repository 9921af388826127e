"""Rate limits counted atomically in Redis, so they hold across processes and concurrent calls."""

from dataclasses import dataclass
from datetime import timedelta

from django.conf import settings
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from core.errors import ApiError, ErrorCode
from core.redis_client import build_redis_key, get_redis


@dataclass(frozen=True)
class RateLimit:
    name: str
    request_count: int
    window: timedelta

    def consume(self, identity: object) -> None:
        """Count one request of `identity`, and raise `rate_limited` past `request_count`."""
        if self.record_request(identity) > self.get_limit():
            raise self.create_error(identity)

    def ensure_available(self, identity: object) -> None:
        """Raise `rate_limited` if `record_request` has used up the limit. Counts nothing."""
        if int(get_redis().get(self.build_key(identity)) or 0) >= self.get_limit():
            raise self.create_error(identity)

    def record_request(self, identity: object) -> int:
        """Count one request of `identity`, and return its count in the current window."""
        key = self.build_key(identity)
        pipeline = get_redis().pipeline()
        pipeline.set(key, 0, ex=self.window, nx=True)
        pipeline.incr(key)
        return int(pipeline.execute()[-1])

    def get_limit(self) -> int:
        return self.request_count * int(settings.RATE_LIMIT_MULTIPLIER)

    def build_key(self, identity: object) -> str:
        # The digest keeps e-mail and network addresses out of Redis.
        digest = salted_hmac("rate-limit", str(identity), algorithm="sha256").hexdigest()
        return build_redis_key("rate-limit", self.name, digest)

    def create_error(self, identity: object) -> ApiError:
        return ApiError(
            ErrorCode.RATE_LIMITED,
            f"The limit {self.name} is {self.get_limit()} requests per {self.window}.",
            {"retryAfterSeconds": max(get_redis().ttl(self.build_key(identity)), 1)},
        )


def get_client_address(request: Request) -> str:
    """Return the client's address, trusting `X-Forwarded-For` for `PROXY_COUNT` proxies only."""
    return BaseThrottle().get_ident(request)
