from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from community.models import CommunityEntry, EntryStatus
from community.moderation import decide_entry
from community.selectors import get_moderation_queue
from community.serializers import (
    ApprovalSerializer,
    EntrySerializer,
    QueuedEntrySerializer,
    RefusalSerializer,
)
from core.pagination import NewestFirstPagination
from core.serializers import parse_input
from users.authentication import get_profile


class IsModerator(IsAuthenticated):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return super().has_permission(request, view) and get_profile(request).is_moderator


class QueuePagination(NewestFirstPagination):
    ordering = "status_changed_at"


@extend_schema_view(get=extend_schema(operation_id="listModerationQueue"))
class QueueView(ListAPIView[CommunityEntry]):
    """Lists pending entries, longest waiting first."""

    permission_classes = (IsModerator,)
    pagination_class = QueuePagination
    serializer_class = QueuedEntrySerializer

    def get_queryset(self) -> QuerySet[CommunityEntry]:
        return get_moderation_queue()


class DecisionView(APIView):
    permission_classes = (IsModerator,)
    serializer_class: type[ApprovalSerializer]
    status: EntryStatus

    @extend_schema(responses=EntrySerializer)
    def post(self, request: Request, id: UUID) -> Response:
        """Decides an entry. Returns 409 if it has changed since `revision` or is decided."""
        fields = parse_input(self.serializer_class, request.data)
        moderator = get_profile(request)
        entry = decide_entry(moderator=moderator, entry_id=id, status=self.status, **fields)
        return Response(EntrySerializer(entry, context={"request": request}).data)


@extend_schema_view(post=extend_schema(operation_id="approveEntry"))
class ApprovalView(DecisionView):
    serializer_class = ApprovalSerializer
    status = EntryStatus.APPROVED


@extend_schema_view(post=extend_schema(operation_id="rejectEntry"))
class RejectionView(DecisionView):
    serializer_class = RefusalSerializer
    status = EntryStatus.REJECTED


@extend_schema_view(post=extend_schema(operation_id="removeEntry"))
class RemovalView(DecisionView):
    serializer_class = RefusalSerializer
    status = EntryStatus.REMOVED
