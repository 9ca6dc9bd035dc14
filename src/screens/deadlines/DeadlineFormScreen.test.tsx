import { act, fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton, selectOption, setSwitch } from '../../../test/actions/controls';
import {
  chooseDueDate,
  openDeadlines,
  proWithNotifications,
} from '../../../test/actions/deadlines';
import { createTestServices } from '../../../test/createTestServices';
import { buildDeadline } from '../../../test/factories/deadlines';
import { setUpFixedDate } from '../../../test/fakeTimers';
import { launchApp } from '../../../test/renderApp';
import { setTimeZone } from '../../../test/timeZone';
import { listDeadlines, saveDeadline } from '../../services/database/deadlines';

setUpFixedDate();

async function saveAndClose() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Add deadline' });
}

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
  'the day tapped in the calendar is the saved due date in %s',
  async (timeZone) => {
    setTimeZone(timeZone);
    const { database } = await openDeadlines();
    await pressButton('Add deadline');
    await chooseDueDate('2027-01-19');
    await saveAndClose();
    expect(await listDeadlines(database)).toMatchObject([{ dueDate: '2027-01-19' }]);
  },
);

describe('validation', () => {
  test('an invalid form names each field and keeps the typed text', async () => {
    await openDeadlines();
    await pressButton('Add deadline');
    await enterText('Title', '   ');
    await enterText('Notes (optional)', 'Bring the receipt');
    await pressButton('Save');
    expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a due date.')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Bring the receipt')).toBeOnTheScreen();
  });

  test.each([
    ['Title', 61, 'Shorten the title to 60 characters. It has 61.'],
    ['Notes (optional)', 1001, 'Shorten the notes to 1000 characters. They have 1001.'],
  ])('%s refuses %i characters', async (label, length, expectedError) => {
    await openDeadlines([{ title: 'Hearing' }]);
    await pressButton(/Hearing/);
    await enterText(label, 'x'.repeat(length));
    await pressButton('Save');
    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  test('a pasted title is saved on one line', async () => {
    const { database } = await openDeadlines([{ title: 'Hearing' }]);
    await pressButton(/Hearing/);
    await enterText('Title', '  OATH\n  hearing ');
    await saveAndClose();
    expect(await listDeadlines(database)).toMatchObject([{ title: 'OATH hearing' }]);
  });

  test('a past date is saved and shown as overdue', async () => {
    await openDeadlines();
    await pressButton('Add deadline');
    await chooseDueDate('2027-01-07');
    await saveAndClose();
    expect(await screen.findByText('2 days late')).toBeOnTheScreen();
  });
});

describe('typed text', () => {
  test('changing the type keeps a typed title', async () => {
    await openDeadlines();
    await pressButton('Add deadline');
    await enterText('Title', 'Camry');
    await selectOption('Insurance');
    await screen.findByText(/Use the end date on your policy/);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Camry');
  });

  test('going back asks before discarding it', async () => {
    await openDeadlines();
    await pressButton('Add deadline');
    await enterText('Title', 'Camry');
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(await screen.findByDisplayValue('Camry')).toBeOnTheScreen();
  });

  test('a failed save is shown and keeps it', async () => {
    const { database } = await openDeadlines([{ title: 'Hearing' }]);
    await pressButton(/Hearing/);
    await enterText('Title', 'Camry');
    jest.spyOn(database, 'runTransaction').mockRejectedValue(new Error('Disk full.'));
    await pressButton('Save');
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Camry')).toBeOnTheScreen();
  });

  test('"Mark as done" saves it too', async () => {
    const { database } = await openDeadlines([{ title: 'Hearing' }]);
    await pressButton(/Hearing/);
    await enterText('Notes (optional)', 'Dismissed');
    await pressButton('Mark as done');
    await screen.findByRole('heading', { name: 'Completed' });
    expect(await listDeadlines(database)).toMatchObject([{ notes: 'Dismissed' }]);
  });

  test("a tap on another deadline's reminder keeps it", async () => {
    const { push } = await openDeadlines(
      [{ id: 'hearing', title: 'Hearing' }],
      proWithNotifications,
    );
    await pressButton('Add deadline');
    await enterText('Title', 'Camry');
    act(() => push.tapNotification({ deadlineId: 'hearing' }));
    await screen.findByDisplayValue('Hearing');
    await pressButton('Back');
    expect(await screen.findByDisplayValue('Camry')).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  test('the form states when the next reminder arrives', async () => {
    await openDeadlines([{ title: 'Hearing', dueDate: '2027-06-15' }], proWithNotifications);
    await pressButton(/Hearing/);
    fireEvent.press(await screen.findByRole('checkbox', { name: '14 days' }));
    expect(await screen.findByText('Next: Jun 1, 2027, 9:00 AM')).toBeOnTheScreen();
  });

  test('the form warns when every reminder time has passed', async () => {
    await openDeadlines([{ title: 'Hearing', dueDate: '2027-01-10' }], proWithNotifications);
    await pressButton(/Hearing/);
    expect(await screen.findByText('These reminder times have already passed.')).toBeOnTheScreen();
  });

  test('reminders without an offset are refused until the switch is off', async () => {
    const { database } = await openDeadlines(
      [{ title: 'Hearing', reminderOffsetsDays: [7] }],
      proWithNotifications,
    );
    await pressButton(/Hearing/);
    fireEvent.press(await screen.findByRole('checkbox', { name: '7 days' }));
    await pressButton('Save');
    await screen.findByText(/Choose at least one reminder day/);
    await setSwitch('Remind me', false);
    await saveAndClose();
    expect(await listDeadlines(database)).toMatchObject([{ reminderOffsetsDays: [] }]);
  });

  test('an edit without Pro keeps the offsets', async () => {
    const { database } = await openDeadlines([{ title: 'Hearing', reminderOffsetsDays: [14] }]);
    await pressButton(/Hearing/);
    await enterText('Title', 'OATH hearing');
    await saveAndClose();
    expect(await listDeadlines(database)).toMatchObject([{ reminderOffsetsDays: [14] }]);
  });

  test('a tap that launches the app opens the deadline', async () => {
    const services = createTestServices(proWithNotifications);
    await saveDeadline(services.database, buildDeadline({ id: 'hearing', title: 'Hearing' }));
    services.push.tapNotification({ deadlineId: 'hearing' });
    await launchApp(services);
    expect(await screen.findByDisplayValue('Hearing')).toBeOnTheScreen();
  });

  test('a tap on the reminder of a deleted deadline says so', async () => {
    const { push } = await openDeadlines([], proWithNotifications);
    act(() => push.tapNotification({ deadlineId: 'deleted' }));
    expect(await screen.findByText('This deadline was deleted')).toBeOnTheScreen();
  });
});
