import type { Town } from '@driver-alert/contract';

/** An imported region, as the server's features see it. */
export interface Region {
  town: Omit<Town, 'hazardTypes'>;
}
