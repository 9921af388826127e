"""Conventions of the generated OpenAPI file."""

from typing import Any

from drf_spectacular.openapi import AutoSchema

from core.serializers import ErrorSerializer


class ApiSchema(AutoSchema):
    """Adds the error shape to every operation."""

    def get_operation(self, *arguments: Any, **options: Any) -> dict[str, Any] | None:
        operation = super().get_operation(*arguments, **options)
        if operation is not None:
            error_schema = self.resolve_serializer(ErrorSerializer, "response").ref
            operation["responses"]["default"] = {
                "description": "An error.",
                "content": {"application/json": {"schema": error_schema}},
            }
        return operation
