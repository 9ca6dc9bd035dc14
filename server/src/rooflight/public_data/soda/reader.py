"""Reads all rows of many keys from one dataset: chunking, paging, row limits and health."""

import asyncio
from collections.abc import Callable, Collection, Hashable, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import datetime
from typing import Generic, TypeVar

from rooflight.clock import Clock, get_new_york_date
from rooflight.public_data.soda.client import SodaClient, build_in_condition, build_select
from rooflight.public_data.soda.datasets import Dataset
from rooflight.public_data.soda.fields import Row, get_text
from rooflight.public_data.soda.health import StatisticsCache, verify_health
from rooflight.public_data.sources import (
    MAX_TICKETS_PER_PLATE,
    Lookup,
    LookupBudget,
    Outcome,
    RowLimitError,
    SourceError,
)

K = TypeVar("K", bound=Hashable)
T = TypeVar("T")

# Keeps a URL under the 8,192 characters that gateways commonly allow.
KEYS_PER_REQUEST = 250
# Pages are sequential, so one page holds the history of any plate within the limit.
PAGE_SIZE = MAX_TICKETS_PER_PLATE + 1
MAX_ROWS_PER_KEY = 5_000
MAX_ROWS_PER_CHUNK = 50_000


@dataclass(frozen=True, kw_only=True)
class Query(Generic[K, T]):
    dataset: Dataset
    build_condition: Callable[[Collection[K]], str]
    get_key: Callable[[Row], K]
    parse_row: Callable[[Row], T]
    keys_per_request: int = KEYS_PER_REQUEST
    max_rows_per_key: int = MAX_ROWS_PER_KEY


def build_column_query(dataset: Dataset, column: str) -> Query[str, Row]:
    return Query(
        dataset=dataset,
        build_condition=lambda keys: build_in_condition(column, keys),
        get_key=lambda row: get_text(row, column),
        parse_row=lambda row: row,
    )


def build_page_parameters(dataset: Dataset, condition: str, offset: int) -> dict[str, str | int]:
    return {
        "$select": build_select(dataset),
        "$where": condition,
        "$order": ":id",
        "$limit": PAGE_SIZE,
        "$offset": offset,
    }


@dataclass
class _Chunk(Generic[K, T]):
    records: dict[K, list[T]] = field(default_factory=dict)
    errors: dict[K, SourceError] = field(default_factory=dict)
    modified_at: datetime | None = None


class DatasetReader:
    def __init__(self, client: SodaClient, statistics: StatisticsCache, clock: Clock) -> None:
        self._client = client
        self._statistics = statistics
        self._clock = clock

    async def find_records(
        self, query: Query[K, T], keys: Collection[K], budget: LookupBudget
    ) -> dict[K, Outcome[list[T]]]:
        """Return the parsed rows of each of `keys`. A fault fails only the keys of its request."""
        if not keys:
            return {}
        unique_keys = list(dict.fromkeys(keys))
        size = query.keys_per_request
        # The health query runs beside the lookups, so that a cold cache adds no round trip.
        prefetch = asyncio.create_task(self._prefetch_statistics(query.dataset, budget))
        try:
            chunks = await asyncio.gather(
                *(
                    self._find_chunk(query, unique_keys[start : start + size], budget)
                    for start in range(0, len(unique_keys), size)
                )
            )
        finally:
            prefetch.cancel()
        return {key: outcome for chunk in chunks for key, outcome in chunk.items()}

    async def _prefetch_statistics(self, dataset: Dataset, budget: LookupBudget) -> None:
        with suppress(SourceError):
            await self._statistics.get_statistics(dataset, budget)

    async def _find_chunk(
        self, query: Query[K, T], keys: Sequence[K], budget: LookupBudget
    ) -> dict[K, Outcome[list[T]]]:
        try:
            chunk = await self._read_chunk(query, keys, budget)
            # The rows and the statistics must describe the same upload. Otherwise a truncated
            # upload could pass on the statistics of the complete one before or after it.
            statistics = await self._statistics.get_statistics(
                query.dataset, budget, modified_at=chunk.modified_at
            )
            if not statistics.is_same_upload(chunk.modified_at):
                chunk = await self._read_chunk(query, keys, budget)
            today = get_new_york_date(self._clock.get_current_time())
            verify_health(query.dataset, statistics, today)
            has_absent_key = not all(chunk.records.values())
            if has_absent_key and not statistics.is_same_upload(chunk.modified_at):
                raise SourceError(f"{query.dataset.id}: dataset changed during the lookup")
        except SourceError as error:
            return dict.fromkeys(keys, error.with_traceback(None))
        updated_at = statistics.updated_at
        lookups = {key: Lookup(rows or None, updated_at) for key, rows in chunk.records.items()}
        return {**lookups, **chunk.errors}

    async def _read_chunk(
        self, query: Query[K, T], keys: Sequence[K], budget: LookupBudget
    ) -> _Chunk[K, T]:
        """Read every page. When a key exceeds a row limit, fail it and restart without it."""
        dataset = query.dataset
        chunk = _Chunk[K, T](records={key: [] for key in keys})
        offset = 0
        while chunk.records:
            parameters = build_page_parameters(
                dataset, query.build_condition(chunk.records), offset
            )
            rows, modified_at = await self._client.fetch_page(dataset, parameters, budget)
            if offset > 0 and modified_at != chunk.modified_at:
                raise SourceError(f"{dataset.id}: dataset changed between pages")
            chunk.modified_at = modified_at
            for row in rows:
                records = chunk.records.get(query.get_key(row))
                if records is None:
                    raise SourceError(f"{dataset.id}: a row's key is missing or was not requested")
                records.append(query.parse_row(row))
            offset += len(rows)
            largest_key = max(chunk.records, key=lambda key: len(chunk.records[key]))
            if error := _get_limit_error(query, len(chunk.records[largest_key]), offset):
                chunk.errors[largest_key] = error
                chunk.records = {key: [] for key in chunk.records if key != largest_key}
                offset = 0
            elif len(rows) < PAGE_SIZE:
                break
        return chunk


def _get_limit_error(
    query: Query[K, T], key_row_count: int, chunk_row_count: int
) -> SourceError | None:
    if key_row_count > query.max_rows_per_key:
        return RowLimitError(f"{query.dataset.id}: a key has over {query.max_rows_per_key} rows")
    if chunk_row_count > MAX_ROWS_PER_CHUNK:
        return SourceError(f"{query.dataset.id}: a chunk has over {MAX_ROWS_PER_CHUNK} rows")
    return None
