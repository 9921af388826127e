"""The `Idempotency-Key` header, which makes a retried request count once."""

from uuid import UUID

from drf_spectacular.utils import OpenApiParameter
from rest_framework.exceptions import ValidationError
from rest_framework.request import Request

HEADER_NAME = "Idempotency-Key"

IDEMPOTENCY_KEY_PARAMETER = OpenApiParameter(
    HEADER_NAME,
    type=UUID,
    location=OpenApiParameter.HEADER,
    required=True,
    description="A UUID that the client repeats in every retry of this request.",
)


def get_idempotency_key(request: Request) -> UUID:
    try:
        return UUID(request.headers.get(HEADER_NAME, ""))
    except ValueError as error:
        raise ValidationError({HEADER_NAME: ["The header must be a UUID."]}) from error
