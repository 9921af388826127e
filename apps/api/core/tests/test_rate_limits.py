import pytest
from rest_framework.request import Request

from core.rate_limits import get_client_address


@pytest.mark.parametrize(("proxy_count", "expected"), [(0, "127.0.0.1"), (1, "192.0.2.7")])
def test_client_address_trusts_only_the_configured_proxies(rf, settings, proxy_count, expected):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    request = rf.get("/", headers={"X-Forwarded-For": "198.51.100.1, 192.0.2.7"})

    assert get_client_address(Request(request)) == expected
