import asyncio
import json
import logging

import httpx2
import pytest
import structlog
from sqlalchemy import text
from sqlalchemy.exc import DataError

from rooflight.errors import ServiceUnavailableError
from rooflight.production import log_unconfigured_features

PLATE = "T123456C"

logger = structlog.get_logger("rooflight.test")


def parse_events(output):
    return [json.loads(line) for line in output.splitlines()]


async def test_request_is_logged_with_its_id_route_and_status(client, log_stream):
    response = await client.get("/health")

    event = parse_events(log_stream.getvalue())[-1]
    assert event["request_id"] == response.headers["X-Request-Id"]
    assert (event["route"], event["status_code"]) == ("/health", 200)


async def test_request_log_omits_the_path_query_and_credential(device_client, device, log_stream):
    await device_client.get(f"/{PLATE}?plate={PLATE}")

    assert "request.finished" in log_stream.getvalue()
    assert PLATE not in log_stream.getvalue()
    assert device.secret not in log_stream.getvalue()


async def test_database_error_is_logged_with_its_sqlstate_and_no_value(resources, log_stream):
    async with resources.session_factory() as session:
        with pytest.raises(DataError, match=PLATE) as error:
            await session.execute(text("SELECT CAST(:plate AS integer)"), {"plate": PLATE})

    logger.error("query.failed", exc_info=error.value)

    assert "sqlstate=22P02" in log_stream.getvalue()
    assert PLATE not in log_stream.getvalue()


async def test_http_client_does_not_log_its_url(log_stream):
    transport = httpx2.MockTransport(lambda _: httpx2.Response(200))
    async with httpx2.AsyncClient(transport=transport) as client:
        await client.get(f"https://source.invalid/{PLATE}")

    assert log_stream.getvalue() == ""


def test_traceback_keeps_only_the_messages_of_application_errors(log_stream):
    error = ServiceUnavailableError("source timed out")
    error.__cause__ = ExceptionGroup(PLATE, [KeyError(PLATE)])

    logger.error("check.failed", exc_info=error)

    assert "source timed out" in log_stream.getvalue()
    assert "KeyError" in log_stream.getvalue()
    assert PLATE not in log_stream.getvalue()


def test_library_warning_is_logged_without_its_arguments(log_stream):
    logging.getLogger("urllib3").warning("Retrying %s", f"/tickets?plate={PLATE}")

    assert parse_events(log_stream.getvalue())[0]["event"] == "Retrying %s"
    assert PLATE not in log_stream.getvalue()


async def test_unretrieved_future_exception_is_logged_without_its_message(log_stream):
    asyncio.get_running_loop().create_future().set_exception(ValueError(PLATE))

    assert "never retrieved" in log_stream.getvalue()
    assert PLATE not in log_stream.getvalue()


def test_absent_settings_group_is_logged_as_unconfigured(settings, log_stream):
    log_unconfigured_features(settings.model_copy(update={"smtp": None}))

    assert "SMTP__*" in [event["settings"] for event in parse_events(log_stream.getvalue())]
