from datetime import datetime

from pydantic import Field

from rooflight.entitlements.verifier import Evidence
from rooflight.schemas import Schema

MAX_EVIDENCE_COUNT = 4


class EntitlementsRefresh(Schema):
    evidence: list[Evidence] = Field(max_length=MAX_EVIDENCE_COUNT)


class Entitlements(Schema):
    monitor_pro: bool
    exam_unlock: bool
    trial_active: bool
    expires_at: datetime | None = Field(description="The end of Pro's current period.")
    refreshed_at: datetime
