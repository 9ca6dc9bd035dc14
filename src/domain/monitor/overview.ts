import minBy from 'lodash/minBy';

import type { CheckKind, CheckResult } from './checks';
import type { CheckState } from './checkState';
import { findingsByPriority, isIssue, type Finding } from './findings';

export type Overview =
  | { state: 'finding'; finding: Finding; result: CheckResult; issueCount: number }
  | { state: 'partlyChecked'; uncheckedKinds: CheckKind[] }
  | { state: 'missingIdentifier'; kind: CheckKind }
  | { state: 'setup' | 'checking' | 'failed' | 'unchecked' | 'clear' };

/** The state is `clear` only when every check has a result without a finding or a failure. */
export function buildOverview(checks: readonly CheckState[]): Overview {
  const topFindings = checks.flatMap(({ result, findings: [finding] }) =>
    result && finding ? [{ result, finding }] : [],
  );
  const mostSerious = minBy(topFindings, ({ finding }) => findingsByPriority.indexOf(finding));
  if (mostSerious) {
    const issueCount = topFindings.filter(({ finding }) => isIssue(finding)).length;
    return { state: 'finding', ...mostSerious, issueCount };
  }
  if (checks.every(({ request }) => !request)) return { state: 'setup' };
  if (checks.some(({ isChecking, result }) => isChecking && !result)) return { state: 'checking' };
  if (checks.some(({ failure }) => failure && failure !== 'notSaved')) return { state: 'failed' };
  if (checks.every(({ result }) => !result)) return { state: 'unchecked' };
  const uncheckedKinds = checks
    .filter(({ request, result }) => request && !result)
    .map(({ kind }) => kind);
  if (uncheckedKinds.length > 0) return { state: 'partlyChecked', uncheckedKinds };
  const skippedCheck = checks.find(({ request }) => !request);
  return skippedCheck
    ? { state: 'missingIdentifier', kind: skippedCheck.kind }
    : { state: 'clear' };
}
