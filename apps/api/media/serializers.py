from typing import get_args

from rest_framework import serializers

from core.serializers import CamelCaseSerializer, UploadField
from media.images import ImageSize


class ImageUploadSerializer(CamelCaseSerializer):
    image = UploadField(help_text="A JPEG, PNG or WebP file of at most 1.5 MiB and 25 megapixels.")


class UploadedImageSerializer(CamelCaseSerializer):
    image_key = serializers.UUIDField(source="key")


class ImageQuerySerializer(CamelCaseSerializer):
    size = serializers.ChoiceField(get_args(ImageSize), default="full")


class ReferencePhotoSerializer(CamelCaseSerializer):
    """Describes `ReferencePhotoData`."""

    image_key = serializers.UUIDField()
    url = serializers.CharField()
    author = serializers.CharField()
    licence = serializers.CharField()
    source_page = serializers.CharField(allow_blank=True)
