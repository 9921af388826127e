"""What a reader does about an entry: report it, or hide its author."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.db.models.functions import Greatest
from django.shortcuts import get_object_or_404

from community.models import CommunityEntry, EntryStatus, Report
from community.status import save_with_status
from core.errors import ApiError, ErrorCode
from core.rate_limits import RateLimit
from users.models import Profile

REPORT_THRESHOLD = 3
REPORT_RATE_LIMIT = RateLimit("reports-per-profile", 30, timedelta(hours=1))


@transaction.atomic
def report_entry(*, reporter: Profile, entry_id: UUID, reason: str, details: str = "") -> None:
    """Record the one report of `reporter`. At `REPORT_THRESHOLD` the entry returns to pending."""
    REPORT_RATE_LIMIT.consume(reporter.id)
    entry = get_object_or_404(CommunityEntry.objects.select_for_update(), id=entry_id)
    if entry.reports.filter(reporter=reporter).exists():
        return
    if entry.status != EntryStatus.APPROVED:
        raise ApiError(ErrorCode.NOT_FOUND, "The entry is not published.")
    if entry.author_id == reporter.id:
        raise ApiError(ErrorCode.FORBIDDEN, "An author cannot report their own entry.")

    entry.reports.create(reporter=reporter, reason=reason, details=details)
    entry.report_count = entry.reports.count()
    if entry.report_count >= REPORT_THRESHOLD:
        save_with_status(entry, EntryStatus.PENDING)
    else:
        entry.save(update_fields=["report_count"])


def hide_author(*, reader: Profile, entry_id: UUID) -> None:
    entry = get_object_or_404(CommunityEntry, id=entry_id, status=EntryStatus.APPROVED)
    if entry.author_id in (None, reader.id):
        raise ApiError(ErrorCode.FORBIDDEN, "The author is the reader or a former member.")
    reader.hidden_authors.get_or_create(author_id=entry.author_id)


@transaction.atomic
def delete_reports(reporter: Profile) -> None:
    reported_entries = CommunityEntry.objects.filter(reports__reporter=reporter)
    reported_entries.update(report_count=Greatest(F("report_count") - 1, 0))
    Report.objects.filter(reporter=reporter).delete()
