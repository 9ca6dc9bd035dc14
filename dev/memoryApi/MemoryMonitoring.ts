import type { Socket } from '../../src/services/api/apiClient';
import type { MemoryRoute } from './defineRoute';

export class MemoryMonitoring {
  readonly routes: MemoryRoute[] = [];

  openSocket(): Socket {
    return { send() {}, close() {}, onopen: null, onmessage: null, onclose: null };
  }
}
