import pytest
from redis import ConnectionError as RedisConnectionError
from redis import Redis


def test_unknown_route_has_the_error_shape(client):
    response = client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_malformed_json_is_a_validation_failure(api_client):
    response = api_client.patch("/me", "{", content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "validation_failed")


@pytest.mark.parametrize("cursor", ["not-base64", "cD1ub3QtYS1kYXRl"])
def test_invalid_cursor_is_not_found(api_client, cursor):
    assert api_client.get("/scans", {"cursor": cursor}).status_code == 404


def test_redis_outage_is_service_unavailable(client, db, monkeypatch):
    def refuse_connection(self):
        raise RedisConnectionError

    monkeypatch.setattr(Redis, "ping", refuse_connection)

    response = client.get("/health/ready")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")
