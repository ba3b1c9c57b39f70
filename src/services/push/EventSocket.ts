import { getBackoffDelayMs } from './backoff';

/** The server sends a heartbeat every 30 s. */
const HEARTBEAT_TIMEOUT_MS = 40_000;
const CONNECT_TIMEOUT_MS = 15_000;
const SESSION_REVOKED_CLOSE_CODE = 4401;

export type ServerEvent =
  'ready' | 'heartbeat' | 'pushAvailable' | 'alarmsChanged' | 'devicesChanged';

interface EventSocketOptions {
  url: string;
  sessionToken: string;
  onEvent: (event: ServerEvent) => void;
  onSessionRevoked: () => void;
}

/** The `/events` socket. It reconnects until `disconnect` is called. */
export class EventSocket {
  private socket: WebSocket | null = null;
  /** The silence timeout while there is a socket, and the backoff delay while there is none. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;

  constructor(private readonly options: EventSocketOptions) {}

  /** Replaces the current socket, which may have died without a close event. */
  connect(): void {
    this.disconnect();
    const { url, sessionToken, onEvent, onSessionRevoked } = this.options;
    const socket = new WebSocket(url);
    this.socket = socket;
    this.restartIdleTimeout(CONNECT_TIMEOUT_MS);

    socket.onopen = () => socket.send(JSON.stringify({ token: sessionToken }));
    socket.onmessage = ({ data }) => {
      this.retryCount = 0;
      this.restartIdleTimeout(HEARTBEAT_TIMEOUT_MS);
      onEvent((JSON.parse(data) as { type: ServerEvent }).type);
    };
    // A failed connection also ends with a close event.
    socket.onclose = ({ code }) => {
      this.scheduleReconnect();
      if (code === SESSION_REVOKED_CLOSE_CODE) onSessionRevoked();
    };
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    const socket = this.socket;
    this.socket = null;
    socket.onmessage = null;
    socket.onclose = null;
    // React Native on Android ignores close() on a socket that is still connecting.
    socket.onopen = () => socket.close();
    if (socket.readyState === WebSocket.OPEN) socket.close();
  }

  private restartIdleTimeout(timeoutMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.scheduleReconnect(), timeoutMs);
  }

  private scheduleReconnect(): void {
    this.disconnect();
    this.timer = setTimeout(() => this.connect(), getBackoffDelayMs(this.retryCount));
    this.retryCount += 1;
  }
}
