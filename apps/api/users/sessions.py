"""Revocable session tokens."""

from uuid import UUID

from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken
from rest_framework_simplejwt.utils import datetime_from_epoch

from users.models import Profile, Session


def create_session_token(profile: Profile) -> str:
    token = AccessToken()
    Session.objects.create(
        id=UUID(token["jti"]), profile=profile, expires_at=datetime_from_epoch(token["exp"])
    )
    return str(token)


def find_session(encoded_token: str) -> Session | None:
    """Return the session of `encoded_token`, or None if it is forged, expired or revoked."""
    try:
        token = AccessToken(encoded_token)  # type: ignore[arg-type]
    except TokenError:
        return None
    sessions = Session.objects.select_related("profile__user")
    return sessions.filter(id=token["jti"], profile__user__is_active=True).first()
