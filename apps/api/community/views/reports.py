from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from community.models import HiddenAuthor
from community.reports import hide_author, report_entry
from community.serializers import HiddenAuthorSerializer, ReportSerializer
from core.pagination import NewestFirstPagination
from core.serializers import parse_input
from users.authentication import get_profile


class ReportView(APIView):
    @extend_schema(operation_id="reportEntry", request=ReportSerializer, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        """Reports a published entry. A second report by the same member changes nothing."""
        fields = parse_input(ReportSerializer, request.data)
        report_entry(reporter=get_profile(request), entry_id=id, **fields)
        return Response(status=204)


class HideAuthorView(APIView):
    @extend_schema(operation_id="hideAuthor", request=None, responses={204: None})
    def post(self, request: Request, id: UUID) -> Response:
        """Removes the entries of this entry's author from the caller's list."""
        hide_author(reader=get_profile(request), entry_id=id)
        return Response(status=204)


@extend_schema_view(get=extend_schema(operation_id="listHiddenAuthors"))
class HiddenAuthorListView(ListAPIView[HiddenAuthor]):
    """Lists the authors that the caller has hidden."""

    pagination_class = NewestFirstPagination
    serializer_class = HiddenAuthorSerializer

    def get_queryset(self) -> QuerySet[HiddenAuthor]:
        return get_profile(self.request).hidden_authors.select_related("author")


class HiddenAuthorView(APIView):
    @extend_schema(operation_id="unhideAuthor", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        """Shows the author with profile `id` again."""
        get_profile(request).hidden_authors.filter(author_id=id).delete()
        return Response(status=204)
