import { fireEvent, screen } from '@testing-library/react-native';

import { getWrongIndex } from '../../dev/sampleExamProgress';
import type { AppSeed } from '../appSeed';
import { getQuestionByText } from '../factories/exam';
import { pressButton } from './controls';

export const freeCandidate: AppSeed = { profile: { mode: 'candidate' } };
export const unlockedCandidate: AppSeed = { ...freeCandidate, purchases: ['examUnlock'] };

export async function findDisplayedQuestion() {
  return getQuestionByText((await screen.findByTestId('question-text')).props.children);
}

/** Chooses an option of the displayed question, and returns that question. */
export async function answerQuestion(choice: 'correct' | 'wrong') {
  const question = await findDisplayedQuestion();
  const optionIndex = choice === 'correct' ? question.correctIndex : getWrongIndex(question);
  fireEvent.press(screen.getAllByRole('radio')[optionIndex]!);
  await screen.findByRole('radio', { checked: true });
  return question;
}

export async function submitMockExam() {
  await pressButton(/All questions/);
  await pressButton('Submit exam');
  await pressButton('Submit and see results');
  await screen.findByText('Score by topic');
}
