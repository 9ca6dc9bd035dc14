import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import {
  buildTicket,
  buildTicketsResult,
  getRelativeDate,
} from '../../../dev/memoryApi/cannedResults';
import { pressButton, selectOption } from '../../../test/actions/controls';
import { createServicesWithResults, mockErrorResponse } from '../../../test/actions/monitor';
import { buildEmptyTicketsResult } from '../../../test/factories/checks';
import { getPastTimestamp } from '../../../test/factories/timestamps';
import { setUpFakeTimers } from '../../../test/fakeTimers';
import { launchApp } from '../../../test/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));
jest.mock('expo-linking', () => ({ openURL: jest.fn().mockResolvedValue(true) }));

// The list renders further rows from a timer.
setUpFakeTimers();

async function openTickets(result = buildTicketsResult({ checkedAt: getPastTimestamp(1) })) {
  const services = await launchApp(await createServicesWithResults([result]));
  await pressButton(/^Tickets/);
  await screen.findByText('Official channels');
  return services;
}

test('a paid ticket appears only under All', async () => {
  await openTickets();
  await screen.findByText('Fire hydrant');
  expect(screen.queryByText('Paid')).toBeNull();
  await selectOption(/^All/);
  expect(await screen.findByText('Paid')).toBeOnTheScreen();
});

test('tickets that are no longer listed stay under All and leave the total', async () => {
  const { memoryApi } = await openTickets();
  memoryApi.checks.results.tickets = buildEmptyTicketsResult();
  await pressButton('Check now');
  expect(await screen.findByText('$0.00')).toBeOnTheScreen();
  await selectOption(/^All/);
  expect(await screen.findAllByText('No longer listed')).toHaveLength(3);
});

test('an added summons is marked as new', async () => {
  const { memoryApi } = await openTickets();
  const { summonsNumber } = memoryApi.checks.addSummons();
  await pressButton('Check now');
  expect(await screen.findByRole('button', { name: /New/ })).toHaveTextContent(
    new RegExp(summonsNumber),
  );
});

test('a list of 2,000 tickets mounts only a window of rows', async () => {
  const tickets = Array.from({ length: 2000 }, (_, index) =>
    buildTicket({ summonsNumber: String(index) }),
  );
  await openTickets(buildTicketsResult({ tickets }));
  await screen.findByRole('radio', { name: 'Open (2000)' });
  expect(screen.getAllByText('Fire hydrant').length).toBeLessThan(30);
});

test('a plate over the ticket limit gets a link to CityPay and no total', async () => {
  const { memoryApi } = await launchApp(await createServicesWithResults([]));
  mockErrorResponse(memoryApi, '/checks', 422, 'tooManyTickets');
  await pressButton(/^Tickets/);
  await pressButton('Check now');
  await screen.findByText(/^This plate has too many tickets/);
  await pressButton('Open CityPay');
  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining('citypay'));
  expect(screen.queryByText(/\$/)).toBeNull();
});

test('an estimate whose date has passed has no countdown', async () => {
  const nextStep = {
    kind: 'judgment',
    earliestDate: getRelativeDate(-3),
    amountCents: 11_500,
  } as const;
  await openTickets(buildTicketsResult({ tickets: [buildTicket({ nextStep })] }));
  expect(await screen.findByText('May go to judgment any day now')).toBeOnTheScreen();
});

test('an unreadable amount stays under Open and marks the total as incomplete', async () => {
  const tickets = [buildTicket({ status: 'unknown', amountDueCents: null, nextStep: null })];
  await openTickets(
    buildEmptyTicketsResult({ flags: ['totalIncomplete'], isTotalIncomplete: true, tickets }),
  );
  expect(await screen.findByText('Amount unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Total due, at least')).toBeOnTheScreen();
  expect(screen.getByText(/1 with no amount/)).toBeOnTheScreen();
});

test('a medallion shows beside its plate', async () => {
  await openTickets(buildTicketsResult({ medallionNumber: '7A21', plate: 'Y100001C' }));
  expect(screen.getByText(/Medallion 7A21/)).toBeOnTheScreen();
  expect(screen.getByText(/Y100001C/)).toBeOnTheScreen();
});

test('an unresolved medallion shows no total', async () => {
  await openTickets(
    buildEmptyTicketsResult({ status: 'notFound', plate: null, medallionNumber: '7A99' }),
  );
  expect(screen.getByText('No plate was found for your medallion.')).toBeOnTheScreen();
  expect(screen.queryByText(/\$0\.00/)).toBeNull();
});

test('with a boot risk, the judgment page replaces the payment button', async () => {
  await openTickets(
    buildTicketsResult({ flags: ['bootRisk', 'balanceDue'], judgmentDueCents: 43_550 }),
  );
  await pressButton(/^Fire hydrant/);
  await screen.findByText('Amounts');
  await pressButton('How to pay a judgment');
  expect(openURL).toHaveBeenLastCalledWith(expect.stringContaining('tickets-in-judgment'));
  expect(screen.queryByRole('button', { name: 'Pay on nyc.gov' })).toBeNull();
});

test("a ticket's detail shows its time and the estimated late fee", async () => {
  await openTickets();
  await pressButton(/^Fire hydrant/);
  expect(await screen.findByText('2:45 PM')).toBeOnTheScreen();
  expect(screen.getByText(/^Estimate: the city can add \$10\.00/)).toBeOnTheScreen();
});

test('paying a ticket opens CityPay with the summons number on the clipboard', async () => {
  await openTickets();
  await pressButton(/^School zone speed camera/);
  await screen.findByText('Amounts');
  await pressButton('Pay on nyc.gov');
  expect(setStringAsync).toHaveBeenLastCalledWith('4900000023');
  expect(openURL).toHaveBeenLastCalledWith('https://a836-citypay.nyc.gov/citypay/Parking');
});
