import { buildDriverResult } from '../../../dev/memoryApi/cannedResults';
import { buildProfile, driverProfile } from '../../../test/factories/profile';
import { getPastTimestamp } from '../../../test/factories/timestamps';
import { buildCheckStates, type CheckAttempt } from './checkState';

const savedResult = buildDriverResult({ checkedAt: getPastTimestamp(2) });
const unsavedResult = buildDriverResult({ checkedAt: getPastTimestamp(1), flags: ['expired'] });
const failedAttempt: CheckAttempt = {
  request: { kind: 'driver', licenseNumber: '5800001' },
  previousCheckedAt: savedResult.checkedAt,
  isPending: false,
  failure: 'unavailable',
  unsavedResult: null,
};
const unsavedAttempt: CheckAttempt = { ...failedAttempt, failure: 'notSaved', unsavedResult };

function buildDriverState(attempts: CheckAttempt[], driver = savedResult) {
  return buildCheckStates(buildProfile(driverProfile), { driver }, attempts, new Date()).driver;
}

test('a failure keeps the saved result', () => {
  expect(buildDriverState([failedAttempt])).toMatchObject({
    failure: 'unavailable',
    result: savedResult,
  });
});

test('a newer result from the daily check ends a failure', () => {
  expect(buildDriverState([failedAttempt], buildDriverResult()).failure).toBeNull();
});

test('the next attempt ends a failure', () => {
  const pendingAttempt = { ...failedAttempt, isPending: true, failure: null };
  expect(buildDriverState([failedAttempt, pendingAttempt])).toMatchObject({
    isChecking: true,
    failure: null,
  });
});

test('an attempt for another identifier is ignored', () => {
  const attempt: CheckAttempt = {
    ...unsavedAttempt,
    request: { kind: 'driver', licenseNumber: '5800002' },
  };
  expect(buildDriverState([attempt])).toMatchObject({ failure: null, result: savedResult });
});

test('an unsaved result outlasts a later failure', () => {
  expect(buildDriverState([unsavedAttempt, failedAttempt]).result).toBe(unsavedResult);
});

test('a newer saved result replaces an unsaved one', () => {
  const newerResult = buildDriverResult();
  expect(buildDriverState([unsavedAttempt], newerResult).result).toBe(newerResult);
});
