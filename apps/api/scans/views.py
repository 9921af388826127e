from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from core.idempotency import IDEMPOTENCY_KEY_PARAMETER, get_idempotency_key
from core.pagination import NewestFirstPagination
from core.serializers import parse_input
from media.serializers import ImageUploadSerializer
from plans.plan_state import get_plan_state
from scans.models import Scan, ScanDeletion
from scans.serializers import ScanDeletionSerializer, ScanResponseSerializer, ScanSerializer
from scans.services import delete_scan, get_library_scans, submit_scan
from users.authentication import get_profile


@extend_schema_view(
    get=extend_schema(
        operation_id="listScans", description="Lists identified and uncertain scans, newest first."
    )
)
class ScanListView(ListAPIView[Scan]):
    parser_classes = (MultiPartParser,)
    pagination_class = NewestFirstPagination
    serializer_class = ScanSerializer

    def get_queryset(self) -> QuerySet[Scan]:
        return get_library_scans(get_profile(self.request))

    @extend_schema(
        operation_id="createScan",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=ImageUploadSerializer,
        responses=ScanResponseSerializer,
    )
    def post(self, request: Request) -> Response:
        """Identifies a photo. Only an identified or uncertain scan uses quota."""
        profile = get_profile(request)
        scan = submit_scan(
            profile=profile,
            idempotency_key=get_idempotency_key(request),
            upload=parse_input(ImageUploadSerializer, request.data)["image"].read(),
        )
        body = {"scan": scan, "plan_state": get_plan_state(profile)}
        return Response(ScanResponseSerializer(body).data)


@extend_schema_view(get=extend_schema(operation_id="listScanDeletions"))
class ScanDeletionListView(ListAPIView[ScanDeletion]):
    """Lists the caller's deleted scans, most recently deleted first."""

    pagination_class = NewestFirstPagination
    serializer_class = ScanDeletionSerializer

    def get_queryset(self) -> QuerySet[ScanDeletion]:
        return get_profile(self.request).scan_deletions.all()


class ScanView(APIView):
    @extend_schema(operation_id="getScan", responses=ScanSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        scan = get_object_or_404(get_library_scans(get_profile(request)), id=id)
        return Response(ScanSerializer(scan).data)

    @extend_schema(operation_id="deleteScan", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        delete_scan(get_object_or_404(get_library_scans(get_profile(request)), id=id))
        return Response(status=204)
