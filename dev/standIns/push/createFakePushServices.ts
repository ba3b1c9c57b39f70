import type { PushPlatform } from '@/api/generated';
import { Emitter } from '@/services/push/Emitter';
import type {
  PushGateway,
  PushIdentity,
  PushPayload,
  PushSignal,
  Unsubscribe,
} from '@/services/push/pushServices';

import { createAlertSettingsStandIn } from './alertSettings';

/** A gateway with no socket or queue. Call its controls inside `act`. */
export class FakePushGateway implements PushGateway {
  registration: { userId: string; token: string; platform: PushPlatform } | null = null;
  resumeCount = 0;
  private readonly payloads = new Emitter<PushPayload>();
  private readonly taps = new Emitter<PushPayload>();
  private readonly signals = new Emitter<PushSignal>();
  private pendingTap: PushPayload | null = null;

  readonly onReceive = this.payloads.subscribe;
  readonly onSignal = this.signals.subscribe;
  readonly emitPayload = this.payloads.emit;
  readonly emitSignal = this.signals.emit;

  async register(userId: string, token: string, platform: PushPlatform): Promise<void> {
    this.registration = { userId, token, platform };
  }

  async unregister(): Promise<void> {
    this.registration = null;
  }

  async resumeDelivery(): Promise<boolean> {
    this.resumeCount += 1;
    return true;
  }

  onOpen(listener: (payload: PushPayload) => void): Unsubscribe {
    const payload = this.pendingTap;
    this.pendingTap = null;
    if (payload) void Promise.resolve(payload).then(listener);
    return this.taps.subscribe(listener);
  }

  /** Before the app is rendered, this is the tap that launches it. */
  tapNotification(payload: PushPayload): void {
    if (this.taps.hasListeners) this.taps.emit(payload);
    else this.pendingTap = payload;
  }
}

export function createFakePushServices() {
  return {
    pushGateway: new FakePushGateway(),
    alertSettings: createAlertSettingsStandIn(),
    getPushIdentity: async (): Promise<PushIdentity> => ({
      deviceToken: 'test-device-token',
      platform: 'android',
    }),
  };
}
