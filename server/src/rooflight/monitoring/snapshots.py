"""Converts between snapshot rows and the requests and results of checks."""

import hashlib
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID, uuid5

import orjson
import structlog
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import ColumnElement, select

from rooflight.checks.schemas import CheckRequest, CheckResult, CheckSource
from rooflight.monitoring.models import Snapshot
from rooflight.resources import Resources

logger = structlog.get_logger(__name__)

REQUEST_ADAPTER: TypeAdapter[CheckRequest] = TypeAdapter(CheckRequest)
RESULT_ADAPTER: TypeAdapter[CheckResult] = TypeAdapter(CheckResult)
VOLATILE_RESULT_FIELDS: dict[str, bool | set[str]] = {
    "id": True,
    "checked_at": True,
    "source": True,
    "source_updated_at": True,
    "dmv_signal": {"source_updated_at"},
}


@dataclass(frozen=True, slots=True)
class MonitoredCheck:
    """A snapshot as it was before the lookup."""

    snapshot_id: UUID
    device_id: UUID
    content_hash: bytes | None
    request: CheckRequest


class ResultMetadata(NamedTuple):
    """The snapshot columns that every check updates, whether or not the content has changed."""

    checked_at: datetime
    source: CheckSource
    source_updated_at: datetime | None
    dmv_updated_at: datetime | None


async def list_checks(
    resources: Resources, *conditions: ColumnElement[bool]
) -> list[MonitoredCheck]:
    """Return the checks of the matching snapshots, without those whose request is unreadable."""
    async with resources.autocommit_engine.connect() as connection:
        rows = await connection.execute(
            select(
                Snapshot.id, Snapshot.device_id, Snapshot.content_hash, Snapshot.request_json
            ).where(*conditions)
        )
    checks = []
    for snapshot_id, device_id, content_hash, request_json in rows:
        try:
            request = REQUEST_ADAPTER.validate_json(request_json)
        except ValidationError:
            logger.exception("snapshot.invalid_request", snapshot_id=str(snapshot_id))
        else:
            checks.append(MonitoredCheck(snapshot_id, device_id, content_hash, request))
    return checks


def merge_history(request: CheckRequest, fallback: CheckRequest) -> CheckRequest:
    """Return `request` with the history that only `fallback`, of the same query key, has."""
    missing_names = [name for name, value in request if value is None or value is False]
    return request.model_copy(update={name: getattr(fallback, name) for name in missing_names})


def build_next_request(request: CheckRequest, result: CheckResult) -> CheckRequest:
    if result.kind == "application":
        return request
    return merge_history(request.model_copy(update=dict(result.last_seen)), request)


def get_result_metadata(result: CheckResult) -> ResultMetadata:
    dmv_signal = result.dmv_signal if result.kind == "vehicle" else None
    return ResultMetadata(
        checked_at=result.checked_at,
        source=result.source,
        source_updated_at=result.source_updated_at,
        dmv_updated_at=dmv_signal.source_updated_at if dmv_signal else None,
    )


def serialize_content(result: CheckResult) -> str:
    return result.model_dump_json(exclude=VOLATILE_RESULT_FIELDS)


def hash_content(result: CheckResult) -> bytes:
    """Hash the evaluated result, not the source rows, so that a passed expiry date changes it."""
    return hashlib.sha256(serialize_content(result).encode()).digest()


def restore_result(snapshot: Snapshot) -> CheckResult | None:
    """Return the latest result, or None before the baseline."""
    if snapshot.content_json is None:
        return None
    content = orjson.loads(snapshot.content_json)
    if dmv_signal := content.get("dmvSignal"):
        dmv_signal["source_updated_at"] = snapshot.dmv_updated_at
    return RESULT_ADAPTER.validate_python(
        {
            **content,
            "id": uuid5(snapshot.id, str(snapshot.checked_at)),
            "checked_at": snapshot.checked_at,
            "source": snapshot.source,
            "source_updated_at": snapshot.source_updated_at,
        }
    )
