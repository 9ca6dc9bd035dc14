import { act, screen } from '@testing-library/react-native';

import { buildDriverResult } from '../../dev/memoryApi/cannedResults';
import { readCheckResults } from '../../src/services/database/checkResults';
import { createServicesWithResults, getPastTimestamp } from '../factories/checks';
import { launchApp, pressButton } from '../renderApp';

jest.useFakeTimers({ advanceTimers: true });

test('a driver check that times out shows the error and keeps the prior result', async () => {
  const driver = buildDriverResult({ checkedAt: getPastTimestamp(1) });
  const services = await createServicesWithResults([driver]);
  await launchApp(services);

  services.memoryApi.fault = 'timeout';
  await pressButton('Check now: Driver');
  await screen.findByRole('button', { name: 'Check now: Driver', busy: true });
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(await screen.findByText('Public source unavailable, try later')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Driver/ })).toHaveTextContent(
    /No issue found.*Maria R\./,
  );
  expect(await readCheckResults(services.database, [driver.queryKey])).toEqual({ driver });
});
