"""Calls the Google Play Developer API as the configured service account."""

import json
import logging
from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import quote

import jwt
import requests
from django.conf import settings
from django.utils import timezone

from core.errors import ApiError, ErrorCode
from core.redis_client import build_redis_key, get_redis

logger = logging.getLogger(__name__)

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 4
TOKEN_EXPIRY_MARGIN_SECONDS = 60
# Malformed, unknown, and expired for more than 60 days.
UNKNOWN_PURCHASE_STATUSES = (400, 404, 410)


def fetch_subscription(purchase_token: str) -> dict[str, Any] | None:
    """Return the SubscriptionPurchaseV2 of `purchase_token`, or None if Google has none."""
    response = call_purchases_api("GET", f"subscriptionsv2/tokens/{quote(purchase_token, safe='')}")
    if response.status_code in UNKNOWN_PURCHASE_STATUSES:
        return None
    ensure_success(response)
    return dict(response.json())


def acknowledge_subscription(*, product_id: str, purchase_token: str) -> None:
    path = f"subscriptions/{product_id}/tokens/{quote(purchase_token, safe='')}:acknowledge"
    ensure_success(call_purchases_api("POST", path, json={}))


def call_purchases_api(method: str, path: str, **options: Any) -> requests.Response:
    url = f"{settings.GOOGLE_PLAY_API_URL}/applications/{settings.APPLICATION_ID}/purchases/{path}"
    headers = {"Authorization": f"Bearer {get_access_token()}"}
    return send_request(method, url, headers=headers, **options)


def get_access_token() -> str:
    if not settings.GOOGLE_SERVICE_ACCOUNT_PATH:
        raise ApiError(ErrorCode.STORE_NOT_CONFIGURED, "GOOGLE_SERVICE_ACCOUNT_PATH is not set.")
    cache_key = build_redis_key("google-access-token")
    cached_token = get_redis().get(cache_key)
    if isinstance(cached_token, bytes):
        return cached_token.decode()
    grant = request_access_token(json.loads(Path(settings.GOOGLE_SERVICE_ACCOUNT_PATH).read_text()))
    lifetime_seconds = grant["expires_in"] - TOKEN_EXPIRY_MARGIN_SECONDS
    get_redis().set(cache_key, grant["access_token"], ex=lifetime_seconds)
    return str(grant["access_token"])


def request_access_token(service_account: dict[str, str]) -> dict[str, Any]:
    """Exchange a signed assertion for an access token (RFC 7523)."""
    now = timezone.now()
    claims = {
        "iss": service_account["client_email"],
        "aud": service_account["token_uri"],
        "scope": SCOPE,
        "iat": now,
        "exp": now + timedelta(hours=1),
    }
    form = {
        "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
        "assertion": jwt.encode(claims, service_account["private_key"], "RS256"),
    }
    response = send_request("POST", service_account["token_uri"], data=form)
    ensure_success(response)
    return dict(response.json())


def send_request(method: str, url: str, **options: Any) -> requests.Response:
    try:
        return requests.request(method, url, timeout=TIMEOUT_SECONDS, **options)
    except requests.RequestException as error:
        # The error's message holds the URL, and with it the purchase token.
        raise log_and_create_error(type(error).__name__) from None


def ensure_success(response: requests.Response) -> None:
    if not response.ok:
        raise log_and_create_error(f"status {response.status_code}")


def log_and_create_error(cause: str) -> ApiError:
    logger.error("A Google Play request failed with %s.", cause)
    return ApiError(ErrorCode.SERVICE_UNAVAILABLE, f"Google Play failed with {cause}.")
