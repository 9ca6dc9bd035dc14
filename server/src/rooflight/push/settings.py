"""Credentials of the push providers."""

from pydantic import BaseModel, FilePath


class ApnsSettings(BaseModel):
    """A token-signing key. Apple scopes each key to one APNs environment."""

    team_id: str
    key_id: str
    private_key_file: FilePath
    bundle_id: str = "com.rooflight.app"


class FcmSettings(BaseModel):
    project_id: str
    service_account_file: FilePath
