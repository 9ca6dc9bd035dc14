import type { TFunction } from 'i18next';

import type { CheckKind, Ticket } from '../domain/monitor/checks';
import type { Finding } from '../domain/monitor/findings';

/** Words a flag or another finding of a `kind` check as one sentence. */
export function describeFinding(t: TFunction, kind: CheckKind, finding: Finding): string {
  return t(`monitor.findings.${finding}.summary`, {
    license: t(kind === 'vehicle' ? 'monitor.licenses.vehicle' : 'monitor.licenses.driver'),
  });
}

export function getViolationName(
  t: TFunction,
  { violation, violationText }: Pick<Ticket, 'violation' | 'violationText'>,
): string {
  return violationText
    ? t('tickets.untranslatedViolation', { text: violationText })
    : t(`tickets.violations.${violation}`);
}
