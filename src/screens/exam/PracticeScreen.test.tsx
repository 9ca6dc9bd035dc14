import { fireEvent, screen } from '@testing-library/react-native';
import { speak, stop } from 'expo-speech';
import { AccessibilityInfo } from 'react-native';

import { pressButton } from '../../../test/actions/controls';
import {
  answerQuestion,
  findDisplayedQuestion,
  freeCandidate,
  unlockedCandidate,
} from '../../../test/actions/exam';
import { createTestServices } from '../../../test/createTestServices';
import { launchApp, renderApp, restartApp } from '../../../test/renderApp';
import { formatQuestion, type Question } from '../../domain/exam/question';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

afterEach(() => jest.clearAllMocks());

async function openPractice(seed = unlockedCandidate) {
  const services = await renderApp(seed);
  await pressButton(/^Accessibility/);
  return services;
}

test('a wrong answer shows the correct option, the explanation and the citation', async () => {
  await openPractice();
  const { en, correctIndex, citation } = await answerQuestion('wrong');
  expect(screen.getByText('Not quite')).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')[correctIndex]).toHaveAccessibleName(/Correct answer$/);
  expect(screen.getByText(en.explanation)).toBeOnTheScreen();
  expect(screen.getByText(`Source: ${citation}`)).toBeOnTheScreen();
});

test('feedback is announced to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await openPractice();
  await answerQuestion('correct');
  expect(announce).toHaveBeenLastCalledWith('Correct');
});

test('an answer is final', async () => {
  await openPractice();
  await answerQuestion('wrong');
  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(4);
});

test('practice is saved while offline', async () => {
  const services = createTestServices(unlockedCandidate);
  services.networkStatus.setOnline(false);
  await launchApp(services);
  await pressButton(/^Accessibility/);
  await answerQuestion('correct');
  await restartApp(services);
  expect(await screen.findByRole('button', { name: 'Accessibility, 100%' })).toBeOnTheScreen();
});

test('the language switch translates the question and keeps its answer', async () => {
  await openPractice();
  const { es, correctIndex } = await answerQuestion('correct');
  await pressButton('Show questions in Spanish');
  expect(await screen.findByText(es.text)).toBeOnTheScreen();
  expect(screen.getByText(es.explanation)).toBeOnTheScreen();
  expect(screen.getAllByRole('radio')[correctIndex]).toBeChecked();
});

test('a question is read aloud in its displayed language', async () => {
  await openPractice();
  const question = await findDisplayedQuestion();
  await pressButton('Show questions in Spanish');
  await screen.findByText(question.es.text);
  await pressButton('Read aloud');
  expect(speak).toHaveBeenCalledWith(
    formatQuestion(question, 'es'),
    expect.objectContaining({ language: 'es-MX' }),
  );
});

test('reading aloud stops at the next question', async () => {
  await openPractice();
  await answerQuestion('correct');
  await pressButton('Read aloud');
  await pressButton('Next question');
  await screen.findByRole('button', { name: 'Read aloud' });
  expect(stop).toHaveBeenCalledTimes(1);
});

test('reading aloud omits the explanation for a free user', async () => {
  await openPractice(freeCandidate);
  const question = await answerQuestion('wrong');
  await pressButton('Read aloud');
  expect(speak).toHaveBeenCalledWith(formatQuestion(question, 'en'), expect.anything());
});

test('a mistake report names the question without its explanation', async () => {
  await openPractice(freeCandidate);
  const question = await answerQuestion('wrong');
  await pressButton('Report a mistake');
  const details = await screen.findByText(question.id, { exact: false });
  expect(details).not.toHaveTextContent(question.en.explanation, { exact: false });
});

describe('at the end of a set with one missed question', () => {
  let missedQuestion: Question;

  beforeEach(async () => {
    await openPractice(freeCandidate);
    await answerQuestion('correct');
    await pressButton('Next question');
    missedQuestion = await answerQuestion('wrong');
    await pressButton('See summary');
    await screen.findByText('You got 1 of 2 right.');
  });

  test('the summary opens that question for review', async () => {
    fireEvent.press(screen.getByText(missedQuestion.en.text));
    expect(await findDisplayedQuestion()).toBe(missedQuestion);
    expect(screen.getByText('Not quite')).toBeOnTheScreen();
  });

  test('the next set starts with that question', async () => {
    await pressButton('Keep practicing');
    expect(await findDisplayedQuestion()).toBe(missedQuestion);
  });
});
