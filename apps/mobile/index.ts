import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { device } from './device/device';
import { defineLocationTask } from './device/location/location';
import { useReloadIfMute } from './device/voice/useReloadIfMute';
import { startRuntime } from './runtime/runtime';

// The system may start the app for a fix alone, and then nothing is ever rendered.
defineLocationTask(startRuntime(device).ready);

registerRootComponent(function Root() {
  useReloadIfMute();
  return createElement(App, { device });
});
