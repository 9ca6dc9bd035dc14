from datetime import date

from sqlalchemy.orm import Mapped, mapped_column

from rooflight.database import Base


class ListSize(Base):
    """The highest row count seen for one day's upload of a TLC list."""

    __tablename__ = "list_sizes"

    dataset_url: Mapped[str] = mapped_column(primary_key=True)
    list_date: Mapped[date] = mapped_column(primary_key=True)
    row_count: Mapped[int]
