import { act, screen } from '@testing-library/react-native';

import { seedMockResult, seedMockSession } from '../../../dev/sampleExamProgress';
import { pressButton } from '../../../test/actions/controls';
import { answerQuestion, freeCandidate, unlockedCandidate } from '../../../test/actions/exam';
import { createTestServices } from '../../../test/createTestServices';
import { launchApp, renderApp } from '../../../test/renderApp';
import { questionBank } from '../../content/questionBank';

const paidQuestions = questionBank.filter(({ previewFree }) => !previewFree).slice(0, 5);

test.each([
  ['Practice', [/^Geography/], 'Next question'],
  ['MockInstructions', [/Mock Exam/], 'How it works'],
  ['MockExam', [/Resume mock exam/], '1 of 5'],
  ['MockHistory', [/Mock history/], 'Your latest scores'],
  ['MockResult', [/Mock history/, /0 of 5 correct/], 'Score by topic'],
  ['AnswerReview', [/Mock history/, /0 of 5 correct/, /^Review/], 'Not quite'],
  ['WeakTopics', [/Weak Topics/], /weakest first/],
])('a refund locks the open %s screen', async (_routeName, buttonNames, paidText) => {
  const services = createTestServices(unlockedCandidate);
  await seedMockResult(services, paidQuestions, 0);
  await seedMockSession(services, paidQuestions);
  await launchApp(services);
  for (const buttonName of buttonNames) await pressButton(buttonName);
  await screen.findByText(paidText);
  await act(() => services.billing.revokeFeature('examUnlock'));
  expect(await screen.findByText('This is part of the exam unlock')).toBeOnTheScreen();
  expect(screen.queryByText(paidText)).toBeNull();
});

test('for a free user, Weak Topics opens the Paywall', async () => {
  await renderApp(freeCandidate);
  await pressButton(/Weak Topics.*Locked/);
  expect(await screen.findByRole('button', { name: /^Unlock for/ })).toBeOnTheScreen();
});

test('the subscription alone does not unlock the exam', async () => {
  await renderApp({ ...freeCandidate, purchases: ['monitorPro'] });
  expect(await screen.findByRole('button', { name: /Mock Exam.*Locked/ })).toBeOnTheScreen();
});

test('buying the unlock from a preview question returns to it with its explanation', async () => {
  await renderApp(freeCandidate);
  await pressButton(/^Geography/);
  const question = await answerQuestion('wrong');
  await pressButton('Unlock explanations');
  await pressButton(/^Unlock for/);
  expect(await screen.findByText(question.en.explanation)).toBeOnTheScreen();
});

test.each([
  [/Mock Exam.*Locked/, 'How it works'],
  [/Weak Topics.*Locked/, 'Not enough answers yet'],
])('buying the unlock from %s opens that screen', async (buttonName, expectedText) => {
  await renderApp(freeCandidate);
  await pressButton(buttonName);
  await pressButton(/^Unlock for/);
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
