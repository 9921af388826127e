"""Response compression."""

from django.http import HttpRequest, HttpResponseBase
from django.middleware.gzip import GZipMiddleware


class JsonGZipMiddleware(GZipMiddleware):
    """Compresses JSON only: images are compressed already, and admin pages hold CSRF tokens."""

    # As the last middleware, this makes Django run those before it in one thread switch, instead
    # of one for each of their hooks.
    async_capable = False

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        if response.get("Content-Type") != "application/json":
            return response
        return super().process_response(request, response)
