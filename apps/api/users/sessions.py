"""Revocable session tokens."""

from uuid import UUID

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken
from rest_framework_simplejwt.utils import datetime_from_epoch

from users.models import Profile, Session


def create_session_token(profile: Profile) -> str:
    token = AccessToken()
    token["sub"] = str(profile.id)
    Session.objects.create(
        id=UUID(token["jti"]), profile=profile, expires_at=datetime_from_epoch(token["exp"])
    )
    return str(token)


def find_session(encoded_token: str) -> Session | None:
    """Return the session of `encoded_token`, or None if it is forged, expired or revoked."""
    token = decode_token(encoded_token)
    if token is None:
        return None
    sessions = Session.objects.select_related("profile__user")
    return sessions.filter(id=token["jti"], profile__user__is_active=True).first()


def is_account_deleted(encoded_token: str) -> bool:
    """Whether `encoded_token` is genuine and was issued to an account that has been deleted."""
    token = decode_token(encoded_token)
    open_profiles = Profile.objects.filter(deletion_requested_at__isnull=True)
    return token is not None and not open_profiles.filter(id=token["sub"]).exists()


def decode_token(encoded_token: str) -> AccessToken | None:
    try:
        return AccessToken(encoded_token)  # type: ignore[arg-type]
    except TokenError:
        return None
