import { assessReadiness } from './readiness';

test.each([
  [[], null],
  [[55], 'belowMark'],
  [[55, 80, 80], 'belowMark'],
  [[56], 'borderline'],
  [[80, 80, 63], 'borderline'],
  [[64], 'promising'],
  [[80, 80], 'promising'],
  [[64, 64, 64], 'strong'],
  [[64, 64, 64, 10], 'strong'],
])('scores %j of 80, newest first, are rated %s', (correctCounts, expectedReadiness) => {
  const scores = correctCounts.map((correctCount) => ({ correctCount, totalCount: 80 }));
  expect(assessReadiness(scores)).toBe(expectedReadiness);
});
