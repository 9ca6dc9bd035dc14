import { createTestServices } from '../../test/createTestServices';
import { buildAlertHistory } from '../../test/factories/alerts';
import { buildDeadline } from '../../test/factories/deadlines';
import { downloadAlerts, reconcileDeadlineAlerts, uploadReads } from './alertSync';
import { sendTarget } from './api/monitoringApi';
import {
  countUnreadAlerts,
  listAlerts,
  listPendingReadIds,
  markAlertsRead,
} from './database/alerts';
import { deleteDeadline, saveDeadline } from './database/deadlines';
import { readMonitoringState } from './database/monitoringState';

const discardResults = () => Promise.resolve();

async function createMonitoredServices(alertCount: number) {
  const services = createTestServices();
  await sendTarget(services.api, {
    checks: [{ kind: 'tickets', plate: 'T123456C', state: 'NY' }],
    language: 'en',
    push: null,
  });
  services.memoryApi.monitoring.addAlerts(buildAlertHistory(alertCount));
  return services;
}

describe('downloadAlerts', () => {
  test('saves every page of alerts', async () => {
    const services = await createMonitoredServices(1201);
    await downloadAlerts(services, discardResults);
    expect(await countUnreadAlerts(services.database)).toBe(1201);
  });

  test('continues from the saved cursor', async () => {
    const services = await createMonitoredServices(3);
    await downloadAlerts(services, discardResults);
    await downloadAlerts(services, discardResults);
    expect(services.memoryApi.getRequests('GET /alerts').pop()?.url.search).toBe('?since=3');
  });

  test('starts from cursor 0 for a new device id', async () => {
    const services = await createMonitoredServices(3);
    await downloadAlerts(services, discardResults);
    await services.api.getCredential(await services.api.getCredential());
    await downloadAlerts(services, discardResults);
    expect(services.memoryApi.getRequests('GET /alerts').pop()?.url.search).toBe('?since=0');
  });

  test('saves no alert whose result could not be saved', async () => {
    const services = await createMonitoredServices(1);
    const failSave = () => Promise.reject(new Error('Disk is full.'));
    await expect(downloadAlerts(services, failSave)).rejects.toThrow('Disk is full.');
    expect(await listAlerts(services.database, 10)).toEqual([]);
  });

  test.each(['unreachable', 'serverError', 'htmlPage'] as const)(
    'keeps the saved state after the fault %s',
    async (fault) => {
      const services = await createMonitoredServices(1);
      await downloadAlerts(services, discardResults);
      const expectedState = await readMonitoringState(services.database);
      services.memoryApi.fault = fault;
      await expect(downloadAlerts(services, discardResults)).rejects.toThrow();
      expect(await readMonitoringState(services.database)).toEqual(expectedState);
    },
  );

  test('reports a lost target once', async () => {
    const services = await createMonitoredServices(0);
    await downloadAlerts(services, discardResults);
    services.memoryApi.monitoring.targets.clear();
    expect(await downloadAlerts(services, discardResults)).toEqual({ isTargetLost: true });
    expect(await downloadAlerts(services, discardResults)).toEqual({ isTargetLost: false });
  });
});

describe('uploadReads', () => {
  async function createServicesWithReads(readCount: number) {
    const services = await createMonitoredServices(readCount);
    await downloadAlerts(services, discardResults);
    await markAlertsRead(services.database, {});
    return services;
  }

  test('sends each read once, in batches', async () => {
    const services = await createServicesWithReads(50);
    expect(await uploadReads(services)).toEqual({ hasMore: true });
    expect(await uploadReads(services)).toEqual({ hasMore: false });
    expect(services.memoryApi.getRequests('POST /alerts/{id}/read')).toHaveLength(50);
  });

  test('keeps a read pending after a server error', async () => {
    const services = await createServicesWithReads(1);
    services.memoryApi.fault = 'serverError';
    await expect(uploadReads(services)).rejects.toThrow();
    expect(await listPendingReadIds(services.database, 10)).toHaveLength(1);
  });

  test('completes the read of an alert that the server has deleted', async () => {
    const services = await createServicesWithReads(1);
    services.memoryApi.monitoring.alerts.pop();
    await uploadReads(services);
    expect(await listPendingReadIds(services.database, 10)).toEqual([]);
  });
});

describe('reconcileDeadlineAlerts', () => {
  const deadline = buildDeadline({ dueDate: '2027-06-15', reminderOffsetsDays: [7, 1] });
  const now = new Date(2027, 5, 10);

  async function createServicesWithDeadlineAlert() {
    const services = createTestServices();
    await saveDeadline(services.database, deadline);
    await reconcileDeadlineAlerts(services, now);
    return services;
  }

  test('changes nothing on a second run', async () => {
    const services = await createServicesWithDeadlineAlert();
    expect(await reconcileDeadlineAlerts(services, now)).toEqual({ hasChanges: false });
  });

  test('adds an unread alert for the next reminder', async () => {
    const services = await createServicesWithDeadlineAlert();
    await markAlertsRead(services.database, {});
    await reconcileDeadlineAlerts(services, new Date(2027, 5, 14, 9));
    expect(await listAlerts(services.database, 10)).toMatchObject([
      { isRead: false },
      { isRead: true },
    ]);
  });

  test.each([
    ['completed', { completedAt: now.toISOString() }],
    ['rescheduled', { dueDate: '2027-09-15' }],
  ])('removes the alert of a %s deadline', async (_description, changes) => {
    const services = await createServicesWithDeadlineAlert();
    await saveDeadline(services.database, { ...deadline, ...changes });
    await reconcileDeadlineAlerts(services, now);
    expect(await listAlerts(services.database, 10)).toEqual([]);
  });

  test('removes the alert of a deleted deadline', async () => {
    const services = await createServicesWithDeadlineAlert();
    await deleteDeadline(services.database, deadline.id);
    await reconcileDeadlineAlerts(services, now);
    expect(await listAlerts(services.database, 10)).toEqual([]);
  });
});
