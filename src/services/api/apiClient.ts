import createClient, { type Client } from 'openapi-fetch';

import { ApiError, hasErrorCode } from '../../domain/apiError';
import { Emitter } from '../emitter';
import type { SecureStorage } from '../storage/storage';
import { readStoredValue, writeStoredValue, type StoredValue } from '../storage/storedValue';
import type { paths } from './schema.generated';
import { unwrapResponse, type ApiResponse } from './unwrapResponse';

const REQUEST_TIMEOUT_MS = 10_000;

export interface DeviceCredential {
  deviceId: string;
  deviceSecret: string;
}

export const storedCredential: StoredValue<DeviceCredential | null> = {
  key: 'deviceCredential',
  defaultValue: null,
};

/** The part of `WebSocket` that the app uses. */
export type Socket = Pick<WebSocket, 'send' | 'close' | 'onopen' | 'onmessage' | 'onclose'>;

export interface ApiTransport {
  baseUrl: string;
  fetch(request: Request, signal: AbortSignal): Promise<Response>;
  openSocket(url: string): Socket;
}

type ApiCall<Data> = (client: Client<paths>) => Promise<ApiResponse<Data>>;

export function createNetworkTransport(baseUrl: string): ApiTransport {
  return {
    baseUrl,
    fetch: (request, signal) => fetch(request, { signal }),
    openSocket: (url) => new WebSocket(url),
  };
}

function createSuspensionError(): ApiError {
  return new ApiError('unreachable', 'Requests are suspended by a data deletion.');
}

/** Sends authenticated requests. A failed request rejects with an `ApiError`. */
export class ApiClient {
  private readonly registrations = new Emitter();
  private readonly activeRequests = new Set<AbortController>();
  private pendingCredential: Promise<DeviceCredential> | null = null;
  private isSuspended = false;

  /** Reports each new device id. The server holds no purchases or target for it yet. */
  readonly onRegister = this.registrations.subscribe;

  constructor(
    private readonly transport: ApiTransport,
    private readonly secureStorage: SecureStorage,
    private readonly generateId: () => string,
  ) {}

  /** Sends `call` as this device. A rejected credential is replaced and the call is sent again. */
  async sendRequest<Data>(call: ApiCall<Data>): Promise<Data> {
    const credential = await this.getCredential();
    try {
      return await this.sendRequestAs(credential, call);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthorized')) throw error;
      return this.sendRequestAs(await this.getCredential(credential), call);
    }
  }

  async sendRequestAs<Data>(
    credential: DeviceCredential | null,
    call: ApiCall<Data>,
  ): Promise<Data> {
    const controller = new AbortController();
    const timeout = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    const client = createClient<paths>({
      baseUrl: this.transport.baseUrl,
      fetch: (request) => this.transport.fetch(request, controller.signal),
      headers: credential
        ? { 'X-Device-Id': credential.deviceId, Authorization: `Bearer ${credential.deviceSecret}` }
        : {},
    });
    this.activeRequests.add(controller);
    return unwrapResponse(call(client)).finally(() => {
      clearTimeout(timeout);
      // A response that was complete before `suspendRequests` aborted it is discarded too.
      if (!this.activeRequests.delete(controller)) throw createSuspensionError();
    });
  }

  /**
   * Returns the stored credential, or registers a new device id when it is missing or equals
   * `rejectedCredential`. Concurrent callers share one registration.
   */
  async getCredential(rejectedCredential?: DeviceCredential): Promise<DeviceCredential> {
    this.pendingCredential ??= readStoredValue(this.secureStorage, storedCredential)
      .then((credential) =>
        credential && credential.deviceId !== rejectedCredential?.deviceId
          ? credential
          : this.registerDevice(),
      )
      .finally(() => {
        this.pendingCredential = null;
        if (this.isSuspended) throw createSuspensionError();
      });
    const credential = await this.pendingCredential;
    // The shared read may have been started by a caller that did not know of the rejection.
    const isRejected = credential.deviceId === rejectedCredential?.deviceId;
    return isRejected ? this.getCredential(rejectedCredential) : credential;
  }

  /**
   * Rejects every request in flight, and each `sendRequest` and `getCredential` until
   * `resumeRequests`. Once it resolves, this client no longer writes the stored credential.
   */
  async suspendRequests(): Promise<void> {
    this.isSuspended = true;
    this.activeRequests.forEach((controller) => controller.abort());
    this.activeRequests.clear();
    await this.pendingCredential?.catch(() => undefined);
  }

  resumeRequests(): void {
    this.isSuspended = false;
  }

  openSocket(path: string): Socket {
    return this.transport.openSocket(this.transport.baseUrl.replace(/^http/, 'ws') + path);
  }

  private async registerDevice(): Promise<DeviceCredential> {
    if (this.isSuspended) throw createSuspensionError();
    const deviceId = this.generateId();
    const { deviceSecret } = await this.sendRequestAs(null, (client) =>
      client.POST('/devices', { body: { deviceId } }),
    );
    const credential = { deviceId, deviceSecret };
    await writeStoredValue(this.secureStorage, storedCredential, credential);
    this.registrations.emit();
    return credential;
  }
}
