import pytest
from django.contrib.auth import SESSION_KEY
from django.core.management import call_command
from django.test import Client
from redis import RedisError

from core.rate_limits import RateLimit
from core.redis_client import get_redis
from dev.testing import run_concurrently
from users.admin_login import ACCOUNT_RATE_LIMIT, CLIENT_RATE_LIMIT
from users.models import User

pytestmark = pytest.mark.django_db

EMAIL = "operator@example.test"
PASSWORD = "the operator's password"
CLIENT_ADDRESS = "192.0.2.1"
OTHER_CLIENT_ADDRESS = "192.0.2.2"
LIMIT_MESSAGE = "Too many sign-in attempts. Try again in 60 min."


@pytest.fixture(autouse=True)
def operator():
    return User.objects.create_superuser(EMAIL, PASSWORD)


def post_login(email=EMAIL, password=PASSWORD, address=CLIENT_ADDRESS, **headers):
    form = {"username": email, "password": password}
    return Client(REMOTE_ADDR=address, **headers).post("/admin/login/", form)


def is_signed_in(response):
    return SESSION_KEY in response.client.session


def exhaust_client_limit(**headers):
    for index in range(CLIENT_RATE_LIMIT.request_count):
        post_login(f"unknown-{index}@example.test", **headers)


def exhaust_account_limit(email):
    for index in range(ACCOUNT_RATE_LIMIT.request_count):
        post_login(email, "wrong", address=f"198.51.100.{index}")


def test_last_attempt_within_the_limit_signs_in():
    for _ in range(CLIENT_RATE_LIMIT.request_count - 1):
        post_login(password="wrong")

    assert is_signed_in(post_login())


def test_correct_password_is_refused_past_the_client_limit():
    exhaust_client_limit()

    response = post_login()

    assert not is_signed_in(response)
    assert LIMIT_MESSAGE in response.text


def test_correct_password_is_refused_past_the_account_limit():
    exhaust_account_limit(f" {EMAIL.upper()} ")

    response = post_login()

    assert not is_signed_in(response)
    assert LIMIT_MESSAGE in response.text


def test_account_limit_does_not_reveal_whether_the_account_exists():
    exhaust_account_limit("unknown@example.test")

    assert LIMIT_MESSAGE in post_login("unknown@example.test").text


def test_one_client_cannot_lock_an_operator_out():
    for _ in range(ACCOUNT_RATE_LIMIT.request_count):
        post_login(password="wrong")

    assert is_signed_in(post_login(address=OTHER_CLIENT_ADDRESS))


def test_limit_ends_with_its_window():
    exhaust_client_limit()

    get_redis().expire(CLIENT_RATE_LIMIT.build_key(CLIENT_ADDRESS), 0)

    assert is_signed_in(post_login())


@pytest.mark.parametrize(
    ("proxy_count", "forwarded_for", "expected_signed_in"),
    [(0, "203.0.113.2", False), (1, "203.0.113.2", True), (1, "203.0.113.2, 203.0.113.1", False)],
)
def test_client_address_comes_from_trusted_proxies_only(
    settings, proxy_count, forwarded_for, expected_signed_in
):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": proxy_count}
    exhaust_client_limit(HTTP_X_FORWARDED_FOR="203.0.113.1")

    assert is_signed_in(post_login(HTTP_X_FORWARDED_FOR=forwarded_for)) is expected_signed_in


@pytest.mark.django_db(transaction=True)
def test_concurrent_attempts_do_not_exceed_the_limit():
    thread_count = CLIENT_RATE_LIMIT.request_count + 3

    pages = run_concurrently(lambda: post_login(password="wrong").text, thread_count)

    assert sum(LIMIT_MESSAGE in page for page in pages) == 3


def test_incomplete_form_gets_its_field_error():
    assert "This field is required." in post_login(email="").text


def test_sign_in_is_refused_while_redis_is_down(monkeypatch):
    def raise_redis_error(*arguments):
        raise RedisError

    monkeypatch.setattr(RateLimit, "consume", raise_redis_error)

    response = post_login()

    assert not is_signed_in(response)
    assert "Sign-in is unavailable" in response.text


def test_operator_signs_in_with_the_address_typed_for_createsuperuser(monkeypatch):
    monkeypatch.setenv("DJANGO_SUPERUSER_PASSWORD", PASSWORD)
    call_command("createsuperuser", email="Amina@Example.test", interactive=False)

    assert is_signed_in(post_login("Amina@Example.test"))
