import re
import socket
from datetime import timedelta
from email import message_from_bytes, policy

import pytest
import time_machine
from aiosmtpd.controller import Controller
from django.core import mail
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st
from rest_framework.test import APIClient

from dev.testing import create_profile, run_concurrently
from users.models import Profile, SignInCode
from users.serializers import EmailAddressField

pytestmark = pytest.mark.django_db

EMAIL = "amina@example.test"


def request_code(email=EMAIL, language="en", **options):
    return APIClient().post("/auth/code/request", {"email": email, "language": language}, **options)


def receive_code(email=EMAIL):
    request_code(email)
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def verify_code(code, email=EMAIL, language="en"):
    body = {"email": email, "code": code, "language": language}
    return APIClient().post("/auth/code/verify", body)


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"


def test_first_sign_in_creates_a_trial_profile():
    session = verify_code(receive_code(), language="sw").json()

    assert session["isNewProfile"]
    assert session["profile"]["language"] == "sw"
    assert session["profile"]["planState"]["scans"] == {"used": 0, "limit": 5, "remaining": 5}


def test_second_sign_in_returns_the_same_profile():
    profile = create_profile(email=EMAIL)

    session = verify_code(receive_code()).json()

    assert (session["profile"]["id"], session["isNewProfile"]) == (str(profile.id), False)


def test_display_name_reveals_nothing_of_the_address():
    verify_code(receive_code())

    assert re.fullmatch(r"Member \d{4}", Profile.objects.get().display_name)


def test_case_and_spaces_are_ignored():
    code = receive_code(" Amina@Example.TEST ")

    assert verify_code(f"{code[:3]} {code[3:]}", "AMINA@example. test").status_code == 200


@given(st.emails())
def test_address_normalization_ignores_case_and_padding(email):
    normalize = EmailAddressField().to_internal_value

    assert normalize(f" {email.upper()}\n") == normalize(email)


def test_response_is_the_same_for_known_and_unknown_addresses():
    create_profile(email=EMAIL)

    known, unknown = request_code(), request_code("nobody@example.test")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_code_is_stored_hashed():
    code = receive_code()

    assert re.fullmatch(r"[0-9a-f]{64}", SignInCode.objects.get().code_hash)
    assert code not in SignInCode.objects.values_list().get()


def test_code_works_once():
    code = receive_code()
    verify_code(code)

    assert verify_code(code).json()["code"] == "invalid_code"


@pytest.mark.django_db(transaction=True)
def test_concurrent_verifications_give_one_session():
    code = receive_code()

    statuses = run_concurrently(lambda: verify_code(code).status_code, thread_count=5)

    assert sorted(statuses) == [200, 400, 400, 400, 400]


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (11, 400)])
def test_code_lasts_ten_minutes(minutes, expected_status):
    code = receive_code()

    with time_machine.travel(timezone.now() + timedelta(minutes=minutes)):
        assert verify_code(code).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(failure_count, expected_status):
    code = receive_code()
    for _ in range(failure_count):
        verify_code(get_wrong_code(code))

    assert verify_code(code).status_code == expected_status


def test_code_of_another_address_is_refused():
    code = receive_code("other@example.test")

    assert verify_code(code).status_code == 400


def test_sixth_request_in_an_hour_is_rate_limited():
    for _ in range(5):
        request_code()

    response = request_code()

    assert response.status_code == 429
    assert 0 < response.json()["retryAfterSeconds"] <= 3600


def test_malformed_address_gets_a_field_error():
    assert request_code("amina@").json()["fieldErrors"] == {"email": ["invalid"]}


def test_deactivated_account_cannot_sign_in():
    user = create_profile(email=EMAIL).user
    user.is_active = False
    user.save()

    assert verify_code(receive_code()).status_code == 403


@pytest.fixture
def smtp_messages(settings):
    messages = []

    class Handler:
        async def handle_DATA(self, server, session, envelope):  # noqa: N802
            messages.append(message_from_bytes(envelope.content, policy=policy.default))
            return "250 OK"

    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    controller = Controller(Handler(), hostname="127.0.0.1", port=port)
    controller.start()
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", port
    yield messages
    controller.stop()


@pytest.mark.parametrize(
    ("language", "expected_words"),
    [("en", "your Mizizi code"), ("fr", "votre code"), ("sw", "msimbo"), ("pt", "o seu código")],
)
def test_code_arrives_over_smtp_in_the_requested_language(smtp_messages, language, expected_words):
    request_code(language=language)

    assert [message["To"] for message in smtp_messages] == [EMAIL]
    assert expected_words in smtp_messages[0]["Subject"]
