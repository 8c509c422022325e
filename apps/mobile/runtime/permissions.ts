import { keysOf } from '@driver-alert/core';
import { createStore } from 'zustand';
import type { DeviceServices, PermissionName, PermissionState } from '../device';

export type Permissions = ReturnType<typeof createPermissions>;

/** What the user has allowed. It is read again whenever they come back to the app. */
export function createPermissions({ permissions, foreground }: DeviceServices) {
  const store = createStore<Record<PermissionName, PermissionState>>(() => ({
    location: 'undetermined',
    backgroundLocation: 'undetermined',
    camera: 'undetermined',
    microphone: 'undetermined',
    notifications: 'undetermined',
  }));

  const check = async (name: PermissionName) =>
    store.setState({ [name]: await permissions.check(name) });
  const checkAll = () => Promise.allSettled(keysOf(store.getState()).map(check));
  foreground.subscribe((isOpen) => isOpen && void checkAll());

  async function request(name: PermissionName): Promise<PermissionState> {
    const state = await permissions.request(name);
    store.setState({ [name]: state });
    return state;
  }

  return { store, checkAll, request };
}
