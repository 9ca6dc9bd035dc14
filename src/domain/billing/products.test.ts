import { getYearlySavingPercent, parseTrialPeriod } from './products';

const buildProduct = (priceMicros: number) => ({ displayPrice: '', priceMicros, trial: null });

test.each([
  ['P3D', { count: 3, unit: 'day' }],
  ['P1W', { count: 7, unit: 'day' }],
  ['P4W2D', { count: 30, unit: 'day' }],
  ['P2M', { count: 2, unit: 'month' }],
  ['P1Y', { count: 12, unit: 'month' }],
  ['P0D', null],
  ['one week', null],
])('the trial duration %s is parsed as %j', (duration, expectedPeriod) => {
  expect(parseTrialPeriod(duration)).toEqual(expectedPeriod);
});

test.each([
  [39_990_000, 4_990_000, 33],
  [30_000_000, 4_990_000, 49],
  [70_000_000, 4_990_000, 0],
])('a year at %d against a month at %d saves %d percent', (yearly, monthly, expectedPercent) => {
  const catalog = { yearly: buildProduct(yearly), monthly: buildProduct(monthly) };

  expect(getYearlySavingPercent(catalog)).toBe(expectedPercent);
});

test('there is no saving without a monthly plan to compare', () => {
  expect(getYearlySavingPercent({ yearly: buildProduct(39_990_000) })).toBe(0);
});
