"""Full-text search that ignores case and accents, and completes the words typed."""

from django.contrib.postgres.search import SearchQuery, SearchVector
from django.db.models import QuerySet, Value

from community.catalog_match import find_entry_monograph, list_local_names
from community.models import CommunityEntry
from core.text import normalize_text

# PostgreSQL's configuration without stemming, because entries are in four languages.
SEARCH_CONFIG = "simple"


def build_search_vector(entry: CommunityEntry) -> SearchVector:
    """Index the title, the uses and every name of the plant."""
    monograph = find_entry_monograph(entry.plant_name)
    names = [monograph.scientific_name, *list_local_names(monograph)] if monograph else []
    text = normalize_text(" ".join([entry.title, entry.plant_name, entry.uses, *names]))
    return SearchVector(Value(text), config=SEARCH_CONFIG)


def filter_by_search(entries: QuerySet[CommunityEntry], search: str) -> QuerySet[CommunityEntry]:
    # Normalization leaves letters and digits only, so no word is a tsquery operator.
    prefixes = [f"{word}:*" for word in normalize_text(search).split()]
    if not prefixes:
        return entries
    query = SearchQuery(" & ".join(prefixes), search_type="raw", config=SEARCH_CONFIG)
    return entries.filter(search_vector=query)
