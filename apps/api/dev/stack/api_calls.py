"""The two metered requests, as the app sends them."""

from uuid import UUID, uuid4

import httpx


def send_scan(client: httpx.Client, jpeg: bytes, key: UUID | None = None) -> httpx.Response:
    headers = {"Idempotency-Key": str(key or uuid4())}
    return client.post("/scans", files={"image": ("photo.jpg", jpeg)}, headers=headers)


def create_thread(client: httpx.Client) -> str:
    return str(client.post("/threads", json={}).raise_for_status().json()["id"])


def send_question(client: httpx.Client, thread_id: str, text: str) -> httpx.Response:
    headers = {"Idempotency-Key": str(uuid4())}
    return client.post(f"/threads/{thread_id}/messages", json={"text": text}, headers=headers)
