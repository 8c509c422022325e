import IconLock from '@tabler/icons-react-native/IconLock';
import IconX from '@tabler/icons-react-native/IconX';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';
import { Banner, Button, IconButton } from '../../ui';
import { usePermission } from '../permissions';

/** A trip that started by itself asks nothing of a moving driver, so this also offers the choice. */
export function ForegroundOnlyNotice() {
  const isOnTrip = useStore(useAccount().drive.trip, ({ isOn }) => isOn);
  const { state, ask } = usePermission('backgroundLocation');
  const [isDismissed, setIsDismissed] = useState(false);
  if (!isOnTrip || state === 'granted' || isDismissed) return null;
  return (
    <Banner text="Alerts work only while the app is open" icon={IconLock} tone="warning" overMap>
      {state === 'undetermined' && (
        <Button label="Change" kind="plain" onPress={() => void ask()} />
      )}
      <IconButton label="Dismiss" icon={IconX} onPress={() => setIsDismissed(true)} />
    </Banner>
  );
}
