import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of `process.env`. Only the real object resets V8's time zone.
const processEnvironment = runInThisContext('process.env') as NodeJS.ProcessEnv;

function getTimeZone() {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

const initialTimeZone = getTimeZone();

/** Changes the device's time zone until the end of the current test. */
export function setTimeZone(timeZone: string) {
  processEnvironment.TZ = timeZone;
  if (getTimeZone() !== timeZone) {
    throw new Error(`The time zone is ${getTimeZone()}, expected ${timeZone}.`);
  }
}

afterEach(() => setTimeZone(initialTimeZone));

/** From UTC-11 to UTC+14. In Santiago, daylight saving skips midnight. */
export const sampleTimeZones = [
  'Pacific/Pago_Pago',
  'America/New_York',
  'America/Santiago',
  'Asia/Dhaka',
  'Pacific/Kiritimati',
];
