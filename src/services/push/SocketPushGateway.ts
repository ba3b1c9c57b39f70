import { AppState } from 'react-native';

import type { PushPlatform } from '@/api/generated';

import type { CoreServices } from '../AppServices';
import { buildSignedOutNotification, SIGNED_OUT_NOTIFICATION_ID } from './buildNotification';
import { Emitter } from './Emitter';
import { MessageIdLog } from './MessageIdLog';
import type { BackgroundDelivery, NotificationDisplay } from './notificationDisplay';
import type {
  PushGateway,
  PushIdentity,
  PushPayload,
  PushSignal,
  Unsubscribe,
} from './pushServices';
import { PushSession } from './PushSession';
import { TapRouter } from './TapRouter';

interface SocketPushGatewayOptions extends CoreServices {
  display: NotificationDisplay;
  backgroundDelivery: BackgroundDelivery;
}

/** Push without a vendor. It lives outside React, since it keeps running without any screen. */
export class SocketPushGateway implements PushGateway {
  private readonly payloads = new Emitter<PushPayload>();
  private readonly signals = new Emitter<PushSignal>();
  private readonly displayedMessageLog: MessageIdLog;
  private readonly tapRouter: TapRouter;
  private identity: PushIdentity | null = null;
  private session: PushSession | null = null;
  private isUnregistered = false;

  readonly onReceive = this.payloads.subscribe;
  readonly onSignal = this.signals.subscribe;

  constructor(private readonly options: SocketPushGatewayOptions) {
    const { cacheStorage, connectivity, display } = options;
    this.displayedMessageLog = new MessageIdLog(cacheStorage, 'push.displayedMessageIds');
    this.tapRouter = new TapRouter(display, cacheStorage);

    const resumeDeliveryIf = (shouldResume: boolean): void => {
      if (shouldResume && (this.session || this.identity)) void this.resumeDelivery();
    };
    connectivity.subscribe(resumeDeliveryIf);
    AppState.addEventListener('change', (appState) => resumeDeliveryIf(appState === 'active'));
  }

  // The server reads the user from the session token, so `userId` is not sent.
  async register(_userId: string, token: string, platform: PushPlatform): Promise<void> {
    this.identity = { deviceToken: token, platform };
    this.isUnregistered = false;
    await Promise.all([
      this.resumeDelivery(),
      this.options.display.removeNotification(SIGNED_OUT_NOTIFICATION_ID),
    ]);
  }

  async unregister(): Promise<void> {
    if (this.isUnregistered) return;
    const { backgroundDelivery, display } = this.options;
    const session = this.session;
    this.isUnregistered = true;
    this.identity = null;
    this.session = null;
    this.tapRouter.discardPendingTap();
    await session?.close();
    await Promise.allSettled([backgroundDelivery.stop(), display.removeAllNotifications()]);
  }

  async resumeDelivery(): Promise<boolean> {
    // A keychain that is still locked after a reboot rejects; that is not a sign-out.
    const sessionToken = await this.options.tokenStorage.loadToken().catch(() => undefined);
    if (sessionToken === undefined) return false;
    if (sessionToken === null) await this.unregister();
    if (sessionToken === null || this.isUnregistered) return true;

    const delivery = this.getSession(sessionToken).resume(this.identity);
    // If the system refuses the start, the socket still works and the next resume tries again.
    await this.options.backgroundDelivery.start().catch(() => undefined);
    return delivery;
  }

  onOpen(listener: (payload: PushPayload) => void): Unsubscribe {
    return this.tapRouter.subscribe(listener);
  }

  private getSession(sessionToken: string): PushSession {
    if (this.session?.options.sessionToken === sessionToken) return this.session;
    void this.session?.close();
    this.session = new PushSession({
      sessionToken,
      httpClient: this.options.httpClient,
      display: this.options.display,
      displayedMessageLog: this.displayedMessageLog,
      onDisplayed: ({ payload }) => this.payloads.emit(payload),
      onSignal: (signal) => {
        if (signal === 'sessionRevoked') void this.endRevokedSession();
        this.signals.emit(signal);
      },
    });
    return this.session;
  }

  /** A rider who is not looking at the app would otherwise not know that alarms have stopped. */
  private async endRevokedSession(): Promise<void> {
    const isInBackground = AppState.currentState === 'background';
    await this.unregister();
    if (isInBackground)
      await this.options.display.displayNotification(buildSignedOutNotification());
  }
}
