from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from account.deletion import close_account
from account.serializers import ProfileSerializer, ProfileUpdateSerializer
from account.state import get_account_state
from account.tasks import erase_deleted_account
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

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Signs out every device, releases the e-mail address and erases the account's data."""
        profile = get_profile(request)
        close_account(profile)
        # `robust`: if the broker is down, the periodic cleanup erases the data instead.
        transaction.on_commit(lambda: erase_deleted_account.delay(profile.id), robust=True)
        return Response(status=204)
