"""The base class of routes that need no session, and the health routes."""

from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.redis_client import get_redis


class PublicView(APIView):
    authentication_classes = ()
    permission_classes = ()


class LivenessView(PublicView):
    @extend_schema(operation_id="checkLiveness", responses={204: None})
    def get(self, request: Request) -> Response:
        """Succeeds while the process serves requests. The app uses it to detect a connection."""
        return Response(status=204)


class ReadinessView(PublicView):
    @extend_schema(operation_id="checkReadiness", responses={204: None})
    def get(self, request: Request) -> Response:
        """Succeeds when PostgreSQL and Redis answer."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        get_redis().ping()
        return Response(status=204)
