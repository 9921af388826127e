from datetime import timedelta
from uuid import UUID

from django.http import HttpRequest, JsonResponse
from django.shortcuts import get_object_or_404
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from account.serializers import SessionSerializer
from account.views.sign_in import SIGN_IN_RATE_LIMIT, create_session_response
from core.rate_limits import RateLimit, get_client_address
from core.serializers import parse_input
from core.views import PublicView
from users.authentication import get_profile
from users.passkeys.login import authenticate_passkey, create_login_options
from users.passkeys.registration import create_registration_options, register_passkey
from users.passkeys.relying_party import build_android_association, build_apple_association
from users.serializers import (
    PasskeyLoginSerializer,
    PasskeyOptionsSerializer,
    PasskeyRegistrationSerializer,
    PasskeySerializer,
)

CHALLENGE_RATE_LIMIT = RateLimit("passkey-challenges-per-client", 300, timedelta(hours=1))


class RegistrationOptionsView(APIView):
    @extend_schema(
        operation_id="createPasskeyRegistrationOptions",
        request=None,
        responses=PasskeyOptionsSerializer,
    )
    def post(self, request: Request) -> Response:
        CHALLENGE_RATE_LIMIT.consume(get_client_address(request))
        options = create_registration_options(get_profile(request))
        return Response(PasskeyOptionsSerializer({"public_key": options}).data)


class RegistrationView(APIView):
    @extend_schema(
        operation_id="registerPasskey",
        request=PasskeyRegistrationSerializer,
        responses={201: PasskeySerializer},
    )
    def post(self, request: Request) -> Response:
        fields = parse_input(PasskeyRegistrationSerializer, request.data)
        passkey = register_passkey(profile=get_profile(request), **fields)
        return Response(PasskeySerializer(passkey).data, status=201)


class LoginOptionsView(PublicView):
    @extend_schema(
        operation_id="createPasskeyLoginOptions", request=None, responses=PasskeyOptionsSerializer
    )
    def post(self, request: Request) -> Response:
        CHALLENGE_RATE_LIMIT.consume(get_client_address(request))
        return Response(PasskeyOptionsSerializer({"public_key": create_login_options()}).data)


class LoginView(PublicView):
    @extend_schema(
        operation_id="logInWithPasskey", request=PasskeyLoginSerializer, responses=SessionSerializer
    )
    def post(self, request: Request) -> Response:
        """Exchanges a signed challenge for a session token, and sets the profile's language."""
        fields = parse_input(PasskeyLoginSerializer, request.data)
        SIGN_IN_RATE_LIMIT.consume(get_client_address(request))
        profile = authenticate_passkey(fields["credential"])
        profile.language = fields.get("language", profile.language)
        profile.save(update_fields=["language"])
        return create_session_response(profile, is_new_profile=False)


class PasskeyListView(APIView):
    @extend_schema(operation_id="listPasskeys", responses=PasskeySerializer(many=True))
    def get(self, request: Request) -> Response:
        passkeys = get_profile(request).passkeys.order_by("-created_at")
        return Response(PasskeySerializer(passkeys, many=True).data)


class PasskeyView(APIView):
    @extend_schema(operation_id="deletePasskey", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        get_object_or_404(get_profile(request).passkeys, id=id).delete()
        return Response(status=204)


@require_safe
def serve_apple_association(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_apple_association())


@require_safe
def serve_android_association(request: HttpRequest) -> JsonResponse:
    return JsonResponse(build_android_association(), safe=False)
