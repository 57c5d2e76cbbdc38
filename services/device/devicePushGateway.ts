import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { putPrefs } from '@/apis/prefs';

import type { PushGateway, PushMessage, PushPermission, Unsubscribe } from '../pushGateway';
import { recordTap } from './tappedNotifications';

type MessageHandler = (message: PushMessage) => void;

/** Must equal the server's `channel_id` and `defaultChannel` in app.config.ts. */
const ANDROID_CHANNEL_ID = 'packages';

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Package updates',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<PushPermission> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 reports `denied` before its first prompt.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PushPermission> {
  // Android 13 shows its prompt only once a channel exists.
  await createAndroidChannel();
  const { status } = await Notifications.requestPermissionsAsync();
  return status === 'granted' ? 'granted' : 'denied';
}

async function getToken(): Promise<string> {
  // Earlier Android versions grant permission without a call to `requestPermission`.
  await createAndroidChannel();
  return (await Notifications.getDevicePushTokenAsync()).data;
}

function forwardMessage(notification: Notifications.Notification, handler: MessageHandler): void {
  const packageId = notification.request.content.data?.packageId;
  if (typeof packageId === 'string') handler({ packageId });
}

function createUnsubscribe(subscription: Notifications.EventSubscription): Unsubscribe {
  return () => subscription.remove();
}

function onTap(handler: MessageHandler): Unsubscribe {
  async function handleResponse({ notification }: Notifications.NotificationResponse): Promise<void> {
    Notifications.clearLastNotificationResponse();
    const isNewTap = await recordTap(notification.request.identifier);
    if (isNewTap) forwardMessage(notification, handler);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const lastResponse = Notifications.getLastNotificationResponse();
  if (lastResponse) void handleResponse(lastResponse);
  return createUnsubscribe(subscription);
}

export function createDevicePushGateway(): PushGateway {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    getPermission,
    requestPermission,
    getToken,
    register: (pushToken) => putPrefs({ pushToken, pushPlatform: Platform.OS === 'ios' ? 'ios' : 'android' }),
    unregister: async () => {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },
    onTokenChange: (handler) => createUnsubscribe(Notifications.addPushTokenListener(({ data }) => handler(data))),
    onMessage: (handler) =>
      createUnsubscribe(
        Notifications.addNotificationReceivedListener((notification) => forwardMessage(notification, handler)),
      ),
    onTap,
  };
}
