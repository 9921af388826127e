"""Verifies the JWS in which Apple signs transactions, renewal information and notifications."""

from base64 import b64decode
from datetime import UTC, datetime
from pathlib import Path
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from django.conf import settings

from core.errors import ApiError, ErrorCode
from plans.stores.purchase import create_receipt_error

# Apple's root also certifies developers. These extensions mark the App Store's own certificates.
LEAF_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")

VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    UnsupportedAlgorithm,
    x509.ExtensionNotFound,
    x509.InvalidVersion,
    KeyError,
    TypeError,
    ValueError,
)


def verify_signed_data(signed_data: str) -> dict[str, Any]:
    """Return the payload of `signed_data`, or raise `invalid_receipt`."""
    root = load_root_certificate()
    try:
        # The third certificate is the sender's claim of a root, and is never trusted.
        encoded_leaf, encoded_intermediate, _ = jwt.get_unverified_header(signed_data)["x5c"]
        leaf = x509.load_der_x509_certificate(b64decode(encoded_leaf))
        intermediate = x509.load_der_x509_certificate(b64decode(encoded_intermediate))
        payload = jwt.decode(signed_data, verify_chain(leaf, intermediate, root), ["ES256"])
        signed_at = datetime.fromtimestamp(payload["signedDate"] / 1000, UTC)
        for certificate in (leaf, intermediate, root):
            if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
                raise ValueError("A certificate was not valid at signedDate.")
    except VERIFICATION_ERRORS as error:
        detail = f"The data is not signed by the App Store ({type(error).__name__})."
        raise create_receipt_error(detail) from error
    return payload


def verify_chain(
    leaf: x509.Certificate, intermediate: x509.Certificate, root: x509.Certificate
) -> EllipticCurvePublicKey:
    """Return the key of `leaf`, if the chain to `root` certifies it as the App Store's."""
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_OID)
    leaf.extensions.get_extension_for_oid(LEAF_OID)
    if not intermediate.extensions.get_extension_for_class(x509.BasicConstraints).value.ca:
        raise ValueError("The intermediate certificate is not a certificate authority.")
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise TypeError("The leaf certificate has no elliptic-curve key.")
    return public_key


def load_root_certificate() -> x509.Certificate:
    if not settings.APPLE_ROOT_CERTIFICATE_PATH:
        raise ApiError(ErrorCode.STORE_NOT_CONFIGURED, "APPLE_ROOT_CERTIFICATE_PATH is not set.")
    return x509.load_der_x509_certificate(Path(settings.APPLE_ROOT_CERTIFICATE_PATH).read_bytes())
