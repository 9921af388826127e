"""What an author does: submit, edit and delete an entry."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import ValidationError

from community.models import CommunityEntry, EntryStatus
from community.search import build_search_vector
from community.status import save_with_status
from core.errors import ApiError, ErrorCode
from core.rate_limits import RateLimit
from events.publishing import MODERATOR_GROUP, publish_event
from media.models import StoredImage
from media.store import delete_images, detach_images
from plans.plan_state import create_payment_error, get_current_plan, get_plan_state
from users.models import Plan, Profile

SUBMISSION_RATE_LIMIT = RateLimit("submissions-per-profile", 30, timedelta(hours=1))
EDITABLE_STATUSES = (EntryStatus.PENDING, EntryStatus.REJECTED)


@transaction.atomic
def submit_entry(
    *, author: Profile, idempotency_key: UUID, content: dict[str, Any]
) -> CommunityEntry:
    """Create a pending entry. A repeated `idempotency_key` edits the entry that it created."""
    # The lock makes a concurrent retry wait, and then find the entry.
    Profile.objects.select_for_update(no_key=True).get(id=author.id)
    entry = author.entries.select_for_update().filter(idempotency_key=idempotency_key).first()
    if entry is None:
        if get_current_plan(author) == Plan.TRIAL:
            detail = "Submitting an entry needs a paid plan."
            raise create_payment_error(ErrorCode.PAID_PLAN_REQUIRED, detail, get_plan_state(author))
        entry = CommunityEntry(author=author, idempotency_key=idempotency_key)
    elif all(getattr(entry, field_name) == value for field_name, value in content.items()):
        return entry
    return save_content(entry, content)


@transaction.atomic
def edit_entry(*, author: Profile, entry_id: UUID, content: dict[str, Any]) -> CommunityEntry:
    return save_content(get_object_or_404(author.entries.select_for_update(), id=entry_id), content)


def save_content(entry: CommunityEntry, content: dict[str, Any]) -> CommunityEntry:
    """Replace the content of the locked or new `entry`, and send it to the moderators."""
    if entry.status not in EDITABLE_STATUSES:
        raise ApiError(ErrorCode.CONFLICT, f"An entry with status {entry.status} is not editable.")
    SUBMISSION_RATE_LIMIT.consume(entry.author_id)
    check_new_photos(entry, content["photo_keys"])
    dropped_keys = set(entry.photo_keys) - set(content["photo_keys"])
    detach_images(StoredImage.objects.filter(key__in=dropped_keys))

    for field_name, value in content.items():
        setattr(entry, field_name, value)
    entry.search_vector = build_search_vector(entry)
    save_with_status(entry, EntryStatus.PENDING)
    return entry


def check_new_photos(entry: CommunityEntry, photo_keys: list[UUID]) -> None:
    new_keys = [key for key in photo_keys if key not in entry.photo_keys]
    available_images = StoredImage.objects.select_for_update().filter(
        key__in=new_keys, owner=entry.author, is_attached=False
    )
    if len(available_images) != len(new_keys):
        raise ValidationError({"photoKeys": "A key is not an unused upload of the author."})


@transaction.atomic
def delete_entry(*, author: Profile, entry_id: UUID) -> None:
    """Delete an entry in any status. For an approved entry, this withdraws it."""
    entry = get_object_or_404(author.entries.select_for_update(), id=entry_id)
    delete_images(StoredImage.objects.filter(key__in=entry.photo_keys))
    entry.delete()
    publish_event(MODERATOR_GROUP, "queueChanged")


def anonymise_entries(author: Profile) -> None:
    """Keep the text of published entries without their author or photos, and delete the others."""
    detach_images(author.images.all())
    author.entries.exclude(status=EntryStatus.APPROVED).delete()
    author.entries.update(author=None, photo_keys=[])
    publish_event(MODERATOR_GROUP, "queueChanged")
