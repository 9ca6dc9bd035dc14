import { buildTicketNewAlert } from '../../../dev/memoryApi/cannedAlerts';
import {
  buildDeadlineAlert,
  buildStatusIssueAlert,
  buildTicketChangedAlert,
} from '../../../test/factories/alerts';
import type { Language } from '../../domain/profile';
import { createI18n } from '../../i18n/createI18n';
import { formattersByLanguage } from '../../i18n/formatters';
import { describeAlert } from './alertText';

function buildWording(language: Language) {
  const formatters = formattersByLanguage[language];
  const { t } = createI18n(language);
  return { ...formatters, t, today: '2027-03-10', formatRecentTime: formatters.formatDateTime };
}

test.each([
  [
    'New ticket: Fire hydrant, $115',
    'Issued Mar 2, 2027.',
    buildTicketNewAlert({ issueDate: '2027-03-02' }),
  ],
  [
    'New ticket: Fire hydrant, $1,000.50',
    'City records show $1,000.50 due.',
    buildTicketNewAlert({ issueDate: null, amountDueCents: 100_050 }),
  ],
  [
    'New ticket: Fire hydrant',
    'The amount due is not available.',
    buildTicketNewAlert({ amountDueCents: null }),
  ],
  [
    'New ticket: Fire hydrant',
    'City records show nothing due.',
    buildTicketNewAlert({ amountDueCents: 0 }),
  ],
  [
    'Amount went up: Fire hydrant',
    'The balance went from $115 to $125.',
    buildTicketChangedAlert(),
  ],
  [
    'Interest added: Fire hydrant',
    'The balance went from $115 to $115.86.',
    buildTicketChangedAlert({ amountDueCents: 11_586, isInterestOnly: true }),
  ],
  [
    'Amount went down: Fire hydrant',
    'The balance went from $115 to $50.',
    buildTicketChangedAlert({ amountDueCents: 5000 }),
  ],
  [
    'Nothing due now: Fire hydrant',
    'The balance went from $115 to $0.',
    buildTicketChangedAlert({ amountDueCents: 0 }),
  ],
  [
    'Amount now listed: Fire hydrant',
    'City records show $125 due.',
    buildTicketChangedAlert({ previousAmountDueCents: null }),
  ],
  [
    'Possible issue with your vehicle',
    'Your vehicle’s license is shown as expired. Your vehicle’s registration may be suspended.',
    buildStatusIssueAlert({ checkKind: 'vehicle', flags: ['expired', 'dmvSuspended'] }),
  ],
  ['Defensive driving', 'This deadline is due Tue, Jun 15.', buildDeadlineAlert()],
])('an alert reads "%s", "%s"', (title, message, alert) => {
  expect(describeAlert(buildWording('en'), alert)).toMatchObject({ title, message });
});

test("an alert is worded in the reader's language", () => {
  expect(describeAlert(buildWording('es'), buildTicketChangedAlert()).message).toBe(
    'El saldo pasó de $115 a $125.',
  );
});

test.each([
  ['noLongerListed', 'error'],
  ['identifierMismatch', 'warning'],
] as const)('an alert about %s has the %s tone', (flag, expectedTone) => {
  const alert = buildStatusIssueAlert({ flags: [flag] });
  expect(describeAlert(buildWording('en'), alert).tone).toBe(expectedTone);
});
