import IconLocationOff from '@tabler/icons-react-native/IconLocationOff';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';
import { Banner, Button } from '../../ui';
import { showPostalCodeSheet } from './PostalCodeSheet';
import { useAskForLocation } from './useAskForLocation';
import { usePermission } from './usePermission';

/** Asks as the map opens, unless a postal code stands in, and stays while the location is off. */
export function LocationBanner() {
  const postalCode = useStore(useAccount().whereabouts, (state) => state.postalCode);
  const { state } = usePermission('location');
  const askForLocation = useAskForLocation();
  const [isAsking, setIsAsking] = useState(postalCode === null);

  useEffect(() => {
    if (isAsking) void askForLocation().finally(() => setIsAsking(false));
  }, [isAsking, askForLocation]);

  if (state === 'granted' || isAsking) return null;
  return (
    <Banner text="Location is off, so alerts are off" icon={IconLocationOff} tone="warning" overMap>
      <Button
        label={postalCode === null ? 'Set area' : `Near ${postalCode}`}
        kind="plain"
        onPress={showPostalCodeSheet}
      />
    </Banner>
  );
}
