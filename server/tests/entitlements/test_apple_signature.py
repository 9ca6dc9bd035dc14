import json
from dataclasses import replace
from datetime import timedelta

import jwt
import pytest

from rooflight.entitlements.apple_signature import verify_signed_payload
from rooflight.entitlements.verifier import InvalidEvidenceError
from tests.entitlements.signing_chain import NOW, create_signing_chain, to_milliseconds

CHAIN = create_signing_chain()
OTHER_CHAIN = create_signing_chain()


def replace_payload(signed_value, payload):
    header, _, signature = signed_value.split(".")
    return f"{header}.{CHAIN.sign_payload(payload).split('.')[1]}.{signature}"


INVALID_VALUES = {
    "another root": OTHER_CHAIN.sign_payload({}),
    "trusted root appended to another chain": replace(OTHER_CHAIN, root=CHAIN.root).sign_payload(
        {}
    ),
    "leaf of another issuer": replace(OTHER_CHAIN, intermediate=CHAIN.intermediate).sign_payload(
        {}
    ),
    "another signing key": replace(CHAIN, leaf_key=OTHER_CHAIN.leaf_key).sign_payload({}),
    "modified payload": replace_payload(CHAIN.sign_payload({}), {"productId": "yearly"}),
    "algorithm none": replace(CHAIN, leaf_key=None).sign_payload({}, "none"),
    "algorithm HS256": replace(CHAIN, leaf_key="k" * 32).sign_payload({}, "HS256"),
    "no certificates": jwt.encode({"signedDate": 1}, jwt.Key.load(CHAIN.leaf_key, "ES256")),
    "signed after certificate expiry": CHAIN.sign_payload(
        {"signedDate": to_milliseconds(NOW + timedelta(days=400))}
    ),
    "signedDate out of range": CHAIN.sign_payload({"signedDate": 10**30}),
    "signedDate not a number": CHAIN.sign_payload({"signedDate": "today"}),
    "not a JWS": "a.b.c",
}


def test_valid_chain_yields_the_payload():
    payload = verify_signed_payload(CHAIN.sign_payload({"productId": "yearly"}), CHAIN.root)

    assert json.loads(payload)["productId"] == "yearly"


def test_signature_outlives_its_certificate():
    signed_at = NOW - timedelta(days=3000)
    chain = create_signing_chain(valid_at=signed_at)
    claims = {"signedDate": to_milliseconds(signed_at)}

    assert json.loads(verify_signed_payload(chain.sign_payload(claims), chain.root)) == claims


@pytest.mark.parametrize("signed_value", INVALID_VALUES.values(), ids=list(INVALID_VALUES))
def test_invalid_value_is_rejected(signed_value):
    with pytest.raises(InvalidEvidenceError):
        verify_signed_payload(signed_value, CHAIN.root)


@pytest.mark.parametrize("parameter", ["leaf_oid", "intermediate_oid"])
def test_certificate_issued_for_another_purpose_is_rejected(parameter):
    chain = create_signing_chain(**{parameter: "1.2.840.113635.100.6.29"})

    with pytest.raises(InvalidEvidenceError):
        verify_signed_payload(chain.sign_payload({}), chain.root)
