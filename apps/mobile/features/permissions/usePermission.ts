import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { PermissionName } from '../../device';
import { useRuntime } from '../../runtime';
import { confirm } from '../../ui';

const REASONS: Record<PermissionName, { title: string; message: string }> = {
  location: {
    title: 'Use your location?',
    message: 'It puts you on the map, guides you, and warns you of hazards ahead.',
  },
  backgroundLocation: {
    title: 'Keep going with the screen locked?',
    message:
      'Allow location all the time, and alerts, guidance and a shared business position go on while the app is closed. It is used only during a drive or while you share.',
  },
  camera: { title: 'Use the camera?', message: 'It takes the photos for your listing.' },
  microphone: {
    title: 'Use the microphone?',
    message: 'The assistant listens only when you open it, so your hands can stay on the wheel.',
  },
  notifications: {
    title: 'Turn on notifications?',
    message:
      "They tell you of new messages and of items that you pass while you're in another app.",
  },
};

/** A permission's state, and two ways to ask for it. Both resolve to whether it is granted. */
export function usePermission(name: PermissionName) {
  const { permissions, settings } = useRuntime();
  const state = useStore(permissions.store, (states) => states[name]);

  const actions = useMemo(() => {
    const current = () => permissions.store.getState()[name];

    async function ask() {
      if (current() !== 'undetermined') return current() === 'granted';
      const question = { ...REASONS[name], confirmLabel: 'Continue', cancelLabel: 'Not now' };
      return (await confirm(question)) && (await permissions.request(name)) === 'granted';
    }

    async function offer() {
      const { offeredPermissions } = settings.getState();
      if (offeredPermissions.includes(name)) return current() === 'granted';
      settings.setState({ offeredPermissions: [...offeredPermissions, name] });
      return ask();
    }

    return {
      /** For a tap that needs it: says why, then lets the system ask. A refusal is not asked again. */
      ask,
      /** For what works without it too: as `ask`, but only ever once. */
      offer,
    };
  }, [name, permissions, settings]);

  return { state, ...actions };
}
