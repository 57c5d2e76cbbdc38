import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { putPrefs } from '@/apis/prefs';

import { createDevicePushGateway } from './devicePushGateway';

jest.mock('@/apis/prefs');
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'native-token' })),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}));

const Notifications = jest.mocked(ExpoNotifications);

function buildResponse(data: object = { packageId: 'p1' }, identifier = 'event1') {
  return { notification: { request: { identifier, content: { data } } } } as ExpoNotifications.NotificationResponse;
}

function buildPermission(status: string, canAskAgain: boolean) {
  return { status, canAskAgain } as ExpoNotifications.NotificationPermissionsStatus;
}

async function emitResponse(response: ExpoNotifications.NotificationResponse) {
  await Notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

describe('permission', () => {
  it.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'undetermined'],
    ['denied', false, 'denied'],
  ])('maps status %s with canAskAgain %s to %s', async (status, canAskAgain, expectedPermission) => {
    Notifications.getPermissionsAsync.mockResolvedValueOnce(buildPermission(status, canAskAgain));

    expect(await createDevicePushGateway().getPermission()).toBe(expectedPermission);
  });

  it('reports a refused prompt as denied even when it could be shown again', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValueOnce(buildPermission('denied', true));

    expect(await createDevicePushGateway().requestPermission()).toBe('denied');
  });

  it('creates the channel before the prompt, on Android only', async () => {
    let channelIdsAtPrompt;
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      channelIdsAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.map(([channelId]) => channelId);
      return buildPermission('granted', true);
    });

    await createDevicePushGateway().requestPermission();

    expect(channelIdsAtPrompt).toEqual(Platform.OS === 'android' ? ['packages'] : []);
  });
});

describe('token', () => {
  it('is the native APNs or FCM token', async () => {
    expect(await createDevicePushGateway().getToken()).toBe('native-token');
  });

  it('is sent to PUT /prefs with the platform', async () => {
    await createDevicePushGateway().register('native-token');

    expect(putPrefs).toHaveBeenCalledWith({ pushToken: 'native-token', pushPlatform: Platform.OS });
  });

  it('is reported on rotation without a new request, which would loop', () => {
    const handler = jest.fn();
    createDevicePushGateway().onTokenChange(handler);

    Notifications.addPushTokenListener.mock.lastCall?.[0]({ type: 'ios', data: 'rotated-token' });

    expect(handler).toHaveBeenCalledWith('rotated-token');
    expect(Notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
  });
});

it('removes delivered notifications and the registration on unregister', async () => {
  await createDevicePushGateway().unregister();

  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalled();
});

describe('foreground message', () => {
  it('is shown as a banner with sound', async () => {
    createDevicePushGateway();

    const handler = Notifications.setNotificationHandler.mock.lastCall?.[0];

    expect(await handler?.handleNotification(buildResponse().notification)).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });

  it('is reported with its package ID', () => {
    const handler = jest.fn();
    createDevicePushGateway().onMessage(handler);

    Notifications.addNotificationReceivedListener.mock.lastCall?.[0](buildResponse().notification);

    expect(handler).toHaveBeenCalledWith({ packageId: 'p1' });
  });
});

describe('tap', () => {
  it('is reported when it launched the app', async () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse());

    const message = await new Promise((resolve) => createDevicePushGateway().onTap(resolve));

    expect(message).toEqual({ packageId: 'p1' });
  });

  it('is reported once when a cold start delivers it twice', async () => {
    const handler = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse());

    createDevicePushGateway().onTap(handler);
    await emitResponse(buildResponse());

    expect(handler.mock.calls).toEqual([[{ packageId: 'p1' }]]);
  });

  it('is cleared, so that the next launch does not repeat it', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse());

    createDevicePushGateway().onTap(jest.fn());

    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });

  it('is ignored when Android replays it in a new process', async () => {
    createDevicePushGateway().onTap(jest.fn());
    await emitResponse(buildResponse());
    const handler = jest.fn();

    createDevicePushGateway().onTap(handler);
    await emitResponse(buildResponse());

    expect(handler).not.toHaveBeenCalled();
  });

  it('is reported for each notification about one package', async () => {
    const handler = jest.fn();
    createDevicePushGateway().onTap(handler);

    await emitResponse(buildResponse({ packageId: 'p1' }, 'event1'));
    await emitResponse(buildResponse({ packageId: 'p1' }, 'event2'));

    expect(handler).toHaveBeenCalledTimes(2);
  });

  it('is ignored without a package ID', async () => {
    const handler = jest.fn();
    createDevicePushGateway().onTap(handler);

    await emitResponse(buildResponse({}));

    expect(handler).not.toHaveBeenCalled();
  });

  it('removes its listener on unsubscribe', () => {
    const unsubscribe = createDevicePushGateway().onTap(jest.fn());

    unsubscribe();

    expect(Notifications.addNotificationResponseReceivedListener.mock.results[0]?.value.remove).toHaveBeenCalled();
  });
});
