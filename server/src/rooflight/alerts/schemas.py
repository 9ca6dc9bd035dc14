"""Alerts carry codes and values. The app words them."""

from datetime import date, datetime
from typing import Annotated, Literal, TypeAlias
from uuid import UUID

from pydantic import Field

from rooflight.checks.schemas import CheckFlag, CheckKind
from rooflight.public_data.codes import ViolationCode
from rooflight.schemas import Schema


class BaseChange(Schema):
    check_kind: CheckKind
    query_key: str


class BaseTicketChange(BaseChange):
    summons_number: str
    issue_date: date | None
    violation: ViolationCode
    violation_text: str | None = Field(description="English fallback for violation `other`.")


class TicketNew(BaseTicketChange):
    kind: Literal["ticketNew"] = "ticketNew"
    amount_due_cents: int | None = Field(description="Null when unreadable in the source.")


class TicketChanged(BaseTicketChange):
    kind: Literal["ticketChanged"] = "ticketChanged"
    previous_amount_due_cents: int | None = Field(description="Null when it was unreadable.")
    amount_due_cents: int
    is_interest_only: bool


class StatusIssue(BaseChange):
    kind: Literal["statusIssue"] = "statusIssue"
    flags: list[CheckFlag] = Field(min_length=1, description="The new flags, most severe first.")


TicketChange: TypeAlias = TicketNew | TicketChanged
Change: TypeAlias = TicketChange | StatusIssue


class BaseAlert(Schema):
    id: UUID
    created_at: datetime
    read_at: datetime | None


class TicketNewAlert(TicketNew, BaseAlert):
    pass


class TicketChangedAlert(TicketChanged, BaseAlert):
    pass


class StatusIssueAlert(StatusIssue, BaseAlert):
    pass


class AlertPage(Schema):
    alerts: list[
        Annotated[
            TicketNewAlert | TicketChangedAlert | StatusIssueAlert, Field(discriminator="kind")
        ]
    ] = Field(description="Oldest first.")
    cursor: int = Field(description="The value of `since` for the next request.")
    has_more: bool


class LiveCredential(Schema):
    """The first message that a client sends on `/alerts/live`."""

    device_id: UUID
    device_secret: str
