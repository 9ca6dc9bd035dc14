"""`python -m rooflight.public_data.verify` checks each live dataset's columns and freshness."""

import asyncio
import sys
from datetime import date
from typing import NamedTuple

from rooflight.clock import SystemClock, get_new_york_date
from rooflight.public_data.settings import PublicDataSettings
from rooflight.public_data.soda import datasets
from rooflight.public_data.soda.adapter import open_soda_client
from rooflight.public_data.soda.client import SodaClient, build_in_condition, build_select
from rooflight.public_data.soda.datasets import Dataset
from rooflight.public_data.soda.fields import Row, get_text, parse_date
from rooflight.public_data.soda.health import fetch_statistics, verify_health
from rooflight.public_data.soda.reader import build_page_parameters
from rooflight.public_data.sources import LookupBudget, LookupLimits, SourceError

LIMITS = LookupLimits(timeout_seconds=60, max_concurrent_requests=len(datasets.DATASETS))
SAMPLE_ROW_COUNT = 100
# Text columns that the rules read as dates. Their format can change without a schema change.
TEXT_DATE_COLUMNS = {
    datasets.MEDALLIONS: "type",
    datasets.GREEN_CAB_PERMITS: "license_type",
    datasets.TICKETS: "issue_date",
}


class DatasetReport(NamedTuple):
    dataset: Dataset
    is_usable: bool
    detail: str


async def verify_datasets(settings: PublicDataSettings, today: date) -> list[DatasetReport]:
    budget = LookupBudget(LIMITS)
    async with open_soda_client(settings) as client:
        return await asyncio.gather(
            *(_verify_dataset(client, dataset, today, budget) for dataset in datasets.DATASETS)
        )


async def _verify_dataset(
    client: SodaClient, dataset: Dataset, today: date, budget: LookupBudget
) -> DatasetReport:
    try:
        rows = await _fetch_sample(client, dataset, budget)
        statistics = await fetch_statistics(client, dataset, budget)
        verify_health(dataset, statistics, today)
        column = TEXT_DATE_COLUMNS.get(dataset)
        if column and not any(parse_date(get_text(row, column)) for row in rows):
            raise SourceError(f"{dataset.id}: column {column} holds no dates")
        await _verify_lookup(client, dataset, rows, budget)
    except SourceError as error:
        return DatasetReport(dataset, is_usable=False, detail=str(error))
    size = f", {statistics.row_count} rows" if statistics.row_count else ""
    detail = f"{dataset.id}: data date {statistics.data_date}{size}"
    return DatasetReport(dataset, is_usable=True, detail=detail)


async def _fetch_sample(client: SodaClient, dataset: Dataset, budget: LookupBudget) -> list[Row]:
    """Return some rows, or raise a `SourceError` that names the missing columns."""
    rows, _ = await client.fetch_page(dataset, {"$limit": SAMPLE_ROW_COUNT}, budget)
    missing_columns = []
    # A column that is null in every sampled row is absent from the sample, but can be selected.
    for column in sorted(set(build_select(dataset).split(",")).difference(*rows)):
        try:
            await client.fetch_page(dataset, {"$select": column, "$limit": 1}, budget)
        except SourceError:
            missing_columns.append(column)
    if missing_columns:
        raise SourceError(f"{dataset.id}: cannot select {', '.join(missing_columns)}")
    return rows


async def _verify_lookup(
    client: SodaClient, dataset: Dataset, rows: list[Row], budget: LookupBudget
) -> None:
    """Look up a sampled row with the query syntax that checks use."""
    column = dataset.columns[0]
    key = next((str(row[column]) for row in rows if column in row), "")
    parameters = build_page_parameters(dataset, build_in_condition(column, [key]), offset=0)
    matches, _ = await client.fetch_page(dataset, parameters, budget)
    if not matches:
        raise SourceError(f"{dataset.id}: a lookup by {column} misses a listed row")


def main() -> None:
    today = get_new_york_date(SystemClock().get_current_time())
    reports = asyncio.run(verify_datasets(PublicDataSettings(), today))
    for dataset, is_usable, detail in reports:
        sys.stdout.write(f"{'ok' if is_usable else 'FAILED':<8}{dataset.title:<32}{detail}\n")
    sys.exit(0 if all(report.is_usable for report in reports) else 1)


if __name__ == "__main__":
    main()
