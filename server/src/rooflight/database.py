from collections.abc import Iterable
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    DateTime,
    MetaData,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    literal,
)
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from rooflight.settings import DatabaseSettings

POOL_TIMEOUT_SECONDS = 5
AUTHENTICATION_POOL_SIZE = 5
CONNECTION_PARAMETERS = {
    "connect_timeout": 3,
    # A connection to a host that has stopped answering, as in a failover, fails after 20 s.
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "tcp_user_timeout": 20_000,
    # The second timeout releases the row locks of a client that has stopped answering.
    "options": "-c statement_timeout=2min -c idle_in_transaction_session_timeout=1min",
}
ENGINE_OPTIONS = {
    # An overflow connection is closed after each use, which adds load during a burst.
    "max_overflow": 0,
    "pool_timeout": POOL_TIMEOUT_SECONDS,
    "hide_parameters": True,
    "connect_args": CONNECTION_PARAMETERS,
}


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {datetime: DateTime(timezone=True), str: Text}


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        settings.database_url,
        pool_size=settings.database_pool_size,
        pool_pre_ping=True,
        **ENGINE_OPTIONS,
    )


def create_authentication_engine(settings: DatabaseSettings) -> AsyncEngine:
    """Return an engine with no ping and no transaction, so a statement takes one round trip."""
    return create_async_engine(
        settings.database_url,
        pool_size=AUTHENTICATION_POOL_SIZE,
        isolation_level="AUTOCOMMIT",
        skip_autocommit_rollback=True,
        **ENGINE_OPTIONS,
    )


def is_any_of(column: SQLColumnExpression[UUID], values: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `in_`, but with one array parameter instead of a parameter per value."""
    return column == any_(literal(list(values), ARRAY(Uuid)))
