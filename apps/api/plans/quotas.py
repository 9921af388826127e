"""Reserves, counts and releases quota. Each change holds the lock of the profile's usage row."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from core.errors import ErrorCode
from plans.models import Reservation, Resource, Usage
from plans.plan_state import (
    advance_period,
    build_plan_state,
    create_payment_error,
    get_current_plan,
)
from users.models import Plan, Profile


def lock_usage(profile: Profile) -> Usage:
    """Lock the usage row of `profile` until the caller's transaction ends."""
    usage, _ = Usage.objects.select_for_update().get_or_create(profile=profile)
    return usage


def reserve_quota(
    *,
    profile: Profile,
    locked_usage: Usage,
    resource: Resource,
    idempotency_key: UUID,
    deadline: timedelta,
) -> tuple[Reservation, bool]:
    """Return the reservation of `idempotency_key` and whether it is new, or raise a 402 error."""
    reservations = Reservation.objects.filter(profile=profile, resource=resource)
    reservations.filter(expires_at__lte=timezone.now()).delete()
    active_reservations = {reservation.idempotency_key: reservation for reservation in reservations}
    if idempotency_key in active_reservations:
        return active_reservations[idempotency_key], False

    plan_state = build_plan_state(profile, locked_usage)
    if plan_state.get_quota(resource).remaining <= len(active_reservations):
        detail = f"The {plan_state.plan} plan has no {resource} left."
        raise create_payment_error(ErrorCode.QUOTA_EXCEEDED, detail, plan_state)
    reservation = Reservation.objects.create(
        profile=profile,
        resource=resource,
        idempotency_key=idempotency_key,
        expires_at=timezone.now() + deadline,
    )
    return reservation, True


def find_active_reservation(reservation_id: UUID) -> Reservation | None:
    reservations = Reservation.objects.select_related("profile")
    return reservations.filter(id=reservation_id, expires_at__gt=timezone.now()).first()


def settle_reservation(reservation: Reservation, *, is_counted: bool) -> bool:
    """End `reservation` within the caller's transaction, which also stores the job's result.

    Return False if it has expired or ended already. The caller must then store nothing, so a
    late or redelivered task has no effect.
    """
    usage = lock_usage(reservation.profile)
    active_reservations = Reservation.objects.filter(expires_at__gt=timezone.now())
    deleted_count, _ = active_reservations.filter(id=reservation.id).delete()
    if deleted_count and is_counted:
        increment_counter(reservation.profile, usage, Resource(reservation.resource))
    return deleted_count > 0


@transaction.atomic
def release_reservation(reservation: Reservation) -> None:
    lock_usage(reservation.profile)
    Reservation.objects.filter(id=reservation.id).delete()


def increment_counter(profile: Profile, usage: Usage, resource: Resource) -> None:
    scan_count, query_count = (1, 0) if resource == Resource.SCANS else (0, 1)
    if get_current_plan(profile) == Plan.TRIAL:
        usage.trial_scans_used += scan_count
        usage.trial_queries_used += query_count
    else:
        advance_period(usage)
        usage.scans_used += scan_count
        usage.queries_used += query_count
    usage.save()
