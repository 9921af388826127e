"""The one way in which an entry changes status."""

from django.utils import timezone

from community.models import CommunityEntry, EntryStatus
from events.publishing import MODERATOR_GROUP, get_profile_group, publish_event
from media.models import Audience, StoredImage
from media.store import attach_images


def save_with_status(entry: CommunityEntry, status: EntryStatus, reason: str = "") -> None:
    """Save the locked `entry` as a new revision, and make its photos as visible as it is."""
    entry.status = status
    entry.reject_reason = reason
    entry.revision += 1
    entry.status_changed_at = timezone.now()
    entry.save()
    audience = Audience.MEMBERS if status == EntryStatus.APPROVED else Audience.MODERATORS
    attach_images(StoredImage.objects.filter(key__in=entry.photo_keys), audience)
    publish_event(MODERATOR_GROUP, "queueChanged")
    if entry.author_id is not None:
        publish_event(get_profile_group(entry.author_id), "entryModerated")
