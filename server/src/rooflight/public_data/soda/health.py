"""Decides whether a dataset is complete and current enough to answer from."""

import asyncio
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, datetime, time, timedelta

from rooflight.clock import NEW_YORK, Clock, get_new_york_date
from rooflight.public_data.list_sizes import ListSizeHistory
from rooflight.public_data.soda.client import SodaClient, build_select
from rooflight.public_data.soda.datasets import Dataset
from rooflight.public_data.soda.fields import get_text, parse_date
from rooflight.public_data.sources import LookupBudget, SourceError

CACHE_LIFETIME = timedelta(minutes=10)


@dataclass(frozen=True, kw_only=True)
class DatasetStatistics:
    is_empty: bool
    data_date: date | None
    modified_at: datetime | None
    row_count: int | None = None
    # The highest count of `data_date` and of each earlier list date, newest first.
    recent_row_counts: Sequence[int] = ()

    @property
    def updated_at(self) -> datetime | None:
        """The publication time, or noon of `data_date` when old data was published again."""
        if self.data_date is None:
            return None
        if self.modified_at and get_new_york_date(self.modified_at) == self.data_date:
            return self.modified_at
        return datetime.combine(self.data_date, time(12), NEW_YORK)

    def is_same_upload(self, modified_at: datetime | None) -> bool:
        """Compare with another response's `Last-Modified`. A missing header counts as equal."""
        return None in (modified_at, self.modified_at) or modified_at == self.modified_at


async def fetch_statistics(
    client: SodaClient, dataset: Dataset, budget: LookupBudget
) -> DatasetStatistics:
    if dataset.date_column is None:
        # An aggregate over the millions of ticket or DMV rows takes longer than a check may.
        rows, modified_at = await client.fetch_page(
            dataset, {"$select": build_select(dataset), "$limit": 1}, budget
        )
        return DatasetStatistics(
            is_empty=not rows,
            data_date=get_new_york_date(modified_at) if modified_at else None,
            modified_at=modified_at,
        )
    select = f"count(*) AS row_count,max({dataset.date_column}) AS list_date"
    rows, modified_at = await client.fetch_page(dataset, {"$select": select}, budget)
    row_count = get_text(rows[0], "row_count") if rows else ""
    if not row_count.isdecimal():
        raise SourceError(f"{dataset.id}: aggregate response has no row_count")
    return DatasetStatistics(
        is_empty=int(row_count) == 0,
        data_date=parse_date(get_text(rows[0], "list_date")),
        modified_at=modified_at,
        row_count=int(row_count),
    )


def verify_health(dataset: Dataset, statistics: DatasetStatistics, today: date) -> None:
    """Raise `SourceError` if `dataset` is empty, stale or truncated."""
    if statistics.is_empty:
        raise SourceError(f"{dataset.id}: dataset is empty")
    if dataset.max_age is not None:
        if statistics.data_date is None:
            raise SourceError(f"{dataset.id}: data date is missing")
        if today - statistics.data_date > dataset.max_age:
            raise SourceError(
                f"{dataset.id}: data date {statistics.data_date} "
                f"is more than {dataset.max_age.days} days old"
            )
    if (row_count := statistics.row_count) and dataset.max_shrink_percent:
        # Comparing with the previous list date alone would accept a second truncated upload.
        for index, earlier_count in enumerate(statistics.recent_row_counts):
            max_percent = dataset.max_shrink_percent * max(index, 1)
            if (earlier_count - row_count) * 100 > earlier_count * max_percent:
                raise SourceError(
                    f"{dataset.id}: row count fell from {earlier_count} to {row_count}"
                )


@dataclass(frozen=True)
class _CacheEntry:
    statistics: DatasetStatistics
    expires_at: datetime


class StatisticsCache:
    """Holds each dataset's statistics. Concurrent callers share one request."""

    def __init__(self, client: SodaClient, history: ListSizeHistory, clock: Clock) -> None:
        self._client = client
        self._history = history
        self._clock = clock
        self._entries: dict[str, _CacheEntry] = {}
        self._locks: defaultdict[str, asyncio.Lock] = defaultdict(asyncio.Lock)

    async def get_statistics(
        self, dataset: Dataset, budget: LookupBudget, *, modified_at: datetime | None = None
    ) -> DatasetStatistics:
        """Fetch again if the entry has expired or its upload is not that of `modified_at`."""
        if statistics := self._get_cached(dataset, modified_at):
            return statistics
        try:
            async with asyncio.timeout_at(budget.deadline), self._locks[dataset.id]:
                return self._get_cached(dataset, modified_at) or await self._refresh_entry(
                    dataset, budget
                )
        except TimeoutError:
            raise SourceError(f"{dataset.id}: health query timed out") from None

    def _get_cached(
        self, dataset: Dataset, modified_at: datetime | None
    ) -> DatasetStatistics | None:
        entry = self._entries.get(dataset.id)
        if entry is None or entry.expires_at <= self._clock.get_current_time():
            return None
        return entry.statistics if entry.statistics.is_same_upload(modified_at) else None

    async def _refresh_entry(self, dataset: Dataset, budget: LookupBudget) -> DatasetStatistics:
        statistics = await fetch_statistics(self._client, dataset, budget)
        if dataset.max_shrink_percent and statistics.row_count and statistics.data_date:
            row_counts = await self._history.record_row_count(
                self._client.get_url(dataset), statistics.data_date, statistics.row_count
            )
            statistics = replace(statistics, recent_row_counts=row_counts)
        expires_at = self._clock.get_current_time() + CACHE_LIFETIME
        self._entries[dataset.id] = _CacheEntry(statistics, expires_at)
        return statistics
