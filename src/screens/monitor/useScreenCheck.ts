import type { UseQueryResult } from '@tanstack/react-query';

import type { CheckKind, SavedResults } from '../../domain/monitor/checks';
import type { CheckState } from '../../domain/monitor/checkState';
import { useCheckRunner, type CheckRunner } from '../../hooks/monitor/useCheckRunner';
import { useCheckStates } from '../../hooks/monitor/useCheckStates';
import { useCheckWording } from '../../hooks/monitor/useCheckWording';
import { describeOutcome } from './text/resultText';

export interface ScreenCheck<Kind extends CheckKind = CheckKind> {
  check: CheckState<Kind>;
  runner: CheckRunner;
  savedResultsQuery: UseQueryResult<SavedResults>;
}

/** Gives a screen the one check that it shows. */
export function useScreenCheck<Kind extends CheckKind>(kind: Kind): ScreenCheck<Kind> {
  const wording = useCheckWording();
  const { checkStates, savedResultsQuery } = useCheckStates();
  const check = checkStates[kind];
  const runner = useCheckRunner([check], describeOutcome(wording, check));
  return { check, runner, savedResultsQuery };
}
