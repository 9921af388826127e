from django.http import HttpResponse, HttpResponseBase
from django.utils.cache import get_conditional_response
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework.request import Request
from rest_framework.views import APIView

from catalog.serializers import CatalogQuerySerializer, CatalogSerializer
from catalog.services import get_encoded_catalog
from core.serializers import parse_input


class CatalogView(APIView):
    @extend_schema(
        operation_id="getCatalog",
        parameters=[CatalogQuerySerializer],
        responses={
            200: CatalogSerializer,
            304: OpenApiResponse(description="`If-None-Match` holds the current ETag."),
        },
    )
    def get(self, request: Request) -> HttpResponseBase:
        """Returns every plant in one language, for use offline."""
        language = parse_input(CatalogQuerySerializer, request.query_params)["language"]
        catalog = get_encoded_catalog(language)
        headers = {
            "ETag": catalog.etag,
            "Cache-Control": "private, no-cache",
            "Vary": "Accept-Encoding",
        }
        content = catalog.content
        # The middleware would compress the same body again for every request.
        if "gzip" in request.headers.get("Accept-Encoding", ""):
            content, headers["Content-Encoding"] = catalog.gzip_content, "gzip"
        response = HttpResponse(content, "application/json", headers=headers)
        return get_conditional_response(request, etag=catalog.etag, response=response) or response
