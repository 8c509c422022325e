import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { PermissionName } from '../../device';
import { useRuntime } from '../../runtime';
import { confirm } from '../../ui';
import { PERMISSION_WORDS } from './words';

/** A permission's state, and the ways to get it. `ask` and `offer` resolve to whether it is granted. */
export function usePermission(name: PermissionName) {
  const { device, permissions, settings } = useRuntime();
  const state = useStore(permissions.store, (states) => states[name]);

  const actions = useMemo(() => {
    const current = () => permissions.store.getState()[name];

    async function ask() {
      if (current() !== 'undetermined') return current() === 'granted';
      const { question: title, reason: message, icon } = PERMISSION_WORDS[name];
      const question = { title, message, icon, confirmLabel: 'Continue', cancelLabel: 'Not now' };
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

  const settingsPage = state === 'denied' ? device.permissions.openSettings : null;
  return {
    state,
    ...actions,
    /** The way back for one that is off: the question again, or the system's settings. Null if neither. */
    turnOn: state === 'undetermined' ? () => void actions.ask() : settingsPage,
  };
}
