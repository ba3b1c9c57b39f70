import { isAxiosError, type AxiosInstance } from 'axios';

import type { ErrorResponse } from '@/api/generated';

import { getBackoffDelayMs } from './backoff';
import { deliverMessages, type DeliveryOptions } from './deliverMessages';
import { EventSocket, type ServerEvent } from './EventSocket';
import { createPushApi, type PushApi } from './pushApi';
import type { PushIdentity, PushSignal } from './pushServices';

interface PushSessionOptions extends DeliveryOptions {
  httpClient: AxiosInstance;
  sessionToken: string;
  onSignal: (signal: PushSignal) => void;
}

/** Delivery for one session token: its socket, its registration and its retries. */
export class PushSession {
  private readonly abortController = new AbortController();
  private readonly pushApi: PushApi;
  private readonly socket: EventSocket;
  private identity: PushIdentity | null = null;
  private isRegistered = false;
  private lastDelivery = Promise.resolve(true);
  private isDeliveryQueued = false;
  private retryCount = 0;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(readonly options: PushSessionOptions) {
    const { httpClient, sessionToken } = options;
    this.pushApi = createPushApi(httpClient, sessionToken, this.abortController.signal);
    this.socket = new EventSocket({
      url: httpClient.getUri({ url: '/events' }).replace(/^http/, 'ws'),
      sessionToken,
      onEvent: (event) => this.handleEvent(event),
      // The request that follows settles it: only a 401 ends the session.
      onSessionRevoked: () => void this.queueDelivery(),
    });
  }

  /**
   * Reconnects, registers again (the time zone may have changed) and delivers. `identity` is null
   * on a background launch, which relies on the registration that the server already holds.
   */
  resume(identity: PushIdentity | null): Promise<boolean> {
    this.identity = identity;
    this.isRegistered = false;
    this.socket.connect();
    return this.queueDelivery();
  }

  /** Resolves once the delivery in progress has ended, so nothing is displayed afterwards. */
  async close(): Promise<void> {
    this.abortController.abort();
    this.socket.disconnect();
    clearTimeout(this.retryTimer);
    await this.lastDelivery;
  }

  private handleEvent(event: ServerEvent): void {
    if (event === 'ready') this.options.onSignal('connected');
    if (event === 'alarmsChanged' || event === 'devicesChanged') this.options.onSignal(event);
    // Timers stall while an Android phone sleeps, but a heartbeat still wakes the app.
    const isRetryDue = event === 'heartbeat' && this.retryCount > 0;
    if (event === 'ready' || event === 'pushAvailable' || isRetryDue) void this.queueDelivery();
  }

  /** Runs one delivery at a time. Calls made during a delivery share one more run after it. */
  private queueDelivery(): Promise<boolean> {
    if (!this.isDeliveryQueued) {
      this.isDeliveryQueued = true;
      this.lastDelivery = this.lastDelivery.then(() => {
        this.isDeliveryQueued = false;
        return this.runDelivery();
      });
    }
    return this.lastDelivery;
  }

  private async runDelivery(): Promise<boolean> {
    clearTimeout(this.retryTimer);
    try {
      // An earlier registration may still hold messages, so a failed renewal does not skip them.
      await this.ensureRegistration().finally(() => deliverMessages(this.pushApi, this.options));
      this.retryCount = 0;
      return true;
    } catch (error) {
      if (!this.abortController.signal.aborted) this.handleFailure(error);
      return false;
    }
  }

  private async ensureRegistration(): Promise<void> {
    if (this.isRegistered || !this.identity) return;
    await this.pushApi.registerPhone(this.identity);
    this.isRegistered = true;
  }

  private handleFailure(error: unknown): void {
    const code = isAxiosError<ErrorResponse | undefined>(error) && error.response?.data?.code;
    if (code === 'unauthorized') return this.options.onSignal('sessionRevoked');
    if (code === 'push_registration_not_found') this.isRegistered = false;
    this.retryTimer = setTimeout(() => this.queueDelivery(), getBackoffDelayMs(this.retryCount));
    this.retryCount += 1;
  }
}
