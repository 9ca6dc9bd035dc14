import hashlib
import hmac
import secrets
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import DBAPIError

from rooflight.clock import get_new_york_date
from rooflight.devices.models import Device
from rooflight.errors import ErrorCode, RooflightError, UnauthorizedError
from rooflight.monitoring.models import Target
from rooflight.resources import Resources

SECRET_BYTE_COUNT = 32
SELECT_CREDENTIAL = select(
    Device.secret_hash,
    Device.last_seen_on,
    exists().where(Target.device_id == Device.id).label("has_target"),
).where(Device.id == bindparam("device_id"))


class DeviceExistsError(RooflightError):
    status_code = 409
    code = ErrorCode.DEVICE_EXISTS


@dataclass(frozen=True)
class AuthenticatedDevice:
    id: UUID
    # Read with the credential, so that a free device's manual check needs no second query.
    has_target: bool


def hash_secret(secret: str) -> bytes:
    # The secret is 256 random bits, so a salt or a slow password hash would add nothing.
    return hashlib.sha256(secret.encode()).digest()


async def create_device(resources: Resources, device_id: UUID) -> str:
    """Store a new device and return its secret, of which only the hash is kept."""
    secret = secrets.token_urlsafe(SECRET_BYTE_COUNT)
    now = resources.services.clock.get_current_time()
    async with resources.autocommit_engine.connect() as connection:
        inserted_id = await connection.scalar(
            insert(Device)
            .values(
                id=device_id,
                secret_hash=hash_secret(secret),
                created_at=now,
                last_seen_on=get_new_york_date(now),
            )
            .on_conflict_do_nothing()
            .returning(Device.id)
        )
    if inserted_id is None:
        raise DeviceExistsError("deviceId is already registered")
    return secret


async def authenticate_device(
    resources: Resources, device_id: UUID, secret: str
) -> AuthenticatedDevice:
    """Verify `secret` and update the device's last-seen date, or raise `UnauthorizedError`."""
    try:
        return await _verify_credential(resources, device_id, secret)
    except DBAPIError as error:
        if not error.connection_invalidated:
            raise
    # PostgreSQL had closed the pooled connection, and the pool now replaces all of them.
    return await _verify_credential(resources, device_id, secret)


async def _verify_credential(
    resources: Resources, device_id: UUID, secret: str
) -> AuthenticatedDevice:
    async with resources.authentication_engine.connect() as connection:
        row = (await connection.execute(SELECT_CREDENTIAL, {"device_id": device_id})).first()
        if row is None or not hmac.compare_digest(row.secret_hash, hash_secret(secret)):
            raise UnauthorizedError
        today = get_new_york_date(resources.services.clock.get_current_time())
        if row.last_seen_on < today:
            await connection.execute(
                update(Device).where(Device.id == device_id).values(last_seen_on=today)
            )
    return AuthenticatedDevice(device_id, row.has_target)
