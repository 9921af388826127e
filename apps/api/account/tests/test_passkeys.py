import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from rest_framework.test import APIClient
from webauthn.helpers import bytes_to_base64url

from dev.authenticator import USER_PRESENT, SoftwareAuthenticator, fetch_options, register_passkey
from dev.testing import create_client, create_profile
from users.passkeys import registration

FINGERPRINT = bytes(range(224, 256))


@pytest.fixture(autouse=True)
def configure_apps(settings):
    settings.APPLE_TEAM_ID = "TEAM123456"
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = [FINGERPRINT.hex(":")]


@pytest.fixture
def authenticator(api_client):
    """An authenticator whose passkey belongs to `profile`."""
    authenticator = SoftwareAuthenticator()
    assert register_passkey(api_client, authenticator).status_code == 201
    return authenticator


def sign_login(authenticator):
    return authenticator.sign_challenge(fetch_options(APIClient(), "login"))


def post_login(credential, **fields):
    return APIClient().post("/auth/passkey/login", {"credential": credential, **fields})


def test_passkey_signs_in(profile, authenticator):
    token = post_login(sign_login(authenticator), language="sw").json()["token"]
    body = APIClient(headers={"Authorization": f"Bearer {token}"}).get("/me").json()
    assert (body["id"], body["language"]) == (str(profile.id), "sw")


def test_passkey_accepts_zero_sign_count(authenticator):
    assert [post_login(sign_login(authenticator)).status_code for _ in range(2)] == [200, 200]


def test_repeated_sign_count_is_refused(authenticator):
    authenticator.sign_count = 7
    assert [post_login(sign_login(authenticator)).status_code for _ in range(2)] == [200, 400]


def test_replayed_challenge_is_refused(authenticator):
    credential = sign_login(authenticator)
    assert [post_login(credential).status_code for _ in range(2)] == [200, 400]


def test_registration_challenge_does_not_sign_in(api_client, authenticator):
    credential = authenticator.sign_challenge(fetch_options(api_client, "register"))
    assert post_login(credential).json()["code"] == "invalid_passkey"


def test_passkey_accepts_configured_android_origin(authenticator):
    authenticator.origin = f"android:apk-key-hash:{bytes_to_base64url(FINGERPRINT)}"
    assert post_login(sign_login(authenticator)).status_code == 200


@pytest.mark.parametrize(
    "attribute",
    [
        {"origin": f"android:apk-key-hash:{bytes_to_base64url(bytes(32))}"},
        {"origin": "https://other.example.test"},
        {"rp_id": "other.example.test"},
        {"flags": USER_PRESENT},
        {"private_key": SoftwareAuthenticator().private_key},
        {"credential_id": "dW5rbm93bg"},
        {"user_handle": "b3RoZXI"},
    ],
    ids=lambda attribute: next(iter(attribute)),
)
def test_wrong_assertion_is_refused(authenticator, attribute):
    vars(authenticator).update(attribute)
    assert post_login(sign_login(authenticator)).json()["code"] == "invalid_passkey"


def test_deleted_account_cannot_sign_in(api_client, authenticator):
    api_client.delete("/me")
    assert post_login(sign_login(authenticator)).json()["code"] == "invalid_passkey"


def test_challenge_of_another_profile_does_not_register(api_client):
    options = fetch_options(create_client(create_profile()), "register")
    body = {"credential": SoftwareAuthenticator().create_credential(options)}
    assert api_client.post("/auth/passkey/register", body).json()["code"] == "invalid_passkey"


def test_credential_id_of_another_profile_is_refused(authenticator):
    assert register_passkey(create_client(create_profile()), authenticator).status_code == 400


def test_options_exclude_registered_passkeys(api_client, authenticator):
    (excluded,) = fetch_options(api_client, "register")["excludeCredentials"]
    assert excluded["id"] == authenticator.credential_id


def test_passkey_count_is_limited(api_client, authenticator, monkeypatch):
    monkeypatch.setattr(registration, "MAX_PASSKEY_COUNT", 1)
    assert api_client.post("/auth/passkey/register/options").json()["code"] == "conflict"


def test_list_shows_the_last_use(api_client, authenticator):
    post_login(sign_login(authenticator))
    (passkey,) = api_client.get("/me/passkeys").json()
    assert passkey["name"] == "Test phone"
    assert passkey["lastUsedAt"] > passkey["createdAt"]


def test_removed_passkey_cannot_sign_in(api_client, authenticator):
    (passkey,) = api_client.get("/me/passkeys").json()
    assert api_client.delete(f"/me/passkeys/{passkey['id']}").status_code == 204
    assert post_login(sign_login(authenticator)).json()["code"] == "invalid_passkey"


def test_another_profile_cannot_remove_a_passkey(api_client, authenticator):
    (passkey,) = api_client.get("/me/passkeys").json()
    response = create_client(create_profile()).delete(f"/me/passkeys/{passkey['id']}")
    assert response.status_code == 404


@hypothesis_settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(
    st.sampled_from(["clientDataJSON", "attestationObject"]),
    st.none() | st.integers() | st.text() | st.binary().map(bytes_to_base64url),
)
def test_malformed_registration_is_refused(api_client, field_name, value):
    credential = SoftwareAuthenticator().create_credential(fetch_options(api_client, "register"))
    credential["response"][field_name] = value
    assert api_client.post("/auth/passkey/register", {"credential": credential}).status_code == 400


def test_apple_association_names_the_app(client):
    body = client.get("/.well-known/apple-app-site-association").json()
    assert body == {"webcredentials": {"apps": ["TEAM123456.app.mizizi"]}}


def test_android_association_names_the_certificate(client):
    (statement,) = client.get("/.well-known/assetlinks.json").json()
    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"]["sha256_cert_fingerprints"] == [FINGERPRINT.hex(":").upper()]
