import differenceBy from 'lodash/differenceBy';

import type { CheckAlert } from '../../src/domain/alerts/alert';
import type { Target } from '../../src/domain/alerts/monitoringState';
import type { ApiSchemas } from '../../src/domain/apiSchemas';
import { getQueryKey } from '../../src/domain/monitor/checkRequests';
import type { CheckResult } from '../../src/domain/monitor/checks';
import type { NotificationData } from '../../src/services/push/push';
import { buildTicketNewAlert } from './cannedAlerts';
import { createErrorResponse, defineRoute, type MemoryRoute } from './defineRoute';
import type { MemoryChecks } from './MemoryChecks';
import { MemorySocket } from './MemorySocket';

const PAGE_SIZE = 500;
const ABNORMAL_CLOSE_CODE = 1006;

export interface RecordedPush {
  title: string;
  body: string;
  data: NotificationData;
  collapseId: string;
}

function listSummonses(results: CheckResult[]): { queryKey: string; summonsNumber: string }[] {
  return results
    .filter((result) => result.kind === 'tickets')
    .flatMap(({ queryKey, tickets }) =>
      tickets.map(({ summonsNumber }) => ({ queryKey, summonsNumber })),
    );
}

/** Serves one phone: every device id shares the results, the alerts and the pushes. */
export class MemoryMonitoring {
  readonly targets = new Map<string | null, Target>();
  readonly alerts: CheckAlert[] = [];
  readonly pushes: RecordedPush[] = [];
  readonly sockets: MemorySocket[] = [];
  readonly latestChecks: ApiSchemas['LatestChecks'] = {
    results: [],
    lastRunAt: null,
    monitoredSince: new Date().toISOString(),
  };
  acceptsSockets = true;

  /** The cursor that precedes `alerts`. A reload empties them, while the app keeps its cursor. */
  private firstCursor = Infinity;

  readonly routes: MemoryRoute[] = [
    defineRoute('post', '/targets', ({ deviceId, body }) => {
      const { results } = this.latestChecks;
      this.targets.set(deviceId, body);
      this.latestChecks.results = body.checks.map(
        (request) =>
          results.find(({ queryKey }) => queryKey === getQueryKey(request)) ??
          this.checks.getResult(request),
      );
      return this.latestChecks;
    }),
    defineRoute('delete', '/targets/{deviceId}', ({ deviceId }) => {
      if (this.targets.delete(deviceId)) this.alerts.length = 0;
      return undefined;
    }),
    defineRoute('get', '/checks/latest', ({ deviceId }) =>
      this.targets.has(deviceId) ? this.latestChecks : createErrorResponse(404, 'notFound'),
    ),
    defineRoute('get', '/alerts', ({ url }) => {
      const since = Number(url.searchParams.get('since'));
      this.firstCursor = Math.min(this.firstCursor, since);
      const newAlerts = this.alerts.slice(since - this.firstCursor);
      const alerts = newAlerts.slice(0, PAGE_SIZE);
      return { alerts, cursor: since + alerts.length, hasMore: newAlerts.length > PAGE_SIZE };
    }),
    defineRoute('post', '/alerts/{id}/read', ({ url }) => {
      const alert = this.alerts.find(({ id }) => url.pathname === `/alerts/${id}/read`);
      if (!alert) return createErrorResponse(404, 'notFound');
      alert.readAt ??= new Date().toISOString();
      return undefined;
    }),
  ];

  constructor(private readonly checks: MemoryChecks) {}

  openSocket(): MemorySocket {
    const socket = new MemorySocket();
    this.sockets.push(socket);
    void Promise.resolve().then(() =>
      this.acceptsSockets ? socket.completeHandshake() : socket.close(ABNORMAL_CLOSE_CODE),
    );
    return socket;
  }

  /** Adds `alerts` to the inbox and signals the open sockets. */
  addAlerts(alerts: CheckAlert[]): void {
    this.alerts.push(...alerts);
    this.sockets.forEach((socket) => socket.emitSignal('alertsChanged'));
  }

  /** Stores the canned results again. Each added summons gets the canned alert and push. */
  runDailyJob(): void {
    const target = [...this.targets.values()].pop();
    if (!target) throw new Error('The in-memory API has no target.');
    const results = target.checks.map((request) => this.checks.getResult(request));
    const addedSummonses = differenceBy(
      listSummonses(results),
      listSummonses(this.latestChecks.results),
      'summonsNumber',
    );
    this.latestChecks.results = results;
    this.latestChecks.lastRunAt = new Date().toISOString();

    for (const alert of addedSummonses.map(buildTicketNewAlert)) {
      this.addAlerts([alert]);
      if (!target.push) continue;
      this.pushes.push({
        title: 'New ticket',
        body: 'City records show $115 due on this ticket. Tap for details.',
        data: { alertId: alert.id, alertKind: alert.kind, checkKind: alert.checkKind },
        collapseId: alert.id,
      });
    }
  }
}
