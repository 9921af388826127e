"""Signs data as the App Store does, with a generated certificate chain, for tests."""

from base64 import b64encode
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import uuid4

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization
from cryptography.hazmat.primitives.asymmetric import ec
from django.conf import settings
from django.utils import timezone

LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


@dataclass(frozen=True)
class Signer:
    key: ec.EllipticCurvePrivateKey
    certificate: x509.Certificate

    @property
    def der_certificate(self) -> bytes:
        return self.certificate.public_bytes(serialization.Encoding.DER)


def create_signer(name: str, issuer: Signer | None, *, oid: str = "", is_ca: bool = True) -> Signer:
    key = ec.generate_private_key(ec.SECP256R1())
    issuer_key = issuer.key if issuer else key
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    key_usage = x509.KeyUsage(not is_ca, False, False, False, False, is_ca, is_ca, False, False)
    builder = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer.certificate.subject if issuer else subject)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(timezone.now() - timedelta(days=365))
        .not_valid_after(timezone.now() + timedelta(days=365))
        .add_extension(x509.BasicConstraints(ca=is_ca, path_length=None), critical=True)
        .add_extension(key_usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(
            x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()),
            critical=False,
        )
    )
    if oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return Signer(key, builder.sign(issuer_key, hashes.SHA256()))


def convert_to_milliseconds(time: datetime) -> int:
    return int(time.timestamp() * 1000)


def get_timestamp(days: float = 0) -> int:
    """Return the time `days` from now, in Apple's milliseconds."""
    return convert_to_milliseconds(timezone.now() + timedelta(days=days))


def build_transaction(**fields: Any) -> dict[str, Any]:
    return {
        "transactionId": str(uuid4().int),
        "originalTransactionId": "2000000001",
        "bundleId": settings.APPLICATION_ID,
        "environment": "Production",
        "productId": "mizizi.practitioner.monthly",
        "purchaseDate": get_timestamp(-0.01),
        "expiresDate": get_timestamp(30),
        **fields,
    }


class AppStore:
    def __init__(self) -> None:
        self.root = create_signer("Root", None)
        self.intermediate = create_signer("Intermediate", self.root, oid=INTERMEDIATE_OID)
        self.leaf = create_signer("Leaf", self.intermediate, oid=LEAF_OID, is_ca=False)

    def sign_payload(self, payload: dict[str, Any], chain: list[Signer] | None = None) -> str:
        chain = chain or [self.leaf, self.intermediate, self.root]
        headers = {"x5c": [b64encode(signer.der_certificate).decode() for signer in chain]}
        claims = {"signedDate": get_timestamp(), **payload}
        return jwt.encode(claims, chain[0].key, "ES256", headers)

    def sign_notification(
        self,
        notification_type: str,
        transaction: dict[str, Any],
        *,
        status: int = 1,
        renewal: dict[str, Any] | None = None,
        **fields: Any,
    ) -> str:
        data = {
            "bundleId": transaction["bundleId"],
            "environment": transaction["environment"],
            "status": status,
            "signedTransactionInfo": self.sign_payload(transaction),
            "signedRenewalInfo": self.sign_payload({"autoRenewStatus": 1, **(renewal or {})}),
        }
        notification = {"notificationType": notification_type, "notificationUUID": str(uuid4())}
        return self.sign_payload({**notification, "version": "2.0", "data": data, **fields})
