import { z } from 'zod';
import { createStore } from 'zustand';
import type { DeviceServices } from '../device';
import { createPermissions } from './permissions';
import { createQueries } from './queries';
import type { Phone } from './scope';
import { createSession } from './session';
import { DEFAULT_SETTINGS } from './settings';
import { createShelf } from './stored';

// zod would compile its parsers from text, which the web app's security policy forbids.
z.config({ jitless: true });

export type Runtime = ReturnType<typeof createRuntime>;

/** All of the app that runs with no screen. */
function createRuntime(device: DeviceServices) {
  const isStorageFull = createStore(() => false);
  const stored = createShelf(device.storage, 'phone.', () => isStorageFull.setState(true)).open;
  const phone: Phone = {
    device,
    settings: stored('settings', 1, DEFAULT_SETTINGS),
    permissions: createPermissions(device),
    queries: createQueries(device),
    isStorageFull,
  };
  const session = createSession(phone, stored);
  return {
    ...phone,
    session,
    /** Resolves once the last session, and any trip that was under way, is back. */
    ready: phone.permissions.checkAll().then(session.restore),
  };
}

const running = new WeakMap<DeviceServices, Runtime>();

/** The device's one runtime, which the screens and the background task share. */
export function startRuntime(device: DeviceServices): Runtime {
  const runtime = running.get(device) ?? createRuntime(device);
  running.set(device, runtime);
  return runtime;
}
