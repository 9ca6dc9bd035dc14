import { screen } from '@testing-library/react-native';

import { getWrongIndex } from '../../../dev/sampleExamProgress';
import { pressButton } from '../../../test/actions/controls';
import {
  findDisplayedQuestion,
  freeCandidate,
  unlockedCandidate,
} from '../../../test/actions/exam';
import { createTestServices } from '../../../test/createTestServices';
import { seedPracticeAnswers } from '../../../test/factories/exam';
import { advanceTime, setUpFakeTimers } from '../../../test/fakeTimers';
import { launchApp, renderApp } from '../../../test/renderApp';
import { previewQuestions, questionBank } from '../../content/questionBank';
import { gradeAnswer } from '../../domain/exam/score';

setUpFakeTimers({ now: new Date(2027, 0, 9, 23, 30), advanceTimers: true });

test.each([
  ['2027-01-30', '21 days to go'],
  ['2027-01-09', 'Today is the day'],
  ['2027-01-08', 'Your exam date has passed'],
])('exam date %s is shown as "%s"', async (examDate, expectedText) => {
  await renderApp({ profile: { mode: 'candidate', examDate } });
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the days left change at midnight while the app is open', async () => {
  await renderApp({ profile: { mode: 'candidate', examDate: '2027-01-11' } });
  await screen.findByText('2 days to go');
  await advanceTime(32 * 60_000);
  expect(await screen.findByText('1 day to go')).toBeOnTheScreen();
});

test('the exam date can be removed', async () => {
  await renderApp({ profile: { mode: 'candidate', examDate: '2027-01-30' } });
  await pressButton(/^Change your exam date/);
  await pressButton('Remove date');
  expect(await screen.findByRole('button', { name: 'Set your exam date' })).toBeOnTheScreen();
});

test('the recommendation opens practice in the weakest topic', async () => {
  const services = createTestServices(unlockedCandidate);
  const questions = questionBank.filter(({ category }) => category === 'driverConduct').slice(0, 5);
  await seedPracticeAnswers(
    services,
    questions.map((question) => gradeAnswer(question, getWrongIndex(question))),
  );
  await launchApp(services);
  await pressButton(/Study next/);
  expect((await findDisplayedQuestion()).category).toBe('driverConduct');
});

test('a completed daily set is acknowledged', async () => {
  const services = createTestServices(unlockedCandidate);
  await seedPracticeAnswers(
    services,
    previewQuestions.map((question) => gradeAnswer(question, 0)),
  );
  await launchApp(services);
  expect(await screen.findByText('Today’s set is done')).toBeOnTheScreen();
});

test('a failed read of the progress can be retried', async () => {
  const services = createTestServices(freeCandidate);
  const readRows = jest
    .spyOn(services.database, 'getAllAsync')
    .mockRejectedValue(new Error('Read failed.'));
  await launchApp(services);
  await screen.findByText('This could not be loaded');
  readRows.mockRestore();
  await pressButton('Try again');
  expect(await screen.findByText('Progress by topic')).toBeOnTheScreen();
});
