from rest_framework import serializers

from core.languages import DEFAULT_LANGUAGE, LANGUAGES
from core.serializers import CamelCaseSerializer


class EmailAddressField(serializers.EmailField):
    """An address in which case and spaces are ignored; phone keyboards add both."""

    def to_internal_value(self, data: str) -> str:
        return "".join(super().to_internal_value(data).split()).lower()


class CodeField(serializers.RegexField):
    """Six digits, in which spaces are ignored."""

    def __init__(self) -> None:
        super().__init__(r"^[0-9]{6}$")

    def to_internal_value(self, data: str) -> str:
        return "".join(super().to_internal_value(data).split())


class CodeSerializer(CamelCaseSerializer):
    email = EmailAddressField(max_length=254)
    language = serializers.ChoiceField(LANGUAGES, default=DEFAULT_LANGUAGE)


class CodeVerificationSerializer(CodeSerializer):
    code = CodeField()


class PasskeySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    created_at = serializers.DateTimeField()
    last_used_at = serializers.DateTimeField(allow_null=True)


class PasskeyOptionsSerializer(CamelCaseSerializer):
    public_key = serializers.DictField(help_text="The options, in WebAuthn's JSON form.")


class PasskeyCredentialSerializer(CamelCaseSerializer):
    credential = serializers.DictField(help_text="The credential, in WebAuthn's JSON form.")


class PasskeyRegistrationSerializer(PasskeyCredentialSerializer):
    name = serializers.CharField(max_length=60, allow_blank=True, default="")


class PasskeyLoginSerializer(PasskeyCredentialSerializer):
    language = serializers.ChoiceField(LANGUAGES, required=False)
