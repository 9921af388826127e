from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from community.models import CommunityEntry
from community.selectors import get_entries, get_published_entries, get_readable_entries
from community.serializers import (
    EntryContentSerializer,
    EntryDetailSerializer,
    EntryFilterSerializer,
    EntrySerializer,
)
from community.submissions import delete_entry, edit_entry, submit_entry
from core.idempotency import IDEMPOTENCY_KEY_PARAMETER, get_idempotency_key
from core.pagination import NewestFirstPagination
from core.serializers import parse_input
from users.authentication import get_profile


class PublicationPagination(NewestFirstPagination):
    ordering = "-published_at"


@extend_schema_view(
    get=extend_schema(operation_id="listEntries", parameters=[EntryFilterSerializer])
)
class EntryListView(ListAPIView[CommunityEntry]):
    """Lists approved entries, most recently published first, without those of hidden authors."""

    pagination_class = PublicationPagination
    serializer_class = EntrySerializer

    def get_queryset(self) -> QuerySet[CommunityEntry]:
        filters = parse_input(EntryFilterSerializer, self.request.query_params)
        return get_published_entries(get_profile(self.request), **filters)

    @extend_schema(
        operation_id="submitEntry",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=EntryContentSerializer,
        responses={201: EntrySerializer},
    )
    def post(self, request: Request) -> Response:
        """Submits an entry for moderation. Needs a paid plan."""
        entry = submit_entry(
            author=get_profile(request),
            idempotency_key=get_idempotency_key(request),
            content=parse_input(EntryContentSerializer, request.data),
        )
        return Response(EntrySerializer(entry, context={"request": request}).data, status=201)


@extend_schema_view(get=extend_schema(operation_id="listOwnEntries"))
class OwnEntryListView(ListAPIView[CommunityEntry]):
    """Lists the caller's entries in every status, newest first."""

    pagination_class = NewestFirstPagination
    serializer_class = EntrySerializer

    def get_queryset(self) -> QuerySet[CommunityEntry]:
        return get_entries().filter(author=get_profile(self.request))


class EntryView(APIView):
    @extend_schema(operation_id="getEntry", responses=EntryDetailSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        entry = get_object_or_404(get_readable_entries(get_profile(request)), id=id)
        return Response(EntryDetailSerializer(entry, context={"request": request}).data)

    @extend_schema(
        operation_id="editEntry", request=EntryContentSerializer, responses=EntrySerializer
    )
    def put(self, request: Request, id: UUID) -> Response:
        """Replaces a pending or rejected entry, which becomes pending."""
        content = parse_input(EntryContentSerializer, request.data)
        entry = edit_entry(author=get_profile(request), entry_id=id, content=content)
        return Response(EntrySerializer(entry, context={"request": request}).data)

    @extend_schema(operation_id="deleteEntry", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        """Deletes or withdraws the caller's entry."""
        delete_entry(author=get_profile(request), entry_id=id)
        return Response(status=204)
