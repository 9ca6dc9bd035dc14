import sortBy from 'lodash/sortBy';

import { categories, type Category, type Question } from './question';

export const PASSING_PERCENTAGE = 70;

export interface Score {
  correctCount: number;
  totalCount: number;
}

export interface CategoryScore extends Score {
  category: Category;
}

/** Holds its own category and verdict, so a score is unchanged when the bank changes. */
export interface GradedAnswer {
  questionId: string;
  category: Category;
  /** Null for an unanswered mock exam question. */
  chosenIndex: number | null;
  isCorrect: boolean;
}

export function gradeAnswer(question: Question, chosenIndex: number | null): GradedAnswer {
  return {
    questionId: question.id,
    category: question.category,
    chosenIndex,
    isCorrect: chosenIndex === question.correctIndex,
  };
}

export function calculateScore(answers: readonly GradedAnswer[]): Score {
  return {
    correctCount: answers.filter((answer) => answer.isCorrect).length,
    totalCount: answers.length,
  };
}

/** Rounds down, so a score below the passing mark is never displayed as the mark. */
export function getPercentage({ correctCount, totalCount }: Score): number {
  return totalCount === 0 ? 0 : Math.floor((correctCount * 100) / totalCount);
}

export function isPassingScore(score: Score): boolean {
  return getPercentage(score) >= PASSING_PERCENTAGE;
}

export function getPassingCount(totalCount: number): number {
  return Math.ceil((totalCount * PASSING_PERCENTAGE) / 100);
}

/** Returns the score of each category in `answers`, lowest first. */
export function calculateCategoryScores(answers: readonly GradedAnswer[]): CategoryScore[] {
  const scores = categories.map((category) => ({
    category,
    ...calculateScore(answers.filter((answer) => answer.category === category)),
  }));
  return sortBy(
    scores.filter((score) => score.totalCount > 0),
    getPercentage,
  );
}
