import json
from uuid import uuid4

import pytest

from rooflight.middleware import MAX_BODY_BYTES

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_has_the_error_shape(client):
    response = await client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "notFound", "message": "Not Found"}


@pytest.mark.parametrize(
    "body",
    [b"{", b"\xff", b'{"deviceId": "\\ud800"}', pytest.param(b"[" * 100_000, id="deep-nesting")],
)
async def test_malformed_json_is_an_invalid_request(client, body):
    response = await client.post("/devices", content=body, headers=JSON_HEADERS)

    assert response.json()["code"] == "invalidRequest"


async def test_body_at_the_size_limit_is_accepted(client):
    body = json.dumps({"deviceId": str(uuid4())}).ljust(MAX_BODY_BYTES)

    assert (await client.post("/devices", content=body, headers=JSON_HEADERS)).status_code == 201


async def test_body_over_the_size_limit_is_refused(client):
    response = await client.post("/devices", content=b" " * (MAX_BODY_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "payloadTooLarge")


async def test_unbounded_chunked_body_is_refused(client):
    async def generate_chunks():
        while True:
            yield b" " * 65536

    response = await client.post("/devices", content=generate_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "payloadTooLarge")


async def test_unhandled_exception_is_a_500_that_names_the_request_id(client, clock):
    clock.current_time = None

    response = await client.post("/devices", json={"deviceId": str(uuid4())})

    assert (response.status_code, response.json()["code"]) == (500, "internalError")
    assert response.headers["X-Request-Id"] in response.json()["message"]
