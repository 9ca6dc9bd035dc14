from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rooflight.database import Base
from rooflight.devices.models import Device


class Purchase(Base):
    """A store purchase that a device has proved. Each device that restores it gets a row."""

    __tablename__ = "purchases"

    device_id: Mapped[UUID] = mapped_column(
        ForeignKey(Device.id, ondelete="CASCADE"), primary_key=True
    )
    store: Mapped[str] = mapped_column(primary_key=True)
    reference: Mapped[str] = mapped_column(primary_key=True, index=True)
    entitlement: Mapped[str]
    expires_at: Mapped[datetime | None]
    is_trial: Mapped[bool]
    is_sandbox: Mapped[bool]
    verified_at: Mapped[datetime]
    # When the store first reported the purchase as inactive. The row entitles while this is NULL,
    # even past `expires_at`, because subscriptions renew while the app is closed.
    lapsed_at: Mapped[datetime | None]
