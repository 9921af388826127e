from datetime import timedelta

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from account.serializers import SessionSerializer
from account.state import get_account_state
from core.errors import ApiError, ErrorCode
from core.rate_limits import RateLimit, get_client_address
from core.serializers import parse_input
from core.views import PublicView
from users.authentication import get_session
from users.models import Profile
from users.profiles import get_or_create_profile
from users.serializers import CodeSerializer, CodeVerificationSerializer
from users.sessions import create_session_token
from users.sign_in_codes import issue_code, redeem_code

# Generous, because a mobile carrier or a school puts many people behind one address.
CODE_REQUEST_RATE_LIMIT = RateLimit("codes-per-client", 120, timedelta(hours=1))
SIGN_IN_RATE_LIMIT = RateLimit("sign-ins-per-client", 300, timedelta(hours=1))


def create_session_response(profile: Profile, *, is_new_profile: bool) -> Response:
    session = {
        "token": create_session_token(profile),
        "is_new_profile": is_new_profile,
        "profile": get_account_state(profile),
    }
    return Response(SessionSerializer(session).data)


class CodeRequestView(PublicView):
    @extend_schema(operation_id="requestCode", request=CodeSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """E-mails a sign-in code. The response is the same for known and unknown addresses."""
        fields = parse_input(CodeSerializer, request.data)
        CODE_REQUEST_RATE_LIMIT.consume(get_client_address(request))
        issue_code(**fields)
        return Response(status=204)


class CodeVerificationView(PublicView):
    @extend_schema(
        operation_id="verifyCode", request=CodeVerificationSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        """Exchanges a code for a session token, and creates a Trial profile if none exists."""
        fields = parse_input(CodeVerificationSerializer, request.data)
        SIGN_IN_RATE_LIMIT.consume(get_client_address(request))
        if not redeem_code(email=fields["email"], code=fields["code"]):
            raise ApiError(ErrorCode.INVALID_CODE, "The code is wrong, expired or already used.")
        profile, is_new = get_or_create_profile(email=fields["email"], language=fields["language"])
        return create_session_response(profile, is_new_profile=is_new)


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revokes the request's token."""
        get_session(request).delete()
        return Response(status=204)
