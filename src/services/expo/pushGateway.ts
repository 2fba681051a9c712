import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { PushGateway, PushMessage } from '~/services/PushGateway';
import type { Unsubscribe } from '~/services/types';

import { createPermissionRequester } from './createPermissionRequester';
import { recordPushTap } from './recordPushTap';

/** The server names the same channel in every FCM message. */
const ANDROID_CHANNEL_ID = 'claims';

const pushDataSchema = z.object({ claimId: z.guid(), audience: z.enum(['member', 'reviewer']) });

function subscribeToMessages(handler: (message: PushMessage) => void): Unsubscribe {
  function deliverMessage(notification: Notifications.Notification, isOpened: boolean): void {
    const { data } = pushDataSchema.safeParse(notification.request.content.data);
    if (data) handler({ ...data, isOpened });
  }

  async function deliverTap({ notification }: Notifications.NotificationResponse): Promise<void> {
    Notifications.clearLastNotificationResponse();
    const { isReplay } = await recordPushTap(notification.request.identifier);
    if (!isReplay) deliverMessage(notification, true);
  }

  const subscriptions = [
    Notifications.addNotificationReceivedListener((received) => deliverMessage(received, false)),
    Notifications.addNotificationResponseReceivedListener(deliverTap),
  ];
  const unhandledTap = Notifications.getLastNotificationResponse();
  if (unhandledTap) void deliverTap(unhandledTap);

  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createPushGateway(): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    ...createPermissionRequester(
      Notifications.getPermissionsAsync,
      Notifications.requestPermissionsAsync,
    ),
    platform: Platform.OS === 'android' ? 'android' : 'ios',

    async setChannelName(name) {
      if (Platform.OS !== 'android') return;
      await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
      });
    },

    register: async () => String((await Notifications.getDevicePushTokenAsync()).data),

    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener(({ data }) => handler(String(data)));
      return () => subscription.remove();
    },

    onMessage: subscribeToMessages,

    async dismissAll() {
      const unhandledTap = Notifications.getLastNotificationResponse();
      Notifications.clearLastNotificationResponse();
      if (unhandledTap) await recordPushTap(unhandledTap.notification.request.identifier);
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
