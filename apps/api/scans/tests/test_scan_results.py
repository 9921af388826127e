import json
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from dev.fake_classifier import FakeClassifier
from dev.testing import (
    NO_PLANT_COLOUR,
    UNCERTAIN_COLOUR,
    create_client,
    create_jpeg,
    create_profile,
    post_scan,
)
from scans.identification.types import Candidate, Identification
from scans.services import find_last_identified_plant

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def set_identification(monkeypatch):
    def set_result(identification):
        monkeypatch.setattr(FakeClassifier, "identify_photo", lambda *_: identification)

    return set_result


def test_identified_scan_has_the_catalog_page(api_client):
    result = post_scan(api_client).json()["scan"]["result"]

    assert result["scientificName"] == "Moringa oleifera"
    assert all(result[section] for section in ("uses", "preparation", "dosage", "safety"))


def test_poisonous_plant_has_no_preparation_and_no_dose(api_client, set_identification):
    set_identification(Identification(0.9, [Candidate("Ricinus communis", 0.9)]))

    result = post_scan(api_client).json()["scan"]["result"]

    assert (result["toxicity"], result["preparation"], result["dosage"]) == ("poisonous", "", "")


def test_uncertain_scan_has_candidates_and_no_page(api_client):
    scan = post_scan(api_client, create_jpeg(UNCERTAIN_COLOUR)).json()["scan"]

    assert (scan["status"], len(scan["candidates"]), scan["result"]) == ("uncertain", 3, None)


def test_no_plant_scan_names_no_candidate(api_client, set_identification):
    set_identification(Identification(0.2, [Candidate("Moringa oleifera", 0.2)]))

    assert post_scan(api_client).json()["scan"]["candidates"] == []


def test_poisonous_species_outside_the_catalog_is_a_warning(api_client, set_identification):
    set_identification(Identification(0.1, poisonous_candidates=[Candidate("Taxus baccata", 0.7)]))

    (warning,) = post_scan(api_client).json()["scan"]["poisonWarnings"]

    assert (warning["plantId"], warning["toxicity"]) == (None, "poisonous")


def test_result_keeps_its_language_after_a_language_change(api_client):
    scan = post_scan(api_client).json()["scan"]

    api_client.patch("/me", {"language": "sw"})

    assert api_client.get(f"/scans/{scan['id']}").json() == scan


def test_list_has_counted_scans_newest_first(api_client):
    post_scan(api_client)
    post_scan(api_client, create_jpeg(NO_PLANT_COLOUR))
    post_scan(api_client, create_jpeg(UNCERTAIN_COLOUR))

    scans = api_client.get("/scans").json()["results"]

    assert [scan["status"] for scan in scans] == ["uncertain", "identified"]


def test_cursor_reaches_every_scan():
    client = create_client(create_profile(plan="practitioner"))
    scan_ids = {post_scan(client).json()["scan"]["id"] for _ in range(21)}

    first_page = client.get("/scans").json()
    last_page = client.get("/scans", {"cursor": first_page["nextCursor"]}).json()

    assert {scan["id"] for scan in first_page["results"] + last_page["results"]} == scan_ids
    assert last_page["nextCursor"] is None


def test_deletion_removes_the_scan_and_its_photo(api_client, settings):
    scan_url = f"/scans/{post_scan(api_client).json()['scan']['id']}"

    api_client.delete(scan_url)

    assert api_client.get(scan_url).status_code == 404
    assert not list(settings.MEDIA_ROOT.rglob("*.jpg"))


def test_deletions_are_listed_newest_first_for_their_owner_only(api_client, paid_client):
    scan_ids = [post_scan(api_client).json()["scan"]["id"] for _ in range(2)]

    for scan_id in scan_ids:
        api_client.delete(f"/scans/{scan_id}")

    deletions = api_client.get("/scans/deletions").json()["results"]
    assert [deletion["scanId"] for deletion in deletions] == scan_ids[::-1]
    assert paid_client.get("/scans/deletions").json()["results"] == []


def test_last_identified_plant_ignores_an_uncertain_match(api_client, profile):
    post_scan(api_client)
    post_scan(api_client, create_jpeg(UNCERTAIN_COLOUR))

    assert find_last_identified_plant(profile) == "Moringa oleifera"


def test_identify_photos_continues_after_an_unreadable_file(tmp_path):
    (tmp_path / "leaf.jpg").write_bytes(create_jpeg())
    paths = [tmp_path / "missing.jpg", tmp_path / "leaf.jpg"]
    output = StringIO()

    with pytest.raises(CommandError, match="1 of 2"):
        call_command("identify_photos", *paths, stdout=output)

    lines = [json.loads(line) for line in output.getvalue().splitlines()]
    assert [line["status"] for line in lines] == ["failed", "identified"]
