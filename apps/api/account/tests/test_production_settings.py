"""Runs the production settings in a child process, against the test database."""

import json
import os
import subprocess
import sys

import pytest
from django.db import connection

from config.settings.environment import BASE_DIR
from dev.app_store import AppStore
from dev.fake_store import build_fake_receipt
from dev.test_logins import create_test_logins
from users.models import Profile
from users.sessions import create_session_token

PRODUCTION_SCRIPT = """
import json, sys
import django
django.setup()
from django.conf import settings
from django.core.management import get_commands
from django.db import connection
from rest_framework.test import APIClient
from users.models import Profile
from users.sessions import create_session_token

database_name, development_token, receipt = sys.argv[1:]
connection.settings_dict["NAME"] = database_name

def post_receipt(token):
    client = APIClient(headers={"Authorization": f"Bearer {token}"})
    body = {"store": "apple", "receipt": receipt}
    return client.post("/subscriptions/verify", body, secure=True).json()["code"]

production_token = create_session_token(Profile.objects.get(user__email="trial@mizizi.test"))
print(json.dumps({
    "test login": post_receipt(development_token),
    "fake receipt": post_receipt(production_token),
    "can create test logins": "prepare_development" in get_commands(),
    "e-mail backend": settings.EMAIL_BACKEND,
    "dev modules": [name for name in sys.modules if name.split(".")[0] == "dev"],
}))
"""


@pytest.mark.django_db(transaction=True)
def test_production_rejects_test_logins_and_fake_receipts(settings, tmp_path):
    create_test_logins()
    profile = Profile.objects.get(user__email="trial@mizizi.test")
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(AppStore().root.der_certificate)
    environment = {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
        "SECRET_KEY": "a-production-key-that-only-this-test-uses-0123456789",
        "ALLOWED_HOSTS": "testserver",
        "EMAIL_URL": "smtp://localhost",
        "EMAIL_SENDER": "no-reply@example.test",
        "APPLE_ROOT_CERTIFICATE_PATH": str(root_path),
        "REDIS_KEY_PREFIX": settings.REDIS_KEY_PREFIX,
    }
    arguments = [
        connection.settings_dict["NAME"],
        create_session_token(profile),
        build_fake_receipt(profile),
    ]

    output = subprocess.check_output(
        [sys.executable, "-c", PRODUCTION_SCRIPT, *arguments], cwd=BASE_DIR, env=environment
    )

    assert json.loads(output.splitlines()[-1]) == {
        "test login": "not_authenticated",
        "fake receipt": "invalid_receipt",
        "can create test logins": False,
        # A code for a .test address is handed to SMTP, which cannot deliver it.
        "e-mail backend": "django.core.mail.backends.smtp.EmailBackend",
        "dev modules": [],
    }
