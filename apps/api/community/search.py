"""Full-text search that ignores case and accents, and completes the words typed."""

from datetime import timedelta
from uuid import UUID

from django.contrib.postgres.search import SearchQuery, SearchVector
from django.db.models import Case, F, QuerySet, Value, When
from django.db.models.functions import Coalesce

from community.catalog_match import find_entry_monograph, list_local_names
from community.models import CommunityEntry
from core.text import normalize_text

# PostgreSQL's configuration without stemming, because entries are in four languages.
SEARCH_CONFIG = "simple"
# A query is common when it matches `COMMON_MATCH_COUNT` of `SAMPLE_SIZE` random entries. With
# 100,000 entries, the two ways to fill a page cost the same when about 1% match.
SAMPLE_SIZE = 300
COMMON_MATCH_COUNT = 3
# Narrow filters give a smaller sample, instead of a longer scan to fill it.
MAX_SAMPLED_ROW_COUNT = 1500
MAX_UUID = UUID(int=2**128 - 1)


def build_search_vector(entry: CommunityEntry) -> SearchVector:
    """Index the title, the uses and every name of the plant."""
    monograph = find_entry_monograph(entry.plant_name)
    names = [monograph.scientific_name, *list_local_names(monograph)] if monograph else []
    text = normalize_text(" ".join([entry.title, entry.plant_name, entry.uses, *names]))
    return SearchVector(Value(text), config=SEARCH_CONFIG)


def filter_by_search(entries: QuerySet[CommunityEntry], search: str) -> QuerySet[CommunityEntry]:
    """Filter `entries`, which the caller will sort by their annotation `published_at`."""
    # Normalization leaves letters and digits only, so no word is a tsquery operator.
    prefixes = [f"{word}:*" for word in normalize_text(search).split()]
    if not prefixes:
        return entries
    query = SearchQuery(" & ".join(prefixes), search_type="raw", config=SEARCH_CONFIG)
    # PostgreSQL cannot estimate how many entries a prefix matches, so the plan is chosen here.
    if is_common_query(entries, query):
        return filter_in_date_order(entries, query)
    return filter_by_search_index(entries, query)


def is_common_query(entries: QuerySet[CommunityEntry], query: SearchQuery) -> bool:
    # Identifiers are random, so the lowest ones are a uniform sample.
    ids = CommunityEntry.objects.order_by("id").values("id")
    last_id = Coalesce(ids[MAX_SAMPLED_ROW_COUNT : MAX_SAMPLED_ROW_COUNT + 1], MAX_UUID)
    sample = entries.filter(id__lte=last_id).order_by("id")
    match_flags = sample.values_list(build_match_flag(query), flat=True)
    return sum(match_flags[:SAMPLE_SIZE]) >= COMMON_MATCH_COUNT


def filter_in_date_order(
    entries: QuerySet[CommunityEntry], query: SearchQuery
) -> QuerySet[CommunityEntry]:
    """Test the newest entries until the page is full."""
    return entries.filter(build_match_flag(query))


def filter_by_search_index(
    entries: QuerySet[CommunityEntry], query: SearchQuery
) -> QuerySet[CommunityEntry]:
    """Fetch every match and sort them. No index has this sort key, so none is scanned by date."""
    matches = entries.filter(search_vector=query)
    matches = matches.annotate(published_at=F("status_changed_at") + timedelta())
    return matches.select_related(None).prefetch_related("author")


def build_match_flag(query: SearchQuery) -> Case:
    """Return whether an entry matches `query`, in a form that cannot use the search index."""
    return Case(When(search_vector=query, then=True), default=False)
