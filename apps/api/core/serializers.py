"""The base class of the API's serializers, and the shapes that every app uses."""

from collections.abc import Sequence
from typing import Any, TypeVar

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from pydantic.alias_generators import to_camel
from rest_framework import serializers

from core.errors import ErrorCode

AnyField = serializers.Field[Any, Any, Any, Any]
SerializerType = TypeVar("SerializerType", bound=serializers.BaseSerializer[Any])


class CamelCaseSerializer(serializers.Serializer[Any]):
    """Declares fields in snake_case and exchanges them in camelCase.

    Instances and `validated_data` keep the snake_case names.
    """

    def get_fields(self) -> dict[str, AnyField]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = to_camel(name)
            if json_name != name and field.source is None:
                field.source = name
            fields[json_name] = field
        return fields


def parse_input(serializer_class: type[SerializerType], data: object) -> dict[str, Any]:
    """Return the validated fields of `data`, or raise the error that becomes a 400 response."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def create_rendered_field(schema: Any, **options: Any) -> AnyField:
    """Return an output field for data that already has the JSON shape of serializer `schema`."""

    @extend_schema_field(schema)
    class RenderedField(serializers.JSONField):
        pass

    return RenderedField(**options)


@extend_schema_field(OpenApiTypes.BINARY)
class UploadField(serializers.FileField):
    """A file of a multipart request."""


class BlankAsNullMixin:
    """Outputs null for the empty string, with which Django's text columns store "none"."""

    def to_representation(self, value: Any) -> Any:
        return value or None


class NullableCharField(BlankAsNullMixin, serializers.CharField):
    def __init__(self, **options: Any) -> None:
        super().__init__(allow_null=True, **options)


class NullableChoiceField(BlankAsNullMixin, serializers.ChoiceField):
    def __init__(self, choices: Sequence[str], **options: Any) -> None:
        super().__init__(choices, allow_null=True, **options)


class QuotaSerializer(CamelCaseSerializer):
    used = serializers.IntegerField()
    limit = serializers.IntegerField()
    remaining = serializers.IntegerField()


class PlanStateSerializer(CamelCaseSerializer):
    plan = serializers.ChoiceField(["trial", "practitioner", "institution"])
    plan_expires_at = serializers.DateTimeField(allow_null=True)
    period_resets_at = serializers.DateTimeField(allow_null=True)
    scans = QuotaSerializer()
    queries = QuotaSerializer()


class ErrorSerializer(CamelCaseSerializer):
    code = serializers.ChoiceField([code.value for code in ErrorCode])
    detail = serializers.CharField(help_text="English text for developers.")
    field_errors = serializers.DictField(
        child=serializers.ListField(child=serializers.CharField()), required=False
    )
    plan_state = PlanStateSerializer(required=False)
    retry_after_seconds = serializers.IntegerField(required=False)
    is_account_deleted = serializers.BooleanField(
        required=False, help_text="With 401: the phone must erase its copy of the account's data."
    )
