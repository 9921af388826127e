from typing import Any
from uuid import UUID

from celery import shared_task
from celery.signals import worker_process_init
from django.db import transaction

from advisor import replies
from advisor.engine.types import AdvisorRequest
from advisor.exchanges import store_exchange
from plans.metered_jobs import work_on_reservation
from plans.models import Reservation
from plans.quotas import settle_reservation


@worker_process_init.connect
def load_model(**signal_arguments: Any) -> None:
    replies.load_advisor()


@shared_task
def generate_reply(thread_id: UUID, reservation_id: UUID, request_fields: dict[str, Any]) -> None:
    """`request_fields` is the `AdvisorRequest` that the API built to detect an emergency."""
    with work_on_reservation(reservation_id) as reservation:
        if reservation is not None:
            deliver_reply(thread_id, reservation, AdvisorRequest(**request_fields))


def deliver_reply(thread_id: UUID, reservation: Reservation, request: AdvisorRequest) -> None:
    illustrated = replies.generate_reply(request)
    with transaction.atomic():
        if settle_reservation(reservation, is_counted=illustrated.reply.counts_as_query):
            store_exchange(thread_id, reservation.idempotency_key, request, illustrated)
