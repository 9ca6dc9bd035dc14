import { act, screen } from '@testing-library/react-native';

import { createErrorResponse } from '../../../dev/memoryApi/defineRoute';
import {
  enterText,
  openTab,
  pressButton,
  setSwitch,
  submitForm,
} from '../../../test/actions/controls';
import type { AppSeed } from '../../../test/appSeed';
import { renderApp, restartApp } from '../../../test/renderApp';
import { seedStoredValue } from '../../../test/storageSeed';
import { storedReportDraft } from '../../services/storage/storedReportDraft';

const MESSAGE_LABEL = 'Your message';
const ADDRESS_LABEL = 'Your email (optional)';
const MESSAGE = 'The total looks wrong.';

const questionDraftSeed = {
  storage: seedStoredValue('app', storedReportDraft, {
    subject: { topic: 'question', details: 'Question GEO-001' },
    inputs: { message: 'Two answers are right.', replyAddress: '', attachesDetails: true },
  }),
};

async function openReportForm() {
  await openTab('Settings');
  await pressButton(/Help and support/);
  return screen.findByLabelText(MESSAGE_LABEL);
}

async function renderReportForm(seed?: AppSeed) {
  const services = await renderApp(seed);
  await openReportForm();
  return { services, fetch: jest.spyOn(services.memoryApi, 'fetch') };
}

/** Sends the form and returns the parts of its multipart request. */
async function sendReport(fetch: jest.SpyInstance<Promise<Response>, [Request, AbortSignal]>) {
  await submitForm('Send report');
  await screen.findByText('Report sent. Thank you.');
  const [request] = fetch.mock.calls.findLast(([{ url }]) => url.endsWith('/support-reports'))!;
  return Object.fromEntries((await request.formData()) as unknown as Iterable<[string, unknown]>);
}

test('a common question opens its answer', async () => {
  await renderReportForm();
  await pressButton('How do I cancel Rooflight Pro?');
  expect(screen.getByText(/cancel in the store/)).toBeOnTheScreen();
});

test('a report holds only the topic and the message by default', async () => {
  const { fetch } = await renderReportForm();
  await enterText(MESSAGE_LABEL, ` ${MESSAGE}\n`);
  expect(await sendReport(fetch)).toEqual({ topic: 'general', message: MESSAGE });
});

test('the attached file is the text that the form shows', async () => {
  const { fetch } = await renderReportForm();
  await setSwitch('Attach a details file', true);
  await enterText(MESSAGE_LABEL, MESSAGE);
  const displayedText: unknown = screen.getByText(/App version/).props.children;
  const file = (await sendReport(fetch)).details as File;
  expect([file.name, await file.text()]).toEqual(['details.txt', displayedText]);
});

test.each([
  ['an empty message', MESSAGE_LABEL, ' ', 'Tell us what happened.'],
  ['an oversized message', MESSAGE_LABEL, 'x'.repeat(5001), /It has 5001/],
  ['a malformed address', ADDRESS_LABEL, 'ana@example', /Enter an address like/],
])('%s is refused with its reason', async (_description, label, text, expectedError) => {
  const { services } = await renderReportForm();
  await enterText(MESSAGE_LABEL, MESSAGE);
  await enterText(label, text);
  await submitForm('Send report');
  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(services.memoryApi.getRequests('POST /support-reports')).toEqual([]);
});

test.each([
  [429, 'rateLimited', /try again in an hour/],
  [422, 'invalidRequest', /Enter an address like/],
] as const)('status %s is explained', async (status, code, expectedMessage) => {
  const { fetch } = await renderReportForm();
  await enterText(MESSAGE_LABEL, MESSAGE);
  await enterText(ADDRESS_LABEL, 'ana.@example.com');
  fetch.mockResolvedValueOnce(createErrorResponse(status, code));
  await submitForm('Send report');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a failed send keeps the draft across a restart', async () => {
  const { services } = await renderReportForm();
  await enterText(MESSAGE_LABEL, MESSAGE);
  await enterText(ADDRESS_LABEL, 'ana@example.com');
  services.memoryApi.fault = 'htmlPage';
  await submitForm('Send report');
  await screen.findByText(/Your report was not sent/);
  services.memoryApi.fault = null;
  await restartApp(services);
  expect(await openReportForm()).toHaveDisplayValue(MESSAGE);
  expect(screen.getByLabelText(ADDRESS_LABEL)).toHaveDisplayValue('ana@example.com');
});

test('a sent report leaves no draft', async () => {
  const { fetch } = await renderReportForm();
  await enterText(MESSAGE_LABEL, MESSAGE);
  await sendReport(fetch);
  expect(await openReportForm()).toHaveDisplayValue('');
});

test('a restored draft is sent with its own subject', async () => {
  const { fetch } = await renderReportForm(questionDraftSeed);
  const { topic, details } = await sendReport(fetch);
  expect(topic).toBe('question');
  expect(await (details as File).text()).toContain('Question GEO-001');
});

test('a discarded draft is not restored again', async () => {
  await renderReportForm(questionDraftSeed);
  await pressButton('Discard and start over');
  await pressButton('Back');
  expect(await openReportForm()).toHaveDisplayValue('');
});

test('sending is disabled while offline, with the reason', async () => {
  const { services } = await renderReportForm();
  act(() => services.networkStatus.setOnline(false));
  expect(await screen.findByText(/Your draft stays here/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
});
