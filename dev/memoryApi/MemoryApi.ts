import type { ApiTransport, Socket } from '../../src/services/api/apiClient';
import { createErrorResponse, defineRoute, type MemoryRequest } from './defineRoute';
import { MemoryChecks } from './MemoryChecks';
import { MemoryEntitlements } from './MemoryEntitlements';
import { MemoryMonitoring } from './MemoryMonitoring';
import { MemorySupport } from './MemorySupport';

const faultResponses = {
  timeout: (signal: AbortSignal): Promise<Response> =>
    new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () => reject(new Error('Request aborted.'))),
    ),
  unreachable: (): Promise<Response> => Promise.reject(new TypeError('Network request failed')),
  serverError: (): Response => createErrorResponse(500, 'internalError'),
  htmlPage: (): Response => new Response('<html>Sign in to this Wi-Fi network</html>'),
};

export type MemoryApiFault = keyof typeof faultResponses;

/** A stand-in for the server that returns canned responses and repeats none of its rules. */
export class MemoryApi implements ApiTransport {
  readonly baseUrl = 'http://memory.invalid';
  readonly checks = new MemoryChecks();
  readonly entitlements = new MemoryEntitlements();
  readonly monitoring = new MemoryMonitoring(this.checks);
  readonly support = new MemorySupport();
  /** Device ids whose requests get 401. */
  readonly rejectedDeviceIds = new Set<string | null>();
  fault: MemoryApiFault | null = null;

  private readonly requests: MemoryRequest[] = [];
  private readonly routes = [
    defineRoute('post', '/devices', ({ body }) => ({ deviceSecret: `secret-${body.deviceId}` })),
    ...this.checks.routes,
    ...this.entitlements.routes,
    ...this.monitoring.routes,
    ...this.support.routes,
  ];

  /** Returns the requests that reached the handler of `route`, such as `POST /checks`. */
  getRequests(route: string): MemoryRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  async fetch(httpRequest: Request, signal: AbortSignal): Promise<Response> {
    if (this.fault) return faultResponses[this.fault](signal);
    const url = new URL(httpRequest.url);
    const match = this.routes.find(({ pattern }) =>
      pattern.test(`${httpRequest.method} ${url.pathname}`),
    );
    if (!match) return createErrorResponse(404, 'notFound');
    const deviceId = httpRequest.headers.get('X-Device-Id');
    if (this.rejectedDeviceIds.has(deviceId)) return createErrorResponse(401, 'unauthorized');

    const isJson = httpRequest.headers.get('Content-Type') === 'application/json';
    const body = (isJson ? await httpRequest.json() : undefined) as never;
    const request = { route: match.route, url, deviceId, body };
    this.requests.push(request);
    const result = match.handleRequest(request);
    if (result instanceof Response) return result;
    return result === undefined
      ? new Response(null, { status: 204 })
      : new Response(JSON.stringify(result));
  }

  openSocket(): Socket {
    return this.monitoring.openSocket();
  }
}
