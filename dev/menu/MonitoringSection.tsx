import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { DetailRow, ListRow } from '../../src/components/ListRow';
import { storedCredential } from '../../src/services/api/apiClient';
import { readStoredValue } from '../../src/services/storage/storedValue';
import { deviceServices, fakePush, memoryApi, sendDevRequest } from '../devEnvironment';
import type { RecordedPush } from '../memoryApi/MemoryMonitoring';
import { useDevMenu } from './DevMenuContext';
import { DevAction, DevSection } from './DevSection';

interface MonitoringControls {
  runDailyJob: () => unknown;
  listPushes: () => Promise<RecordedPush[]>;
}

async function readDeviceId(): Promise<string> {
  const credential = await readStoredValue(deviceServices.secureStorage, storedCredential);
  if (!credential) throw new Error('The device has no target. Grant Pro first.');
  return credential.deviceId;
}

const serverControls: MonitoringControls = {
  runDailyJob: async () =>
    sendDevRequest('POST', `/dev/daily-run?deviceId=${await readDeviceId()}`),
  listPushes: async () => {
    const response = await sendDevRequest('GET', `/dev/devices/${await readDeviceId()}/pushes`);
    return (await response.json()) as RecordedPush[];
  },
};

const memoryApiControls: MonitoringControls = {
  runDailyJob: () => memoryApi.monitoring.runDailyJob(),
  listPushes: () => Promise.resolve([...memoryApi.monitoring.pushes]),
};

export function MonitoringSection({ usesMemoryApi }: { usesMemoryApi: boolean }): ReactElement {
  const { closeMenu } = useDevMenu();
  const controls = usesMemoryApi ? memoryApiControls : serverControls;
  const [pushes, setPushes] = useState<RecordedPush[] | null>(null);
  useEffect(() => {
    controls.listPushes().then(setPushes, () => setPushes(null));
  }, [controls]);

  async function runDailyJob(): Promise<void> {
    await controls.runDailyJob();
    setPushes(await controls.listPushes());
    // A run without alerts sends no signal, so this imitates the next return to the app.
    focusManager.onFocus();
  }

  return (
    <DevSection title="Monitoring">
      <DevAction
        title="Run the daily job now"
        description="Needs Pro. A push also needs notifications turned on."
        onRun={runDailyJob}
      />
      <DetailRow label="Recorded pushes" value={String(pushes?.length ?? 'Unavailable')} />
      {pushes?.map(({ title, body, data, collapseId }) => (
        <ListRow
          key={collapseId}
          title={`Tap push: ${title}`}
          description={body}
          onPress={() => {
            closeMenu();
            fakePush.tapNotification(data);
          }}
        />
      ))}
    </DevSection>
  );
}
