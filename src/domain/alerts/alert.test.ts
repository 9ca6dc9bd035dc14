import { buildStatusIssueAlert } from '../../../test/factories/alerts';
import { buildProfile } from '../../../test/factories/profile';
import { getQueryKey } from '../monitor/checkRequests';
import type { CheckKind, CheckRequest } from '../monitor/checks';
import { getAlertRequest, hasRemovedIdentifier } from './alert';

function buildAlert(queryKey: string) {
  return buildStatusIssueAlert({ queryKey, checkKind: queryKey.split(':')[0] as CheckKind });
}

test.each<CheckRequest>([
  { kind: 'driver', licenseNumber: '5800001' },
  { kind: 'vehicle', plate: 'T123456C', state: 'NY' },
  { kind: 'vehicle', vehicleLicense: 'C90005' },
  { kind: 'vehicle', plate: 'T123456C', state: 'NY', vehicleLicense: '5900002' },
  { kind: 'tickets', plate: '7A21', state: 'NY' },
  { kind: 'application', applicationNumber: 'APP: 61:2' },
])('getAlertRequest restores %j from its query key', (request) => {
  expect(getAlertRequest(buildAlert(getQueryKey(request)))).toStrictEqual(request);
});

describe('hasRemovedIdentifier', () => {
  const identifiers = { tlcLicenseNumber: '5800001', plateNumber: 'T123456C', plateState: 'NY' };

  test.each([
    ['another plate', 'tickets:T123456C:NY', { plateNumber: 'T100001C' }],
    ['another state', 'tickets:T123456C:NY', { plateState: 'NJ' }],
    ['a cleared license', 'driver:5800001', { tlcLicenseNumber: null }],
    ['another vehicle license', 'vehicle:T123456C:NY:5900002', { vehicleLicenseNumber: '5900001' }],
  ])('is true for a profile with %s', (_description, queryKey, changes) => {
    const profile = buildProfile({ ...identifiers, ...changes });
    expect(hasRemovedIdentifier(buildAlert(queryKey), profile)).toBe(true);
  });

  test.each([
    ['the same plate', 'tickets:T123456C:NY', {}],
    ['the same license and another plate', 'driver:5800001', { plateNumber: 'T100001C' }],
    ['an added vehicle license', 'vehicle:T123456C:NY:', { vehicleLicenseNumber: '5900002' }],
    ['a mode that hides the license', 'driver:5800001', { mode: 'candidate' as const }],
  ])('is false for a profile with %s', (_description, queryKey, changes) => {
    const profile = buildProfile({ ...identifiers, ...changes });
    expect(hasRemovedIdentifier(buildAlert(queryKey), profile)).toBe(false);
  });
});
