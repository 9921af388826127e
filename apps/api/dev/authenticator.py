"""A WebAuthn authenticator in software, for tests."""

import json
import secrets
from hashlib import sha256
from typing import Any

from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from rest_framework.test import APIClient
from webauthn.helpers import base64url_to_bytes, bytes_to_base64url, encode_cbor

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


class SoftwareAuthenticator:
    """Holds one ES256 credential. Tests change the attributes to send invalid data."""

    def __init__(self) -> None:
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = bytes_to_base64url(secrets.token_bytes(16))
        self.rp_id = "localhost"
        self.origin = "https://localhost"
        self.flags = USER_PRESENT | USER_VERIFIED
        self.sign_count = 0
        self.user_handle = ""

    def create_credential(self, options: dict[str, Any]) -> dict[str, Any]:
        self.user_handle = options["user"]["id"]
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        raw_id = base64url_to_bytes(self.credential_id)
        credential_data = bytes(16) + len(raw_id).to_bytes(2) + raw_id + encode_cbor(cose_key)
        authenticator_data = self.build_data(self.flags | HAS_CREDENTIAL_DATA) + credential_data
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data}
        return self.build_credential(
            clientDataJSON=self.build_client_data("webauthn.create", options),
            attestationObject=encode_cbor(attestation),
        )

    def sign_challenge(self, options: dict[str, Any]) -> dict[str, Any]:
        client_data = self.build_client_data("webauthn.get", options)
        authenticator_data = self.build_data(self.flags)
        signed_data = authenticator_data + sha256(client_data).digest()
        return self.build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
            userHandle=base64url_to_bytes(self.user_handle),
        )

    def build_data(self, flags: int) -> bytes:
        return sha256(self.rp_id.encode()).digest() + bytes([flags]) + self.sign_count.to_bytes(4)

    def build_client_data(self, ceremony_type: str, options: dict[str, Any]) -> bytes:
        data = {"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(data).encode()

    def build_credential(self, **response: bytes) -> dict[str, Any]:
        return {
            "id": self.credential_id,
            "rawId": self.credential_id,
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }


def fetch_options(client: APIClient, ceremony: str) -> dict[str, Any]:
    return dict(client.post(f"/auth/passkey/{ceremony}/options").json()["publicKey"])


def register_passkey(client: APIClient, authenticator: SoftwareAuthenticator) -> Any:
    credential = authenticator.create_credential(fetch_options(client, "register"))
    return client.post("/auth/passkey/register", {"credential": credential, "name": "Test phone"})
