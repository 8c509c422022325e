import { keysOf } from '@driver-alert/core';
import { useStore } from 'zustand';
import { Card, Choice, Switch, type CardProps } from './controls';

const PERMISSIONS = {
  location: 'Location',
  backgroundLocation: 'Background location',
  microphone: 'Microphone',
  camera: 'Camera',
  notifications: 'Notifications',
};

export function Handset({
  simulation: { phone },
  onRestart,
}: CardProps & { onRestart: () => void }) {
  const { link, isForeground, permissions } = useStore(phone.store);
  const restart = (
    <button className="link" onClick={onRestart}>
      Restart the app
    </button>
  );
  return (
    <Card title="Phone" aside={restart}>
      <Choice
        label="Network"
        options={{ online: 'Online', stalled: 'Stalled', offline: 'Offline' }}
        value={link}
        onChange={phone.setLink}
      />
      {keysOf(PERMISSIONS).map((name) => (
        <Choice
          key={name}
          label={PERMISSIONS[name]}
          options={{ granted: 'Allow', undetermined: 'Ask', denied: 'Deny' }}
          value={permissions[name]}
          onChange={(state) => phone.setPermission(name, state)}
        />
      ))}
      <Switch
        label="Screen locked"
        isOn={!isForeground}
        onChange={(isLocked) => phone.setForeground(!isLocked)}
      />
    </Card>
  );
}

export function Notifications({ simulation: { phone } }: CardProps) {
  const notifications = useStore(phone.store, (state) => state.notifications);
  if (notifications.length === 0) return null;
  return (
    <Card title="Notifications">
      {notifications.map(({ id, title, body }) => (
        <button key={id} className="notification" onClick={() => phone.tapNotification(id)}>
          {title}
          <small>{body}</small>
        </button>
      ))}
    </Card>
  );
}

export function LockScreen({ simulation: { phone } }: CardProps) {
  const isForeground = useStore(phone.store, (state) => state.isForeground);
  if (isForeground) return null;
  return (
    <button className="lock-screen" onClick={() => phone.setForeground(true)}>
      Click to unlock
    </button>
  );
}
