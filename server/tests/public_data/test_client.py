import traceback

import pytest
from aiohttp import web
from aiohttp.test_utils import RawTestServer

from rooflight.checks.evaluation import INTERACTIVE_LIMITS
from rooflight.public_data.settings import PublicDataSettings
from rooflight.public_data.soda.adapter import open_soda_client
from rooflight.public_data.soda.client import build_in_condition
from rooflight.public_data.soda.datasets import REGISTRATIONS, TICKETS
from rooflight.public_data.sources import LookupBudget, SourceError

PLATE = "T123456C"


async def fetch_page(handler, dataset):
    async with RawTestServer(handler) as server:
        settings = PublicDataSettings(
            nyc_open_data_url=str(server.make_url("/city")),
            nys_open_data_url=str(server.make_url("/state/")),
            open_data_app_token="token",
        )
        async with open_soda_client(settings) as client:
            return await client.fetch_page(
                dataset, {"plate": PLATE}, LookupBudget(INTERACTIVE_LIMITS)
            )


async def echo_request(request):
    return web.json_response([{"path": request.path, "token": request.headers["X-App-Token"]}])


def test_quote_in_a_literal_is_doubled():
    assert build_in_condition("plate", ["A') OR ('1"]) == "plate in('A'') OR (''1')"


@pytest.mark.parametrize(
    ("dataset", "expected_path"),
    [(TICKETS, "/city/resource/nc67-uf89.json"), (REGISTRATIONS, "/state/resource/w4pv-hbkt.json")],
)
async def test_request_goes_to_the_portal_of_its_dataset_with_the_token(dataset, expected_path):
    page = await fetch_page(echo_request, dataset)

    assert page.rows == [{"path": expected_path, "token": "token"}]


async def test_dropped_connection_is_a_source_error():
    async def drop_connection(request):
        request.transport.close()
        return web.Response()

    with pytest.raises(SourceError, match="ServerDisconnectedError"):
        await fetch_page(drop_connection, TICKETS)


async def test_traceback_of_a_client_error_omits_the_lookup_key():
    async def redirect_to_self(request):
        raise web.HTTPFound(request.rel_url)

    with pytest.raises(SourceError) as raised:
        await fetch_page(redirect_to_self, TICKETS)

    assert PLATE not in "".join(traceback.format_exception(raised.value))
