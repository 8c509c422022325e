import type { Setup } from '../context';
import { accountRoutes } from './accounts/routes';
import { eventRoutes } from './events/routes';
import { hazardRoutes } from './hazards/routes';

export const FEATURES: ((setup: Setup) => void | Promise<void>)[] = [
  // One line for each feature.
  accountRoutes,
  eventRoutes,
  hazardRoutes,
];
