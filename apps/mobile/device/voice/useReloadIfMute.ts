import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { bestEffort } from '../bestEffort';

let hasHadWindow = false;

/**
 * For the root component. On Android, expo-speech shuts its engine down for good when the app's
 * window goes, and the process may outlive that window. Only a reload makes a new engine.
 * The trip resumes after it, as after any start.
 */
export function useReloadIfMute(): void {
  useEffect(() => {
    if (hasHadWindow && Platform.OS === 'android') void bestEffort(reloadAppAsync());
    hasHadWindow = true;
  }, []);
}
