from typing import Any, get_args

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from catalog.schema import Toxicity
from catalog.serializers import PlantSerializer
from core.languages import LANGUAGES
from core.serializers import (
    CamelCaseSerializer,
    NullableChoiceField,
    PlanStateSerializer,
    create_rendered_field,
)
from media.serializers import ReferencePhotoSerializer
from scans.identification.types import IdentificationStatus, PhotoTip
from scans.models import Scan, ScanStatus
from scans.snapshots import load_snapshot


class CandidateSerializer(CamelCaseSerializer):
    """Describes the output of `scans.rendering.render_candidate`."""

    name = serializers.CharField(help_text="The scientific name.")
    confidence = serializers.FloatField()
    plant_id = serializers.CharField(
        allow_null=True, help_text="Null for a poisonous species outside the catalog."
    )
    common_name = serializers.CharField()
    toxicity = serializers.ChoiceField(get_args(Toxicity))
    features = serializers.CharField(allow_blank=True)
    reference_photos = ReferencePhotoSerializer(many=True)


class PlantResultSerializer(PlantSerializer):
    """A catalog page as an identified scan showed it."""

    id = serializers.UUIDField()
    scan_id = serializers.UUIDField()
    confidence = serializers.FloatField()
    candidates = CandidateSerializer(many=True)
    image_urls = serializers.ListField(child=serializers.CharField())
    language = serializers.ChoiceField(LANGUAGES)
    cached_at = serializers.DateTimeField()


@extend_schema_field(PlantResultSerializer)
class PlantResultField(serializers.Field[Scan, Any, Any, Any]):
    def get_attribute(self, scan: Scan) -> Scan | None:
        return scan if scan.status == ScanStatus.IDENTIFIED else None

    def to_representation(self, scan: Scan) -> dict[str, Any]:
        plant = load_snapshot(scan.result.snapshot_id)
        return {
            **plant,
            "id": scan.result.id,
            "scanId": scan.id,
            "confidence": scan.confidence,
            "candidates": scan.candidates,
            "imageUrls": [photo["url"] for photo in plant["referencePhotos"]],
            "language": scan.language,
            "cachedAt": scan.result.cached_at,
        }


class ScanSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    status = serializers.ChoiceField(get_args(IdentificationStatus))
    image_key = serializers.UUIDField(source="image_id", allow_null=True)
    created_at = serializers.DateTimeField()
    language = serializers.ChoiceField(LANGUAGES)
    confidence = serializers.FloatField()
    candidates = create_rendered_field(CandidateSerializer(many=True))
    poison_warnings = create_rendered_field(CandidateSerializer(many=True))
    photo_tip = NullableChoiceField(get_args(PhotoTip))
    is_demo = serializers.BooleanField()
    result = PlantResultField(allow_null=True)


class ScanDeletionSerializer(CamelCaseSerializer):
    scan_id = serializers.UUIDField()


class ScanResponseSerializer(CamelCaseSerializer):
    scan = ScanSerializer()
    plan_state = PlanStateSerializer()
