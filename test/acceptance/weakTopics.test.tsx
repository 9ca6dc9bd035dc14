import { screen } from '@testing-library/react-native';

import { pressButton } from '../actions/controls';
import { answerQuestion, unlockedCandidate } from '../actions/exam';
import { renderApp } from '../renderApp';

test('after 5 wrong attempts in one category, Weak Topics lists that category', async () => {
  await renderApp(unlockedCandidate);
  await pressButton(/Practice by topic/);
  await pressButton(/Accessibility/);
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
    await answerQuestion('wrong');
    await pressButton('Next question');
  }
  await pressButton('Close');
  await pressButton('Back');
  await pressButton(/Weak Topics/);
  expect(await screen.findByRole('heading', { name: 'Accessibility' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Practice/ })).toHaveAccessibleName(
    'Practice Accessibility',
  );
});
