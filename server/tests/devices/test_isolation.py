"""Runs over the OpenAPI document, so a new route fails here until `REQUEST_OPTIONS` lists it."""

from datetime import timedelta

import pytest

from dev.purchases import grant_pro
from dev.source.server import Fault
from rooflight.app import build_api
from tests.monitoring.subscriber import Subscriber

PUBLIC_OPERATIONS = {"POST /devices", "GET /health"}
OPERATIONS = sorted(
    {
        f"{method.upper()} {path}"
        for path, methods in build_api().openapi()["paths"].items()
        for method in methods
    }
    - PUBLIC_OPERATIONS
)
EVIDENCE = {
    "store": "appStore",
    "entitlement": "examUnlock",
    "token": '{"fakePurchaseId":"exam-purchase"}',
}
REQUEST_OPTIONS = {
    "DELETE /targets/{deviceId}": lambda _: {},
    "GET /alerts": lambda _: {},
    "GET /checks/latest": lambda _: {},
    "POST /alerts/{id}/read": lambda _: {},
    "POST /checks": lambda sender: {"json": sender.build_check("tickets")},
    "POST /support-reports": lambda sender: {"data": {"message": sender.license_number}},
    "POST /targets": lambda sender: {"json": sender.build_target()},
    "PUT /entitlements/refresh": lambda _: {"json": {"evidence": [EVIDENCE]}},
}

for_each_operation = pytest.mark.parametrize("operation", OPERATIONS)


@pytest.fixture
def create_subscriber(client, clock, redis, register_device, resources, source):
    async def create_subscriber(*identifiers):
        device = await register_device()
        await grant_pro(resources, [device.id], clock.current_time + timedelta(days=30))
        subscriber = Subscriber(client, redis, source, device, *identifiers)
        subscriber.add_source_rows()
        return subscriber

    return create_subscriber


@pytest.fixture
async def owner(create_subscriber):
    """A device with a purchase, a target, results, an unread alert and a support report."""
    owner = await create_subscriber("5100001", "T100001C", "6100001")
    owner.add_boot_risk()
    await owner.save_target()
    await owner.fetch_json("POST", "/support-reports", data={"message": "Hi"})
    return owner


@pytest.fixture
async def other(create_subscriber):
    other = await create_subscriber("5100002", "T100002C", "6100002")
    await other.save_target()
    return other


@pytest.fixture
async def alert_id(owner):
    return (await owner.list_alerts())[0]["id"]


@pytest.fixture
def call_operation(client, owner, alert_id):
    """Sends the body of `sender`, with the ids of `owner` in the path."""

    def call_operation(operation, sender, headers):
        method, path = operation.format(deviceId=owner.device.id, id=alert_id).split()
        return client.request(method, path, headers=headers, **REQUEST_OPTIONS[operation](sender))

    return call_operation


@pytest.fixture
def load_owner_rows(resources, tables, owner):
    async def load_owner_rows():
        rows = {}
        async with resources.autocommit_engine.connect() as connection:
            for table in tables:
                column = table.c.id if table.name == "devices" else table.c.get("device_id")
                if column is not None:
                    query = table.select().where(column == owner.device.id)
                    result = await connection.execute(query.order_by(*table.primary_key))
                    rows[table.name] = result.all()
        return rows

    return load_owner_rows


@for_each_operation
async def test_request_without_a_credential_is_refused(call_operation, operation, owner):
    assert (await call_operation(operation, owner, headers={})).status_code == 401


@for_each_operation
async def test_secret_of_another_device_is_refused(call_operation, operation, owner, other):
    headers = other.device.headers | {"X-Device-Id": str(owner.device.id)}

    assert (await call_operation(operation, other, headers)).status_code == 401


@for_each_operation
async def test_device_cannot_read_or_change_the_data_of_another(
    call_operation, operation, owner, other, alert_id, load_owner_rows
):
    expected_rows = await load_owner_rows()

    response = await call_operation(operation, other, other.device.headers)

    has_owner_id_in_path = "{" in operation
    assert response.status_code in ((403, 404) if has_owner_id_in_path else (200, 202))
    assert not any(
        value in response.text for value in (owner.plate, owner.license_number, alert_id)
    )
    assert await load_owner_rows() == expected_rows


async def test_device_that_monitors_the_same_plate_changes_only_its_own_data(
    owner, other, load_owner_rows
):
    other.plate = owner.plate
    await other.save_target()
    owner.add_ticket()
    expected_rows = await load_owner_rows()

    await other.run_manual_check("tickets")

    assert "ticketNew" in await other.list_alert_kinds()
    assert await load_owner_rows() == expected_rows


async def test_deleting_a_device_keeps_the_data_of_another(other, load_owner_rows):
    expected_rows = await load_owner_rows()

    await other.delete_target()

    assert await load_owner_rows() == expected_rows


async def test_deleting_a_device_leaves_none_of_its_rows(owner, load_owner_rows):
    await owner.delete_target()

    assert not any((await load_owner_rows()).values())


@pytest.mark.parametrize("source_fault", [None, Fault(status=500)])
async def test_no_operation_logs_an_identifier_or_secret(
    log_stream, call_operation, owner, source, source_fault
):
    source.fault = source_fault

    # The deletion, which ends the credential, sorts first.
    for operation in reversed(OPERATIONS):
        await call_operation(operation, owner, owner.device.headers)

    output = log_stream.getvalue()
    private_values = [owner.plate, owner.license_number, owner.push_token, owner.device.secret]
    assert output.count("request.finished") >= len(OPERATIONS)
    assert [value for value in [*private_values, "exam-purchase"] if value in output] == []
