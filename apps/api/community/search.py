"""Full-text search that ignores case and accents, and completes the words typed."""

from datetime import timedelta

from django.contrib.postgres.search import SearchQuery, SearchVector
from django.db.models import F, Q, QuerySet, Value

from community.catalog_match import find_entry_monograph, list_local_names
from community.models import CommunityEntry
from core.text import normalize_text

# PostgreSQL's configuration without stemming, because entries are in four languages.
SEARCH_CONFIG = "simple"
# A query is common when it matches `COMMON_MATCH_COUNT` of the newest `SAMPLE_SIZE` entries.
SAMPLE_SIZE = 200
COMMON_MATCH_COUNT = 4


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
    matches = entries.filter(search_vector=query)
    if is_common_query(entries, query):
        return matches
    # PostgreSQL cannot estimate prefixes, and would test every entry in date order to fill a page.
    # With a sort key that no index has, and no join, it uses the search index instead.
    matches = matches.annotate(published_at=F("status_changed_at") + timedelta())
    return matches.select_related(None).prefetch_related("author")


def is_common_query(entries: QuerySet[CommunityEntry], query: SearchQuery) -> bool:
    newest_entries = entries.order_by("-status_changed_at").annotate(
        is_match=Q(search_vector=query)
    )
    match_flags = newest_entries.values_list("is_match", flat=True)[:SAMPLE_SIZE]
    return list(match_flags).count(True) >= COMMON_MATCH_COUNT
