import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { bestEffort } from './bestEffort';
import { createSignal } from './signal';
import type { Unsubscribe } from './types';

// iOS is `inactive` under a system prompt or the control centre, with the app still in sight.
const [foreground, setForeground] = createSignal(AppState.currentState !== 'background');
AppState.addEventListener('change', (state) => setForeground(state !== 'background'));

export { foreground };

let wakeLockCount = 0;

export function keepAwake(): Unsubscribe {
  const tag = `wake-lock-${++wakeLockCount}`;
  let held = bestEffort(activateKeepAwakeAsync(tag));
  // A hidden page loses its lock, and Android has none to give while the app has no window.
  const stopWatching = foreground.subscribe((isShown) => {
    if (isShown) held = bestEffort(activateKeepAwakeAsync(tag));
  });
  return () => {
    stopWatching();
    void bestEffort(held.then(() => deactivateKeepAwake(tag)));
  };
}
