import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { expoPushClient } from '@/shared/services/expoPushClient';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 'low', HIGH: 'high' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const buildNotification = (data) => ({ request: { content: { data } } });

beforeEach(() => jest.clearAllMocks());

test('by the time of the permission prompt, Android has both channels and iOS none', async () => {
  let channels;
  Notifications.requestPermissionsAsync.mockImplementationOnce(() => {
    channels = Notifications.setNotificationChannelAsync.mock.calls.map(
      ([id, { importance }]) => `${id} ${importance}`,
    );
  });
  await expoPushClient.requestPermission();
  expect(channels).toEqual(
    Platform.select({ android: ['messages high', 'silenced low'], ios: [] }),
  );
});

test('the device is identified by its native token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({
    type: Platform.OS,
    data: 'a1:B2-c3_d4e5f6a7b8',
  });
  expect(await expoPushClient.getDevice()).toEqual({
    platform: Platform.OS,
    token: 'a1:B2-c3_d4e5f6a7b8',
  });
});

test.each([
  ['loud', { shouldShowList: true, shouldShowBanner: true, shouldPlaySound: true }],
  ['silent', { shouldShowList: true, shouldShowBanner: false, shouldPlaySound: false }],
  ['none', { shouldShowList: false, shouldShowBanner: false, shouldPlaySound: false }],
])('a foreground alert of level %s', async (level, expectedBehavior) => {
  expoPushClient.handleAlerts({ decideLevel: (data) => data.level });
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification(buildNotification({ level }))).toMatchObject(expectedBehavior);
});

test('the tap that launched the app is delivered and then cleared', () => {
  const onTap = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: buildNotification('launch'),
  });
  expoPushClient.handleAlerts({ onTap });
  expect(onTap.mock.calls).toEqual([['launch']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap while the app runs is delivered', () => {
  const onTap = jest.fn();
  expoPushClient.handleAlerts({ onTap });
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: buildNotification('later'),
  });
  expect(onTap.mock.calls).toEqual([['later']]);
});
