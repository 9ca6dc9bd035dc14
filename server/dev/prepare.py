"""`python -m dev.prepare` checks Redis, then creates and migrates the development database."""

import sys

from pydantic import ValidationError
from redis import Redis, RedisError
from sqlalchemy.exc import DBAPIError

from dev.settings import DevSettings
from migrations.provisioning import provision_database


def get_first_line(error: BaseException | None) -> str:
    return str(error).splitlines()[0].rstrip(".")


def main() -> None:
    try:
        settings = DevSettings()
    except ValidationError as error:
        detail = error.errors()[0]
        sys.exit(f"{'__'.join(map(str, detail['loc'])).upper()} is invalid: {detail['msg']}")

    try:
        with Redis.from_url(settings.redis_url, socket_timeout=5) as redis:
            redis.ping()
    except (RedisError, ValueError) as error:
        sys.exit(f"Cannot use Redis. Start it or set REDIS_URL ({get_first_line(error)}).")

    try:
        provision_database(settings.database_url)
    except (DBAPIError, ValueError) as error:
        reason = get_first_line(error.orig if isinstance(error, DBAPIError) else error)
        sys.exit(f"Cannot use PostgreSQL. Start it or set DATABASE_URL ({reason}).")


if __name__ == "__main__":
    main()
