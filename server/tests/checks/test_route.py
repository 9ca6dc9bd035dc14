import hashlib
from unittest.mock import AsyncMock

import pytest
from redis import RedisError

from dev.source.server import Fault, ResponseBarrier
from rooflight.checks import service
from rooflight.public_data.soda.datasets import TICKETS
from rooflight.public_data.sources import MAX_TICKETS_PER_PLATE, LookupLimits

PLATE = "T123456C"
TICKETS_BODY = {"kind": "tickets", "plate": PLATE, "state": "NY"}
DRIVER_BODY = {"kind": "driver", "licenseNumber": "5800001"}


async def test_ticket_check_returns_the_list_and_the_total_in_cents(device_client, source):
    build_ticket = source.row_factory.build_ticket
    source.tables[TICKETS].add_rows(build_ticket(PLATE), build_ticket(PLATE, fine=65, interest=0.1))

    response = await device_client.post("/checks", json=TICKETS_BODY)

    result = response.json()
    assert (result["totalDueCents"], len(result["tickets"]), result["source"]) == (
        18_010,
        2,
        "manual",
    )


async def test_check_needs_a_device_credential(client):
    response = await client.post("/checks", json=TICKETS_BODY)

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("body", "expected_query_key"),
    [
        ({"kind": "driver", "licenseNumber": " #580-0001 "}, "driver:5800001"),
        ({"kind": "tickets", "plate": "t 123 45c", "state": "ny"}, "tickets:T12345C:NY"),
        ({"kind": "tickets", "plate": "\u202aT\u201312\u00a0C", "state": "NY"}, "tickets:T12C:NY"),
        ({"kind": "vehicle", "plate": "go", "state": "NY"}, "vehicle:GO:NY:"),
        ({"kind": "vehicle", "vehicleLicense": "c-12345", "state": "NY"}, "vehicle:::C12345"),
        ({"kind": "application", "applicationNumber": " app 12 "}, "application:app 12"),
    ],
)
async def test_typed_identifiers_are_normalized(device_client, body, expected_query_key):
    response = await device_client.post("/checks", json=body)

    assert response.json()["queryKey"] == expected_query_key


@pytest.mark.parametrize(
    "body",
    [
        {"kind": "driver", "licenseNumber": "1234"},
        {"kind": "driver", "licenseNumber": "123456789"},
        {"kind": "driver", "licenseNumber": "\u0661\u0662\u0663\u0664\u0665"},
        {"kind": "tickets", "plate": "T123456C", "state": "ZZ"},
        {"kind": "tickets", "plate": "O'NEIL", "state": "NY"},
        {"kind": "tickets", "plate": "STRA\u00dfE", "state": "NY"},
        {"kind": "vehicle", "state": "NY"},
        {"kind": "vehicle", "plate": "T123456C"},
        {"kind": "application", "applicationNumber": "12"},
        {"kind": "application", "applicationNumber": "123\u00004"},
        {"kind": "name", "name": "Rivera"},
    ],
)
async def test_invalid_request_is_rejected_without_a_source_request(device_client, source, body):
    response = await device_client.post("/checks", json=body)

    assert (response.status_code, response.json()["code"]) == (422, "invalidRequest")
    assert source.request_count == 0


async def test_source_error_gives_503(device_client, source):
    source.fault = Fault(status=500)

    response = await device_client.post("/checks", json=TICKETS_BODY)

    assert (response.status_code, response.json()["code"]) == (503, "sourceUnavailable")


async def test_source_timeout_gives_503(device_client, source, monkeypatch):
    limits = LookupLimits(timeout_seconds=0.05, max_concurrent_requests=8)
    monkeypatch.setattr(service, "INTERACTIVE_LIMITS", limits)
    source.barrier = ResponseBarrier()

    response = await device_client.post("/checks", json=DRIVER_BODY)

    assert (response.status_code, response.json()["code"]) == (503, "sourceUnavailable")


async def test_plate_over_the_ticket_limit_is_refused(device_client, source):
    source.tables[TICKETS].set_rows(
        [source.row_factory.build_ticket(PLATE)] * (MAX_TICKETS_PER_PLATE + 1)
    )

    response = await device_client.post("/checks", json=TICKETS_BODY)

    assert (response.status_code, response.json()["code"]) == (422, "tooManyTickets")


async def test_repeated_check_is_refused_with_the_remaining_cooldown(device_client):
    await device_client.post("/checks", json=TICKETS_BODY)

    response = await device_client.post("/checks", json=TICKETS_BODY | {"plate": "t123-456c"})

    assert (response.status_code, response.json()["code"]) == (429, "cooldown")
    assert int(response.headers["Retry-After"]) in range(1, 61)


async def test_failed_check_starts_the_cooldown(device_client, source):
    source.fault = Fault(status=500)
    await device_client.post("/checks", json=TICKETS_BODY)

    response = await device_client.post("/checks", json=TICKETS_BODY)

    assert response.status_code == 429


async def test_changed_identifier_resets_the_cooldown(device_client):
    bodies = [TICKETS_BODY, TICKETS_BODY | {"plate": "T654321C"}, TICKETS_BODY]

    responses = [await device_client.post("/checks", json=body) for body in bodies]

    assert [response.status_code for response in responses] == [200, 200, 200]


async def test_each_kind_has_its_own_cooldown(device_client):
    bodies = [TICKETS_BODY, DRIVER_BODY, TICKETS_BODY]

    responses = [await device_client.post("/checks", json=body) for body in bodies]

    assert [response.status_code for response in responses] == [200, 200, 429]


async def test_each_device_has_its_own_cooldown(device_client, client, register_device):
    await device_client.post("/checks", json=TICKETS_BODY)
    other_device = await register_device()

    response = await client.post("/checks", json=TICKETS_BODY, headers=other_device.headers)

    assert response.status_code == 200


async def test_check_is_answered_while_redis_fails(device_client, resources, monkeypatch):
    monkeypatch.setattr(resources.redis, "evalsha", AsyncMock(side_effect=RedisError))

    response = await device_client.post("/checks", json=TICKETS_BODY)

    assert response.status_code == 200


async def test_cooldown_value_cannot_be_derived_from_the_plate(client, register_device, redis):
    for device in (await register_device(), await register_device()):
        await client.post("/checks", json=TICKETS_BODY, headers=device.headers)

    digests = await redis.mget(await redis.keys("cooldown:*"))

    plain_digest = hashlib.sha256(f"tickets:{PLATE}:NY".encode()).hexdigest().encode()
    assert len({*digests, plain_digest}) == 3


@pytest.mark.parametrize("fault", [None, Fault(status=400, body=PLATE.encode())])
async def test_free_check_leaves_no_plate_in_storage_or_logs(
    device_client, source, redis, sync_engine, tables, capfd, caplog, fault
):
    source.fault = fault

    await device_client.post("/checks", json=TICKETS_BODY)

    keys = await redis.keys()
    with sync_engine.connect() as connection:
        rows = [connection.execute(table.select()).all() for table in tables]
    assert PLATE not in repr([keys, await redis.mget(keys), rows, capfd.readouterr(), caplog.text])
