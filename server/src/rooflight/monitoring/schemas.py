from datetime import datetime
from enum import StrEnum

from pydantic import Field, field_validator

from rooflight.checks.schemas import CheckRequest, CheckResult
from rooflight.push.sender import ApnsEnvironment, PushPlatform
from rooflight.schemas import Schema


class Language(StrEnum):
    ENGLISH = "en"
    SPANISH = "es"


class PushRegistration(Schema):
    token: str = Field(max_length=4096, pattern=r"^[A-Za-z0-9_:-]+$")
    platform: PushPlatform
    apns_environment: ApnsEnvironment | None = Field(
        default=None, description="iOS only. Null means production."
    )


class TargetUpdate(Schema):
    """Replaces the device's target."""

    checks: list[CheckRequest] = Field(
        max_length=4, description="The bodies of `POST /checks` to run daily, one per kind."
    )
    language: Language
    push: PushRegistration | None = Field(description="Null while notifications are off.")

    @field_validator("checks")
    @classmethod
    def validate_unique_kinds(cls, checks: list[CheckRequest]) -> list[CheckRequest]:
        if len({check.kind for check in checks}) < len(checks):
            raise ValueError("expected at most one check of each kind")
        return checks


class LatestChecks(Schema):
    results: list[CheckResult] = Field(
        description="The newest result of each check. A check that has not succeeded is absent."
    )
    last_run_at: datetime | None = Field(
        description="The last daily run in which every check succeeded. Null before the first."
    )
    monitored_since: datetime = Field(description="When the target was first saved.")
