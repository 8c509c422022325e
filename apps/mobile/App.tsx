import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import type { Device } from './device';
import { routeFiles } from './routeFiles';
import { DeviceContext, startRuntime } from './runtime';

export function App({ device }: { device: Device }) {
  return (
    <DeviceContext value={device}>
      <QueryClientProvider client={startRuntime(device).queries}>
        <ExpoRoot context={routeFiles} />
      </QueryClientProvider>
    </DeviceContext>
  );
}
