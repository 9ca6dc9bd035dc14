import { getPercentage, isPassingScore, type Score } from './score';

const RECENT_MOCK_COUNT = 3;
const STRONG_PERCENTAGE = 80;

export type Readiness = 'belowMark' | 'borderline' | 'promising' | 'strong';

/** Rates mock exam `scores`, given newest first. Returns null when there is none. */
export function assessReadiness(scores: readonly Score[]): Readiness | null {
  const recentScores = scores.slice(0, RECENT_MOCK_COUNT);
  const [latestScore] = recentScores;
  if (!latestScore) return null;
  if (!isPassingScore(latestScore)) return 'belowMark';
  if (recentScores.some((score) => getPercentage(score) < STRONG_PERCENTAGE)) return 'borderline';
  return recentScores.length < RECENT_MOCK_COUNT ? 'promising' : 'strong';
}
