from typing import Any, get_args

from rest_framework import serializers

from advisor.engine.types import ReplyType
from advisor.models import MAX_MESSAGE_LENGTH, MAX_TITLE_LENGTH, MessageRole
from catalog.loader import get_catalog
from catalog.serializers import SourceSerializer
from core.languages import LANGUAGES
from core.serializers import (
    CamelCaseSerializer,
    NullableCharField,
    NullableChoiceField,
    PlanStateSerializer,
    create_rendered_field,
)
from media.serializers import ReferencePhotoSerializer


class ThreadSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    title = serializers.CharField(allow_blank=True)
    plant_name = NullableCharField()
    last_question = serializers.CharField(allow_blank=True)
    updated_at = serializers.DateTimeField()


class NewThreadSerializer(CamelCaseSerializer):
    plant_name = serializers.CharField(
        max_length=120, allow_null=True, required=False, help_text="A catalog taxon, or null."
    )

    def validate(self, fields: dict[str, Any]) -> dict[str, Any]:
        if "plant_name" not in fields:
            return fields
        return {**fields, "plant_name": get_accepted_name(fields["plant_name"])}


class ThreadUpdateSerializer(NewThreadSerializer):
    title = serializers.CharField(max_length=MAX_TITLE_LENGTH, required=False)


def get_accepted_name(plant_name: str | None) -> str:
    if plant_name is None:
        return ""
    monograph = get_catalog().find_monograph(plant_name)
    if monograph is None:
        raise serializers.ValidationError({"plantName": "Not in the catalog."}, "invalid_choice")
    return monograph.scientific_name


class QuestionSerializer(CamelCaseSerializer):
    text = serializers.CharField(max_length=MAX_MESSAGE_LENGTH)


class ReplyPhotoSerializer(ReferencePhotoSerializer):
    scientific_name = serializers.CharField()


class MessageSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    thread_id = serializers.UUIDField()
    role = serializers.ChoiceField(MessageRole.values)
    text = serializers.CharField(help_text="Markdown in a reply; plain text in a question.")
    language = serializers.ChoiceField(LANGUAGES)
    created_at = serializers.DateTimeField()
    reply_type = NullableChoiceField(get_args(ReplyType))
    scientific_names = serializers.ListField(child=serializers.CharField())
    safety_notes = serializers.ListField(child=serializers.CharField())
    follow_ups = serializers.ListField(child=serializers.CharField())
    sources = SourceSerializer(many=True)
    image_urls = serializers.ListField(child=serializers.CharField())
    reference_photos = create_rendered_field(ReplyPhotoSerializer(many=True))
    counts_as_query = serializers.BooleanField()


class ExchangeSerializer(CamelCaseSerializer):
    question = MessageSerializer()
    reply = MessageSerializer()
    thread = ThreadSerializer(source="reply.thread")
    plan_state = PlanStateSerializer()
