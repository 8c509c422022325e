/** What the app's page lays open to the dev panel around it, and to the browser tests. */
import type { Runtime } from '@driver-alert/mobile/runtime/runtime';
import type { Map as GlMap } from 'maplibre-gl';
import type { Car, CarState } from './simulator/car';
import type { SimulatedPhone } from './simulator/phone';
import type { PhoneState } from './simulator/state';

export interface Simulation {
  phone: SimulatedPhone;
  car: Car;
  runtime: Runtime;
  /** The maps whose style has loaded. */
  maps: Set<GlMap>;
}

/** What outlives a reload of the page, as the world outlives a restart of the app. */
export interface SavedWorld {
  phone?: Partial<PhoneState>;
  car?: Partial<CarState>;
  clockOffsetMs?: number;
}

declare global {
  interface Window {
    simulation?: Simulation;
  }
}
