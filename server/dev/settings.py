from pydantic import HttpUrl

from migrations.provisioning import DEFAULT_DATABASE_URL, DEFAULT_REDIS_URL
from rooflight.settings import DatabaseUrl, RedisUrl, Settings


class DevSettings(Settings):
    """`Settings` with defaults for a local PostgreSQL and Redis."""

    database_url: DatabaseUrl = DEFAULT_DATABASE_URL
    redis_url: RedisUrl = DEFAULT_REDIS_URL
    nyc_open_data_url: HttpUrl = HttpUrl("http://127.0.0.1:8001")
    nys_open_data_url: HttpUrl = HttpUrl("http://127.0.0.1:8001")
