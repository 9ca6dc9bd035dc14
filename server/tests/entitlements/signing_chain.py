"""A certificate chain with the structure of the App Store's, under a root generated per run."""

import base64
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePrivateKey
from cryptography.hazmat.primitives.serialization import Encoding

from rooflight.entitlements.settings import AppStoreSettings
from tests.provider_fakes import encode_private_key, generate_private_key

NOW = datetime(2027, 1, 9, 12, tzinfo=UTC)
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"


def to_milliseconds(instant):
    return int(instant.timestamp() * 1000)


@dataclass(frozen=True)
class SigningChain:
    leaf_key: EllipticCurvePrivateKey
    leaf: x509.Certificate
    intermediate: x509.Certificate
    root: x509.Certificate

    def sign_payload(self, payload, algorithm="ES256"):
        x5c = [
            base64.b64encode(certificate.public_bytes(Encoding.DER)).decode()
            for certificate in (self.leaf, self.intermediate, self.root)
        ]
        claims = {"signedDate": to_milliseconds(NOW)} | payload
        key = self.leaf_key and jwt.Key.load(self.leaf_key, algorithm)
        return jwt.encode(claims, key, algorithm, headers={"x5c": x5c})


def create_signing_chain(leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID, valid_at=NOW):
    keys = {name: generate_private_key() for name in ("root", "intermediate", "leaf")}

    def issue_certificate(subject, issuer, marker_oid=None):
        is_authority = subject != "leaf"
        key_usage = x509.KeyUsage(
            digital_signature=not is_authority,
            key_cert_sign=is_authority,
            crl_sign=is_authority,
            content_commitment=False,
            key_encipherment=False,
            data_encipherment=False,
            key_agreement=False,
            encipher_only=False,
            decipher_only=False,
        )
        builder = (
            x509.CertificateBuilder()
            .subject_name(x509.Name.from_rfc4514_string(f"CN={subject}"))
            .issuer_name(x509.Name.from_rfc4514_string(f"CN={issuer}"))
            .public_key(keys[subject].public_key())
            .serial_number(x509.random_serial_number())
            .not_valid_before(valid_at - timedelta(days=365))
            .not_valid_after(valid_at + timedelta(days=365))
            .add_extension(x509.BasicConstraints(is_authority, None), critical=True)
            .add_extension(key_usage, critical=True)
        )
        if marker_oid:
            marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
            builder = builder.add_extension(marker, critical=False)
        return builder.sign(keys[issuer], hashes.SHA256())

    return SigningChain(
        leaf_key=keys["leaf"],
        leaf=issue_certificate("leaf", "intermediate", leaf_oid),
        intermediate=issue_certificate("intermediate", "root", intermediate_oid),
        root=issue_certificate("root", "root"),
    )


def create_app_store_settings(directory, chain, api_key):
    (directory / "key.p8").write_text(encode_private_key(api_key))
    (directory / "root.cer").write_bytes(chain.root.public_bytes(Encoding.DER))
    return AppStoreSettings(
        issuer_id="issuer",
        key_id="KEY",
        private_key_file=directory / "key.p8",
        root_certificate_file=directory / "root.cer",
    )
