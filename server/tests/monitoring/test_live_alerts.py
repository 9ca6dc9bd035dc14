import asyncio

import pytest
from redis import RedisError

from rooflight.alerts import router
from rooflight.alerts.live import open_alert_signal_listener
from tests.monitoring.live_client import (
    RECEIVE_TIMEOUT_SECONDS,
    build_credential,
    open_authenticated_connection,
    open_connection,
    receive_close_code,
    receive_message,
)


async def test_new_alert_is_signalled_only_to_its_device(server_address, subscriber, device):
    async with (
        open_authenticated_connection(server_address, device) as other_connection,
        open_authenticated_connection(server_address, subscriber.device) as connection,
    ):
        subscriber.add_ticket()
        await subscriber.run_manual_check("tickets")

        assert await receive_message(connection) == {"type": "alertsChanged"}
        await other_connection.close()
        assert [message async for message in other_connection] == []


async def test_secret_of_another_device_is_rejected(server_address, subscriber, device):
    async with open_connection(server_address) as connection:
        await connection.send(build_credential(subscriber.device.id, device.secret))

        assert await receive_close_code(connection) == 4401


@pytest.mark.parametrize("message", ["", "hello", "{}", b"\x00"])
async def test_malformed_first_message_is_rejected(server_address, message):
    async with open_connection(server_address) as connection:
        await connection.send(message)

        assert await receive_close_code(connection) == 1008


async def test_connection_without_a_credential_times_out(server_address, monkeypatch):
    monkeypatch.setattr(router, "CREDENTIAL_TIMEOUT_SECONDS", 0)

    async with open_connection(server_address) as connection:
        assert await receive_close_code(connection) == 1008


async def test_signals_resume_after_redis_closes_the_subscription(
    server_address, subscriber, redis
):
    async with open_authenticated_connection(server_address, subscriber.device) as connection:
        database_index = str((await redis.client_info())["db"])
        for redis_client in await redis.client_list(_type="pubsub"):
            if redis_client["db"] == database_index:
                await redis.client_kill_filter(_id=redis_client["id"])
        resubscription_message = await receive_message(connection)
        subscriber.add_ticket()
        await subscriber.run_manual_check("tickets")

        assert resubscription_message == {"type": "alertsChanged"}
        assert await receive_message(connection) == {"type": "alertsChanged"}


async def test_failed_publication_does_not_fail_the_daily_run(
    subscriber, resources, run_daily_job, monkeypatch
):
    async def raise_redis_error(*_):
        raise RedisError

    monkeypatch.setattr(resources.redis, "publish", raise_redis_error)
    subscriber.add_ticket()

    await run_daily_job()

    assert len(await subscriber.list_pushes()) == 1


async def test_listener_stops_at_any_step_of_its_subscription(redis):
    async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS) as timeout:
        for iteration_count in range(60):
            async with open_alert_signal_listener(redis):
                for _ in range(iteration_count):
                    await asyncio.sleep(0)

            assert not timeout.expired()
