import range from 'lodash/range';

import { questionBank } from '../../src/content/questionBank';
import type { QuestionStatistics } from '../../src/domain/exam/progress';
import type { Category, Question } from '../../src/domain/exam/question';
import type { GradedAnswer } from '../../src/domain/exam/score';
import { insertAttempts } from '../../src/services/database/attempts';
import type { TestServices } from '../createTestServices';

export function buildQuestions(count: number, category: Category = 'geography'): Question[] {
  return range(count).map((index) => {
    const content = { text: `Text ${index}`, options: ['w', 'x', 'y', 'z'], explanation: 'Reason' };
    return {
      id: `${category}-${index}`,
      category,
      correctIndex: 0,
      previewFree: false,
      citation: 'Source',
      en: content,
      es: content,
    };
  });
}

/** Returns one entry of a statistics map for each of `questions`. */
export function buildStatisticsEntries(
  questions: readonly Question[],
  overrides: Partial<QuestionStatistics> = {},
) {
  return questions.map(({ id, category }): [string, QuestionStatistics] => [
    id,
    {
      category,
      correctCount: 1,
      totalCount: 1,
      lastAttemptedAt: '2027-01-01T17:00:00.000Z',
      isLastAttemptCorrect: true,
      ...overrides,
    },
  ]);
}

export function seedPracticeAnswers(
  { database, generateId }: TestServices,
  answers: GradedAnswer[],
) {
  return insertAttempts(
    database,
    { answers, sessionId: null, attemptedAt: new Date().toISOString() },
    generateId,
  );
}

export function getQuestionByText(text: unknown) {
  const question = questionBank.find(({ en, es }) => en.text === text || es.text === text);
  if (!question) throw new Error(`No question has the text "${String(text)}".`);
  return question;
}
