"""Runs a scan or a reply on a worker, within a deadline, counting it at most once.

The request calls `run_metered_job`. The task does its work inside `work_on_reservation` and stores
the result in one transaction with `settle_reservation`.
"""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from django.db import connection, transaction
from django.utils import timezone

from core.errors import ApiError, ErrorCode
from core.job_notifications import notify_job_finished, wait_for_job
from plans.models import Reservation, Resource
from plans.quotas import find_active_reservation, lock_usage, release_reservation, reserve_quota
from users.models import Profile

Result = TypeVar("Result")


def run_metered_job(
    *,
    profile: Profile,
    resource: Resource,
    idempotency_key: UUID,
    deadline: timedelta,
    find_result: Callable[[], Result | None],
    start_job: Callable[[Reservation], None],
) -> Result:
    """Return the result of `idempotency_key`: the stored one, a running job's, or a new job's."""
    with transaction.atomic():
        usage = lock_usage(profile)
        if (stored_result := find_result()) is not None:
            return stored_result
        reservation, is_new = reserve_quota(
            profile=profile,
            locked_usage=usage,
            resource=resource,
            idempotency_key=idempotency_key,
            deadline=deadline,
        )

    try:
        if is_new:
            start_job(reservation)
        # Returns the connection to the pool, so waiting requests cannot exhaust it.
        connection.close()
        wait_for_job(reservation.id, reservation.expires_at - timezone.now())
    finally:
        result = find_result()
        if result is None:
            # The release waits for a worker that is committing, so the second read is final.
            release_reservation(reservation)
            result = find_result()

    if result is None:
        detail = f"The {resource} job failed or exceeded {deadline}. Nothing was counted."
        raise ApiError(ErrorCode.SERVICE_UNAVAILABLE, detail)
    return result


@contextmanager
def work_on_reservation(reservation_id: UUID) -> Iterator[Reservation | None]:
    """Yield the reservation, or None if it has ended, and notify its requests afterwards."""
    try:
        yield find_active_reservation(reservation_id)
    finally:
        notify_job_finished(reservation_id)
