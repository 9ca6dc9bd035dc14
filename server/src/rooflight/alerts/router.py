import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, FastAPI, Path, Query, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from rooflight.alerts.live import AlertSignalListener, open_alert_signal_listener
from rooflight.alerts.schemas import AlertPage, LiveCredential
from rooflight.alerts.service import load_alert_page, set_read_time
from rooflight.devices.dependencies import CurrentDevice
from rooflight.devices.service import authenticate_device
from rooflight.errors import RateLimitedError, UnauthorizedError
from rooflight.resources import AppResources, Resources

MAX_PAGE_SIZE = 500
# The largest integer that JavaScript represents exactly.
MAX_CURSOR = 2**53 - 1
CREDENTIAL_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401


@asynccontextmanager
async def run_listener(app: FastAPI) -> AsyncIterator[None]:
    async with open_alert_signal_listener(app.state.resources.redis) as listener:
        app.state.alert_signal_listener = listener
        yield


router = APIRouter(tags=["alerts"], lifespan=run_listener)


@router.get("/alerts")
async def list_alerts(
    device: CurrentDevice,
    resources: AppResources,
    since: Annotated[
        int, Query(ge=0, le=MAX_CURSOR, description="The `cursor` of the previous page.")
    ] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = MAX_PAGE_SIZE,
) -> AlertPage:
    """List the device's alerts in the order of their creation."""
    return await load_alert_page(resources, device.id, cursor=since, page_size=limit)


@router.post("/alerts/{id}/read", status_code=204)
async def mark_alert_read(
    alert_id: Annotated[UUID, Path(alias="id")], device: CurrentDevice, resources: AppResources
) -> None:
    """Mark an alert as read. Repeating the request changes nothing."""
    await set_read_time(resources, device.id, alert_id)


@router.websocket("/alerts/live")
async def stream_alert_signals(websocket: WebSocket, resources: AppResources) -> None:
    """Take a `LiveCredential`, answer `ready`, then send `alertsChanged` for new alerts."""
    listener: AlertSignalListener = websocket.app.state.alert_signal_listener
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            device_id = await _authenticate_connection(websocket, resources)
        except UnauthorizedError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)
        except (TimeoutError, ValidationError):
            await websocket.close(
                status.WS_1008_POLICY_VIOLATION, "expected deviceId and deviceSecret as JSON text"
            )
        except (RateLimitedError, SQLAlchemyError):
            await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
        else:
            with listener.subscribe_device(device_id) as event:
                await _serve_until_disconnect(websocket, event)


async def _authenticate_connection(websocket: WebSocket, resources: Resources) -> UUID:
    async with asyncio.timeout(CREDENTIAL_TIMEOUT_SECONDS):
        message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect
    credential = LiveCredential.model_validate_json(message.get("text") or "")
    device = await authenticate_device(resources, credential.device_id, credential.device_secret)
    await resources.rate_limiter.enforce_limit("requests_per_device", str(device.id))
    return device.id


async def _serve_until_disconnect(websocket: WebSocket, event: asyncio.Event) -> None:
    async def send_signals() -> None:
        with suppress(WebSocketDisconnect):
            await websocket.send_json({"type": "ready"})
            while await event.wait():
                event.clear()
                await websocket.send_json({"type": "alertsChanged"})

    async with asyncio.TaskGroup() as task_group:
        sender = task_group.create_task(send_signals())
        # A disconnect is reported only to a reader. Other messages are ignored.
        while (await websocket.receive())["type"] != "websocket.disconnect":
            pass
        sender.cancel()
