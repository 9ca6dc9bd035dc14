from fastapi import APIRouter

from rooflight.checks.cooldown import COOLDOWN_KEY_PREFIX
from rooflight.resources import AppResources

router = APIRouter(prefix="/dev/cooldowns", include_in_schema=False)


@router.post("/reset", status_code=204)
async def reset_cooldowns(resources: AppResources) -> None:
    async for key in resources.redis.scan_iter(f"{COOLDOWN_KEY_PREFIX}:*"):
        await resources.redis.delete(key)
