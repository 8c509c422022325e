import type { Notifications } from '../types';

const shown = new Map<string, Notification>();
const tapListeners = new Set<(path: string) => void>();

export const notifications: Notifications = {
  show({ id, title, body, path }) {
    try {
      const notification = new Notification(title, { body, tag: id });
      notification.onclick = () => {
        focus();
        notification.close();
        for (const listener of tapListeners) listener(path);
      };
      shown.set(id, notification);
    } catch {
      // Phones' browsers let no page notify. The notice is in the app's inbox all the same.
    }
  },
  dismiss: (id) => shown.get(id)?.close(),
  dismissAll() {
    for (const notification of shown.values()) notification.close();
    shown.clear();
  },
  onTap(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
