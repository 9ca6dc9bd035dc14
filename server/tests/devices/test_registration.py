from uuid import uuid4

from sqlalchemy import select

from rooflight.devices.models import Device
from rooflight.devices.service import authenticate_device


async def test_registration_returns_a_secret_that_authenticates(client, resources):
    device_id = uuid4()

    response = await client.post("/devices", json={"deviceId": str(device_id)})

    assert response.status_code == 201
    device = await authenticate_device(resources, device_id, response.json()["deviceSecret"])
    assert device.id == device_id


async def test_known_id_is_refused_and_keeps_its_secret(client, resources, device):
    response = await client.post("/devices", json={"deviceId": str(device.id)})

    assert (response.status_code, response.json()["code"]) == (409, "deviceExists")
    assert await authenticate_device(resources, device.id, device.secret)


async def test_malformed_id_is_refused_with_the_field_name(client):
    response = await client.post("/devices", json={"deviceId": "12"})

    assert (response.status_code, response.json()["code"]) == (422, "invalidRequest")
    assert "deviceId" in response.json()["message"]


async def test_secret_is_not_stored(resources, device):
    async with resources.session_factory() as session:
        secret_hash = await session.scalar(select(Device.secret_hash))

    assert device.secret.encode() not in secret_hash
