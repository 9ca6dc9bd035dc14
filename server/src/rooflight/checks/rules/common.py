"""What the rules of every check kind share."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date, datetime
from functools import cached_property
from typing import TypedDict
from uuid import UUID, uuid4

from rooflight.checks.schemas import CheckFlag, CheckRequest, CheckSource, CheckStatus
from rooflight.clock import get_new_york_date


@dataclass(frozen=True)
class CheckContext:
    checked_at: datetime
    source: CheckSource

    @cached_property
    def today(self) -> date:
        return get_new_york_date(self.checked_at)


class BaseFields(TypedDict):
    id: UUID
    query_key: str
    status: CheckStatus
    flags: list[CheckFlag]
    checked_at: datetime
    source: CheckSource
    source_updated_at: datetime | None


def build_base_fields(
    request: CheckRequest,
    context: CheckContext,
    *,
    flags: list[CheckFlag],
    is_found: bool,
    source_updated_at: datetime | None,
) -> BaseFields:
    status_without_flags = CheckStatus.OK if is_found else CheckStatus.NOT_FOUND
    return BaseFields(
        id=uuid4(),
        query_key=request.query_key,
        status=CheckStatus.ISSUE if flags else status_without_flags,
        flags=flags,
        checked_at=context.checked_at,
        source=context.source,
        source_updated_at=source_updated_at,
    )


def select_flags(conditions: Mapping[CheckFlag, bool]) -> list[CheckFlag]:
    """Return the flags whose condition is true, most severe first."""
    return [flag for flag in CheckFlag if conditions.get(flag)]


def is_expired(expiration_date: date | None, today: date) -> bool:
    return expiration_date is not None and expiration_date < today
