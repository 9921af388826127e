from datetime import timedelta
from typing import Any
from uuid import UUID

from celery import shared_task
from celery.signals import worker_process_init
from django.utils import timezone

from catalog.loader import get_catalog
from plans.metered_jobs import work_on_reservation
from scans.classifier import get_classifier
from scans.models import COUNTED_STATUSES, Scan
from scans.processing import process_scan

UNLISTED_SCAN_LIFETIME = timedelta(days=1)


@worker_process_init.connect
def load_model(**signal_arguments: Any) -> None:
    """Load the catalog and the model before the first scan instead of during it."""
    try:
        get_catalog()
        get_classifier()
    except Exception as error:
        # Celery logs a signal handler's exception and carries on; SystemExit stops the worker.
        raise SystemExit(f"The worker cannot identify photos: {error}") from error


@shared_task
def identify_scan(scan_id: UUID, reservation_id: UUID) -> None:
    with work_on_reservation(reservation_id) as reservation:
        if reservation is not None:
            process_scan(scan_id, reservation)


@shared_task
def purge_unlisted_scans() -> None:
    """Delete failed and `no_plant` scans, which are kept only to answer retries."""
    cutoff = timezone.now() - UNLISTED_SCAN_LIFETIME
    Scan.objects.exclude(status__in=COUNTED_STATUSES).filter(created_at__lt=cutoff).delete()
