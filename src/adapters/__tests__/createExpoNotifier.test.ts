import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoNotifier } from '../createExpoNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const isAndroid = Platform.OS === 'android';
const NOTIFICATION = { id: 'alert-1', title: 'Title', body: 'Body', data: { tripId: 'trip-1' } };
const RESPONSE = { notification: { request: { content: { data: NOTIFICATION.data } } } };

beforeEach(() => jest.resetAllMocks());

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'denied'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the status %j to %s', async (status, expected) => {
  library.getPermissionsAsync.mockResolvedValue(status);
  library.requestPermissionsAsync.mockResolvedValue(status);
  const notifier = createExpoNotifier();

  expect(await notifier.getPermission()).toBe(expected);
  expect(await notifier.requestPermission()).toBe(expected);
});

it('creates the channel before the prompt, on Android only', async () => {
  let channelsAtPrompt;
  library.requestPermissionsAsync.mockImplementation(async () => {
    channelsAtPrompt = [...library.setNotificationChannelAsync.mock.calls];
    return { granted: true };
  });

  await createExpoNotifier().requestPermission();

  const channel = ['alerts', { name: 'Saved trains and routes', importance: 6 }];
  expect(channelsAtPrompt).toEqual(isAndroid ? [channel] : []);
});

it('shows notifications in the foreground', async () => {
  createExpoNotifier();

  const [[handler]] = library.setNotificationHandler.mock.calls;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('schedules a notification for immediate delivery', async () => {
  await createExpoNotifier().show(NOTIFICATION);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'alert-1',
    content: { title: 'Title', body: 'Body', data: NOTIFICATION.data, sound: true },
    trigger: isAndroid ? { channelId: 'alerts' } : null,
  });
});

it('rejects when scheduling fails', async () => {
  library.scheduleNotificationAsync.mockRejectedValue(new Error('scheduling failed'));

  await expect(createExpoNotifier().show(NOTIFICATION)).rejects.toThrow('scheduling failed');
});

it('dismisses the delivered notifications', async () => {
  await createExpoNotifier().dismissAll();

  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it('reports the tap that started the app, and clears it', () => {
  library.getLastNotificationResponse.mockReturnValue(RESPONSE);
  const listener = jest.fn();

  createExpoNotifier().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports later taps until it is unsubscribed', () => {
  const remove = jest.fn();
  library.addNotificationResponseReceivedListener.mockReturnValue({ remove });
  const listener = jest.fn();
  const unsubscribe = createExpoNotifier().subscribeToTaps(listener);

  library.addNotificationResponseReceivedListener.mock.calls[0][0](RESPONSE);
  unsubscribe();

  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
  expect(remove).toHaveBeenCalled();
});
