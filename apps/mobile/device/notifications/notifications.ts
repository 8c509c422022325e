import * as System from 'expo-notifications';
import { Platform } from 'react-native';
import { bestEffort } from '../bestEffort';
import type { Notifications } from '../types';

const CHANNEL_ID = 'notices';

// Without a handler, a notification is dropped while the app is on the screen.
System.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
});

// Android 13 and later show the permission prompt only once there is a channel.
if (Platform.OS === 'android') {
  void bestEffort(
    System.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Messages and nearby items',
      importance: System.AndroidImportance.HIGH,
    }),
  );
}

export const notifications: Notifications = {
  show({ id, title, body, path }) {
    void bestEffort(
      System.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { path } },
        trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
      }),
    );
  },
  dismiss: (id) => void bestEffort(System.dismissNotificationAsync(id)),
  dismissAll: () => void bestEffort(System.dismissAllNotificationsAsync()),
  onTap(listener) {
    const handle = (response: System.NotificationResponse | null) => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      System.clearLastNotificationResponse();
      listener(path);
    };
    const subscription = System.addNotificationResponseReceivedListener(handle);
    handle(System.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
