import type { ReactElement } from 'react';

import type { Identifiers } from '../../src/domain/profile';
import { storedProfile } from '../../src/services/storage/storedProfile';
import { readStoredValue } from '../../src/services/storage/storedValue';
import { deviceServices, memoryApi, sendDevRequest } from '../devEnvironment';
import { DevAction, DevSection } from './DevSection';

type DevActions = Record<string, () => unknown>;

async function readIdentifier(field: keyof Identifiers): Promise<string> {
  const value = (await readStoredValue(deviceServices.storage, storedProfile))?.[field];
  if (!value) throw new Error(`The profile has no ${field}.`);
  return value;
}

function endDeviceCooldowns(): Promise<unknown> {
  return deviceServices.database.runAsync('DELETE FROM check_cooldowns', []);
}

const serverActions: DevActions = {
  'End the cooldowns': () =>
    Promise.all([endDeviceCooldowns(), sendDevRequest('POST', '/dev/cooldowns/reset')]),
  'Add a summons': async () =>
    sendDevRequest('POST', '/dev/source/summons', {
      plate: await readIdentifier('plateNumber'),
      state: await readIdentifier('plateState'),
    }),
  'Delist the driver': async () =>
    sendDevRequest('POST', '/dev/source/delist', {
      licenseNumber: await readIdentifier('tlcLicenseNumber'),
    }),
  'Relist the driver': async () =>
    sendDevRequest('POST', '/dev/source/relist', {
      licenseNumber: await readIdentifier('tlcLicenseNumber'),
    }),
  'Source times out': () => sendDevRequest('POST', '/dev/source/mode', { mode: 'timeout' }),
  'Source returns 500': () => sendDevRequest('POST', '/dev/source/mode', { mode: 'error' }),
  'Source answers normally': () => sendDevRequest('POST', '/dev/source/mode', { mode: 'healthy' }),
  'Reset the source': () => sendDevRequest('POST', '/dev/source/reset'),
};

const memoryApiActions: DevActions = {
  'End the cooldowns': endDeviceCooldowns,
  'Add a summons': () => memoryApi.checks.addSummons(),
  'Source returns 500': () => (memoryApi.checks.isSourceAvailable = false),
  'Source answers normally': () => (memoryApi.checks.isSourceAvailable = true),
};

export function SourceSection({ usesMemoryApi }: { usesMemoryApi: boolean }): ReactElement {
  return (
    <DevSection title="Public data source">
      {Object.entries(usesMemoryApi ? memoryApiActions : serverActions).map(([title, onRun]) => (
        <DevAction key={title} title={title} onRun={onRun} />
      ))}
    </DevSection>
  );
}
