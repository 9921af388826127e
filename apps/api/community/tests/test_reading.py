import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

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


def test_preparation_of_a_poisonous_plant_is_withheld_from_readers(api_client, publish_entry):
    entry = publish_entry(plantName="Ricinus communis", preparation="Crush the seeds.")

    (listed_entry,) = api_client.get("/community").json()["results"]
    detail = api_client.get(f"/community/{entry['id']}").json()

    assert (listed_entry["preparation"], detail["preparation"]) == ("", "")


@pytest.mark.parametrize("client_name", ["paid_client", "moderator_client"])
def test_author_and_moderator_read_the_preparation_of_a_poisonous_plant(
    request, publish_entry, client_name
):
    entry = publish_entry(plantName="Ricinus communis", preparation="Crush the seeds.")

    detail = request.getfixturevalue(client_name).get(f"/community/{entry['id']}").json()

    assert detail["preparation"] == "Crush the seeds."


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
