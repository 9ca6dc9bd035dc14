"""Converts between snapshot rows and the requests and results of checks."""

import hashlib
from dataclasses import dataclass
from uuid import UUID, uuid5

import orjson
import structlog
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import ColumnElement, select

from rooflight.checks.schemas import CheckRequest, CheckResult
from rooflight.monitoring.models import Snapshot
from rooflight.resources import Resources

logger = structlog.get_logger(__name__)

REQUEST_ADAPTER: TypeAdapter[CheckRequest] = TypeAdapter(CheckRequest)
RESULT_ADAPTER: TypeAdapter[CheckResult] = TypeAdapter(CheckResult)
VOLATILE_RESULT_FIELDS = {"id", "checked_at", "source", "source_updated_at"}


@dataclass(frozen=True, slots=True)
class MonitoredCheck:
    """A snapshot as it was before the lookup."""

    snapshot_id: UUID
    device_id: UUID
    content_hash: bytes | None
    request: CheckRequest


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


def serialize_content(result: CheckResult) -> str:
    return result.model_dump_json(exclude=VOLATILE_RESULT_FIELDS)


def hash_content(result: CheckResult) -> bytes:
    """Hash the evaluated result, not the source rows, so that a passed expiry date changes it."""
    return hashlib.sha256(serialize_content(result).encode()).digest()


def restore_result(snapshot: Snapshot) -> CheckResult | None:
    """Return the latest result, or None before the baseline."""
    if snapshot.content_json is None:
        return None
    return RESULT_ADAPTER.validate_python(
        {
            **orjson.loads(snapshot.content_json),
            "id": uuid5(snapshot.id, str(snapshot.checked_at)),
            "checked_at": snapshot.checked_at,
            "source": snapshot.source,
            "source_updated_at": snapshot.source_updated_at,
        }
    )
