import type { ServerEvent } from '@/services/push/EventSocket';

/** A WebSocket whose server side is the test. */
export class FakeWebSocket {
  static readonly CONNECTING = 0;
  static readonly OPEN = 1;
  static readonly CLOSED = 3;

  readyState = FakeWebSocket.CONNECTING;
  readonly sentMessages: unknown[] = [];
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {}

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(code = 1000): void {
    this.readyState = FakeWebSocket.CLOSED;
    this.onclose?.({ code });
  }

  acceptConnection(): void {
    this.readyState = FakeWebSocket.OPEN;
    this.onopen?.();
    this.emitEvent('ready');
  }

  emitEvent(type: ServerEvent): void {
    this.onmessage?.({ data: JSON.stringify({ type }) });
  }
}

/** Replaces the global WebSocket and returns the list to which each new socket is added. */
export function installFakeWebSocket(): FakeWebSocket[] {
  const sockets: FakeWebSocket[] = [];
  class RecordedWebSocket extends FakeWebSocket {
    constructor(url: string) {
      super(url);
      sockets.push(this);
    }
  }
  Object.assign(globalThis, { WebSocket: RecordedWebSocket });
  return sockets;
}
