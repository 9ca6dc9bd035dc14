import pytest
from pydantic import ValidationError

from rooflight.settings import Settings


@pytest.fixture(autouse=True)
def required_variables(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "postgresql:///rooflight")
    monkeypatch.setenv("REDIS_URL", "redis://redis.invalid")
    monkeypatch.setenv("NYC_OPEN_DATA_URL", "https://nyc.invalid")
    monkeypatch.setenv("NYS_OPEN_DATA_URL", "https://nys.invalid")


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
@pytest.mark.parametrize("address", ["user:p%40ss@host:5432/name", "/name?host=/run/postgresql"])
def test_database_url_accepts_each_scheme_and_sockets(monkeypatch, scheme, address):
    monkeypatch.setenv("DATABASE_URL", f"{scheme}://{address}")

    assert Settings().database_url == f"postgresql+psycopg://{address}"


def test_invalid_database_url_is_reported_without_its_password(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "mysql://user:hunter2@host/name")

    with pytest.raises(ValidationError, match="DATABASE_URL") as error:
        Settings()

    assert "hunter2" not in str(error.value)


def test_incomplete_group_is_refused(monkeypatch):
    monkeypatch.setenv("SMTP__HOST", "smtp.invalid")

    with pytest.raises(ValidationError, match="support_address"):
        Settings()


def test_malformed_rate_limit_is_refused(monkeypatch):
    monkeypatch.setenv("RATE_LIMIT__REQUESTS_PER_DEVICE", "many")

    with pytest.raises(ValidationError, match="requests_per_device"):
        Settings()
