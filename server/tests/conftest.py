import asyncio
import io
import logging
import os
import socket
from contextlib import nullcontext, redirect_stdout
from dataclasses import dataclass
from urllib.parse import urlsplit
from uuid import UUID, uuid4

import pytest
import structlog
import uvicorn
from asgi_lifespan import LifespanManager
from httpx2 import ASGITransport, AsyncClient
from redis import Redis
from sqlalchemy import MetaData, create_engine

from dev.purchase_verifier import FakePurchaseVerifier
from dev.push_sender import RecordingPushSender
from dev.source.server import FakeSource, serve_source
from migrations.provisioning import (
    DEFAULT_DATABASE_URL,
    DEFAULT_REDIS_URL,
    derive_database_url,
    drop_database,
    provision_database,
)
from rooflight.app import create_app
from rooflight.database import create_engine as create_async_engine
from rooflight.devices.service import create_device
from rooflight.garbage_collection import configure_garbage_collection
from rooflight.logs import configure_logging
from rooflight.public_data.soda import reader
from rooflight.public_data.soda.adapter import open_public_data
from rooflight.resources import create_redis
from rooflight.services import Services
from rooflight.settings import Settings
from tests.fakes import FakeClock, RecordingMailer, RecordingTaskQueue

REDIS_MARKER_KEY = "rooflight:pytest"
REDIS_CANDIDATE_INDEXES = range(15, 7, -1)


@dataclass(frozen=True)
class RegisteredDevice:
    id: UUID
    secret: str

    @property
    def headers(self):
        return {"X-Device-Id": str(self.id), "Authorization": f"Bearer {self.secret}"}


def pytest_configure():
    # The default formatter renders every local variable, which takes seconds per exception.
    structlog.dev.ConsoleRenderer.get_active().exception_formatter = structlog.dev.plain_traceback


def pytest_collection_finish():
    configure_garbage_collection()


@pytest.fixture(scope="session")
def database_url():
    """The database `<name>_test` beside that of DATABASE_URL, built by the migrations."""
    url = derive_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL, "test")
    drop_database(url)
    provision_database(url)
    yield url
    drop_database(url)


@pytest.fixture(scope="session")
def redis_url():
    """A database of the REDIS_URL server that is empty or was left by an interrupted test run."""
    configured_url = urlsplit(os.environ.get("REDIS_URL") or DEFAULT_REDIS_URL)
    for index in REDIS_CANDIDATE_INDEXES:
        url = configured_url._replace(path=f"/{index}")
        with Redis.from_url(url.geturl()) as redis:
            if url != configured_url and (redis.dbsize() == 0 or redis.exists(REDIS_MARKER_KEY)):
                yield url.geturl()
                redis.flushdb()
                return
    pytest.exit("Redis databases 8 to 15 all hold data. Set REDIS_URL to another server.")


@pytest.fixture(scope="session")
def sync_engine(database_url):
    engine = create_engine(database_url, pool_pre_ping=True)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def tables(sync_engine):
    """The migrated tables, each after those that it references."""
    metadata = MetaData()
    metadata.reflect(sync_engine, only=lambda name, _: name != "alembic_version")
    return metadata.sorted_tables


@pytest.fixture
def empty_storage(sync_engine, tables, redis_url):
    with sync_engine.begin() as connection:
        for table in reversed(tables):
            connection.execute(table.delete())
    with Redis.from_url(redis_url) as redis:
        redis.pipeline().flushdb().set(REDIS_MARKER_KEY, 1).execute()


@pytest.fixture
def source(clock):
    return FakeSource(clock)


@pytest.fixture
def small_page_size(monkeypatch):
    monkeypatch.setattr(reader, "PAGE_SIZE", 10)
    return reader.PAGE_SIZE


@pytest.fixture
async def source_url(source):
    async with serve_source(source) as url:
        yield url


@pytest.fixture
def settings(database_url, redis_url, source_url, empty_storage, tmp_path):
    return Settings(
        database_url=database_url,
        redis_url=redis_url,
        nyc_open_data_url=source_url,
        nys_open_data_url=source_url,
        request_timeout_seconds=60,
        attachment_directory=tmp_path / "attachments",
    )


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def task_queue():
    return RecordingTaskQueue()


@pytest.fixture
async def redis(settings):
    async with create_redis(settings) as redis:
        yield redis


@pytest.fixture
def purchase_verifier():
    return FakePurchaseVerifier()


@pytest.fixture
def push_sender(redis):
    return RecordingPushSender(redis)


@pytest.fixture
async def public_data(settings, clock):
    engine = create_async_engine(settings)
    async with open_public_data(settings, engine, clock) as public_data:
        yield public_data
    await engine.dispose()


@pytest.fixture
def services(clock, public_data, purchase_verifier, push_sender, mailer):
    return Services(
        clock=clock,
        public_data=public_data,
        purchase_verifier=purchase_verifier,
        push_sender=push_sender,
        mailer=mailer,
    )


@pytest.fixture
async def app(services, settings, task_queue):
    app = create_app(lambda *_: nullcontext(services), settings, task_queue)
    async with LifespanManager(app):
        yield app


@pytest.fixture
def resources(app):
    return app.state.resources


@pytest.fixture
async def client(app):
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as client:
        yield client


@pytest.fixture
def register_device(resources):
    async def register_device():
        device_id = uuid4()
        return RegisteredDevice(device_id, await create_device(resources, device_id))

    return register_device


@pytest.fixture
async def device(register_device):
    return await register_device()


@pytest.fixture
async def device_client(app, device):
    """A client that sends the credential of `device`."""
    async with AsyncClient(
        transport=ASGITransport(app), base_url="http://test", headers=device.headers
    ) as client:
        yield client


@pytest.fixture
def log_stream(monkeypatch):
    """Receives the output of the production logging configuration."""
    monkeypatch.setattr(logging.root, "handlers", [])
    with redirect_stdout(io.StringIO()) as stream:
        configure_logging()
    yield stream
    logging.captureWarnings(False)
    structlog.reset_defaults()


@pytest.fixture
async def server_address(app):
    """The loopback `host:port` on which Uvicorn serves `app`."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        server_socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        task = asyncio.create_task(server.serve([server_socket]))
        yield f"127.0.0.1:{server_socket.getsockname()[1]}"
        server.should_exit = True
        await task
