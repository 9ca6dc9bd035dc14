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

/** Returns the text and the lettered options, without the answer key or the explanation. */
export function formatQuestion(question: Question, language: Language): string {
  const { text, options } = question[language];
  const optionLines = options.map((option, index) => `${getOptionLetter(index)}. ${option}`);
  return [text, ...optionLines].join('\n');
}
