from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rooflight.database import Base
from rooflight.devices.models import Device


class SupportReport(Base):
    """A report that has not been mailed yet."""

    __tablename__ = "support_reports"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(ForeignKey(Device.id, ondelete="CASCADE"), index=True)
    topic: Mapped[str]
    message: Mapped[str]
    reply_address: Mapped[str | None]
    has_attachment: Mapped[bool]
    created_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime]
