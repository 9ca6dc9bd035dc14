"""ASGI middleware that runs before FastAPI reads a request's body."""

import asyncio
import time
from dataclasses import dataclass
from uuid import uuid4

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.exceptions import HTTPException
from starlette.requests import HTTPConnection
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from rooflight.error_handlers import create_error_response
from rooflight.errors import ErrorCode, RateLimitedError
from rooflight.health import HEALTH_PATH
from rooflight.logs import get_elapsed_milliseconds
from rooflight.rate_limits import get_client_address
from rooflight.resources import get_resources

logger = structlog.get_logger(__name__)

MAX_BODY_BYTES = 512 * 1024


@dataclass
class RequestLogMiddleware:
    """Assigns the request id, logs each request, and answers an unhandled exception with a 500."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        request_id = uuid4().hex
        if scope["type"] == "lifespan":
            await self.app(scope, receive, send)
            return
        with structlog.contextvars.bound_contextvars(request_id=request_id):
            if scope["type"] == "http":
                await self._handle_request(scope, receive, send, request_id)
            else:
                await self.app(scope, receive, send)

    async def _handle_request(
        self, scope: Scope, receive: Receive, send: Send, request_id: str
    ) -> None:
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-Id", request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            if status_code is not None:
                raise
            logger.exception("request.failed")
            response = create_error_response(
                500, ErrorCode.INTERNAL_ERROR, f"unhandled exception in request {request_id}"
            )
            await response(scope, receive, send_with_request_id)
        logger.info(
            "request.finished",
            method=scope["method"],
            # The route's template, because the path and the query string are user input.
            route=getattr(scope.get("route"), "path", None),
            status_code=status_code,
            duration_ms=get_elapsed_milliseconds(start_time),
        )


@dataclass
class RequestTimeoutMiddleware:
    """Answers 503 and cancels a request with no response after `request_timeout_seconds`.

    `asyncio.timeout` would answer only after the cancellation, for which psycopg waits up to
    10 s on a server that does not respond.
    """

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        resources = await get_resources(HTTPConnection(scope))
        timeout_seconds = resources.settings.request_timeout_seconds
        has_response_started = has_timed_out = False

        async def send_unless_timed_out(message: Message) -> None:
            nonlocal has_response_started
            has_response_started = True
            if not has_timed_out:
                await send(message)

        handler = asyncio.ensure_future(self.app(scope, receive, send_unless_timed_out))
        try:
            await asyncio.wait([handler], timeout=timeout_seconds)
            if has_response_started or handler.done():
                await handler
                return
        finally:
            handler.cancel()
        has_timed_out = True
        logger.error("request.timed_out")
        response = create_error_response(
            503, ErrorCode.SERVICE_UNAVAILABLE, f"no response within {timeout_seconds} seconds"
        )
        await response(scope, receive, send)
        await asyncio.wait([handler])


@dataclass
class AddressRateLimitMiddleware:
    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self.app
        if scope["type"] != "lifespan" and scope["path"] != HEALTH_PATH:
            connection = HTTPConnection(scope)
            resources = await get_resources(connection)
            client_address = await get_client_address(connection)
            try:
                await resources.rate_limiter.enforce_limit("requests_per_address", client_address)
            except RateLimitedError as error:
                handler = create_error_response(
                    error.status_code, error.code, error.message, error.headers
                )
        await handler(scope, receive, send)


@dataclass
class BodyLimitMiddleware:
    """Refuses a body over `MAX_BODY_BYTES`. Starlette's equivalent answers in plain text."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        declared_byte_count = int(Headers(scope=scope).get("content-length", 0))
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            validate_body_size(declared_byte_count)
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            validate_body_size(received_byte_count)
            return message

        await self.app(scope, receive_within_limit, send)


def validate_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        # FastAPI turns any other exception type raised while it reads a body into a 400.
        raise HTTPException(413, f"request body exceeds {MAX_BODY_BYTES} bytes")
