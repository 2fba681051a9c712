import type { PushGateway, PushMessage } from '~/services/PushGateway';
import type { PermissionState, Unsubscribe } from '~/services/types';

/** Stands in for APNs and FCM, which need credentials and a signed build. */
export class FakePushGateway implements PushGateway {
  readonly platform = 'android';
  permission: PermissionState = 'granted';
  /** The user's answer to the next permission prompt. */
  promptAnswer: PermissionState = 'granted';
  token = `fake-push-token-${Math.random().toString(36).slice(2)}`;
  private readonly messageHandlers = new Set<(message: PushMessage) => void>();
  private readonly tokenHandlers = new Set<(token: string) => void>();
  private unhandledTap: PushMessage | null = null;

  /** Emits a scripted message, as if a push had arrived or had been tapped. */
  emitMessage(message: PushMessage): void {
    if (message.isOpened && this.messageHandlers.size === 0) this.unhandledTap = message;
    this.messageHandlers.forEach((handler) => handler(message));
  }

  emitToken(token: string): void {
    this.token = token;
    this.tokenHandlers.forEach((handler) => handler(token));
  }

  async getPermission(): Promise<PermissionState> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionState> {
    if (this.permission === 'undetermined' || this.permission === 'denied') {
      this.permission = this.promptAnswer;
    }
    return this.permission;
  }

  async setChannelName(): Promise<void> {}

  async register(): Promise<string> {
    return this.token;
  }

  onTokenChange(handler: (token: string) => void): Unsubscribe {
    this.tokenHandlers.add(handler);
    return () => void this.tokenHandlers.delete(handler);
  }

  onMessage(handler: (message: PushMessage) => void): Unsubscribe {
    this.messageHandlers.add(handler);
    const tap = this.unhandledTap;
    this.unhandledTap = null;
    if (tap) handler(tap);
    return () => void this.messageHandlers.delete(handler);
  }

  async dismissAll(): Promise<void> {
    this.unhandledTap = null;
  }
}
