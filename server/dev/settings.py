import os

from pydantic import Field, HttpUrl, PositiveFloat

from migrations.provisioning import DEFAULT_DATABASE_URL, DEFAULT_REDIS_URL
from rooflight.settings import DatabaseUrl, RedisUrl, Settings

DEFAULT_API_PORT = 8000


def build_stand_in_url() -> HttpUrl:
    return HttpUrl(f"http://127.0.0.1:{os.environ.get('API_PORT') or DEFAULT_API_PORT}/dev/source")


class DevSettings(Settings):
    """`Settings` with defaults for a local PostgreSQL and Redis, and for the stand-in source."""

    database_url: DatabaseUrl = DEFAULT_DATABASE_URL
    redis_url: RedisUrl = DEFAULT_REDIS_URL
    # `POST /dev/daily-run` answers only when the worker has finished.
    request_timeout_seconds: PositiveFloat = 180
    nyc_open_data_url: HttpUrl = Field(default_factory=build_stand_in_url)
    nys_open_data_url: HttpUrl = Field(default_factory=build_stand_in_url)
