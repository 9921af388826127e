import httpx
import pytest

from config.asgi import application
from core.body_limit import MAX_BODY_BYTES


@pytest.fixture
async def asgi_client():
    transport = httpx.ASGITransport(application)
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        yield client


async def test_declared_oversized_body_is_refused(asgi_client):
    response = await asgi_client.post("/scans", content=bytes(MAX_BODY_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_endless_chunked_body_is_refused_at_the_limit(asgi_client):
    sent_sizes = []

    async def generate_chunks():
        while True:
            sent_sizes.append(MAX_BODY_BYTES // 2)
            yield bytes(sent_sizes[-1])

    response = await asgi_client.post("/scans", content=generate_chunks())

    assert (response.status_code, len(sent_sizes)) == (413, 3)
