import { SECOND_MS } from '@driver-alert/core';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount, useDevice } from '../../runtime';
import { Banner, Button } from '../../ui';
import { usePermission } from './usePermission';
import { PERMISSION_WORDS } from './words';

/** It goes by itself: a driver should not have to reach for it. */
const SHOWN_MS = 15 * SECOND_MS;

function Notice() {
  const { clock } = useDevice();
  const { state, turnOn } = usePermission('backgroundLocation');
  const [isOver, setIsOver] = useState(false);
  useEffect(() => clock.every(SHOWN_MS, () => setIsOver(true)), [clock]);
  if (state === 'granted' || isOver) return null;
  const { without, icon } = PERMISSION_WORDS.backgroundLocation;
  return (
    <Banner text={without} icon={icon} tone="warning" overMap>
      {turnOn && <Button label="Change" kind="plain" onPress={turnOn} />}
    </Banner>
  );
}

/** Opens each trip. One that started by itself has asked for nothing, so this offers the choice. */
export function ForegroundOnlyNotice() {
  return useStore(useAccount().drive.trip, ({ isOn }) => isOn) && <Notice />;
}
