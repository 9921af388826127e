"""Keeps responses out of HTTP caches."""

from django.http import HttpRequest, HttpResponseBase
from django.utils.deprecation import MiddlewareMixin


class NoStoreMiddleware(MiddlewareMixin):
    """Forbids storing a response that sets no policy of its own.

    Android and iOS otherwise write each response to a disk cache that all accounts on the phone
    share, and that outlasts a sign-out and an account deletion.
    """

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        response.headers.setdefault("Cache-Control", "no-store")
        return response
