from typing import Any

from pydantic import Field, HttpUrl

from migrations.provisioning import DEFAULT_DATABASE_URL, DEFAULT_REDIS_URL
from rooflight.settings import DatabaseUrl, RedisUrl, Settings


def build_stand_in_url(settings: dict[str, Any]) -> HttpUrl:
    return HttpUrl(f"http://127.0.0.1:{settings['api_port']}/dev/source")


class DevSettings(Settings):
    """`Settings` with defaults for a local PostgreSQL and Redis, and for the stand-in source."""

    database_url: DatabaseUrl = DEFAULT_DATABASE_URL
    redis_url: RedisUrl = DEFAULT_REDIS_URL
    api_port: int = 8000
    nyc_open_data_url: HttpUrl = Field(default_factory=build_stand_in_url)
    nys_open_data_url: HttpUrl = Field(default_factory=build_stand_in_url)
