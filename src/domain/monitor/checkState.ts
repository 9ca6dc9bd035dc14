import { isAfter } from 'date-fns/isAfter';
import keyBy from 'lodash/keyBy';

import type { Identifiers } from '../profile';
import { getQueryKey, listCheckRequests, listQueryKeys } from './checkRequests';
import type { CheckKind, CheckRequest, CheckResult, SavedResults } from './checks';
import { listFindings, type Finding } from './findings';

/** With `notSaved`, the check succeeded and its result is held in memory only. */
export type CheckFailure = 'unavailable' | 'tooManyTickets' | 'notSaved';

/** A manual check that was sent since the app launched. */
export interface CheckAttempt {
  request: CheckRequest;
  /** The `checkedAt` of the result on screen when the check was sent. */
  previousCheckedAt: string | undefined;
  isPending: boolean;
  failure: CheckFailure | null;
  unsavedResult: CheckResult | null;
}

export interface CheckState<Kind extends CheckKind = CheckKind> {
  kind: Kind;
  /** Undefined while the profile lacks the identifiers. */
  request: CheckRequest | undefined;
  result: SavedResults[Kind];
  findings: Finding[];
  isChecking: boolean;
  failure: CheckFailure | null;
}

export type CheckStates = { [Kind in CheckKind]: CheckState<Kind> };

/** A failed database write must not leave an older, more reassuring result on screen. */
function addUnsavedResult(results: SavedResults, { unsavedResult }: CheckAttempt): SavedResults {
  return unsavedResult &&
    isAfter(unsavedResult.checkedAt, results[unsavedResult.kind]?.checkedAt ?? 0)
    ? { ...results, [unsavedResult.kind]: unsavedResult }
    : results;
}

/** `attempts` is oldest first. A failure lasts until the next attempt or a newer result. */
export function buildCheckStates(
  identifiers: Identifiers,
  savedResults: SavedResults,
  attempts: readonly CheckAttempt[],
  now: Date,
): CheckStates {
  const queryKeys = listQueryKeys(identifiers);
  const currentAttempts = attempts.filter(({ request }) =>
    queryKeys.includes(getQueryKey(request)),
  );
  const lastAttempts = keyBy(currentAttempts, ({ request }) => request.kind);
  const results = currentAttempts.reduce(addUnsavedResult, savedResults);
  const requests = listCheckRequests({ ...identifiers, mode: 'both' }, results);

  const buildState = <Kind extends CheckKind>(kind: Kind): CheckState<Kind> => {
    const result = results[kind];
    const attempt = lastAttempts[kind];
    const checkedAtAfterAttempt = attempt?.unsavedResult?.checkedAt ?? attempt?.previousCheckedAt;
    return {
      kind,
      request: requests.find((request) => request.kind === kind),
      result,
      findings: result ? listFindings(result, results, now) : [],
      isChecking: attempt?.isPending ?? false,
      failure: attempt && checkedAtAfterAttempt === result?.checkedAt ? attempt.failure : null,
    };
  };
  return {
    driver: buildState('driver'),
    vehicle: buildState('vehicle'),
    tickets: buildState('tickets'),
    application: buildState('application'),
  };
}
