import { act, screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { BackHandler } from 'react-native';

import { seedMockSession } from '../../../dev/sampleExamProgress';
import { pressButton, selectOption } from '../../../test/actions/controls';
import {
  answerQuestion,
  findDisplayedQuestion,
  submitMockExam,
  unlockedCandidate,
} from '../../../test/actions/exam';
import { createTestServices } from '../../../test/createTestServices';
import { setUpFakeTimers } from '../../../test/fakeTimers';
import { launchApp, restartApp, setAppState } from '../../../test/renderApp';
import { questionBank } from '../../content/questionBank';
import { MOCK_DURATION_MS, type MockSession } from '../../domain/exam/mockSession';

const questions = questionBank.slice(0, 4);
const MINUTE_MS = 60_000;

setUpFakeTimers({ now: new Date(2027, 0, 9, 12), advanceTimers: true });

async function launchWithSession(overrides?: Partial<MockSession>) {
  const services = createTestServices(unlockedCandidate);
  await seedMockSession(services, questions, overrides);
  return launchApp(services);
}

async function resumeSession(overrides?: Partial<MockSession>) {
  const services = await launchWithSession(overrides);
  await pressButton('Resume mock exam');
  await findDisplayedQuestion();
  return services;
}

function advanceMinutes(minuteCount: number) {
  return act(() => Promise.resolve(jest.advanceTimersByTime(minuteCount * MINUTE_MS)));
}

test('an answer gets no feedback before submission', async () => {
  await resumeSession();
  const question = await answerQuestion('wrong');
  expect(screen.queryByRole('radio', { name: /Correct answer$/ })).toBeNull();
  expect(screen.queryByText(question.en.explanation)).toBeNull();
});

test('an answer can be changed before submission', async () => {
  await resumeSession();
  await answerQuestion('wrong');
  await answerQuestion('correct');
  await submitMockExam();
  expect(screen.getByText('1/4')).toBeOnTheScreen();
});

test('a restarted app resumes on the same question with its answer and flag', async () => {
  const services = await resumeSession();
  await pressButton('Next');
  await screen.findByText('2 of 4');
  const question = await answerQuestion('correct');
  await pressButton('Flag');
  await screen.findByRole('button', { name: 'Flagged' });
  await restartApp(services);
  await pressButton('Resume mock exam');
  expect(await findDisplayedQuestion()).toBe(questions[1]);
  expect(screen.getAllByRole('radio')[question.correctIndex]).toBeChecked();
  expect(screen.getByRole('button', { name: 'Flagged' })).toBeOnTheScreen();
});

describe('while the database is busy', () => {
  let releaseDatabase: () => void;

  beforeEach(async () => {
    const { database } = await resumeSession();
    const release = new Promise<void>((resolve) => (releaseDatabase = resolve));
    void database.runTransaction(() => release);
    await selectOption(/^B\./);
  });

  test('an answer is not shown before it is written', async () => {
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    releaseDatabase();
    expect(await screen.findByRole('radio', { checked: true })).toHaveAccessibleName(/^B\./);
  });

  test('a later change keeps an answer whose write is pending', async () => {
    await pressButton('Flag');
    releaseDatabase();
    await screen.findByRole('button', { name: 'Flagged' });
    expect(screen.getByRole('radio', { name: /^B\./ })).toBeChecked();
  });
});

test('an answer whose write failed is saved with the next change', async () => {
  const services = await resumeSession();
  jest.spyOn(services.database, 'runAsync').mockRejectedValueOnce(new Error('Write failed.'));
  await answerQuestion('correct');
  await screen.findByText(/could not be saved/);
  await pressButton('Next');
  await screen.findByText('2 of 4');
  await restartApp(services);
  expect(await screen.findByText(/^1 of 4 answered/)).toBeOnTheScreen();
});

test('Exam Home shows the progress of an exam that was just left', async () => {
  await resumeSession();
  await answerQuestion('correct');
  await pressButton('Close');
  await pressButton('Save and leave');
  expect(await screen.findByText(/^1 of 4 answered/)).toBeOnTheScreen();
});

test('the grid opens a flagged question', async () => {
  await resumeSession({ flaggedIds: [questions[2]!.id] });
  await pressButton(/All questions/);
  await pressButton('Question 3, unanswered, flagged');
  expect(await findDisplayedQuestion()).toBe(questions[2]);
});

test('the confirmation counts the unanswered questions', async () => {
  await resumeSession({ currentIndex: 3 });
  await answerQuestion('correct');
  await pressButton('Finish');
  await pressButton('Submit exam');
  expect(await screen.findByText(/^3 questions are unanswered/)).toBeOnTheScreen();
});

test('going back from the grid returns to the question', async () => {
  await resumeSession({ currentIndex: 1 });
  await pressButton(/All questions/);
  await pressButton('Back');
  expect(await findDisplayedQuestion()).toBe(questions[1]);
});

test('the hardware back button asks before leaving', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await resumeSession();
  const listeners = addListener.mock.calls
    .map(([, listener]) => listener as () => boolean)
    .reverse();
  act(() => void listeners.some((listener) => listener()));
  expect(await screen.findByText('Leave the exam?')).toBeOnTheScreen();
});

