"""A moderator's decisions."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from community.models import CommunityEntry, EntryStatus, ModerationDecision
from community.status import save_with_status
from core.errors import ApiError, ErrorCode
from users.models import Profile

# The status that an entry must have to receive each decision.
REQUIRED_STATUSES = {
    EntryStatus.APPROVED: EntryStatus.PENDING,
    EntryStatus.REJECTED: EntryStatus.PENDING,
    EntryStatus.REMOVED: EntryStatus.APPROVED,
}


@transaction.atomic
def decide_entry(
    *, moderator: Profile, entry_id: UUID, status: EntryStatus, revision: int, reason: str = ""
) -> CommunityEntry:
    """Give the entry `status`, provided that it is still at the `revision` the moderator read."""
    entry = get_object_or_404(CommunityEntry.objects.select_for_update(), id=entry_id)
    if status == EntryStatus.APPROVED and entry.author_id == moderator.id:
        raise ApiError(ErrorCode.FORBIDDEN, "A moderator cannot approve their own entry.")
    if (entry.revision, entry.status) != (revision, REQUIRED_STATUSES[status]):
        detail = f"The entry is {entry.status} at revision {entry.revision}; reload it."
        raise ApiError(ErrorCode.CONFLICT, detail)

    ModerationDecision.objects.create(
        entry=entry, moderator=moderator, revision=revision, status=status, reason=reason
    )
    entry.reports.all().delete()
    entry.report_count = 0
    save_with_status(entry, status, reason)
    return entry
