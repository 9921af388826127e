import pytest


def test_language_and_display_name_can_be_changed(api_client):
    api_client.patch("/me", {"language": "pt", "displayName": " Nàñá "})

    profile = api_client.get("/me").json()

    assert (profile["language"], profile["displayName"]) == ("pt", "Nàñá")


def test_role_and_plan_cannot_be_changed(api_client):
    profile = api_client.patch("/me", {"role": "moderator", "plan": "institution"}).json()

    assert (profile["role"], profile["planState"]["plan"]) == ("user", "trial")


@pytest.mark.parametrize(("name", "expected_code"), [("A", "min_length"), ("A" * 41, "max_length")])
def test_display_name_has_2_to_40_characters(api_client, name, expected_code):
    response = api_client.patch("/me", {"displayName": name})

    assert response.json()["fieldErrors"] == {"displayName": [expected_code]}
