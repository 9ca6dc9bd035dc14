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

const greenCab = { vehicleClass: 'greenCab', expirationDate: '2027-08-19' } as const;

async function openWithVehicleRecord(
  overrides: Parameters<typeof buildVehicleRecord>[0],
  deadlines: Partial<Deadline>[] = [],
) {
  const services = await openDeadlines(deadlines, {
    profile: { plateNumber: 'T123456C', plateState: 'NY' },
  });
  const vehicle = buildVehicleRecord(overrides);
  await writeCheckResult(services.database, buildVehicleResult({ vehicle }));
  await restartApp(services);
  await openTab('Deadlines');
  await screen.findByText('From the public record');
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
    await openWithVehicleRecord(greenCab, [{ type: 'inspection', dueDate: '2027-01-19' }]);
    fireEvent.press(screen.getByRole('checkbox'));
    await pressButton('Add the next one');
    expect(await screen.findByText('Fri, Jul 9')).toBeOnTheScreen();
  });

  test('Edit opens the next occurrence that was added from the form', async () => {
    await openDeadlines([{ type: 'inspection', title: 'Camry' }]);
    await pressButton(/Camry/);
    await pressButton('Mark as done');
    await pressButton('Add the next one');
    await pressButton('Edit');
    expect(await screen.findByRole('button', { name: 'Due date, May 9, 2027' })).toBeOnTheScreen();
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
    const { database } = await openWithVehicleRecord(greenCab);
    expect(await listDeadlines(database)).toEqual([]);
  });

  test('one tap turns the suggestion into a deadline', async () => {
    await openWithVehicleRecord(greenCab);
    await pressButton('Add Vehicle license renewal');
    expect(await screen.findByText('Tue, Jul 20')).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('No thanks')).not.toBeOnTheScreen());
  });

  test('a medallion that expires on May 31 is due on April 30', async () => {
    await openWithVehicleRecord({ vehicleClass: 'yellowCab', expirationDate: '2027-05-31' });
    expect(screen.getByText(/Its owner should file by Apr 30, 2027/)).toBeOnTheScreen();
  });

  test('a renewal past its filing date says to file now', async () => {
    await openWithVehicleRecord({ expirationDate: '2027-01-20' });
    expect(screen.getByText(/was due Dec 21, 2026.+file it now/)).toBeOnTheScreen();
  });

  test('Undo restores a dismissed suggestion', async () => {
    await openWithVehicleRecord(greenCab);
    await pressButton('No thanks');
    await waitFor(() => expect(screen.queryByText('No thanks')).not.toBeOnTheScreen());
    await pressButton('Undo');
    expect(await screen.findByText('Add your vehicle license renewal?')).toBeOnTheScreen();
  });

  test('a dismissed suggestion disappears without adding a deadline', async () => {
    const { database } = await openWithVehicleRecord(greenCab);
    await pressButton('No thanks');
    await waitFor(() => expect(screen.queryByText('No thanks')).not.toBeOnTheScreen());
    expect(await listDeadlines(database)).toEqual([]);
  });
});
