"""Settings, read from environment variables. A group's field is named `<GROUP>__<FIELD>`."""

from pathlib import Path
from typing import Annotated, Literal

import limits
from pydantic import (
    AfterValidator,
    BaseModel,
    EmailStr,
    Field,
    PositiveFloat,
    PositiveInt,
    SecretStr,
)
from pydantic_settings import BaseSettings, SettingsConfigDict

from rooflight.entitlements.settings import AppStoreSettings, GooglePlaySettings
from rooflight.public_data.settings import PublicDataSettings
from rooflight.push.settings import ApnsSettings, FcmSettings

DATABASE_SCHEME = "postgresql+psycopg"


def normalize_database_url(url: str) -> str:
    """Return `url` with SQLAlchemy's psycopg scheme in place of any scheme that libpq accepts."""
    scheme, separator, remainder = url.strip().partition("://")
    if not separator or scheme not in ("postgres", "postgresql", DATABASE_SCHEME):
        raise ValueError("DATABASE_URL must start with postgresql:// or postgres://")
    return f"{DATABASE_SCHEME}://{remainder}"


def validate_rate_limit(value: str) -> str:
    limits.parse(value)
    return value


RateLimit = Annotated[str, AfterValidator(validate_rate_limit)]
DatabaseUrl = Annotated[str, AfterValidator(normalize_database_url), Field(repr=False)]
RedisUrl = Annotated[str, Field(pattern=r"^rediss?://", repr=False)]


class SmtpSettings(BaseModel):
    host: str
    port: PositiveInt = 587
    security: Literal["starttls", "tls", "none"] = "starttls"
    username: str | None = None
    password: SecretStr | None = None
    sender_address: EmailStr
    support_address: EmailStr


class RateLimitSettings(BaseModel):
    """The limits per address leave room for thousands of phones behind one carrier NAT."""

    requests_per_device: RateLimit = "240/minute"
    requests_per_address: RateLimit = "15000/minute"
    checks_per_device: RateLimit = "300/hour"
    registrations_per_address: RateLimit = "1000/hour"
    refreshes_per_device: RateLimit = "60/hour"
    reports_per_device: RateLimit = "10/hour"
    reports_per_address: RateLimit = "100/hour"


class DatabaseSettings(BaseSettings):
    """The subset of `Settings` that migrations need."""

    model_config = SettingsConfigDict(
        env_nested_delimiter="__",
        env_ignore_empty=True,
        hide_input_in_errors=True,
    )

    database_url: DatabaseUrl
    database_pool_size: PositiveInt = 10


class Settings(PublicDataSettings, DatabaseSettings):
    redis_url: RedisUrl
    # The app's own timeout is 10 s, and the error response has to arrive before it.
    request_timeout_seconds: PositiveFloat = 9
    daily_batch_size: PositiveInt = 500
    attachment_directory: Path = Path("var/attachments")
    rate_limit: RateLimitSettings = RateLimitSettings()

    app_store: AppStoreSettings | None = None
    google_play: GooglePlaySettings | None = None
    apns: ApnsSettings | None = None
    apns_sandbox: ApnsSettings | None = None
    fcm: FcmSettings | None = None
    smtp: SmtpSettings | None = None
