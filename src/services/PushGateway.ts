import type { PermissionRequester, Unsubscribe } from './types';

export interface PushMessage {
  claimId: string;
  audience: 'member' | 'reviewer';
  /** `true` when the user tapped the push; `false` when it arrived in the foreground. */
  isOpened: boolean;
}

export interface PushGateway extends PermissionRequester {
  platform: 'ios' | 'android';
  /**
   * Creates or renames the Android notification channel. Android shows the permission prompt only
   * once a channel exists, so call this before `requestPermission`.
   */
  setChannelName(name: string): Promise<void>;
  /** Resolves to the device's APNs or FCM token. Rejects when the build has no push credentials. */
  register(): Promise<string>;
  onTokenChange(handler: (token: string) => void): Unsubscribe;
  /** A tap that occurred while no handler was subscribed is delivered once, on subscription. */
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
  /** Removes the app's delivered pushes from the notification centre, and any unhandled tap. */
  dismissAll(): Promise<void>;
}
