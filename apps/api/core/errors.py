"""The errors that the API reports. The app translates `code` and never shows `detail`."""

from collections.abc import Mapping
from enum import StrEnum
from typing import Any


class ErrorCode(StrEnum):
    status_code: int

    VALIDATION_FAILED = "validation_failed", 400
    INVALID_CODE = "invalid_code", 400
    INVALID_IMAGE = "invalid_image", 400
    INVALID_PASSKEY = "invalid_passkey", 400
    INVALID_RECEIPT = "invalid_receipt", 400
    NOT_AUTHENTICATED = "not_authenticated", 401
    QUOTA_EXCEEDED = "quota_exceeded", 402
    PAID_PLAN_REQUIRED = "paid_plan_required", 402
    FORBIDDEN = "forbidden", 403
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    CONFLICT = "conflict", 409
    RECEIPT_IN_USE = "receipt_in_use", 409
    PAYLOAD_TOO_LARGE = "payload_too_large", 413
    IMAGE_TOO_LARGE = "image_too_large", 413
    UNSUPPORTED_MEDIA_TYPE = "unsupported_media_type", 415
    RATE_LIMITED = "rate_limited", 429
    SERVER_ERROR = "server_error", 500
    SERVICE_UNAVAILABLE = "service_unavailable", 503
    STORE_NOT_CONFIGURED = "store_not_configured", 503

    def __new__(cls, value: str, status_code: int) -> "ErrorCode":
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member


class ApiError(Exception):
    """A refusal that a service raises and the exception handler turns into a response."""

    def __init__(
        self, code: ErrorCode, detail: str, extra_fields: Mapping[str, Any] | None = None
    ) -> None:
        super().__init__(detail)
        self.code = code
        self.body = {"code": code.value, "detail": detail, **(extra_fields or {})}
