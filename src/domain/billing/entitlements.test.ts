import { grantFeatures, isVerificationCurrent, type Verification } from './entitlements';

const now = new Date('2027-01-09T13:00:00Z');
const verification: Verification = {
  deviceId: 'device-1',
  evidence: [{ store: 'appStore', entitlement: 'monitorPro', token: 'token-1' }],
  entitlements: {
    monitorPro: true,
    examUnlock: false,
    trialActive: false,
    expiresAt: '2027-02-09T12:00:00Z',
    refreshedAt: '2027-01-09T12:00:00Z',
  },
  receivedAt: new Date('2027-01-09T12:00:00Z'),
};
const { entitlements } = verification;

test('a recent verification of the same evidence is current', () => {
  expect(isVerificationCurrent(verification, verification, now)).toBe(true);
});

test.each<[string, Partial<Verification>]>([
  ['another device id', { deviceId: 'device-0' }],
  ['other evidence', { evidence: [] }],
  ['an age of six hours', { receivedAt: new Date('2027-01-09T07:00:00Z') }],
  ['an ended period', { entitlements: { ...entitlements, expiresAt: now.toISOString() } }],
  ['a denied purchase', { entitlements: { ...entitlements, monitorPro: false } }],
])('a verification with %s is not current', (_description, changes) => {
  expect(isVerificationCurrent({ ...verification, ...changes }, verification, now)).toBe(false);
});

test('granting one feature keeps the other', () => {
  expect(grantFeatures(entitlements, ['examUnlock'])).toEqual({
    ...entitlements,
    examUnlock: true,
  });
});
