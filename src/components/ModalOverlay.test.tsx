import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../test/actions/controls';
import { renderApp } from '../../test/renderApp';

const DIALOG_TITLE = 'Delete all your data?';

async function openDialog() {
  const services = await renderApp();
  await openTab('Settings');
  await pressButton(/Delete all my data/);
  await screen.findByText(DIALOG_TITLE);
  return services;
}

async function tapReminderDuringDialog() {
  const { push } = await openDialog();
  act(() => push.tapNotification({ deadlineId: 'deleted-deadline' }));
  await screen.findByRole('button', { name: 'Back' });
}

test('a dialog does not cover the screen that a notification opens', async () => {
  await tapReminderDuringDialog();
  expect(screen.queryByText(DIALOG_TITLE, { includeHiddenElements: true })).toBeNull();
});

test('a dialog returns with its screen', async () => {
  await tapReminderDuringDialog();
  await pressButton('Back');
  expect(await screen.findByText(DIALOG_TITLE)).toBeOnTheScreen();
});

test.each(['requestClose', 'accessibilityEscape'])('%s dismisses a dialog', async (eventName) => {
  await openDialog();
  fireEvent(screen.getByText(DIALOG_TITLE), eventName);
  expect(screen.queryByText(DIALOG_TITLE)).toBeNull();
});
