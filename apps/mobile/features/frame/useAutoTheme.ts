import { MINUTE_MS, type LatLng } from '@driver-alert/core';
import { useCallback, useSyncExternalStore } from 'react';
import { useColorScheme } from 'react-native';
import { getPosition } from 'suncalc';
import { useSetting, type Account } from '../../runtime';
import type { ThemeName } from '../../ui';

/** Halfway through civil twilight, about when headlights come on. */
const NIGHT_BELOW_DEG = -3;

const themeBySun = ({ lat, lng }: LatLng, nowMs: number): ThemeName =>
  getPosition(new Date(nowMs), lat, lng).altitude < NIGHT_BELOW_DEG ? 'night' : 'day';

/** The user's choice; or else by the sun where they are; or, before sign-in, as the system has it. */
export function useAutoTheme(account: Account | null): ThemeName {
  const [chosen] = useSetting('theme');
  const bySystem = useColorScheme() === 'dark' ? 'night' : 'day';

  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        account?.device.clock.every(MINUTE_MS, onChange),
        account?.device.foreground.subscribe(onChange),
        account?.whereabouts.subscribe(onChange),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [account],
  );
  const bySun = useSyncExternalStore(
    subscribe,
    () => account && themeBySun(account.whereabouts.getState().here, account.clock.nowMs()),
  );

  return chosen === 'auto' ? (bySun ?? bySystem) : chosen;
}
