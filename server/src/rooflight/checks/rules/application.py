from datetime import date, timedelta

from rooflight.checks.identifiers import parse_application_digits
from rooflight.checks.rules.common import CheckContext, build_base_fields, select_flags
from rooflight.checks.schemas import ApplicationCheckRequest, ApplicationCheckResult, CheckFlag
from rooflight.public_data.codes import ApplicationStatus
from rooflight.public_data.records import ApplicationRecord
from rooflight.public_data.sources import Lookup

COMPLETION_PERIOD = timedelta(days=90)


def build_application_result(
    request: ApplicationCheckRequest, lookup: Lookup[ApplicationRecord], context: CheckContext
) -> ApplicationCheckResult:
    application = lookup.match
    status = application.status if application else None
    flags = select_flags(
        {
            CheckFlag.APPLICATION_DENIED: status is ApplicationStatus.DENIED,
            CheckFlag.APPLICATION_STATUS_UNKNOWN: status is ApplicationStatus.UNKNOWN,
        }
    )
    return ApplicationCheckResult(
        **build_base_fields(
            request,
            context,
            flags=flags,
            is_found=application is not None,
            source_updated_at=lookup.source_updated_at,
        ),
        kind="application",
        application_number=request.application_number,
        is_numeric=parse_application_digits(request.application_number) is not None,
        application=application,
        deadline_date=_get_deadline_date(application) if application else None,
    )


def _get_deadline_date(application: ApplicationRecord) -> date | None:
    is_decided = application.status in (ApplicationStatus.APPROVED, ApplicationStatus.DENIED)
    if is_decided or application.application_date is None:
        return None
    return application.application_date + COMPLETION_PERIOD
