import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from catalog.loader import get_catalog
from community.catalog_match import find_entry_monograph, list_local_names
from core.text import normalize_text
from dev.testing import post_entry


def list_titles(client, **query):
    return [entry["title"] for entry in client.get("/community", query).json()["results"]]


@pytest.fixture
def two_entries(publish_entry):
    publish_entry(title="Thé du matin", language="fr", plantName="Planta ignota")
    publish_entry(title="School tree", type="plant")


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [
        ({}, ["School tree", "Thé du matin"]),
        ({"type": "plant"}, ["School tree"]),
        ({"language": "fr"}, ["Thé du matin"]),
        ({"search": " THE mat"}, ["Thé du matin"]),
        ({"search": "mwarobaini"}, ["School tree"]),
        ({"search": "school", "language": "fr"}, []),
    ],
)
def test_list_applies_filters_and_search(api_client, two_entries, query, expected_titles):
    assert list_titles(api_client, **query) == expected_titles


@pytest.mark.parametrize("common_match_count", [1, 100], ids=["common", "rare"])
def test_search_pages_are_the_same_for_common_and_rare_words(
    api_client, publish_entry, monkeypatch, common_match_count
):
    monkeypatch.setattr("community.search.COMMON_MATCH_COUNT", common_match_count)
    monkeypatch.setattr("community.views.entries.PublicationPagination.page_size", 2)
    for title in ("Morning one", "Morning two", "Evening tea", "Morning three"):
        publish_entry(title=title)

    cursor = api_client.get("/community", {"search": "morn"}).json()["nextCursor"]

    assert list_titles(api_client, search="morn") == ["Morning three", "Morning two"]
    assert list_titles(api_client, search="morn", cursor=cursor) == ["Morning one"]


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.text(st.sampled_from("ab'\"&|!():*<->\\ é½"), max_size=20))
def test_search_operators_are_plain_text(api_client, search):
    assert api_client.get("/community", {"search": search}).status_code == 200


def test_hidden_author_is_left_out_until_shown_again(api_client, publish_entry):
    entry = publish_entry()

    api_client.post(f"/community/{entry['id']}/hide-author")
    assert list_titles(api_client) == []

    (hidden,) = api_client.get("/community/hidden-authors").json()["results"]
    api_client.delete(f"/community/hidden-authors/{hidden['author']['id']}")
    assert list_titles(api_client) == ["Test entry"]


def test_detail_carries_the_catalog_warnings(api_client, publish_entry):
    entry = publish_entry(plantName="Ricinus communis")

    detail = api_client.get(f"/community/{entry['id']}").json()

    assert detail["catalogMatch"]["toxicity"] == "poisonous"
    assert detail["catalogWarnings"]["safety"]


@pytest.mark.parametrize(
    ("plant_name", "expected_name"),
    [
        (" ricinus  COMMUNIS L.", "Ricinus communis"),
        ("Thevetia peruviana", "Cascabela thevetia"),
        ("Datura innoxia", "Datura"),
        ("Mwarobaini", "Azadirachta indica"),
        ("Seeds of the castor plant (Ricinus communis)", "Ricinus communis"),
        ("Neem (mwarobaini)", "Azadirachta indica"),
        ("Aloe vera with Datura stramonium", "Datura stramonium"),
        ("Moringa oleifera + castor", "Ricinus communis"),
        ("Graines de ricin", "Ricinus communis"),
        ("Oleander leaves", "Nerium oleander"),
    ],
)
def test_plant_name_matches_the_catalog(plant_name, expected_name):
    assert find_entry_monograph(plant_name).scientific_name == expected_name


def test_every_accepted_name_matches_its_own_taxon():
    for monograph in get_catalog().monographs.values():
        assert find_entry_monograph(monograph.scientific_name).plant_id == monograph.plant_id


def test_local_name_is_poisonous_exactly_when_a_poisonous_taxon_has_it():
    monographs = get_catalog().monographs.values()
    names = {name for monograph in monographs for name in list_local_names(monograph)}
    poisonous_names = {
        normalize_text(name)
        for monograph in monographs
        for name in list_local_names(monograph)
        if monograph.toxicity == "poisonous"
    }

    for name in sorted(names):
        is_poisonous = find_entry_monograph(name).toxicity == "poisonous"
        assert is_poisonous == (normalize_text(name) in poisonous_names), name


@pytest.mark.parametrize("plant_name", ["Planta ignota", "False neem"])
def test_unknown_plant_name_matches_nothing(plant_name):
    assert find_entry_monograph(plant_name) is None


@pytest.mark.parametrize("path", ["/community", "/community/mine", "/moderation"])
def test_query_count_does_not_grow_with_the_page(moderator_client, publish_entry, path):
    def add_entries_and_count_queries(entry_count):
        for _ in range(entry_count):
            publish_entry()
            post_entry(moderator_client)
        with CaptureQueriesContext(connection) as queries:
            moderator_client.get(path)
        return len(queries)

    assert add_entries_and_count_queries(1) == add_entries_and_count_queries(5)
