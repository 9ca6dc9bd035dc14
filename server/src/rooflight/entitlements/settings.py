"""Credentials of the stores' purchase APIs."""

from pydantic import BaseModel, FilePath


class AppStoreSettings(BaseModel):
    issuer_id: str
    key_id: str
    private_key_file: FilePath
    """An In-App Purchase key from App Store Connect (.p8)."""
    root_certificate_file: FilePath
    """Apple Root CA - G3, in DER format (.cer)."""
    bundle_id: str = "com.rooflight.app"


class GooglePlaySettings(BaseModel):
    service_account_file: FilePath
    package_name: str = "com.rooflight.app"
