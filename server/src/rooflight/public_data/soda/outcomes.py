"""Combines the outcomes of several datasets into one outcome per key."""

from collections.abc import Callable, Mapping, Sequence
from typing import TypeVar

from rooflight.public_data.sources import Lookup, Outcome, SourceError

K = TypeVar("K")
T = TypeVar("T")
U = TypeVar("U")


def convert_matches(
    outcomes: Mapping[K, Outcome[T]], convert: Callable[[T], U | None]
) -> dict[K, Outcome[U]]:
    """Apply `convert` to each match. A `SourceError` that it raises fails that key only."""

    def convert_outcome(outcome: Outcome[T]) -> Outcome[U]:
        if isinstance(outcome, SourceError):
            return outcome
        try:
            match = None if outcome.match is None else convert(outcome.match)
        except SourceError as error:
            return error
        return Lookup(match, outcome.source_updated_at)

    return {key: convert_outcome(outcome) for key, outcome in outcomes.items()}


def get_match(outcome: Outcome[T]) -> T | None:
    return outcome.match if isinstance(outcome, Lookup) else None


def get_unmatched_keys(outcomes: Mapping[K, Outcome[T]]) -> list[K]:
    return [key for key, outcome in outcomes.items() if get_match(outcome) is None]


def select_outcome(outcomes: Sequence[Outcome[T]]) -> Outcome[T]:
    """Return the first match. A key is absent only when every dataset answered without it."""
    matches = (outcome for outcome in outcomes if get_match(outcome) is not None)
    errors = (outcome for outcome in outcomes if isinstance(outcome, SourceError))
    return next(matches, None) or next(errors, None) or outcomes[0]