test('the timer counts down without rendering the question again', async () => {
  await resumeSession();
  const initialProps = screen.getByTestId('question-text').props;
  await advanceMinutes(2);
  await screen.findByRole('timer', { name: '118 minutes left' });
  expect(screen.getByTestId('question-text').props).toBe(initialProps);
});

test('the timer pauses in the background', async () => {
  await resumeSession();
  setAppState('background');
  await advanceMinutes(10);
  setAppState('active');
  await advanceMinutes(1);
  expect(await screen.findByRole('timer', { name: '119 minutes left' })).toBeOnTheScreen();
});

test('the timer pauses after leaving the exam', async () => {
  await resumeSession();
  await advanceMinutes(3);
  await pressButton('Close');
  await pressButton('Save and leave');
  await advanceMinutes(10);
  await pressButton('Resume mock exam');
  expect(await screen.findByRole('timer')).toHaveAccessibleName('117 minutes left');
});

test('at zero the exam is submitted with its answers', async () => {
  await resumeSession({ elapsedMs: MOCK_DURATION_MS - MINUTE_MS });
  await answerQuestion('correct');
  await advanceMinutes(1);
  expect(await screen.findByText(/^Time ran out/)).toBeOnTheScreen();
  expect(screen.getByText('1/4')).toBeOnTheScreen();
});

test('a failed submission at zero can be retried', async () => {
  const { database } = await resumeSession({ elapsedMs: MOCK_DURATION_MS - MINUTE_MS });
  jest.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('Write failed.'));
  await advanceMinutes(1);
  await screen.findByText(/could not be saved/);
  await pressButton('Submit exam');
  expect(await screen.findByText('0/4')).toBeOnTheScreen();
});

test('a session older than 24 hours is not offered', async () => {
  await launchWithSession({ startedAt: subHours(new Date(), 24).toISOString() });
  await pressButton(/Mock Exam/);
  expect(await screen.findByRole('button', { name: 'Start mock exam' })).toBeOnTheScreen();
});

test('an open session expires during 24 hours in the background', async () => {
  await resumeSession();
  setAppState('background');
  jest.setSystemTime(addHours(new Date(), 24));
  setAppState('active');
  expect(await screen.findByText('This mock exam has expired')).toBeOnTheScreen();
});

test('a session that reaches 24 hours on screen can still be submitted', async () => {
  await resumeSession({ startedAt: subHours(new Date(), 23.95).toISOString() });
  await advanceMinutes(5);
  await submitMockExam();
  expect(screen.getByText('0/4')).toBeOnTheScreen();
});

test('a new exam replaces the unfinished one after confirmation', async () => {
  await launchWithSession();
  await pressButton(/Mock Exam/);
  await pressButton('Start a new one');
  await pressButton('Discard and start');
  expect(await screen.findByText('1 of 80')).toBeOnTheScreen();
});

test('a session resumes without a question that has left the bank', async () => {
  await resumeSession({ questionIds: ['removed-001', questions[0]!.id] });
  expect(screen.getByText('1 of 1')).toBeOnTheScreen();
});
