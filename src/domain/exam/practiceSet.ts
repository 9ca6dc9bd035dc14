import clamp from 'lodash/clamp';
import sortBy from 'lodash/sortBy';

import {
  addCalendarDays,
  countDaysBetween,
  parseCalendarDate,
  type CalendarDate,
} from '../calendarDate';
import type { StatisticsByQuestionId } from './progress';
import type { Category, Question, Shuffle } from './question';

const PRACTICE_SET_SIZE = 10;
const DEFAULT_DAILY_GOAL = 20;
const MIN_DAILY_GOAL = 10;
const MAX_DAILY_GOAL = 60;

const priorities = { missed: 0, unseen: 1, correct: 2 };

export interface StudyState {
  /** The questions that the user is entitled to. */
  questions: readonly Question[];
  statistics: StatisticsByQuestionId;
  examDate: CalendarDate | null;
  today: CalendarDate;
}

function getPriority(question: Question, statistics: StatisticsByQuestionId): number {
  const entry = statistics.get(question.id);
  if (!entry) return priorities.unseen;
  return entry.isLastAttemptCorrect ? priorities.correct : priorities.missed;
}

function listUnansweredToday({ questions, statistics, today }: StudyState): Question[] {
  const dayStart = parseCalendarDate(today).toISOString();
  const dayEnd = parseCalendarDate(addCalendarDays(today, 1)).toISOString();
  return questions.filter(({ id }) => {
    const attemptedAt = statistics.get(id)?.lastAttemptedAt;
    return attemptedAt === undefined || attemptedAt < dayStart || attemptedAt >= dayEnd;
  });
}

function calculateDailyGoal(backlogCount: number, { examDate, today }: StudyState): number {
  if (examDate === null || examDate < today) return DEFAULT_DAILY_GOAL;
  const dayCount = Math.max(countDaysBetween(today, examDate), 1);
  return clamp(Math.ceil(backlogCount / dayCount), MIN_DAILY_GOAL, MAX_DAILY_GOAL);
}

/** Returns the number of questions left in today's set. */
export function countRemainingToday(state: StudyState): number {
  const candidates = listUnansweredToday(state);
  const answeredCount = state.questions.length - candidates.length;
  const pendingCount = candidates.filter(
    (question) => getPriority(question, state.statistics) !== priorities.correct,
  ).length;
  // Today's answers stay in the backlog, so that the goal does not shrink during the day.
  const goal = calculateDailyGoal(pendingCount + answeredCount, state);
  return clamp(goal - answeredCount, 0, candidates.length);
}

/**
 * Returns a set of `category`. Without one, returns the rest of today's set, or an extra set when
 * that is complete. Missed questions come first, then unseen ones, then the least recent.
 */
export function buildPracticeSet(
  state: StudyState,
  category: Category | null,
  shuffle: Shuffle,
): Question[] {
  const { questions, statistics } = state;
  const selectQuestions = (candidates: readonly Question[], count: number): Question[] =>
    sortBy(
      shuffle(candidates),
      (question) => getPriority(question, statistics),
      (question) => statistics.get(question.id)?.lastAttemptedAt,
    ).slice(0, count);

  if (category !== null) {
    const topicQuestions = questions.filter((question) => question.category === category);
    return selectQuestions(topicQuestions, PRACTICE_SET_SIZE);
  }
  const remainingCount = countRemainingToday(state);
  return remainingCount > 0
    ? selectQuestions(listUnansweredToday(state), remainingCount)
    : selectQuestions(questions, PRACTICE_SET_SIZE);
}
