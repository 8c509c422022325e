import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import type { Device } from './device';
import { DeviceContext, startRuntime } from './runtime';

const routes = require.context('./routes');

export function App({ device }: { device: Device }) {
  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={startRuntime(device).queries}>
        <ExpoRoot context={routes} />
      </QueryClientProvider>
    </DeviceContext>
  );
}
