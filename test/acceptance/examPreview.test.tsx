import { screen } from '@testing-library/react-native';
import range from 'lodash/range';

import { previewQuestions } from '../../src/content/questionBank';
import type { Question } from '../../src/domain/exam/question';
import { pressButton } from '../actions/controls';
import { answerQuestion, freeCandidate } from '../actions/exam';
import { renderApp } from '../renderApp';

test('for a free user, Mock Exam is locked and opens the Paywall', async () => {
  await renderApp(freeCandidate);
  await pressButton(/Mock Exam.*Locked/);
  expect(await screen.findByRole('button', { name: /^Unlock for/ })).toBeOnTheScreen();
});

test('for a free user, Practice offers only the preview questions, without explanations', async () => {
  await renderApp(freeCandidate);
  await pressButton('Practice · 20 questions today');
  const offeredQuestions = new Set<Question>();
  for (const questionNumber of range(1, 21)) {
    const question = await answerQuestion('correct');
    offeredQuestions.add(question);
    expect(screen.getByText('Correct')).toBeOnTheScreen();
    expect(screen.queryByText(question.en.explanation)).toBeNull();
    await pressButton(questionNumber < 20 ? 'Next question' : 'See summary');
  }
  expect(offeredQuestions).toEqual(new Set(previewQuestions));
});
