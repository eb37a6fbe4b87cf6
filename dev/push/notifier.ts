// System notifications on Android and iOS.
import * as Notifications from 'expo-notifications';

import type { Notifier } from './notifier.types';

const CHANNEL_ID = 'alerts';
const openHandlers = new Map<string, () => void>();

// Without a handler, a notification is not shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});
Notifications.addNotificationResponseReceivedListener(({ notification }) =>
  openHandlers.get(notification.request.identifier)?.()
);

export const notifier: Notifier = {
  async requestPermission() {
    // Android 13 prompts only once a channel exists. On iOS this call does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Alerts',
      importance: Notifications.AndroidImportance.HIGH,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  async showNotification(id, text, onOpen) {
    openHandlers.set(id, onOpen);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: text,
      trigger: { channelId: CHANNEL_ID },
    });
  },
};
