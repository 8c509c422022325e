import { keysOf } from '@driver-alert/core';
import type { PermissionName } from '../../device';
import { useDevice } from '../../runtime';
import { ListRow, Section, Tag } from '../../ui';
import { usePermission } from './usePermission';

const ROWS: Record<PermissionName, { title: string; without: string }> = {
  location: { title: 'Location', without: 'No alerts, reports or guidance' },
  backgroundLocation: {
    title: 'Location all the time',
    without: 'Alerts work only while the app is open',
  },
  notifications: { title: 'Notifications', without: 'Alerts show only in the app' },
  microphone: { title: 'Microphone', without: 'You type to the assistant' },
  camera: { title: 'Camera', without: 'Photos come from your library' },
};

function PermissionRow({ name }: { name: PermissionName }) {
  const { openSettings } = useDevice().permissions;
  const { state, ask } = usePermission(name);
  const { title, without } = ROWS[name];
  if (state === 'unavailable') return null;
  if (state === 'granted')
    return <ListRow title={title} trailing={<Tag label="On" tone="success" />} />;

  const turnOn = state === 'undetermined' ? () => void ask() : (openSettings ?? undefined);
  return (
    <ListRow
      title={title}
      detail={without}
      trailing={<Tag label="Off" />}
      chevron
      onPress={turnOn}
    />
  );
}

/** What each refusal costs, and the way back from it. */
export function PermissionsSection() {
  return (
    <Section title="Permissions">
      {keysOf(ROWS).map((name) => (
        <PermissionRow key={name} name={name} />
      ))}
    </Section>
  );
}
