from datetime import timedelta

import time_machine
from django.utils import timezone
from rest_framework.test import APIClient

from dev.testing import create_client
from users.models import Session
from users.tasks import delete_expired_credentials


def test_sign_out_revokes_the_token(api_client):
    api_client.post("/auth/signout")

    response = api_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_revoked_token_is_not_reported_as_a_deleted_account(api_client):
    api_client.post("/auth/signout")

    assert api_client.get("/me").json()["isAccountDeleted"] is False


def test_sign_out_keeps_the_other_devices_signed_in(profile, api_client):
    other_device = create_client(profile)

    api_client.post("/auth/signout")

    assert other_device.get("/me").status_code == 200


def test_malformed_token_is_refused(db):
    assert APIClient(headers={"Authorization": "Bearer a.b.c"}).get("/me").status_code == 401


def test_expired_token_is_refused(api_client):
    with time_machine.travel(timezone.now() + timedelta(days=181)):
        assert api_client.get("/me").status_code == 401


def test_expired_sessions_are_deleted(api_client):
    with time_machine.travel(timezone.now() + timedelta(days=181)):
        delete_expired_credentials()

    assert not Session.objects.exists()
