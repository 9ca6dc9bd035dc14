import { screen, waitFor } from '@testing-library/react-native';

import { readUnfinishedSession } from '../../src/services/database/mockSessions';
import { pressButton } from '../actions/controls';
import { answerQuestion, submitMockExam, unlockedCandidate } from '../actions/exam';
import { renderApp } from '../renderApp';

async function startMockExam() {
  const services = await renderApp(unlockedCandidate);
  await pressButton(/Mock Exam/);
  await pressButton('Start mock exam');
  await screen.findByText('1 of 80');
  return services;
}

test('with the exam unlock and no subscription, a mock exam has exactly 80 unique questions', async () => {
  const { database } = await startMockExam();
  const session = await waitFor(() => readUnfinishedSession(database));
  expect(new Set(session?.questionIds).size).toBe(80);
});

test('a submitted mock exam shows its score and category breakdown', async () => {
  await startMockExam();
  await answerQuestion('correct');
  await submitMockExam();
  expect(screen.getByText('1/80')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /, 1 of \d+/ })).toHaveLength(1);
  expect(screen.getAllByRole('button', { name: /, 0 of \d+/ })).toHaveLength(7);
});
