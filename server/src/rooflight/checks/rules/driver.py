from rooflight.checks.rules.common import CheckContext, build_base_fields, is_expired, select_flags
from rooflight.checks.schemas import (
    CheckFlag,
    DriverCheckRequest,
    DriverCheckResult,
    DriverLastSeen,
)
from rooflight.public_data.records import DriverRecord
from rooflight.public_data.sources import Lookup


def build_driver_result(
    request: DriverCheckRequest, lookup: Lookup[DriverRecord], context: CheckContext
) -> DriverCheckResult:
    """TLC lists only licenses in good standing, so a suspension appears as absence."""
    driver = lookup.match
    was_listed = bool(request.was_listed)
    flags = select_flags(
        {CheckFlag.EXPIRED: is_expired(driver.expiration_date, context.today)}
        if driver
        else {CheckFlag.NO_LONGER_LISTED: was_listed}
    )
    return DriverCheckResult(
        **build_base_fields(
            request,
            context,
            flags=flags,
            is_found=driver is not None,
            source_updated_at=lookup.source_updated_at,
        ),
        kind="driver",
        license_number=request.license_number,
        driver=driver,
        last_seen=DriverLastSeen(was_listed=was_listed or driver is not None),
    )
