"""What registration and login share: single-use challenges, and the refusal of a credential."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

from webauthn.helpers import parse_client_data_json
from webauthn.helpers.exceptions import WebAuthnException

from core.errors import ApiError, ErrorCode
from core.redis_client import build_redis_key, get_redis

CHALLENGE_LIFETIME = timedelta(minutes=5)
TIMEOUT_MILLISECONDS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)


def issue_challenge(scope: str) -> bytes:
    challenge = secrets.token_bytes(32)
    get_redis().set(build_challenge_key(scope, challenge), 1, ex=CHALLENGE_LIFETIME)
    return challenge


def redeem_challenge(scope: str, client_data_json: bytes) -> bytes:
    """Consume and return the challenge in `client_data_json`, if it was issued for `scope`."""
    challenge = parse_client_data_json(client_data_json).challenge
    if not get_redis().delete(build_challenge_key(scope, challenge)):
        raise ApiError(ErrorCode.INVALID_PASSKEY, "The challenge is unknown, expired or used.")
    return challenge


def build_challenge_key(scope: str, challenge: bytes) -> str:
    return build_redis_key("passkey-challenge", scope, challenge.hex())


@contextmanager
def refuse_invalid_credential() -> Iterator[None]:
    """Convert py_webauthn's errors. Its parsers also raise built-in ones for malformed data."""
    try:
        yield
    except (WebAuthnException, ValueError, TypeError, LookupError) as error:
        raise ApiError(ErrorCode.INVALID_PASSKEY, f"The credential is invalid: {error}") from error
