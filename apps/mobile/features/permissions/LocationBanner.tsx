import IconLocationOff from '@tabler/icons-react-native/IconLocationOff';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount } from '../../runtime';
import { Banner, Button, presentSheet } from '../../ui';
import { PostalCodeSheet } from './PostalCodeSheet';
import { usePermission } from './usePermission';

const showPostalCodeSheet = () =>
  presentSheet((close) => <PostalCodeSheet onClose={() => close()} />);

/** Asks for the location, and on a refusal offers a postal code. Resolves to whether it is granted. */
export function useAskForLocation(): () => Promise<boolean> {
  const { ask } = usePermission('location');
  return useCallback(async () => {
    const isGranted = await ask();
    if (!isGranted) void showPostalCodeSheet();
    return isGranted;
  }, [ask]);
}

/** Asks as the map opens, unless a postal code stands in, and stays while the location is off. */
export function LocationBanner() {
  const { whereabouts } = useAccount();
  const postalCode = useStore(whereabouts, (state) => state.postalCode);
  const { state } = usePermission('location');
  const askForLocation = useAskForLocation();

  useEffect(() => {
    if (whereabouts.getState().postalCode === null) void askForLocation();
  }, [whereabouts, askForLocation]);

  if (state === 'granted') return null;
  return (
    <Banner text="Location is off, so alerts are off" icon={IconLocationOff} tone="warning" overMap>
      <Button
        label={postalCode === null ? 'Set area' : `Near ${postalCode}`}
        kind="plain"
        onPress={() => void showPostalCodeSheet()}
      />
    </Banner>
  );
}
