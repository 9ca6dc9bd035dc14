import type { Language } from '../profile';

export const categories = [
  'geography',
  'passengerService',
  'trafficSafety',
  'licensingAndPenalties',
  'faresAndPayment',
  'accessibility',
  'driverConduct',
  'vehicleRequirements',
] as const;

export type Category = (typeof categories)[number];

interface QuestionContent {
  text: string;
  /** In display order, which is ascending for numbers. */
  options: string[];
  explanation: string;
}

export interface Question extends Record<Language, QuestionContent> {
  id: string;
  category: Category;
  correctIndex: number;
  previewFree: boolean;
  citation: string;
}

export type QuestionsById = ReadonlyMap<string, Question>;

/** Returns a permutation of `questions`. It is the only source of randomness in this package. */
export type Shuffle = (questions: readonly Question[]) => Question[];

export function getOptionLetter(optionIndex: number): string {
  return 'ABCD'.charAt(optionIndex);
}

export function formatOption(question: Question, language: Language, optionIndex: number): string {
  return `${getOptionLetter(optionIndex)}. ${question[language].options[optionIndex]}`;
}

/** Returns the text and the lettered options, without the answer key or the explanation. */
export function formatQuestion(question: Question, language: Language): string {
  const { text, options } = question[language];
  return [text, ...options.map((_, index) => formatOption(question, language, index))].join('\n');
}
