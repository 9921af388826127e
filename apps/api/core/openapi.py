"""Conventions of the generated OpenAPI file."""

from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import OpenApiResponse

from core.serializers import ErrorSerializer


class ApiSchema(AutoSchema):
    """Adds the error shape to every operation."""

    def get_response_serializers(self) -> Any:
        responses: Any = super().get_response_serializers()
        if not isinstance(responses, dict):
            responses = {200: responses}
        return {**responses, "default": OpenApiResponse(ErrorSerializer, "An error.")}
