from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from rooflight.database import Base


class Alert(Base):
    __tablename__ = "alerts"
    __table_args__ = (Index(None, "device_id", "sequence_number"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(ForeignKey("targets.device_id", ondelete="CASCADE"))
    # The paging cursor. It is drawn while the target row is locked, so one device's alerts commit
    # in this order and a reader cannot move past an uncommitted one.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    # JSON rather than JSONB, which rejects a NUL character in text from the source.
    change: Mapped[dict[str, Any]] = mapped_column(JSON)
    created_at: Mapped[datetime] = mapped_column(index=True)
    read_at: Mapped[datetime | None]


class Push(Base):
    """An entry of the push outbox."""

    __tablename__ = "pushes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # A changed identifier deletes its snapshot, and with it the unsent pushes about the old one.
    snapshot_id: Mapped[UUID] = mapped_column(
        ForeignKey("snapshots.id", ondelete="CASCADE"), index=True
    )
    collapse_id: Mapped[UUID]
    title: Mapped[str]
    body: Mapped[str]
    data: Mapped[dict[str, str]] = mapped_column(JSON)
    created_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(default=0)
    # The next attempt or the end of a worker's lease. Null once sent or abandoned.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)
    sent_at: Mapped[datetime | None]
