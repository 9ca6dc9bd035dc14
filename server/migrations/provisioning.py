"""Creates and migrates the databases of development, tests and benchmarks."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import Connection, NullPool, create_engine, make_url, text

from rooflight.settings import normalize_database_url

DEFAULT_DATABASE_URL = "postgresql:///rooflight"
DEFAULT_REDIS_URL = "redis://localhost:6379/0"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def get_database_name(database_url: str) -> str:
    database_name = make_url(database_url).database
    if not database_name:
        raise ValueError("DATABASE_URL must name a database")
    return database_name


def derive_database_url(database_url: str, suffix: str) -> str:
    """Return the URL of the database `<name>_<suffix>` on the server of `database_url`."""
    url = make_url(normalize_database_url(database_url))
    derived_url = url.set(database=f"{get_database_name(database_url)}_{suffix}")
    return derived_url.render_as_string(hide_password=False)


@contextmanager
def connect_to_maintenance_database(database_url: str) -> Iterator[Connection]:
    url = make_url(database_url).set(database="postgres")
    engine = create_engine(
        url, poolclass=NullPool, isolation_level="AUTOCOMMIT", connect_args={"connect_timeout": 5}
    )
    with engine.connect() as connection:
        yield connection


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": name}) is None:
            connection.exec_driver_sql(f"CREATE DATABASE {sql.Identifier(name).as_string()}")


def drop_database(database_url: str) -> None:
    quoted_name = sql.Identifier(get_database_name(database_url)).as_string()
    with connect_to_maintenance_database(database_url) as connection:
        connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def provision_database(database_url: str) -> None:
    """Create the database if it is missing, and apply every migration."""
    create_database_if_missing(database_url)
    command.upgrade(create_alembic_config(database_url), "head")
