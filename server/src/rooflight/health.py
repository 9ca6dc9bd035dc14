from collections.abc import Awaitable
from typing import Literal, cast

from fastapi import APIRouter
from sqlalchemy import select

from rooflight.resources import AppResources
from rooflight.schemas import Schema

HEALTH_PATH = "/health"

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


@router.get(HEALTH_PATH)
async def get_health(resources: AppResources) -> Health:
    """Answer 200 when PostgreSQL and Redis are reachable, and 503 otherwise."""
    async with resources.autocommit_engine.connect() as connection:
        await connection.execute(select(1))
    await cast(Awaitable[bool], resources.redis.ping())
    return Health()
