from uuid import UUID

from rooflight.schemas import Schema


class DeviceRegistration(Schema):
    device_id: UUID


class DeviceCredential(Schema):
    device_secret: str
