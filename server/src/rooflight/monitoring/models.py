from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import (
    ColumnElement,
    ForeignKey,
    Index,
    SQLColumnExpression,
    UniqueConstraint,
    Update,
    text,
    update,
)
from sqlalchemy.orm import Mapped, mapped_column

from rooflight.database import Base


class RunOutcome(StrEnum):
    CHECKED = "checked"
    FAILED = "failed"
    LAPSED = "lapsed"


class Target(Base):
    """A monitored device. Its row lock serializes the writes of its snapshots and alerts."""

    __tablename__ = "targets"
    __table_args__ = (
        Index(None, "next_attempt_at", "last_attempt_at"),
        # A B-tree entry cannot hold the longest tokens.
        Index(None, "push_token", postgresql_using="hash"),
    )

    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    created_at: Mapped[datetime]
    language: Mapped[str]
    push_token: Mapped[str | None]
    push_platform: Mapped[str | None]
    apns_environment: Mapped[str | None]
    # The number of pushes added to the outbox on `push_date`, a New York date.
    push_count: Mapped[int] = mapped_column(default=0)
    push_date: Mapped[date | None]
    # The start of the daily run that the target has yet to complete.
    run_start_at: Mapped[datetime]
    # `run_start_at`, the time of the next retry, or the end of a worker's lease.
    next_attempt_at: Mapped[datetime]
    # `created_at` until the first daily run.
    last_attempt_at: Mapped[datetime]
    last_outcome: Mapped[str | None]
    # The last attempt with the outcome `checked`.
    last_run_at: Mapped[datetime | None]


class Snapshot(Base):
    """One check of a target, with its latest result. A new query key gets a new row."""

    __tablename__ = "snapshots"
    __table_args__ = (
        UniqueConstraint("device_id", "kind"),
        Index(None, "baseline_due_at", postgresql_where=text("baseline_due_at IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    device_id: Mapped[UUID] = mapped_column(ForeignKey("targets.device_id", ondelete="CASCADE"))
    kind: Mapped[str]
    query_key: Mapped[str]
    request_json: Mapped[str]
    baseline_due_at: Mapped[datetime | None]

    # The columns below are null until the baseline has been taken.
    checked_at: Mapped[datetime | None]
    source: Mapped[str | None]
    source_updated_at: Mapped[datetime | None]
    dmv_updated_at: Mapped[datetime | None]
    content_hash: Mapped[bytes | None]
    # The result without its id and the times and source above, which change on their own.
    content_json: Mapped[str | None] = mapped_column(deferred=True)
    detection_state_json: Mapped[str | None] = mapped_column(deferred=True)


def is_unchecked_since(start: datetime | SQLColumnExpression[datetime]) -> ColumnElement[bool]:
    """SQL condition: the snapshot has no result from `start` or later."""
    return Snapshot.checked_at.is_(None) | (Snapshot.checked_at < start)


def remove_push_token(push_token: str) -> Update:
    """SQL statement: turn pushes off for the targets that hold `push_token`."""
    return (
        update(Target)
        .where(Target.push_token == push_token)
        .values(push_token=None, push_platform=None, apns_environment=None)
    )
