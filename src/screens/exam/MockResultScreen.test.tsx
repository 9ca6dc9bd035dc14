import { screen } from '@testing-library/react-native';

import { seedMockResult } from '../../../dev/sampleExamProgress';
import { pressButton } from '../../../test/actions/controls';
import { findDisplayedQuestion, unlockedCandidate } from '../../../test/actions/exam';
import { createTestServices } from '../../../test/createTestServices';
import { buildQuestions } from '../../../test/factories/exam';
import { launchApp } from '../../../test/renderApp';
import { questionBank } from '../../content/questionBank';

const questions = questionBank.slice(0, 80);

async function openHistory(correctCount: number, examQuestions = questions) {
  const services = createTestServices(unlockedCandidate);
  await seedMockResult(services, examQuestions, correctCount);
  await launchApp(services);
  await pressButton(/Mock history/);
}

async function openResult(correctCount: number, examQuestions = questions) {
  await openHistory(correctCount, examQuestions);
  await pressButton(/\d+ of \d+ correct/);
}

test.each([
  [56, 'You reached the passing mark'],
  [55, 'Below the passing mark'],
])('%i of 80 is shown as "%s"', async (correctCount, expectedTitle) => {
  await openResult(correctCount);
  expect(await screen.findByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('the review pages through the wrong answers with their explanations', async () => {
  await openResult(78);
  await pressButton('Review 2 wrong answers');
  expect(await screen.findByText(questions[78]!.en.explanation)).toBeOnTheScreen();
  await pressButton('Next');
  expect(await screen.findByText(questions[79]!.en.explanation)).toBeOnTheScreen();
});

test('a perfect score offers no review', async () => {
  await openResult(80);
  await screen.findByText('80/80');
  expect(screen.queryByRole('button', { name: /^Review/ })).toBeNull();
});

test('the review says that a question has left the bank', async () => {
  await openResult(79, [...questions.slice(1), ...buildQuestions(1)]);
  await pressButton('Review 1 wrong answer');
  expect(await screen.findByText('This question was removed')).toBeOnTheScreen();
});

test('the history chart is described with its scores and the passing mark', async () => {
  await openHistory(64);
  expect(await screen.findByLabelText(/: 80%\. The passing mark is 70%/)).toBeOnTheScreen();
});

test('readiness advice says that no score guarantees a pass', async () => {
  await openHistory(80);
  expect(await screen.findByText(/^No practice score guarantees a pass/)).toBeOnTheScreen();
});

test('a topic of the breakdown opens practice in that topic', async () => {
  await openResult(56);
  await pressButton(/^Driver conduct/);
  expect((await findDisplayedQuestion()).category).toBe('driverConduct');
});
