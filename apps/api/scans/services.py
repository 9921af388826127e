"""The request's side of a scan: submit, find and delete. `scans.processing` is the worker's."""

import hashlib
from datetime import timedelta
from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet

from core.errors import ApiError, ErrorCode
from core.rate_limits import RateLimit
from media.store import delete_images, store_image
from media.uploads import convert_upload
from plans.metered_jobs import run_metered_job
from plans.models import Reservation, Resource
from scans.models import COUNTED_STATUSES, FINISHED_STATUSES, Scan, ScanStatus
from scans.tasks import identify_scan
from users.models import Profile

SCAN_RATE_LIMIT = RateLimit("scans-per-profile", 120, timedelta(minutes=1))
FREE_SCAN_RATE_LIMIT = RateLimit("free-scans-per-profile", 100, timedelta(hours=1))


def submit_scan(*, profile: Profile, idempotency_key: UUID, upload: bytes) -> Scan:
    """Return the finished scan of `upload`. A repeated `idempotency_key` returns the same scan."""
    SCAN_RATE_LIMIT.consume(profile.id)
    image_files = convert_upload(upload)
    upload_sha256 = hashlib.sha256(upload).hexdigest()
    scans_with_key = profile.scans.filter(idempotency_key=idempotency_key)

    def start_identification(reservation: Reservation) -> None:
        FREE_SCAN_RATE_LIMIT.ensure_available(profile.id)
        scan, _ = profile.scans.update_or_create(
            idempotency_key=idempotency_key,
            defaults={
                "upload_sha256": upload_sha256,
                "image": store_image(image_files, owner=profile),
                "language": profile.language,
                "status": ScanStatus.PENDING,
            },
        )
        identify_scan.apply_async((scan.id, reservation.id), expires=reservation.expires_at)

    try:
        scan = run_metered_job(
            profile=profile,
            resource=Resource.SCANS,
            idempotency_key=idempotency_key,
            deadline=settings.SCAN_DEADLINE,
            find_result=get_finished_scans(profile).filter(idempotency_key=idempotency_key).first,
            start_job=start_identification,
        )
    except Exception:
        scans_with_key.filter(status=ScanStatus.PENDING).update(status=ScanStatus.FAILED)
        raise

    if scan.upload_sha256 != upload_sha256:
        # Returning the stored scan would name one plant for the photo of another.
        raise ApiError(ErrorCode.CONFLICT, "The Idempotency-Key belongs to a different image.")
    if scan.status == ScanStatus.NO_PLANT:
        FREE_SCAN_RATE_LIMIT.record_request(profile.id)
    return scan


def get_finished_scans(profile: Profile) -> QuerySet[Scan]:
    return profile.scans.filter(status__in=FINISHED_STATUSES).select_related("result")


def get_library_scans(profile: Profile) -> QuerySet[Scan]:
    return get_finished_scans(profile).filter(status__in=COUNTED_STATUSES)


def find_last_identified_plant(profile: Profile) -> str | None:
    """Return the scientific name of the newest identified scan. An uncertain match is not one."""
    identified_scans = profile.scans.filter(status=ScanStatus.IDENTIFIED).order_by("-created_at")
    return identified_scans.values_list("candidates__0__name", flat=True).first()


def delete_scan(scan: Scan) -> None:
    """Delete `scan` and its photo. The quota that it used stays used."""
    scan.profile.scan_deletions.get_or_create(scan_id=scan.id)
    if scan.image is not None:
        delete_images([scan.image])
    scan.delete()
