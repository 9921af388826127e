from typing import Any, cast, get_args

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from catalog.schema import Toxicity
from catalog.services import get_plant
from community.catalog_match import find_entry_monograph
from community.models import (
    MAX_PHOTO_COUNT,
    MAX_REASON_LENGTH,
    CommunityEntry,
    EntryStatus,
    EntryType,
    ReportReason,
)
from community.selectors import can_read_preparation
from core.languages import LANGUAGES, Language
from core.serializers import CamelCaseSerializer, NullableCharField
from users.authentication import get_profile


class EntryContentSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(EntryType.values)
    plant_name = serializers.CharField(min_length=2, max_length=120)
    title = serializers.CharField(min_length=5, max_length=80)
    preparation = serializers.CharField(max_length=2000, allow_blank=True, default="")
    uses = serializers.CharField(max_length=2000, allow_blank=True, default="")
    cautions = serializers.CharField(min_length=10, max_length=1000)
    language = serializers.ChoiceField(LANGUAGES)
    photo_keys = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_PHOTO_COUNT, default=list
    )

    def validate(self, fields: dict[str, Any]) -> dict[str, Any]:
        return {**fields, "photo_keys": list(dict.fromkeys(fields["photo_keys"]))}


class EntryFilterSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(EntryType.values, required=False)
    language = serializers.ChoiceField(LANGUAGES, required=False)
    search = serializers.CharField(max_length=100, allow_blank=True, required=False)


class AuthorSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    display_name = serializers.CharField()


class CatalogMatchSerializer(CamelCaseSerializer):
    """The catalog taxon that `plantName` refers to."""

    plant_id = serializers.CharField()
    scientific_name = serializers.CharField()
    toxicity = serializers.ChoiceField(get_args(Toxicity))

    def get_attribute(self, entry: CommunityEntry) -> Any:
        return find_entry_monograph(entry.plant_name)


class EntrySerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    author = AuthorSerializer(allow_null=True, help_text="Null for a former member.")
    type = serializers.ChoiceField(EntryType.values)
    plant_name = serializers.CharField()
    catalog_match = CatalogMatchSerializer(allow_null=True)
    title = serializers.CharField()
    preparation = serializers.SerializerMethodField(
        help_text="Empty for a poisonous plant, except to the author and moderators."
    )
    uses = serializers.CharField(allow_blank=True)
    cautions = serializers.CharField()
    language = serializers.ChoiceField(LANGUAGES)
    photo_keys = serializers.ListField(child=serializers.UUIDField())
    status = serializers.ChoiceField(EntryStatus.values)
    reject_reason = NullableCharField()
    report_count = serializers.IntegerField()
    revision = serializers.IntegerField()
    created_at = serializers.DateTimeField()

    def get_preparation(self, entry: CommunityEntry) -> str:
        reader = get_profile(self.context["request"])
        return entry.preparation if can_read_preparation(reader, entry) else ""


class CatalogWarningsSerializer(CamelCaseSerializer):
    """Describes the catalog's warnings, in the reader's language."""

    common_name = serializers.CharField()
    safety = serializers.CharField(help_text="Markdown.")
    contraindications = serializers.ListField(child=serializers.CharField())


class EntryDetailSerializer(EntrySerializer):
    catalog_warnings = serializers.SerializerMethodField("get_catalog_warnings")
    is_reported = serializers.SerializerMethodField("get_is_reported")

    @extend_schema_field(CatalogWarningsSerializer(allow_null=True))
    def get_catalog_warnings(self, entry: CommunityEntry) -> dict[str, Any] | None:
        monograph = find_entry_monograph(entry.plant_name)
        if monograph is None:
            return None
        language = cast(Language, get_profile(self.context["request"]).language)
        plant = get_plant(monograph.plant_id, language)
        return {field: plant[field] for field in ("commonName", "safety", "contraindications")}

    def get_is_reported(self, entry: CommunityEntry) -> bool:
        """Whether the reader has reported the entry since its last decision."""
        return entry.reports.filter(reporter=get_profile(self.context["request"])).exists()


class ReportSerializer(CamelCaseSerializer):
    reason = serializers.ChoiceField(ReportReason.values)
    details = serializers.CharField(max_length=MAX_REASON_LENGTH, allow_blank=True, required=False)


class QueuedEntrySerializer(EntrySerializer):
    reports = ReportSerializer(many=True)


class HiddenAuthorSerializer(CamelCaseSerializer):
    author = AuthorSerializer()


class ApprovalSerializer(CamelCaseSerializer):
    revision = serializers.IntegerField(help_text="The revision that the moderator read.")


class RefusalSerializer(ApprovalSerializer):
    reason = serializers.CharField(max_length=MAX_REASON_LENGTH)
