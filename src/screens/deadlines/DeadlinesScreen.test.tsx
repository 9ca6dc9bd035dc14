import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildVehicleRecord, buildVehicleResult } from '../../../dev/memoryApi/cannedResults';
import { openTab, pressButton } from '../../../test/actions/controls';
import { openDeadlines } from '../../../test/actions/deadlines';
import { advanceTime, setUpFixedDate } from '../../../test/fakeTimers';
import { restartApp } from '../../../test/renderApp';
import type { Deadline } from '../../domain/deadlines/deadline';
import { writeCheckResult } from '../../services/database/checkResults';
import { listDeadlines } from '../../services/database/deadlines';

setUpFixedDate();

async function openWithGreenCabRecord(deadlines: Partial<Deadline>[] = []) {
  const services = await openDeadlines(deadlines, {
    profile: { plateNumber: 'T123456C', plateState: 'NY' },
  });
  const vehicle = buildVehicleRecord({ vehicleClass: 'greenCab', expirationDate: '2027-08-19' });
  await writeCheckResult(services.database, buildVehicleResult({ vehicle }));
  await restartApp(services);
  await openTab('Deadlines');
  await screen.findByText('It expires Aug 19, 2027. File by Jul 20, 2027.');
  return services;
}

test('a type in the empty state opens the form on that type', async () => {
  await openDeadlines();
  await pressButton(/Drug test/);
  expect(await screen.findByRole('radio', { name: 'Drug test' })).toBeChecked();
});

test('a deadline becomes overdue when midnight passes while the app is open', async () => {
  await openDeadlines([{ dueDate: '2027-01-09' }]);
  expect(screen.getByText('Due today')).toBeOnTheScreen();
  jest.setSystemTime(new Date(2027, 0, 10));
  await advanceTime(60_000);
  expect(screen.getByText('1 day late')).toBeOnTheScreen();
});

test('a list of 500 deadlines mounts only a window of rows', async () => {
  await openDeadlines(Array.from({ length: 500 }, () => ({})));
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
});

describe('completion', () => {
  test('Undo reopens the deadline', async () => {
    await openDeadlines([{}]);
    fireEvent.press(screen.getByRole('checkbox'));
    await screen.findByRole('heading', { name: 'Completed' });
    await pressButton('Undo');
    expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
  });

  test('clearing the checkbox reopens a completed deadline', async () => {
    await openDeadlines([{ completedAt: '2027-01-05T12:00:00.000Z' }]);
    fireEvent.press(screen.getByRole('checkbox', { checked: true }));
    expect(await screen.findByRole('heading', { name: 'Later' })).toBeOnTheScreen();
  });

  test("accepting the offer adds a green cab's next inspection in 6 months", async () => {
    await openWithGreenCabRecord([{ type: 'inspection', dueDate: '2027-01-19' }]);
    fireEvent.press(screen.getByRole('checkbox'));
    await pressButton('Add the next one');
    expect(await screen.findByText('Fri, Jul 9')).toBeOnTheScreen();
  });

  test('declining the offer adds nothing', async () => {
    const { database } = await openDeadlines([{ type: 'drugTest' }]);
    fireEvent.press(screen.getByRole('checkbox'));
    await pressButton('Not now');
    await screen.findByRole('button', { name: 'Undo' });
    expect(await listDeadlines(database)).toHaveLength(1);
  });
});

describe('swipe to delete', () => {
  test('confirming removes the deadline', async () => {
    await openDeadlines([{ title: 'Hearing' }]);
    fireEvent(screen.getByText('Hearing'), 'swipeableWillOpen');
    await pressButton('Delete');
    expect(await screen.findByText('No deadlines yet')).toBeOnTheScreen();
  });

  test('canceling keeps the deadline', async () => {
    const { database } = await openDeadlines([{ title: 'Hearing' }]);
    fireEvent(screen.getByText('Hearing'), 'swipeableWillOpen');
    await pressButton('Cancel');
    expect(await listDeadlines(database)).toHaveLength(1);
  });
});

describe('suggestions', () => {
  test('a suggestion adds nothing by itself', async () => {
    const { database } = await openWithGreenCabRecord();
    expect(await listDeadlines(database)).toEqual([]);
  });

  test('one tap turns the suggestion into a deadline', async () => {
    await openWithGreenCabRecord();
    await pressButton('Add Vehicle license renewal');
    expect(await screen.findByText('Tue, Jul 20')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('No thanks')).not.toBeOnTheScreen());
  });

  test('a dismissed suggestion disappears without adding a deadline', async () => {
    const { database } = await openWithGreenCabRecord();
    await pressButton('No thanks');
    await waitFor(() => expect(screen.queryByText('No thanks')).not.toBeOnTheScreen());
    expect(await listDeadlines(database)).toEqual([]);
  });
});
