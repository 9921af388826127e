import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from rest_framework.test import APIClient

from config.asgi import application
from dev.testing import create_profile
from events import consumer
from events.publishing import MODERATOR_GROUP, get_profile_group, publish_event
from users.sessions import create_session_token

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def token(profile):
    return create_session_token(profile)


@pytest.fixture
def moderator_token():
    return create_session_token(create_profile(role="moderator"))


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/events")
    await communicator.connect()
    yield communicator
    await communicator.disconnect()


async def authenticate_socket(socket, token):
    await socket.send_json_to({"token": token})
    assert await socket.receive_json_from(timeout=10) == {"type": "ready"}


async def receive_close_code(socket):
    return (await socket.receive_output(timeout=10))["code"]


async def test_member_receives_own_events_and_not_those_of_moderators(socket, profile, token):
    await authenticate_socket(socket, token)

    await database_sync_to_async(publish_event)(MODERATOR_GROUP, "queueChanged")
    await database_sync_to_async(publish_event)(get_profile_group(profile.id), "planChanged")

    assert await socket.receive_json_from(timeout=10) == {"type": "planChanged"}


async def test_moderator_receives_queue_events(socket, moderator_token):
    await authenticate_socket(socket, moderator_token)

    await database_sync_to_async(publish_event)(MODERATOR_GROUP, "queueChanged")

    assert await socket.receive_json_from(timeout=10) == {"type": "queueChanged"}


async def test_sign_out_closes_the_socket(socket, token):
    await authenticate_socket(socket, token)
    client = APIClient(headers={"Authorization": f"Bearer {token}"})

    await database_sync_to_async(client.post)("/auth/signout")

    assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize("message", ['{"token": "forged"}', "[]", "not JSON"])
async def test_invalid_first_message_closes_the_socket(socket, message):
    await socket.send_to(message)

    assert await receive_close_code(socket) == 4401


async def test_silent_client_is_disconnected(monkeypatch):
    monkeypatch.setattr(consumer, "AUTHENTICATION_TIMEOUT_SECONDS", 0)
    socket = WebsocketCommunicator(application, "/events")

    await socket.connect()

    assert await receive_close_code(socket) == 4408
    await socket.disconnect()
