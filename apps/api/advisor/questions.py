"""The request's side of a question. `advisor.tasks` is the worker's."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.conf import settings
from django.db import transaction

from advisor.engine.types import AdvisorRequest
from advisor.exchanges import Exchange, build_request, find_exchange, store_exchange
from advisor.models import Thread
from advisor.replies import generate_emergency_reply
from advisor.tasks import generate_reply
from core.errors import ApiError, ErrorCode
from core.rate_limits import RateLimit
from plans.metered_jobs import run_metered_job
from plans.models import Reservation, Resource
from plans.quotas import lock_usage

QUESTION_RATE_LIMIT = RateLimit("questions-per-profile", 120, timedelta(minutes=1))
FREE_QUESTION_RATE_LIMIT = RateLimit("free-questions-per-profile", 100, timedelta(hours=1))


def ask_question(*, thread: Thread, idempotency_key: UUID, text: str) -> Exchange:
    """Return `text` with its reply. A repeated `idempotency_key` returns the same exchange."""
    request = build_request(thread, text)
    exchange = answer_emergency(thread, idempotency_key, request)
    exchange = exchange or answer_on_worker(thread, idempotency_key, request)
    if (exchange.question.thread_id, exchange.question.text) != (thread.id, text):
        raise ApiError(ErrorCode.CONFLICT, "The Idempotency-Key belongs to a different message.")
    return exchange


def answer_emergency(
    thread: Thread, idempotency_key: UUID, request: AdvisorRequest
) -> Exchange | None:
    """Answer an emergency here, with no rate limit, no quota and no need for Redis."""
    emergency_reply = generate_emergency_reply(request)
    if emergency_reply is None:
        return None
    with transaction.atomic():
        lock_usage(thread.profile)
        stored_exchange = find_exchange(thread.profile, idempotency_key)
        return stored_exchange or store_exchange(
            thread.id, idempotency_key, request, emergency_reply
        )


def answer_on_worker(thread: Thread, idempotency_key: UUID, request: AdvisorRequest) -> Exchange:
    QUESTION_RATE_LIMIT.consume(thread.profile_id)

    def start_reply(reservation: Reservation) -> None:
        FREE_QUESTION_RATE_LIMIT.ensure_available(thread.profile_id)
        # `argsrepr` keeps the message out of the worker's log.
        options: dict[str, Any] = {"expires": reservation.expires_at, "argsrepr": "()"}
        generate_reply.apply_async((thread.id, reservation.id, vars(request)), **options)

    exchange = run_metered_job(
        profile=thread.profile,
        resource=Resource.QUERIES,
        idempotency_key=idempotency_key,
        deadline=settings.REPLY_DEADLINE,
        find_result=lambda: find_exchange(thread.profile, idempotency_key),
        start_job=start_reply,
    )
    if not exchange.reply.counts_as_query:
        FREE_QUESTION_RATE_LIMIT.record_request(thread.profile_id)
    return exchange
