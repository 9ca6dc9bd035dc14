import { screen } from '@testing-library/react-native';

import { buildDriverResult } from '../../dev/memoryApi/cannedResults';
import { readCheckResults } from '../../src/services/database/checkResults';
import { pressButton } from '../actions/controls';
import { createServicesWithResults } from '../actions/monitor';
import { getPastTimestamp } from '../factories/timestamps';
import { advanceTime, setUpFakeTimers } from '../fakeTimers';
import { launchApp } from '../renderApp';

setUpFakeTimers({ advanceTimers: true });

test('a driver check that times out shows the error and keeps the prior result', async () => {
  const driver = buildDriverResult({ checkedAt: getPastTimestamp(1) });
  const services = await createServicesWithResults([driver]);
  await launchApp(services);

  services.memoryApi.fault = 'timeout';
  await pressButton('Check now: Driver');
  await screen.findByRole('button', { name: 'Check now: Driver', busy: true });
  await advanceTime(10_000);

  expect(await screen.findByText('Public source unavailable, try later')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Driver/ })).toHaveTextContent(
    /No issue found.*Maria R\./,
  );
  expect(await readCheckResults(services.database, [driver.queryKey])).toEqual({ driver });
});
