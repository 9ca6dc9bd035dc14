import { buildDeadlineAlert } from '../../../test/factories/alerts';
import { setTimeZone } from '../../../test/timeZone';
import { groupAlerts } from './alertSections';

test.each([
  ['2027-03-16T05:00:00Z', 'today'],
  ['2027-03-15T04:00:00Z', 'today'],
  ['2027-03-15T03:59:59.999999Z', 'lastWeek'],
  ['2027-03-08T05:00:00Z', 'lastWeek'],
  ['2027-03-08T04:59:59Z', 'earlier'],
])('on March 15 in New York, an alert from %s is in the section %s', (createdAt, expectedKey) => {
  setTimeZone('America/New_York');
  const alert = { ...buildDeadlineAlert({ createdAt }), isRead: false };
  expect(groupAlerts([alert], '2027-03-15')).toEqual([{ key: expectedKey, data: [alert] }]);
});
