import random from 'lodash/random';

import type { Unsubscribe } from '../emitter';
import type { ApiClient, DeviceCredential, Socket } from './apiClient';

const INITIAL_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 60_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Calls `listener` after each connection and whenever the server may have new alerts. */
export function subscribeToAlertSignals(api: ApiClient, listener: () => void): Unsubscribe {
  let socket: Socket | undefined;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
  let isSubscribed = true;

  function scheduleReconnect(rejectedCredential?: DeviceCredential): void {
    if (!isSubscribed) return;
    // The jitter spreads the reconnections of all phones after a server restart.
    const delayMs = random(reconnectDelayMs / 2, reconnectDelayMs);
    reconnectTimeout = setTimeout(() => connectSocket(rejectedCredential), delayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function openSocket(credential: DeviceCredential): void {
    if (!isSubscribed) return;
    socket = api.openSocket('/alerts/live');
    socket.onopen = () => socket?.send(JSON.stringify(credential));
    socket.onmessage = () => {
      reconnectDelayMs = INITIAL_RECONNECT_DELAY_MS;
      listener();
    };
    socket.onclose = ({ code }) =>
      scheduleReconnect(code === UNAUTHORIZED_CLOSE_CODE ? credential : undefined);
  }

  function connectSocket(rejectedCredential?: DeviceCredential): void {
    api
      .getCredential(rejectedCredential)
      .then(openSocket)
      .catch(() => scheduleReconnect(rejectedCredential));
  }

  connectSocket();
  return () => {
    isSubscribed = false;
    clearTimeout(reconnectTimeout);
    if (!socket) return;
    // Android ignores `close` during the handshake, and the socket then opens after all.
    socket.onopen = null;
    socket.onmessage = null;
    socket.close();
  };
}
