from datetime import timedelta
from typing import Any
from uuid import UUID

from django.http import Http404, HttpResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.rate_limits import RateLimit
from core.serializers import parse_input
from media.models import StoredImage
from media.serializers import ImageQuerySerializer, ImageUploadSerializer, UploadedImageSerializer
from media.store import read_image_file, store_image
from media.uploads import convert_upload
from users.authentication import get_profile

UPLOAD_RATE_LIMIT = RateLimit("uploads-per-profile", 60, timedelta(hours=1))


class ImageUploadView(APIView):
    parser_classes = (MultiPartParser,)

    @extend_schema(
        operation_id="uploadImage",
        request=ImageUploadSerializer,
        responses={201: UploadedImageSerializer},
    )
    def post(self, request: Request) -> Response:
        """Stores a photo. It is deleted after a day unless an entry uses its key."""
        profile = get_profile(request)
        UPLOAD_RATE_LIMIT.consume(profile.id)
        upload = parse_input(ImageUploadSerializer, request.data)["image"]
        stored_image = store_image(convert_upload(upload.read()), owner=profile)
        return Response(UploadedImageSerializer(stored_image).data, status=201)


class ImageView(APIView):
    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        # `Accept: image/jpeg` matches no JSON renderer, which serves the errors only.
        return super().perform_content_negotiation(request, force=True)

    @extend_schema(
        operation_id="getImage",
        parameters=[ImageQuerySerializer],
        responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, key: UUID) -> HttpResponse:
        """Returns 404 for an image that the caller may not read, as for a missing one."""
        size = parse_input(ImageQuerySerializer, request.query_params)["size"]
        stored_image = get_object_or_404(StoredImage, key=key)
        if not stored_image.is_readable_by(get_profile(request)):
            raise Http404
        try:
            return HttpResponse(read_image_file(stored_image, size), "image/jpeg")
        except FileNotFoundError as error:
            # A restored backup can have the row of a photo that was deleted during the backup.
            raise Http404 from error
