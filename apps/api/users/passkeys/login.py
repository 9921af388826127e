"""Identifies a profile by one of its passkeys."""

from typing import Any

from django.db import transaction
from django.utils import timezone
from webauthn import generate_authentication_options, verify_authentication_response
from webauthn.helpers import options_to_json_dict, parse_authentication_credential_json
from webauthn.helpers.structs import UserVerificationRequirement

from core.errors import ApiError, ErrorCode
from users.models import Passkey, Profile
from users.passkeys.ceremony import (
    TIMEOUT_MILLISECONDS,
    issue_challenge,
    redeem_challenge,
    refuse_invalid_credential,
)
from users.passkeys.relying_party import get_expected_origins, get_rp_id

SCOPE = "login"


def create_login_options() -> dict[str, Any]:
    """The options name no credential, so they reveal nothing about any account."""
    options = generate_authentication_options(
        rp_id=get_rp_id(),
        challenge=issue_challenge(SCOPE),
        timeout=TIMEOUT_MILLISECONDS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return options_to_json_dict(options)


@transaction.atomic
def authenticate_passkey(credential: dict[str, Any]) -> Profile:
    with refuse_invalid_credential():
        parsed_credential = parse_authentication_credential_json(credential)
        challenge = redeem_challenge(SCOPE, parsed_credential.response.client_data_json)
        passkey = lock_passkey(parsed_credential.id, parsed_credential.response.user_handle)
        authentication = verify_authentication_response(
            credential=parsed_credential,
            expected_challenge=challenge,
            expected_rp_id=get_rp_id(),
            expected_origin=get_expected_origins(),
            credential_public_key=bytes(passkey.public_key),
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    passkey.sign_count = authentication.new_sign_count
    passkey.last_used_at = timezone.now()
    passkey.save(update_fields=["sign_count", "last_used_at"])
    return passkey.profile


def lock_passkey(credential_id: str, user_handle: bytes | None) -> Passkey:
    passkeys = Passkey.objects.select_for_update(of=["self"]).select_related("profile__user")
    passkey = passkeys.filter(credential_id=credential_id, profile__user__is_active=True).first()
    if passkey is None or user_handle != passkey.profile.id.bytes:
        raise ApiError(ErrorCode.INVALID_PASSKEY, "The credential belongs to no active account.")
    return passkey
