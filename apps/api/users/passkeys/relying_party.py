"""The domain that passkeys belong to, and the apps that may use them."""

from typing import Any

from django.conf import settings
from webauthn.helpers import bytes_to_base64url

from core.errors import ApiError, ErrorCode


def get_rp_id() -> str:
    if not settings.PASSKEY_RP_ID:
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, "PASSKEY_RP_ID is not set.")
    return str(settings.PASSKEY_RP_ID)


def get_android_fingerprints() -> list[bytes]:
    fingerprints = settings.ANDROID_CERTIFICATE_FINGERPRINTS
    return [bytes.fromhex(fingerprint.replace(":", "")) for fingerprint in fingerprints]


def get_expected_origins() -> list[str]:
    """iOS reports the domain as the origin; Android reports the app's signing certificate."""
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(fingerprint)}"
        for fingerprint in get_android_fingerprints()
    ]
    return [f"https://{get_rp_id()}", *android_origins, *settings.PASSKEY_BROWSER_ORIGINS]


def build_apple_association() -> dict[str, Any]:
    team_id = settings.APPLE_TEAM_ID
    return {"webcredentials": {"apps": [f"{team_id}.{settings.APPLICATION_ID}"] if team_id else []}}


def build_android_association() -> list[dict[str, Any]]:
    fingerprints = [fingerprint.hex(":").upper() for fingerprint in get_android_fingerprints()]
    statement = {
        "relation": [
            "delegate_permission/common.handle_all_urls",
            "delegate_permission/common.get_login_creds",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": settings.APPLICATION_ID,
            "sha256_cert_fingerprints": fingerprints,
        },
    }
    return [statement] if fingerprints else []
