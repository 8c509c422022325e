import { SECOND_MS } from '@driver-alert/core';
import IconLock from '@tabler/icons-react-native/IconLock';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount, useDevice } from '../../runtime';
import { Banner, Button } from '../../ui';
import { usePermission } from '../permissions';

/** It goes by itself: a driver should not have to reach for it. */
const SHOWN_MS = 15 * SECOND_MS;

function Notice() {
  const { clock } = useDevice();
  const { state, ask } = usePermission('backgroundLocation');
  const [isOver, setIsOver] = useState(false);
  useEffect(() => clock.every(SHOWN_MS, () => setIsOver(true)), [clock]);
  if (state === 'granted' || isOver) return null;
  return (
    <Banner text="Alerts work only while the app is open" icon={IconLock} tone="warning" overMap>
      {state === 'undetermined' && (
        <Button label="Change" kind="plain" onPress={() => void ask()} />
      )}
    </Banner>
  );
}

/** Opens each trip. One that started by itself has asked for nothing, so this offers the choice. */
export function ForegroundOnlyNotice() {
  return useStore(useAccount().drive.trip, ({ isOn }) => isOn) && <Notice />;
}
