import pytest
from pydantic import TypeAdapter

from rooflight.checks.evaluation import INTERACTIVE_LIMITS, evaluate_checks
from rooflight.checks.schemas import CheckRequest, CheckSource

REQUEST_LIST = TypeAdapter(list[CheckRequest])


@pytest.fixture
def factory(source):
    return source.row_factory


@pytest.fixture
def run_checks(public_data, clock):
    """Evaluate request bodies as one batch, through the real adapter and the stand-in source."""

    async def run_checks(bodies, limits=INTERACTIVE_LIMITS):
        return await evaluate_checks(
            public_data,
            REQUEST_LIST.validate_python(bodies),
            checked_at=clock.get_current_time(),
            source=CheckSource.MANUAL,
            limits=limits,
        )

    return run_checks


@pytest.fixture
def run_check(run_checks):
    async def run_check(body, **fields):
        [outcome] = await run_checks([body | fields])
        return outcome

    return run_check
