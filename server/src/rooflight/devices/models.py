from datetime import date, datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from rooflight.database import Base


class Device(Base):
    """An app installation. Every table with its data references it with ON DELETE CASCADE."""

    __tablename__ = "devices"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    secret_hash: Mapped[bytes]
    created_at: Mapped[datetime]
    # A New York date rather than a timestamp, so that authentication writes once a day at most.
    last_seen_on: Mapped[date] = mapped_column(index=True)
