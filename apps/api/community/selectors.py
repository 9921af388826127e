"""Which entries a profile may read."""

from django.db.models import F, Q, QuerySet

from community.catalog_match import find_entry_monograph
from community.models import CommunityEntry, EntryStatus
from community.search import filter_by_search
from users.models import Profile


def get_entries() -> QuerySet[CommunityEntry]:
    return CommunityEntry.objects.select_related("author").defer("search_vector")


def get_published_entries(
    reader: Profile, *, search: str = "", **filters: str
) -> QuerySet[CommunityEntry]:
    """Return the approved entries that match `search` and the field values in `filters`."""
    hidden_author_ids = list(reader.hidden_authors.values_list("author_id", flat=True))
    entries = get_entries().filter(status=EntryStatus.APPROVED, **filters)
    entries = entries.annotate(published_at=F("status_changed_at"))
    return filter_by_search(entries, search).exclude(author_id__in=hidden_author_ids)


def get_readable_entries(reader: Profile) -> QuerySet[CommunityEntry]:
    if reader.is_moderator:
        return get_entries()
    return get_entries().filter(Q(status=EntryStatus.APPROVED) | Q(author=reader))


def can_read_preparation(reader: Profile, entry: CommunityEntry) -> bool:
    monograph = find_entry_monograph(entry.plant_name)
    is_poisonous = monograph is not None and monograph.toxicity == "poisonous"
    return not is_poisonous or reader.is_moderator or reader.id == entry.author_id


def get_moderation_queue() -> QuerySet[CommunityEntry]:
    return get_entries().filter(status=EntryStatus.PENDING).prefetch_related("reports")
