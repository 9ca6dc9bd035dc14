import asyncio
import socket

import jwt
import pytest
from aiohttp import web
from aiohttp.test_utils import RawTestServer
from cryptography.hazmat.primitives.asymmetric import rsa
from google.auth.exceptions import TransportError

from rooflight import google_auth
from rooflight.google_auth import ServiceAccountTokenProvider
from tests.provider_fakes import write_service_account_file

PRIVATE_KEY = rsa.generate_private_key(65537, 2048)


@pytest.fixture
def assertions():
    return []


@pytest.fixture
async def token_provider(assertions, tmp_path):
    async def issue_token(request):
        assertions.append((await request.post())["assertion"])
        return web.json_response({"access_token": "issued-token", "expires_in": 3600})

    async with RawTestServer(issue_token) as server:
        token_uri = str(server.make_url("/token"))
        service_account_file = write_service_account_file(tmp_path, PRIVATE_KEY, token_uri)
        yield ServiceAccountTokenProvider(service_account_file, "requested-scope")


async def test_token_request_is_signed_for_the_scope(token_provider, assertions):
    await token_provider.get_access_token()

    claims = jwt.decode(
        assertions[0],
        jwt.Key.load(PRIVATE_KEY.public_key(), "RS256"),
        options={"verify_aud": False},
    )
    assert claims["scope"] == "requested-scope"


async def test_concurrent_callers_share_one_token_request(token_provider, assertions):
    tokens = await asyncio.gather(*(token_provider.get_access_token() for _ in range(5)))

    assert tokens == ["issued-token"] * 5
    assert len(assertions) == 1


async def test_unanswered_token_request_times_out(tmp_path, monkeypatch):
    monkeypatch.setattr(google_auth, "REFRESH_TIMEOUT_SECONDS", 0.01)
    with socket.create_server(("127.0.0.1", 0)) as server:
        token_uri = f"http://127.0.0.1:{server.getsockname()[1]}/token"
        service_account_file = write_service_account_file(tmp_path, PRIVATE_KEY, token_uri)

        with pytest.raises(TransportError, match=r"timeout=0\.01"):
            await ServiceAccountTokenProvider(service_account_file, "scope").get_access_token()
