import * as Notifications from 'expo-notifications';

import { createNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

describe('createNotifier', () => {
  it.each([
    ['granted', { granted: true, canAskAgain: true }],
    ['undetermined', { granted: false, canAskAgain: true }],
    ['denied', { granted: false, canAskAgain: false }],
  ])('reports %s for %j', async (expected, status) => {
    jest
      .mocked(Notifications.getPermissionsAsync)
      .mockResolvedValue(status as Notifications.NotificationPermissionsStatus);

    expect(await createNotifier().getPermission()).toBe(expected);
  });

  it('schedules a notification under its id with a date trigger', async () => {
    const notification = {
      id: 'a',
      channel: 'reminders',
      title: 'b',
      body: 'c',
      triggerAt: 5,
    } as const;

    await createNotifier().schedule(notification);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        identifier: 'a',
        trigger: { type: 'date', date: 5, channelId: 'reminders' },
      }),
    );
  });

  it('delivers the tap that launched the app', () => {
    const response = { notification: { request: { identifier: 'reminder/result' } } };
    jest
      .mocked(Notifications.getLastNotificationResponse)
      .mockReturnValue(response as Notifications.NotificationResponse);
    const listener = jest.fn();

    createNotifier().onTap(listener);

    expect(listener.mock.calls).toEqual([['reminder/result']]);
  });
});
