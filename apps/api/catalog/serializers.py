"""The OpenAPI description of the JSON that `catalog.rendering` and `catalog.services` build."""

from typing import get_args

from rest_framework import serializers

from catalog.schema import Evidence, InteractionEffect, Toxicity
from core.languages import DEFAULT_LANGUAGE, LANGUAGES
from core.serializers import CamelCaseSerializer
from media.serializers import ReferencePhotoSerializer

TOXICITY_CHOICES = get_args(Toxicity)


class StringListField(serializers.ListField):
    child = serializers.CharField()


class SourceNumbersField(serializers.ListField):
    child = serializers.IntegerField()


class CatalogQuerySerializer(CamelCaseSerializer):
    language = serializers.ChoiceField(LANGUAGES, default=DEFAULT_LANGUAGE)


class SourceSerializer(CamelCaseSerializer):
    number = serializers.IntegerField()
    short_name = serializers.CharField()
    citation = serializers.CharField()
    url = serializers.CharField(allow_null=True)


class PlantLinkSerializer(CamelCaseSerializer):
    plant_id = serializers.CharField()
    scientific_name = serializers.CharField()
    common_name = serializers.CharField()
    toxicity = serializers.ChoiceField(TOXICITY_CHOICES)


class SimilarSpeciesSerializer(CamelCaseSerializer):
    """`plantId`, `commonName` and `toxicity` are null for a species outside the catalog."""

    plant_id = serializers.CharField(allow_null=True)
    scientific_name = serializers.CharField()
    common_name = serializers.CharField(allow_null=True)
    toxicity = serializers.ChoiceField(TOXICITY_CHOICES, allow_null=True)
    difference = serializers.CharField()


class UseDetailSerializer(CamelCaseSerializer):
    title = serializers.CharField()
    text = serializers.CharField()
    evidence = serializers.ChoiceField(get_args(Evidence))
    evidence_label = serializers.CharField()
    treatment_notice = serializers.CharField(allow_null=True)
    source_numbers = SourceNumbersField()


class InteractionSerializer(CamelCaseSerializer):
    drug_class = serializers.CharField()
    drug_class_label = serializers.CharField()
    effect = serializers.ChoiceField(get_args(InteractionEffect))
    text = serializers.CharField()
    source_numbers = SourceNumbersField()


class SectionSourceNumbersSerializer(CamelCaseSerializer):
    uses = SourceNumbersField()
    preparation = SourceNumbersField()
    dosage = SourceNumbersField()
    safety = SourceNumbersField()


class PlantSerializer(PlantLinkSerializer):
    """A monograph in one language. A number in square brackets refers to `sources`."""

    rank = serializers.ChoiceField(["species", "genus"])
    family = serializers.CharField()
    synonyms = StringListField()
    local_names = serializers.DictField(child=StringListField(), help_text="By language tag.")
    unverified_names = StringListField()
    summary = serializers.CharField()
    features = serializers.CharField()
    similar_species = SimilarSpeciesSerializer(many=True)
    species = PlantLinkSerializer(many=True, help_text="Empty unless `rank` is genus.")
    safety = serializers.CharField(help_text="Markdown. Show it with `contraindications`.")
    contraindications = StringListField()
    interactions = InteractionSerializer(many=True)
    exposure_advice = serializers.CharField(
        allow_blank=True, help_text="Markdown. Empty unless the plant is poisonous."
    )
    uses = serializers.CharField(help_text="Markdown, with the same content as `useDetails`.")
    use_details = UseDetailSerializer(many=True)
    preparation = serializers.CharField(
        allow_blank=True, help_text="Markdown. Empty for a poisonous plant."
    )
    dosage = serializers.CharField(
        allow_blank=True, help_text="Markdown. Empty for a poisonous plant."
    )
    condition_ids = StringListField(help_text="The complaints for which it may be offered.")
    sources = SourceSerializer(many=True)
    section_source_numbers = SectionSourceNumbersSerializer()
    reference_photos = ReferencePhotoSerializer(many=True)
    is_identifiable = serializers.BooleanField()
    safety_version = serializers.CharField(help_text="The same in every language.")
    review_status = serializers.ChoiceField(["model_written", "clinically_reviewed"])


class TermSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    # Serializer metaclasses collect this field, so it does not replace `Field.label`.
    label = serializers.CharField()  # type: ignore[assignment]
    synonyms = StringListField(help_text="For a drug class, the names of example medicines.")


class CatalogSerializer(CamelCaseSerializer):
    version = serializers.CharField()
    language = serializers.ChoiceField(LANGUAGES)
    plants = PlantSerializer(many=True)
    conditions = TermSerializer(many=True)
    drug_classes = TermSerializer(many=True)
