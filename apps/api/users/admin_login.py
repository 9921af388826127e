"""The admin's sign-in form, which limits how many passwords can be tried."""

import logging
from datetime import timedelta
from math import ceil
from typing import Any

from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from redis import RedisError
from rest_framework.request import Request

from core.errors import ApiError
from core.rate_limits import RateLimit, get_client_address

logger = logging.getLogger(__name__)

CLIENT_RATE_LIMIT = RateLimit("admin-sign-ins-per-client", 10, timedelta(hours=1))
# More than two windows of `CLIENT_RATE_LIMIT`, so one client cannot lock an operator out.
ACCOUNT_RATE_LIMIT = RateLimit("admin-sign-ins-per-account", 30, timedelta(hours=1))


class RateLimitedLoginForm(AdminAuthenticationForm):
    """Counts an attempt before checking its password, so concurrent attempts are limited too."""

    def clean(self) -> dict[str, Any]:
        if not self.errors:
            self.count_attempt()
        return super().clean()

    def count_attempt(self) -> None:
        assert self.request is not None
        try:
            CLIENT_RATE_LIMIT.consume(get_client_address(Request(self.request)))
            ACCOUNT_RATE_LIMIT.consume(self.cleaned_data["username"].lower())
        except ApiError as error:
            minute_count = ceil(int(error.body["retryAfterSeconds"]) / 60)
            message = f"Too many sign-in attempts. Try again in {minute_count} min."
            raise ValidationError(message, code="rate_limited") from error
        except RedisError as error:
            logger.exception("An admin sign-in was refused because Redis failed.")
            message = "Sign-in is unavailable because Redis does not answer. Try again later."
            raise ValidationError(message, code="service_unavailable") from error
