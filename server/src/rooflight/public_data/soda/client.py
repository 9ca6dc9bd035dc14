"""One SODA 2.1 request, with retries, inside a `LookupBudget`."""

import asyncio
import itertools
import random
from collections.abc import Iterable, Mapping
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from http import HTTPStatus
from typing import NamedTuple

import aiohttp
import orjson

from rooflight.public_data.soda.datasets import Dataset, Portal
from rooflight.public_data.soda.fields import Row
from rooflight.public_data.sources import LookupBudget, SourceError

# 202 means that the result is still being computed.
RETRYABLE_STATUSES = {HTTPStatus.ACCEPTED, HTTPStatus.TOO_MANY_REQUESTS}
INITIAL_BACKOFF_SECONDS = 0.25
MAX_BACKOFF_SECONDS = 15


class Page(NamedTuple):
    rows: list[Row]
    modified_at: datetime | None


class SodaClient:
    def __init__(self, session: aiohttp.ClientSession, portal_urls: Mapping[Portal, str]) -> None:
        self._session = session
        self._portal_urls = portal_urls

    def get_url(self, dataset: Dataset) -> str:
        return f"{self._portal_urls[dataset.portal].rstrip('/')}/resource/{dataset.id}.json"

    async def fetch_page(
        self, dataset: Dataset, parameters: Mapping[str, str | int], budget: LookupBudget
    ) -> Page:
        """Return the rows that `parameters` select, or raise `SourceError`."""
        try:
            # A request keeps its slot during backoff, so that throttling slows the whole batch.
            async with asyncio.timeout_at(budget.deadline), budget.semaphore:
                return await self._fetch_with_backoff(dataset, parameters, budget.deadline)
        except (TimeoutError, aiohttp.ClientError) as error:
            # Not chained: aiohttp's messages contain the URL, and with it the lookup keys.
            raise SourceError(f"{dataset.id}: request raised {type(error).__name__}") from None

    async def _fetch_with_backoff(
        self, dataset: Dataset, parameters: Mapping[str, str | int], deadline: float
    ) -> Page:
        for attempt in itertools.count():
            async with self._session.get(self.get_url(dataset), params=parameters) as response:
                body = await response.read()
            if response.status == HTTPStatus.OK:
                return Page(_parse_rows(dataset, body), _parse_modified_at(response.headers))
            delay = _get_retry_delay(response.headers, attempt)
            is_past_deadline = asyncio.get_running_loop().time() + delay >= deadline
            if response.status not in RETRYABLE_STATUSES or is_past_deadline:
                break
            await asyncio.sleep(delay)
        raise SourceError(f"{dataset.id}: HTTP {response.status}")


def build_select(dataset: Dataset) -> str:
    """Name every column, so that a renamed one gives HTTP 400 and is not mistaken for a null."""
    return ",".join(filter(None, (*dataset.columns, dataset.date_column)))


def build_in_condition(column: str, values: Iterable[str]) -> str:
    """Quote every value: a number column accepts a quoted literal, and a text column needs one."""
    literals = ("'" + value.replace("'", "''") + "'" for value in sorted(set(values)))
    return f"{column} in({','.join(literals)})"


def _parse_rows(dataset: Dataset, body: bytes) -> list[Row]:
    try:
        rows = orjson.loads(body)
    except orjson.JSONDecodeError:
        raise SourceError(f"{dataset.id}: response body is not JSON") from None
    if not isinstance(rows, list) or not all(isinstance(row, dict) for row in rows):
        raise SourceError(f"{dataset.id}: response body is not a row array")
    return rows


def _parse_modified_at(headers: Mapping[str, str]) -> datetime | None:
    try:
        return parsedate_to_datetime(headers.get("Last-Modified", "")).astimezone(UTC)
    except ValueError:
        return None


def _get_retry_delay(headers: Mapping[str, str], attempt: int) -> float:
    backoff = min(INITIAL_BACKOFF_SECONDS * 2.0**attempt, MAX_BACKOFF_SECONDS)
    jittered_backoff = backoff * random.uniform(0.5, 1)  # noqa: S311
    retry_after = headers.get("Retry-After", "")
    return max(jittered_backoff, float(retry_after) if retry_after.isdecimal() else 0)
