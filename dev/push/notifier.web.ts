// System notifications in a browser.
import type { Notifier } from './notifier.types';

export const notifier: Notifier = {
  async requestPermission() {
    // Safari on iOS has no Notification API in a tab.
    return 'Notification' in window && (await Notification.requestPermission()) === 'granted';
  },

  async showNotification(id, { title, body }, onOpen) {
    const notification = new Notification(title, { body, tag: id });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      onOpen();
    });
  },
};
