"""Request and error handling shared by the two stores' purchase APIs."""

from collections.abc import Callable
from typing import TypeVar

import httpx2
from pydantic import BaseModel, ConfigDict, ValidationError
from pydantic.alias_generators import to_camel

from rooflight.entitlements.verifier import InvalidEvidenceError, StoreUnavailableError


class StoreModel(BaseModel):
    """A store's JSON object, of which only the declared fields are read."""

    model_config = ConfigDict(alias_generator=to_camel)


ResourceT = TypeVar("ResourceT", bound=StoreModel)


async def fetch_resource(
    http_client: httpx2.AsyncClient,
    url: str,
    resource_type: type[ResourceT],
    *,
    bearer_token: str,
    is_unknown_purchase: Callable[[httpx2.Response], bool],
) -> ResourceT:
    """Read `url`. Only a response that satisfies `is_unknown_purchase` counts against the buyer.

    Error messages omit `url`, since it holds the purchase reference.
    """
    try:
        response = await http_client.get(url, headers={"Authorization": f"Bearer {bearer_token}"})
    except httpx2.HTTPError as error:
        raise StoreUnavailableError(f"request raised {type(error).__name__}") from error
    if is_unknown_purchase(response):
        raise InvalidEvidenceError(f"purchase is unknown to the store: HTTP {response.status_code}")
    if not response.is_success:
        raise StoreUnavailableError(f"store returned HTTP {response.status_code}")
    try:
        return resource_type.model_validate_json(response.content)
    except ValidationError as error:
        raise StoreUnavailableError(f"response body is no {resource_type.__name__}") from error
