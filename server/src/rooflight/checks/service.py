from rooflight.checks.evaluation import INTERACTIVE_LIMITS, evaluate_checks
from rooflight.checks.schemas import CheckRequest, CheckResult, CheckSource
from rooflight.errors import ErrorCode, RooflightError, ServiceUnavailableError
from rooflight.public_data.sources import MAX_TICKETS_PER_PLATE, RowLimitError, SourceError
from rooflight.resources import Resources


class SourceUnavailableError(ServiceUnavailableError):
    code = ErrorCode.SOURCE_UNAVAILABLE


class TooManyTicketsError(RooflightError):
    status_code = 422
    code = ErrorCode.TOO_MANY_TICKETS


async def run_check(resources: Resources, request: CheckRequest) -> CheckResult:
    """Evaluate one manual check, and convert a source error to its HTTP error."""
    [outcome] = await evaluate_checks(
        resources.services.public_data,
        [request],
        checked_at=resources.services.clock.get_current_time(),
        source=CheckSource.MANUAL,
        limits=INTERACTIVE_LIMITS,
    )
    if isinstance(outcome, RowLimitError) and request.kind == "tickets":
        raise TooManyTicketsError(f"plate has more than {MAX_TICKETS_PER_PLATE} tickets")
    if isinstance(outcome, SourceError):
        raise SourceUnavailableError(str(outcome))
    return outcome
