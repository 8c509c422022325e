import { useNavigation } from 'expo-router';
import { useCallback } from 'react';
import { showPostalCodeSheet } from './PostalCodeSheet';
import { usePermission } from './usePermission';

/** Asks for the location, and on a refusal offers a postal code. Resolves to whether it is granted. */
export function useAskForLocation(): () => Promise<boolean> {
  const { ask } = usePermission('location');
  const navigation = useNavigation();
  return useCallback(async () => {
    const isGranted = await ask();
    if (!isGranted && navigation.isFocused()) showPostalCodeSheet();
    return isGranted;
  }, [ask, navigation]);
}

/** Asks for what a trip needs, and offers what it can do without. Resolves to whether it can start. */
export function useAskForTrip(): () => Promise<boolean> {
  const askForLocation = useAskForLocation();
  const background = usePermission('backgroundLocation');
  return async () => {
    const isGranted = await askForLocation();
    if (isGranted) await background.offer();
    return isGranted;
  };
}
