"""Six-digit sign-in codes. Callers pass `email` trimmed and in lower case."""

import secrets
from datetime import timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from core.languages import Language
from core.rate_limits import RateLimit
from users.models import SignInCode
from users.tasks import send_sign_in_code

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5

EMAIL_RATE_LIMITS = (
    RateLimit("codes-per-email-hourly", 5, timedelta(hours=1)),
    RateLimit("codes-per-email-daily", 15, timedelta(days=1)),
)


def issue_code(*, email: str, language: Language) -> None:
    """Send a new code to `email`. Nothing here depends on whether the address has an account."""
    for rate_limit in EMAIL_RATE_LIMITS:
        rate_limit.consume(email)
    code = f"{secrets.randbelow(1_000_000):06d}"
    expires_at = timezone.now() + CODE_LIFETIME
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": hash_code(email, code),
            "failed_attempt_count": 0,
            "expires_at": expires_at,
        },
    )
    # `argsrepr` keeps the address and the code out of the worker's log.
    options: dict[str, Any] = {"expires": expires_at, "argsrepr": "()"}
    send_sign_in_code.apply_async((email, code, language), **options)


@transaction.atomic
def redeem_code(*, email: str, code: str) -> bool:
    """Consume the code of `email` if `code` matches it; otherwise count a failed attempt."""
    stored_code = (
        SignInCode.objects.select_for_update()
        .filter(
            email=email, expires_at__gt=timezone.now(), failed_attempt_count__lt=MAX_ATTEMPT_COUNT
        )
        .first()
    )
    if stored_code is None:
        return False
    if constant_time_compare(stored_code.code_hash, hash_code(email, code)):
        stored_code.delete()
        return True
    stored_code.failed_attempt_count += 1
    stored_code.save(update_fields=["failed_attempt_count"])
    return False


def hash_code(email: str, code: str) -> str:
    # A keyed hash: a database dump alone is not enough to try the million possible codes.
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()
