from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from account.serializers import ProfileSerializer, ProfileUpdateSerializer
from account.state import get_account_state
from core.serializers import parse_input
from users.authentication import get_profile


class ProfileView(APIView):
    @extend_schema(operation_id="getProfile", responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        return Response(ProfileSerializer(get_account_state(get_profile(request))).data)

    @extend_schema(
        operation_id="updateProfile", request=ProfileUpdateSerializer, responses=ProfileSerializer
    )
    def patch(self, request: Request) -> Response:
        changes = parse_input(ProfileUpdateSerializer, request.data)
        profile = get_profile(request)
        for field_name, value in changes.items():
            setattr(profile, field_name, value)
        profile.save(update_fields=list(changes))
        return Response(ProfileSerializer(get_account_state(profile)).data)
