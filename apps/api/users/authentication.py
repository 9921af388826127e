"""Bearer authentication of API requests."""

from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import TokenAuthentication
from rest_framework.request import Request

from core.errors import ApiError, ErrorCode
from users.models import Profile, Session, User
from users.sessions import find_session, is_account_deleted


class SessionTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, Session]:
        session = find_session(key)
        if session is None:
            detail = "The token is invalid, expired or revoked."
            extra_fields = {"isAccountDeleted": is_account_deleted(key)}
            raise ApiError(ErrorCode.NOT_AUTHENTICATED, detail, extra_fields)
        return session.profile.user, session


class SessionTokenScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = SessionTokenAuthentication
    name = "sessionToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


def get_session(request: Request) -> Session:
    """Return the session of an authenticated `request`."""
    assert isinstance(request.auth, Session)
    return request.auth


def get_profile(request: Request) -> Profile:
    return get_session(request).profile
