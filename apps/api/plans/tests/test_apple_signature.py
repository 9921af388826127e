import jwt
import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from core.errors import ApiError, ErrorCode
from dev.app_store import INTERMEDIATE_OID, LEAF_OID, AppStore, create_signer, get_timestamp
from plans.stores.apple_signature import verify_signed_data

PAYLOAD = {"productId": "signed"}


def assert_refused(signed_data):
    with pytest.raises(ApiError) as refusal:
        verify_signed_data(signed_data)
    assert refusal.value.code == ErrorCode.INVALID_RECEIPT


def test_accepts_a_chain_to_the_configured_root(app_store):
    assert verify_signed_data(app_store.sign_payload(PAYLOAD))["productId"] == "signed"


def test_refuses_a_chain_to_the_supplied_root(app_store):
    assert_refused(AppStore().sign_payload(PAYLOAD))


def test_refuses_a_foreign_leaf_in_the_real_chain(app_store):
    chain = [AppStore().leaf, app_store.intermediate, app_store.root]
    assert_refused(app_store.sign_payload(PAYLOAD, chain))


@pytest.mark.parametrize(
    ("leaf_oid", "intermediate_oid", "is_intermediate_ca"),
    [("", INTERMEDIATE_OID, True), (LEAF_OID, "", True), (LEAF_OID, INTERMEDIATE_OID, False)],
)
def test_refuses_certificates_for_another_purpose(
    app_store, leaf_oid, intermediate_oid, is_intermediate_ca
):
    root = app_store.root
    intermediate = create_signer("Other", root, oid=intermediate_oid, is_ca=is_intermediate_ca)
    leaf = create_signer("Leaf", intermediate, oid=leaf_oid, is_ca=False)
    assert_refused(app_store.sign_payload(PAYLOAD, [leaf, intermediate, root]))


def test_refuses_a_chain_of_two(app_store):
    assert_refused(app_store.sign_payload(PAYLOAD, [app_store.leaf, app_store.intermediate]))


def test_refuses_a_signature_made_after_the_certificates_expired(app_store):
    assert_refused(app_store.sign_payload({"signedDate": get_timestamp(400)}))


def test_refuses_a_changed_payload(app_store):
    header, _, signature = app_store.sign_payload(PAYLOAD).split(".")
    _, changed_payload, _ = app_store.sign_payload({"productId": "changed"}).split(".")
    assert_refused(f"{header}.{changed_payload}.{signature}")


@pytest.mark.parametrize(("algorithm", "key"), [("none", None), ("HS256", "k" * 32)])
def test_refuses_another_algorithm(app_store, algorithm, key):
    chain = jwt.get_unverified_header(app_store.sign_payload(PAYLOAD))["x5c"]
    assert_refused(jwt.encode({"signedDate": get_timestamp()}, key, algorithm, {"x5c": chain}))


@settings(suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.recursive(st.none() | st.integers() | st.text(), st.lists, max_leaves=4))
def test_refuses_any_malformed_chain(app_store, chain):
    assert_refused(jwt.encode(PAYLOAD, app_store.leaf.key, "ES256", {"x5c": chain}))
