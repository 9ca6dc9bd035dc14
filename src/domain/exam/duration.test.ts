import { formatCountdown } from './duration';

test.each([
  [7200, '2:00:00'],
  [7199, '1:59:59'],
  [65, '0:01:05'],
  [0, '0:00:00'],
])('%i seconds are formatted as %s', (totalSeconds, expectedText) => {
  expect(formatCountdown(totalSeconds)).toBe(expectedText);
});
