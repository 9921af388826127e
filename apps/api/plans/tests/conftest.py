import json
from threading import Thread

import pytest

from config.settings.stores import RECEIPT_VERIFIERS
from dev.app_store import AppStore
from dev.google_play import GooglePlayServer


@pytest.fixture(autouse=True)
def use_real_verifiers(settings):
    settings.RECEIPT_VERIFIERS = RECEIPT_VERIFIERS


@pytest.fixture
def app_store(settings, tmp_path):
    store = AppStore()
    settings.APPLE_ROOT_CERTIFICATE_PATH = tmp_path / "root.cer"
    settings.APPLE_ROOT_CERTIFICATE_PATH.write_bytes(store.root.der_certificate)
    return store


@pytest.fixture
def send_transaction(app_store, api_client):
    """Returns a function that signs an Apple transaction and posts it as `client`."""

    def sign_and_post(transaction, client=api_client):
        body = {"store": "apple", "receipt": app_store.sign_payload(transaction)}
        return client.post("/subscriptions/verify", body)

    return sign_and_post


@pytest.fixture
def google_play(settings, tmp_path):
    with GooglePlayServer() as server:
        Thread(target=server.serve_forever, args=(0.01,), daemon=True).start()
        settings.GOOGLE_PLAY_API_URL = server.url
        settings.GOOGLE_SERVICE_ACCOUNT_PATH = tmp_path / "service-account.json"
        settings.GOOGLE_SERVICE_ACCOUNT_PATH.write_text(json.dumps(server.build_service_account()))
        yield server
        server.shutdown()


@pytest.fixture
def get_plan_state(api_client):
    return lambda client=api_client: client.get("/me").json()["planState"]
