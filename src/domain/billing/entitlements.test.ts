import {
  applyStoreState,
  grantFeatures,
  isVerificationCurrent,
  type Verification,
} from './entitlements';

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

describe('without the server', () => {
  const lapsedState = { ownedFeatures: [], isOnline: true, now: new Date('2027-02-12T12:01:00Z') };

  test('Pro ends when the store omits it three days after its period', () => {
    expect(applyStoreState(entitlements, lapsedState).monitorPro).toBe(false);
  });

  test.each([
    ['the store lists it', { ownedFeatures: ['monitorPro' as const] }],
    ['the phone is offline', { isOnline: false }],
    ['its period ended at most three days ago', { now: new Date('2027-02-12T12:00:00Z') }],
  ])('Pro stays while %s', (_description, changes) => {
    expect(applyStoreState(entitlements, { ...lapsedState, ...changes }).monitorPro).toBe(true);
  });

  test('Pro stays while its period is unknown', () => {
    expect(applyStoreState({ ...entitlements, expiresAt: null }, lapsedState).monitorPro).toBe(
      true,
    );
  });

  test('the exam unlock stays when Pro ends', () => {
    expect(applyStoreState({ ...entitlements, examUnlock: true }, lapsedState).examUnlock).toBe(
      true,
    );
  });
});
