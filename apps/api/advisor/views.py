from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from advisor.models import Message, Thread
from advisor.questions import ask_question
from advisor.serializers import (
    ExchangeSerializer,
    MessageSerializer,
    NewThreadSerializer,
    QuestionSerializer,
    ThreadSerializer,
    ThreadUpdateSerializer,
)
from advisor.threads import create_thread, delete_threads, get_listed_threads
from core.idempotency import IDEMPOTENCY_KEY_PARAMETER, get_idempotency_key
from core.pagination import NewestFirstPagination
from core.serializers import parse_input
from plans.plan_state import get_plan_state
from users.authentication import get_profile


def get_own_thread(request: Request, thread_id: UUID) -> Thread:
    return get_object_or_404(get_profile(request).threads, id=thread_id)


class ThreadPagination(NewestFirstPagination):
    ordering = "-updated_at"


@extend_schema_view(get=extend_schema(operation_id="listThreads"))
class ThreadListView(ListAPIView[Thread]):
    """Lists the threads that have a reply, most recently used first."""

    pagination_class = ThreadPagination
    serializer_class = ThreadSerializer

    def get_queryset(self) -> QuerySet[Thread]:
        return get_listed_threads(get_profile(self.request))

    @extend_schema(
        operation_id="createThread", request=NewThreadSerializer, responses={201: ThreadSerializer}
    )
    def post(self, request: Request) -> Response:
        """Creates an empty thread. Its first question becomes its title."""
        fields = parse_input(NewThreadSerializer, request.data)
        thread = create_thread(profile=get_profile(request), **fields)
        return Response(ThreadSerializer(thread).data, status=201)


class ThreadView(APIView):
    @extend_schema(operation_id="getThread", responses=ThreadSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(ThreadSerializer(get_own_thread(request, id)).data)

    @extend_schema(
        operation_id="updateThread", request=ThreadUpdateSerializer, responses=ThreadSerializer
    )
    def patch(self, request: Request, id: UUID) -> Response:
        """Renames the thread, or changes the plant that it is attached to."""
        thread = get_own_thread(request, id)
        Thread.objects.filter(id=id).update(**parse_input(ThreadUpdateSerializer, request.data))
        thread.refresh_from_db()
        return Response(ThreadSerializer(thread).data)

    @extend_schema(operation_id="deleteThread", responses={204: None})
    def delete(self, request: Request, id: UUID) -> Response:
        thread = get_own_thread(request, id)
        delete_threads(Thread.objects.filter(id=thread.id))
        return Response(status=204)


@extend_schema_view(get=extend_schema(operation_id="listMessages"))
class MessageListView(ListAPIView[Message]):
    """Lists a thread's messages, newest first."""

    pagination_class = NewestFirstPagination
    serializer_class = MessageSerializer

    def get_queryset(self) -> QuerySet[Message]:
        return get_own_thread(self.request, self.kwargs["id"]).messages.all()

    @extend_schema(
        operation_id="askQuestion",
        parameters=[IDEMPOTENCY_KEY_PARAMETER],
        request=QuestionSerializer,
        responses=ExchangeSerializer,
    )
    def post(self, request: Request, id: UUID) -> Response:
        """Answers a question. An emergency is answered even at zero quota, and uses none."""
        exchange = ask_question(
            thread=get_own_thread(request, id),
            idempotency_key=get_idempotency_key(request),
            text=parse_input(QuestionSerializer, request.data)["text"],
        )
        body = {**vars(exchange), "plan_state": get_plan_state(get_profile(request))}
        return Response(ExchangeSerializer(body).data)
