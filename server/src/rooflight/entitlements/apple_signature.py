"""Verifies the JWS values that the App Store signs with an X.509 certificate chain."""

import base64
import json
from datetime import UTC, datetime

import jwt
from cryptography import x509
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from cryptography.x509 import verification

from rooflight.entitlements.verifier import InvalidEvidenceError

# Apple's root also certifies developers' keys. These extensions mark the App Store's own chain.
RECEIPT_SIGNING_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
APPLE_INTERMEDIATE_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")


def verify_signed_payload(signed_value: str, root_certificate: x509.Certificate) -> bytes:
    """Return the JSON payload of `signed_value` if its chain leads to `root_certificate`."""
    try:
        unverified = jwt.api_jws.decode_complete(signed_value, options={"verify_signature": False})
        leaf, intermediate, _supplied_root = (
            x509.load_der_x509_certificate(base64.b64decode(encoded_certificate))
            for encoded_certificate in unverified["header"]["x5c"]
        )
        # A one-time purchase outlives its signing certificate, so validity is evaluated at signing.
        signed_milliseconds = json.loads(unverified["payload"])["signedDate"]
        signed_at = datetime.fromtimestamp(signed_milliseconds / 1000, UTC)
        public_key = _verify_chain(leaf, intermediate, root_certificate, signed_at)
        payload: bytes = jwt.api_jws.decode(signed_value, jwt.Key.load(public_key, "ES256"))
    except (
        jwt.PyJWTError,
        verification.VerificationError,
        x509.ExtensionNotFound,
        x509.InvalidVersion,
        KeyError,
        OSError,
        OverflowError,
        RecursionError,
        TypeError,
        ValueError,
    ) as error:
        raise InvalidEvidenceError(f"JWS verification raised {type(error).__name__}") from error
    return payload


def _verify_chain(
    leaf: x509.Certificate,
    intermediate: x509.Certificate,
    root: x509.Certificate,
    signed_at: datetime,
) -> EllipticCurvePublicKey:
    verifier = (
        verification.PolicyBuilder()
        .store(verification.Store([root]))
        .time(signed_at)
        .extension_policies(
            ca_policy=verification.ExtensionPolicy.webpki_defaults_ca(),
            # The leaf is no TLS certificate: it has no subject alternative name.
            ee_policy=verification.ExtensionPolicy.permit_all(),
        )
        .build_client_verifier()
    )
    if verifier.verify(leaf, [intermediate]).chain != [leaf, intermediate, root]:
        raise InvalidEvidenceError("x5c[1] did not issue x5c[0]")
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNING_OID)
    intermediate.extensions.get_extension_for_oid(APPLE_INTERMEDIATE_OID)
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise InvalidEvidenceError("x5c[0] holds no elliptic-curve key")
    return public_key
