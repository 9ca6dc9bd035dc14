import { screen } from '@testing-library/react-native';

import {
  buildApplicationRecord,
  buildApplicationResult,
  getRelativeDate,
} from '../../../dev/memoryApi/cannedResults';
import { openTab, pressButton } from '../../../test/actions/controls';
import { createServicesWithResults } from '../../../test/actions/monitor';
import { readProfile } from '../../../test/actions/settings';
import { candidateProfile } from '../../../test/factories/profile';
import { setUpFixedDate } from '../../../test/fakeTimers';
import { launchApp } from '../../../test/renderApp';
import type { ApplicationResult } from '../../domain/monitor/checks';

setUpFixedDate();

async function openApplication(overrides: Partial<ApplicationResult> = {}) {
  const services = await launchApp(
    await createServicesWithResults([buildApplicationResult(overrides)], {
      profile: candidateProfile,
    }),
  );
  await openTab('Monitor');
  await pressButton(/^Application/);
  await screen.findByText('Official channels');
  return services;
}

test('an incomplete application shows its checklist and the days left', async () => {
  await openApplication();
  expect(screen.getByText('3 of 5 steps done · 56 days left')).toBeOnTheScreen();
  expect(screen.getAllByText('Needed')).toHaveLength(2);
});

test.each(['incomplete', 'underReview'] as const)(
  'past day 90, advice to contact TLC replaces the countdown of an %s application',
  async (status) => {
    await openApplication({
      application: buildApplicationRecord({ status }),
      deadlineDate: getRelativeDate(-1),
    });
    expect(screen.getByText(/Contact TLC/)).toBeOnTheScreen();
    expect(screen.queryByText(/ left/)).toBeNull();
  },
);

test('a number with letters shows the digits hint', async () => {
  await openApplication({ status: 'notFound', isNumeric: false, application: null });
  expect(screen.getByText(/have only digits/)).toBeOnTheScreen();
});

test('accepting driver mode after approval changes the mode and opens the profile form', async () => {
  const application = buildApplicationRecord({ status: 'approved' });
  const services = await openApplication({ application, deadlineDate: null });
  await pressButton('Switch to driver mode');
  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
  expect(await readProfile(services)).toMatchObject({ mode: 'driver' });
});
