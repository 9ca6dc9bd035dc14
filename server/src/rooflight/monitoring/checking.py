"""Looks monitored checks up and records their results."""

from collections import Counter
from collections.abc import Sequence

import structlog

from rooflight.checks.evaluation import CheckOutcome, evaluate_checks
from rooflight.checks.schemas import CheckSource
from rooflight.monitoring.recording import record_results
from rooflight.monitoring.snapshots import MonitoredCheck
from rooflight.public_data.sources import LookupLimits, RowLimitError, SourceError
from rooflight.resources import Resources

logger = structlog.get_logger(__name__)

# Isolates about three defective checks in a full batch, and bounds the source requests that a
# defect in every check would cause.
MAX_BISECTION_COUNT = 32


async def run_checks(
    resources: Resources,
    checks: Sequence[MonitoredCheck],
    limits: LookupLimits,
    *,
    should_push: bool,
) -> list[MonitoredCheck]:
    """Record the result of each check that has one. Return those that a retry would fail again."""
    results = []
    permanent_failures = []
    error_counts = Counter[str]()
    for check, outcome in await _evaluate_with_bisection(resources, checks, limits):
        if isinstance(outcome, SourceError):
            error_counts[str(outcome)] += 1
            if isinstance(outcome, RowLimitError):
                permanent_failures.append(check)
        else:
            results.append((check, outcome))
    for reason, check_count in error_counts.items():
        logger.warning("monitoring.checks_failed", reason=reason, check_count=check_count)
    await record_results(resources, results, should_push=should_push)
    return permanent_failures


async def _evaluate_with_bisection(
    resources: Resources, checks: Sequence[MonitoredCheck], limits: LookupLimits
) -> list[tuple[MonitoredCheck, CheckOutcome]]:
    """Halve a group that raises, so that a defect on one row omits only that row's check."""
    evaluated: list[tuple[MonitoredCheck, CheckOutcome]] = []
    groups = [checks]
    bisection_count = 0
    while groups:
        group = groups.pop()
        try:
            outcomes = await evaluate_checks(
                resources.services.public_data,
                [check.request for check in group],
                checked_at=resources.services.clock.get_current_time(),
                source=CheckSource.AUTO,
                limits=limits,
            )
        except Exception:
            logger.exception("monitoring.evaluation_failed", check_count=len(group))
            if len(group) > 1 and bisection_count < MAX_BISECTION_COUNT:
                bisection_count += 1
                middle_index = len(group) // 2
                groups += [group[:middle_index], group[middle_index:]]
        else:
            evaluated += zip(group, outcomes, strict=True)
    return evaluated
