import type { Socket } from '../../src/services/api/apiClient';

/** Both ends of a connection to `/alerts/live`. It answers any credential with `ready`. */
export class MemorySocket implements Socket {
  onopen: ((event: Event) => void) | null = null;
  onmessage: ((event: MessageEvent) => void) | null = null;
  onclose: ((event: CloseEvent) => void) | null = null;
  readonly sentMessages: string[] = [];
  isClosed = false;

  send(message: string): void {
    this.sentMessages.push(message);
    this.emitSignal('ready');
  }

  close(code = 1000): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.onclose?.({ code } as CloseEvent);
  }

  completeHandshake(): void {
    this.onopen?.({} as Event);
  }

  emitSignal(type: 'ready' | 'alertsChanged'): void {
    if (!this.isClosed) this.onmessage?.({ data: JSON.stringify({ type }) } as MessageEvent);
  }
}
