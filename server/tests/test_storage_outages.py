import socket
from uuid import uuid4

import pytest
from sqlalchemy import text

from dev import prepare
from rooflight import rate_limits
from rooflight.task_queue import CeleryTaskQueue, create_celery


@pytest.fixture
def refusing_address():
    """A loopback address that is bound and not listening, so each connection is refused."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield f"127.0.0.1:{bound_socket.getsockname()[1]}"


async def test_health_is_ok_when_both_are_reachable(client):
    assert (await client.get("/health")).json() == {"status": "ok"}


@pytest.mark.parametrize(
    ("engine_name", "path"),
    [("autocommit_engine", "/health"), ("authentication_engine", "/alerts")],
)
async def test_request_succeeds_after_postgresql_closes_the_pooled_connection(
    device_client, resources, sync_engine, engine_name, path
):
    async with getattr(resources, engine_name).connect() as connection:
        backend_pid = await connection.scalar(text("SELECT pg_backend_pid()"))
    with sync_engine.connect() as connection:
        connection.execute(text("SELECT pg_terminate_backend(:pid, 5000)"), {"pid": backend_pid})

    assert (await device_client.get(path)).status_code == 200


async def test_request_succeeds_after_redis_closes_the_pooled_connection(client, resources, redis):
    await redis.client_kill_filter(_id=await resources.redis.client_id())

    assert (await client.get("/health")).status_code == 200


@pytest.mark.parametrize(
    ("variable", "url_template"),
    [("DATABASE_URL", "postgres://{}/rooflight"), ("REDIS_URL", "redis://{}")],
)
def test_prepare_exits_with_one_line_that_names_the_setting(
    monkeypatch, database_url, redis_url, refusing_address, variable, url_template
):
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("REDIS_URL", redis_url)
    monkeypatch.setenv(variable, url_template.format(refusing_address))

    with pytest.raises(SystemExit, match=rf"\A.*set {variable}.*\Z"):
        prepare.main()


class TestUnreachablePostgresql:
    @pytest.fixture
    def settings(self, settings, refusing_address):
        return settings.model_copy(update={"database_url": f"postgresql://{refusing_address}/x"})

    async def test_health_is_unavailable(self, client):
        response = await client.get("/health")

        assert (response.status_code, response.json()["code"]) == (503, "serviceUnavailable")

    async def test_credential_is_not_reported_as_rejected(self, client):
        headers = {"X-Device-Id": str(uuid4()), "Authorization": "Bearer secret"}

        assert (await client.post("/support-reports", headers=headers)).status_code == 503


class TestBlockedPostgresql:
    @pytest.fixture
    async def blocked_response(self, device_client, settings, sync_engine, monkeypatch):
        with sync_engine.begin() as connection, monkeypatch.context() as patch:
            patch.setattr(settings, "request_timeout_seconds", 0.1)
            connection.execute(text("LOCK TABLE devices"))
            return await device_client.get("/alerts")

    async def test_request_is_unavailable_after_its_timeout(self, blocked_response):
        assert blocked_response.status_code == 503
        assert blocked_response.json()["code"] == "serviceUnavailable"

    async def test_next_request_succeeds(self, blocked_response, device_client):
        assert (await device_client.get("/alerts")).status_code == 200


class TestUnreachableRedis:
    @pytest.fixture
    def settings(self, settings, refusing_address):
        return settings.model_copy(update={"redis_url": f"redis://{refusing_address}"})

    @pytest.fixture
    def task_queue(self, settings):
        return CeleryTaskQueue(create_celery(settings))

    async def test_health_is_unavailable(self, client):
        response = await client.get("/health")

        assert (response.status_code, response.json()["code"]) == (503, "serviceUnavailable")

    async def test_request_that_is_rate_limited_and_enqueues_a_task_succeeds(self, device_client):
        response = await device_client.post("/support-reports", data={"message": "Hi"})

        assert response.status_code == 202

    async def test_manual_check_succeeds(self, device_client):
        request = {"kind": "driver", "licenseNumber": "5100001"}

        assert (await device_client.post("/checks", json=request)).status_code == 200


class TestUnresponsiveRedis:
    @pytest.fixture
    def settings(self, settings, monkeypatch):
        monkeypatch.setattr(rate_limits, "REDIS_TIMEOUT_SECONDS", 0.05)
        with socket.create_server(("127.0.0.1", 0)) as server:
            redis_url = f"redis://127.0.0.1:{server.getsockname()[1]}"
            yield settings.model_copy(update={"redis_url": redis_url})

    async def test_manual_check_succeeds(self, device_client):
        request = {"kind": "driver", "licenseNumber": "5100001"}

        assert (await device_client.post("/checks", json=request)).status_code == 200
