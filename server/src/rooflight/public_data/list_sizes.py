"""The recent row counts of TLC's lists, against which a truncated upload is detected."""

from collections.abc import Sequence
from datetime import date, timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.ext.asyncio import AsyncEngine

from rooflight.public_data.models import ListSize
from rooflight.public_data.sources import SourceError

# An older count differs from the current one by ordinary turnover.
RETENTION_PERIOD = timedelta(days=7)


class ListSizeHistory:
    def __init__(self, engine: AsyncEngine) -> None:
        self._engine = engine

    async def record_row_count(
        self, dataset_url: str, list_date: date, row_count: int
    ) -> Sequence[int]:
        """Store `row_count`. Return each list date's highest count, from `list_date` backward."""
        is_same_dataset = ListSize.dataset_url == dataset_url
        try:
            async with self._engine.begin() as connection:
                await connection.execute(
                    delete(ListSize).where(
                        is_same_dataset, ListSize.list_date < list_date - RETENTION_PERIOD
                    )
                )
                await connection.execute(
                    insert(ListSize)
                    .values(dataset_url=dataset_url, list_date=list_date, row_count=row_count)
                    .on_conflict_do_update(
                        index_elements=[ListSize.dataset_url, ListSize.list_date],
                        set_={ListSize.row_count: row_count},
                        where=ListSize.row_count < row_count,
                    )
                )
                row_counts = await connection.scalars(
                    select(ListSize.row_count)
                    .where(is_same_dataset, ListSize.list_date <= list_date)
                    .order_by(ListSize.list_date.desc())
                )
        except SQLAlchemyError as error:
            raise SourceError(f"list size query raised {type(error).__name__}") from error
        return row_counts.all()
