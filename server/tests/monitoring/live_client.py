"""A client of `/alerts/live`."""

import asyncio
import json
from contextlib import asynccontextmanager

from websockets.asyncio.client import connect

RECEIVE_TIMEOUT_SECONDS = 60


def open_connection(server_address):
    return connect(f"ws://{server_address}/alerts/live", proxy=None)


@asynccontextmanager
async def open_authenticated_connection(server_address, device):
    async with open_connection(server_address) as connection:
        await connection.send(build_credential(device.id, device.secret))
        assert await receive_message(connection) == {"type": "ready"}
        yield connection


def build_credential(device_id, secret):
    return json.dumps({"deviceId": str(device_id), "deviceSecret": secret})


async def receive_message(connection):
    return json.loads(await asyncio.wait_for(connection.recv(), RECEIVE_TIMEOUT_SECONDS))


async def receive_close_code(connection):
    await asyncio.wait_for(connection.wait_closed(), RECEIVE_TIMEOUT_SECONDS)
    return connection.close_code
