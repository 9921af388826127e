import pytest

from dev.testing import upload_photo


@pytest.mark.parametrize("path", ["/me", "/threads", "/scans"])
def test_account_data_is_not_stored_by_http_caches(api_client, path):
    assert api_client.get(path)["Cache-Control"] == "no-store"


def test_photo_is_not_stored_by_http_caches(api_client):
    assert api_client.get(f"/media/{upload_photo(api_client)}")["Cache-Control"] == "no-store"
