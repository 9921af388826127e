from typing import Any
from uuid import UUID

from celery import shared_task
from celery.signals import worker_process_init
from django.db import transaction

from advisor import replies
from advisor.exchanges import build_request, store_exchange
from advisor.models import Thread
from plans.metered_jobs import work_on_reservation
from plans.models import Reservation
from plans.quotas import settle_reservation


@worker_process_init.connect
def load_model(**signal_arguments: Any) -> None:
    replies.load_advisor()


@shared_task
def generate_reply(thread_id: UUID, reservation_id: UUID, text: str) -> None:
    with work_on_reservation(reservation_id) as reservation:
        if reservation is not None:
            deliver_reply(Thread.objects.get(id=thread_id), reservation, text)


def deliver_reply(thread: Thread, reservation: Reservation, text: str) -> None:
    request = build_request(thread, reservation.profile, text)
    illustrated = replies.generate_reply(request)
    with transaction.atomic():
        if settle_reservation(reservation, is_counted=illustrated.reply.counts_as_query):
            store_exchange(thread, reservation.idempotency_key, request, illustrated)
