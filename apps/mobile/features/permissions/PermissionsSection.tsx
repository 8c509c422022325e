import { keysOf } from '@driver-alert/core';
import type { PermissionName } from '../../device';
import { ListRow, Section, Tag } from '../../ui';
import { usePermission } from './usePermission';
import { PERMISSION_WORDS } from './words';

function PermissionRow({ name }: { name: PermissionName }) {
  const { state, turnOn } = usePermission(name);
  const { name: title, without } = PERMISSION_WORDS[name];
  if (state === 'unavailable') return null;
  if (state === 'granted')
    return <ListRow title={title} trailing={<Tag label="On" tone="success" />} />;

  return (
    <ListRow
      title={title}
      detail={without}
      trailing={<Tag label="Off" />}
      chevron={!!turnOn}
      onPress={turnOn ?? undefined}
    />
  );
}

/** What each refusal costs, and the way back from it. */
export function PermissionsSection() {
  return (
    <Section title="Permissions">
      {keysOf(PERMISSION_WORDS).map((name) => (
        <PermissionRow key={name} name={name} />
      ))}
    </Section>
  );
}
