"""Adds a passkey to a signed-in profile."""

from typing import Any

from webauthn import generate_registration_options, verify_registration_response
from webauthn.helpers import (
    base64url_to_bytes,
    bytes_to_base64url,
    options_to_json_dict,
    parse_registration_credential_json,
)
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from core.errors import ApiError, ErrorCode
from users.models import Passkey, Profile
from users.passkeys.ceremony import (
    TIMEOUT_MILLISECONDS,
    issue_challenge,
    redeem_challenge,
    refuse_invalid_credential,
)
from users.passkeys.relying_party import get_expected_origins, get_rp_id

MAX_PASSKEY_COUNT = 20
# The limit of the WebAuthn specification.
MAX_CREDENTIAL_ID_BYTES = 1023


def create_registration_options(profile: Profile) -> dict[str, Any]:
    ensure_below_limit(profile)
    options = generate_registration_options(
        rp_id=get_rp_id(),
        rp_name="Mizizi",
        user_id=profile.id.bytes,
        user_name=profile.user.email,
        challenge=issue_challenge(get_scope(profile)),
        timeout=TIMEOUT_MILLISECONDS,
        # A discoverable credential signs in without an e-mail address being typed.
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=base64url_to_bytes(passkey.credential_id))
            for passkey in profile.passkeys.all()
        ],
    )
    return options_to_json_dict(options)


def register_passkey(*, profile: Profile, credential: dict[str, Any], name: str) -> Passkey:
    ensure_below_limit(profile)
    with refuse_invalid_credential():
        parsed_credential = parse_registration_credential_json(credential)
        client_data_json = parsed_credential.response.client_data_json
        registration = verify_registration_response(
            credential=parsed_credential,
            expected_challenge=redeem_challenge(get_scope(profile), client_data_json),
            expected_rp_id=get_rp_id(),
            expected_origin=get_expected_origins(),
            require_user_verification=True,
        )
    if len(registration.credential_id) > MAX_CREDENTIAL_ID_BYTES:
        detail = f"The credential id exceeds {MAX_CREDENTIAL_ID_BYTES} bytes."
        raise ApiError(ErrorCode.INVALID_PASSKEY, detail)
    passkey, is_new = Passkey.objects.get_or_create(
        credential_id=bytes_to_base64url(registration.credential_id),
        defaults={
            "profile": profile,
            "public_key": registration.credential_public_key,
            "sign_count": registration.sign_count,
            "name": name,
        },
    )
    if not is_new:
        raise ApiError(ErrorCode.INVALID_PASSKEY, "The credential is already registered.")
    return passkey


def ensure_below_limit(profile: Profile) -> None:
    if profile.passkeys.count() >= MAX_PASSKEY_COUNT:
        raise ApiError(ErrorCode.CONFLICT, f"A profile has at most {MAX_PASSKEY_COUNT} passkeys.")


def get_scope(profile: Profile) -> str:
    return f"registration:{profile.id}"
