"""One dataset of the stand-in, and the subset of SoQL that the adapter sends."""

import re
from collections import defaultdict
from collections.abc import Callable, Iterable, Mapping
from datetime import date, datetime, time, timedelta
from typing import Any, TypeAlias

from dev.source.columns import NUMBER_KEY_COLUMNS, PUBLISHED_COLUMNS
from rooflight.clock import NEW_YORK, Clock, get_new_york_date
from rooflight.public_data.soda.datasets import Dataset

Row: TypeAlias = dict[str, Any]
# Takes the name of a query's first key column and the values that the query lists for it.
RowProvider: TypeAlias = Callable[[str, list[str]], Iterable[Row]]

PUBLICATION_TIME = time(15, 15)
DEFAULT_LIMIT = 1000

_LITERAL = re.compile(r"'((?:[^']|'')*)'")
_TERM = re.compile(r"\(?(\w+) in\(((?:'(?:[^']|'')*+',?)++)\)\)?( AND | OR |$)")
_AGGREGATE = re.compile(r"count\(\*\) AS (\w+),max\((\w+)\) AS (\w+)")


class QueryError(Exception):
    """A query that the portal rejects with HTTP 400. The message is its error code."""


def format_timestamp(day: date) -> str:
    return f"{day.isoformat()}T00:00:00.000"


class FakeTable:
    """A row without a list date is served with the date `age_days` before today."""

    def __init__(self, dataset: Dataset, clock: Clock) -> None:
        self.columns = set(PUBLISHED_COLUMNS[dataset.id].split())
        self.age_days = 1
        # Generates the matches of a query in place of `rows`, for data too large to hold.
        self.row_provider: RowProvider | None = None
        self._dataset = dataset
        self._clock = clock
        self._rows: list[Row] = []
        self._indexes: dict[str, dict[str, list[Row]]] = {}
        self._upload_count = 0

    def set_rows(self, rows: Iterable[Row]) -> None:
        self._rows = list(rows)
        self._indexes.clear()
        self._upload_count += 1

    def add_rows(self, *rows: Row) -> None:
        self.set_rows([*self._rows, *rows])

    def find_rows(self, **values: str) -> list[Row]:
        return [row for row in self._rows if values.items() <= row.items()]

    def remove_rows(self, **values: str) -> None:
        self.set_rows(row for row in self._rows if not values.items() <= row.items())

    def update_rows(self, changes: Row, **values: str) -> None:
        self.set_rows(row | changes if values.items() <= row.items() else row for row in self._rows)

    def get_modified_at(self) -> datetime:
        """Each change of the rows counts as a later upload."""
        day = get_new_york_date(self._clock.get_current_time()) - timedelta(days=self.age_days)
        published_at = datetime.combine(day, PUBLICATION_TIME, NEW_YORK)
        return published_at + timedelta(seconds=self._upload_count)

    def run_query(self, parameters: Mapping[str, str]) -> list[Row]:
        if not parameters.keys() <= {"$select", "$where", "$order", "$limit", "$offset"}:
            raise QueryError("query.compiler.malformed")
        list_date = format_timestamp(self.get_modified_at().date())
        rows = self._filter_rows(parameters["$where"]) if "$where" in parameters else self._rows
        select = parameters.get("$select") or ",".join(self.columns)
        if aggregate := _AGGREGATE.fullmatch(select):
            count_alias, column, maximum_alias = aggregate.groups()
            self._verify_columns([column])
            dates = [row.get(column, list_date) for row in rows]
            return [{count_alias: str(len(rows))} | ({maximum_alias: max(dates)} if rows else {})]
        columns = select.split(",")
        self._verify_columns(columns)
        offset = int(parameters.get("$offset", 0))
        page = rows[offset : offset + int(parameters.get("$limit", DEFAULT_LIMIT))]
        if date_column := self._dataset.date_column:
            page = [{date_column: list_date} | row for row in page]
        # SODA omits the key of a null value.
        return [
            {column: value for column in columns if (value := row.get(column)) is not None}
            for row in page
        ]

    def _filter_rows(self, condition: str) -> list[Row]:
        rows: list[Row] = []
        for (key_column, keys), *filters in self._parse_condition(condition):
            matches = (self.row_provider or self._look_up_rows)(key_column, keys)
            for column, values in filters:
                matches = [row for row in matches if row.get(column) in values]
            rows += matches
        return rows

    def _parse_condition(self, condition: str) -> list[list[tuple[str, list[str]]]]:
        """Parse alternatives joined by OR, each made of `column in(...)` terms joined by AND."""
        alternatives: list[list[tuple[str, list[str]]]] = [[]]
        position = 0
        while position < len(condition) or not alternatives[-1]:
            term = _TERM.match(condition, position)
            if term is None:
                raise QueryError("query.compiler.malformed")
            column, literals, operator = term.groups()
            alternatives[-1].append((column, self._parse_values(column, literals)))
            if operator == " OR ":
                alternatives.append([])
            position = term.end()
        return alternatives

    def _parse_values(self, column: str, literals: str) -> list[str]:
        self._verify_columns([column])
        values = [literal.replace("''", "'") for literal in _LITERAL.findall(literals)]
        if column != NUMBER_KEY_COLUMNS.get(self._dataset.id):
            return values
        if not all(value.isdecimal() for value in values):
            raise QueryError("query.soql.type-mismatch")
        return [str(int(value)) for value in values]

    def _look_up_rows(self, column: str, values: list[str]) -> list[Row]:
        if column not in self._indexes:
            index = self._indexes[column] = defaultdict(list)
            for row in self._rows:
                index[row.get(column, "")].append(row)
        return [row for value in values for row in self._indexes[column].get(value, [])]

    def _verify_columns(self, columns: Iterable[str]) -> None:
        if not self.columns.issuperset(columns):
            raise QueryError("query.soql.no-such-column")
