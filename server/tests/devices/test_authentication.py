from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from rooflight.clock import get_new_york_date
from rooflight.devices.models import Device
from rooflight.devices.service import authenticate_device


@pytest.mark.parametrize(
    "overridden_headers",
    [
        {"X-Device-Id": "not-a-uuid"},
        {"X-Device-Id": str(uuid4())},
        {"Authorization": "Bearer incorrect"},
        {"Authorization": "Basic dXNlcg=="},
        {"Authorization": "Bearer contraseña".encode()},
    ],
)
async def test_invalid_credential_is_refused(device_client, overridden_headers):
    response = await device_client.post("/support-reports", headers=overridden_headers)

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_authentication_updates_the_last_seen_date(resources, device, clock):
    clock.advance_time(timedelta(days=3))

    await authenticate_device(resources, device.id, device.secret)

    async with resources.session_factory() as session:
        last_seen_on = await session.scalar(select(Device.last_seen_on))
    assert last_seen_on == get_new_york_date(clock.current_time)
