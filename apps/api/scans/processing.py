"""The worker's side of a scan: identify the photo, then store and count the result together."""

from typing import cast
from uuid import UUID

from django.db import transaction

from core.languages import Language
from events.publishing import get_profile_group, publish_event
from media.models import Audience, StoredImage
from media.store import attach_images, read_image_file
from plans.models import Reservation
from plans.quotas import settle_reservation
from scans.classifier import identify_stored_jpeg
from scans.models import COUNTED_STATUSES, PlantResult, Scan
from scans.rendering import render_identification
from scans.snapshots import store_snapshot


def process_scan(scan_id: UUID, reservation: Reservation) -> None:
    scan = Scan.objects.select_related("image").get(id=scan_id)
    assert scan.image is not None
    identification = identify_stored_jpeg(read_image_file(scan.image, "full"))
    rendered = render_identification(identification, cast(Language, scan.language))
    is_counted = identification.status in COUNTED_STATUSES

    with transaction.atomic():
        if not settle_reservation(reservation, is_counted=is_counted):
            return
        if is_counted:
            attach_images(StoredImage.objects.filter(key=scan.image.key), Audience.OWNER)
            publish_event(get_profile_group(scan.profile_id), "scanFinished")
        else:
            scan.image = None
        scan.status = identification.status
        scan.confidence = identification.confidence
        scan.candidates = rendered.candidates
        scan.poison_warnings = rendered.poison_warnings
        scan.photo_tip = identification.photo_tip or ""
        scan.is_demo = identification.is_demo
        scan.save()
        if rendered.plant is not None:
            PlantResult.objects.create(scan=scan, snapshot=store_snapshot(rendered.plant))
